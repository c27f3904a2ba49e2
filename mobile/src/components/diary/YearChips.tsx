import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useHasPainted } from '../../hooks/useHasPainted';
import { useTranslation } from '../../hooks/useTranslation';
import Chip from '../Chip';
import ChipRow from '../ChipRow';

/** Enough chips to fill a phone's width. */
const FIRST_FRAME_CHIP_COUNT = 6;

interface Props {
  years: number[];
  /** Null selects all years. */
  value: number | null;
  onChange: (year: number | null) => void;
}

const YearChips = ({ years, value, onChange }: Props): ReactElement | null => {
  const { t } = useTranslation();
  const chipCount = useHasPainted() ? Infinity : FIRST_FRAME_CHIP_COUNT;
  // The selected year keeps its chip after its last log is deleted.
  const shownYears =
    value === null || years.includes(value)
      ? years
      : [...years, value].sort((a, b) => b - a);
  if (shownYears.length === 0) {
    return null;
  }

  return (
    <View role="radiogroup" aria-label={t('diary.year')} style={styles.group}>
      <ChipRow>
        {[null, ...shownYears].slice(0, chipCount).map(year => (
          <Chip
            key={String(year)}
            role="radio"
            label={year === null ? t('diary.allYears') : String(year)}
            isSelected={year === value}
            onPress={() => onChange(year)}
          />
        ))}
      </ChipRow>
    </View>
  );
};

export default memo(YearChips);

const styles = StyleSheet.create({
  group: { paddingTop: SPACING.xs },
});
