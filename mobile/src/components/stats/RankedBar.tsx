import type { PeriodTotals } from '@fullspin/contract/diary';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, SIZES, SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { joinDetails } from '../../utils/albums';
import AppText from '../AppText';
import ProportionBar from '../ProportionBar';
import Touchable from '../Touchable';

const STAR_SIZE = 11;

export type CountField = 'listenCount' | 'albumCount';

interface Props {
  name: string;
  totals: PeriodTotals;
  countField: CountField;
  /** The count that fills the bar. */
  maxCount: number;
  onPress?: () => void;
}

const RankedBar = ({
  name,
  totals,
  countField,
  maxCount,
  onPress,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { formatNumber, formatAverage } = useFormatters();
  const count = totals[countField];
  const hasStars = totals.starredCount > 0;
  const average = formatAverage(totals.starSum, totals.starredCount);
  const label = joinDetails([
    name,
    t(`diary.${countField}`, { count }),
    hasStars && t('diary.average', { average }),
  ]);

  const content = (
    <>
      <View style={styles.labels}>
        <AppText variant="secondary" numberOfLines={1} style={styles.name}>
          {name}
        </AppText>
        {hasStars && (
          <View style={styles.average}>
            <Star color={COLORS.star} fill={COLORS.star} size={STAR_SIZE} />
            <AppText variant="time" color="secondary">
              {average}
            </AppText>
          </View>
        )}
        <AppText variant="secondary" isBold style={styles.count}>
          {formatNumber(count)}
        </AppText>
      </View>
      <ProportionBar fraction={count / maxCount} />
    </>
  );

  return onPress ? (
    <Touchable aria-label={label} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={label} style={styles.row}>
      {content}
    </View>
  );
};

export default RankedBar;

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    gap: SPACING.xs + SPACING.xxs,
  },
  labels: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: { flexShrink: 1 },
  average: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xxs },
  count: { flexShrink: 0, marginLeft: 'auto' },
});
