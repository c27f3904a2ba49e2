import { MIN_LISTEN_DATE } from '@fullspin/contract/dates';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import DateTimePicker from 'react-native-ui-datepicker';

import {
  COLORS,
  RADII,
  SIZES,
  SPACING,
  TYPOGRAPHY,
} from '../../constants/theme';
import { toLocalDate } from '../../utils/dates';

const MONDAY = 1;
const ICONS = {
  IconPrev: <ChevronLeft color={COLORS.text} size={SIZES.icon} />,
  IconNext: <ChevronRight color={COLORS.text} size={SIZES.icon} />,
};

interface Props {
  value: string;
  onChange: (date: string) => void;
}

/** A future day can be picked: the form then explains why it cannot be saved. */
const Calendar = ({ value, onChange }: Props): ReactElement => {
  const { i18n } = useTranslation();
  return (
    <DateTimePicker
      mode="single"
      date={value}
      minDate={MIN_LISTEN_DATE}
      locale={i18n.language}
      firstDayOfWeek={MONDAY}
      components={ICONS}
      onChange={({ date }) => onChange(toLocalDate(date as Date))}
      styles={styles}
    />
  );
};

export default Calendar;

const label = { ...TYPOGRAPHY.row, color: COLORS.text };
const heading = { ...label, fontWeight: '600' } as const;
const target = {
  minWidth: SIZES.touchTarget,
  minHeight: SIZES.touchTarget,
  alignItems: 'center',
  justifyContent: 'center',
} as const;
const selected = { borderRadius: RADII.lg, backgroundColor: COLORS.accent };

// The keys are the names of the picker's parts.
const styles = StyleSheet.create({
  header: { marginTop: SPACING.xs },
  button_prev: target,
  button_next: target,
  month_selector: target,
  year_selector: target,
  month_selector_label: heading,
  year_selector_label: heading,
  weekday_label: { ...TYPOGRAPHY.label, color: COLORS.secondary },
  day_label: label,
  month_label: label,
  year_label: label,
  today: {
    borderRadius: RADII.lg,
    borderWidth: 1,
    borderColor: COLORS.outline,
  },
  selected,
  selected_month: selected,
  selected_year: selected,
});
