import { MIN_LISTEN_DATE } from '@fullspin/contract/dates';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import DateTimePicker from 'react-native-ui-datepicker';

import { COLORS, RADII, TYPOGRAPHY } from '../../constants/theme';
import { toLocalDate } from '../../utils/dates';
import CalendarHeader from './CalendarHeader';

const MONDAY = 1;

interface Props {
  value: string;
  onChange: (date: string) => void;
}

/** A future day can be picked: the form then explains why it cannot be saved. */
const Calendar = ({ value, onChange }: Props): ReactElement => {
  const { i18n } = useTranslation();
  const [month, setMonth] = useState(value.slice(0, 7));
  const isValueInMonth = value.startsWith(month);
  return (
    <>
      {/* The labels of the picker's own header cannot be translated. */}
      <CalendarHeader month={month} onChange={setMonth} />
      <DateTimePicker
        // The picker mounts on the month of `date`. Its `month` prop ignores January.
        key={month}
        date={isValueInMonth ? value : `${month}-01`}
        mode="single"
        hideHeader
        minDate={MIN_LISTEN_DATE}
        locale={i18n.language}
        firstDayOfWeek={MONDAY}
        onChange={({ date }) => onChange(toLocalDate(date as Date))}
        styles={isValueInMonth ? styles : { ...styles, selected: undefined }}
      />
    </>
  );
};

export default Calendar;

// The keys are the names of the picker's parts.
const styles = StyleSheet.create({
  weekday_label: { ...TYPOGRAPHY.label, color: COLORS.secondary },
  day_label: { ...TYPOGRAPHY.row, color: COLORS.text },
  today: {
    borderRadius: RADII.lg,
    borderWidth: 1,
    borderColor: COLORS.outline,
  },
  selected: { borderRadius: RADII.lg, backgroundColor: COLORS.accent },
});
