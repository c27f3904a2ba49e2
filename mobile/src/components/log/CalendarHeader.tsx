import { MIN_LISTEN_DATE } from '@fullspin/contract/dates';
import type { LucideIcon } from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { addMonths } from '../../utils/dates';
import AppText from '../AppText';
import IconButton from '../IconButton';

const MONTHS_PER_YEAR = 12;

interface Props {
  /** `YYYY-MM` */
  month: string;
  onChange: (month: string) => void;
}

const CalendarHeader = ({ month, onChange }: Props): ReactElement => {
  const { t } = useTranslation();
  const { formatMonthAndYear } = useFormatters();

  const renderArrow = (
    icon: LucideIcon,
    label: string,
    monthOffset: number,
  ): ReactElement => {
    const targetMonth = addMonths(month, monthOffset);
    return (
      <IconButton
        icon={icon}
        label={label}
        isDisabled={`${targetMonth}-01` < MIN_LISTEN_DATE}
        onPress={() => onChange(targetMonth)}
      />
    );
  };

  return (
    <View style={styles.header}>
      {renderArrow(ChevronsLeft, t('log.previousYear'), -MONTHS_PER_YEAR)}
      {renderArrow(ChevronLeft, t('log.previousMonth'), -1)}
      <AppText
        accessibilityLiveRegion="polite"
        isBold
        isCentered
        style={styles.month}
      >
        {formatMonthAndYear(`${month}-01`)}
      </AppText>
      {renderArrow(ChevronRight, t('log.nextMonth'), 1)}
      {renderArrow(ChevronsRight, t('log.nextYear'), MONTHS_PER_YEAR)}
    </View>
  );
};

export default CalendarHeader;

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: SPACING.xs,
  },
  month: { flex: 1 },
});
