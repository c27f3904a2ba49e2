import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  CHROME_MAX_FONT_SCALE,
  COLORS,
  RADII,
  SIZES,
  SPACING,
} from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { getCalendarWeeks } from '../../utils/dates';
import AppText from '../AppText';
import Touchable from '../Touchable';
import CalendarHeader from './CalendarHeader';

interface Props {
  value: string;
  today: string;
  onChange: (date: string) => void;
}

/** A future day is dimmed but can be picked: the form then explains why it cannot be saved. */
const Calendar = ({ value, today, onChange }: Props): ReactElement => {
  const { formatDate, formatWeekday } = useFormatters();
  const [month, setMonth] = useState(value.slice(0, 7));
  const weeks = getCalendarWeeks(month);

  const renderDay = (date: string): ReactElement =>
    date.startsWith(month) ? (
      <Touchable
        key={date}
        accessibilityHint={formatDate(date)}
        accessibilityState={{ selected: date === value }}
        onPress={() => onChange(date)}
        style={[
          styles.day,
          date === today && styles.today,
          date === value && styles.selected,
        ]}
      >
        <AppText
          variant="row"
          color={date > today && date !== value ? 'secondary' : 'text'}
          maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
        >
          {Number(date.slice(8))}
        </AppText>
      </Touchable>
    ) : (
      <View key={date} style={styles.day} />
    );

  return (
    <>
      <CalendarHeader month={month} onChange={setMonth} />
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map(date => (
          <AppText
            key={date}
            variant="label"
            color="secondary"
            numberOfLines={1}
            maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
            isCentered
            style={styles.weekday}
          >
            {formatWeekday(date)}
          </AppText>
        ))}
      </View>
      {weeks.map(week => (
        <View key={week[0]} style={styles.week}>
          {week.map(renderDay)}
        </View>
      ))}
    </>
  );
};

export default Calendar;

const styles = StyleSheet.create({
  // The margin gives each day a full touch target on a 320-point screen.
  week: { flexDirection: 'row', marginHorizontal: -SPACING.row },
  weekday: { flex: 1, marginBottom: SPACING.xs },
  day: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.lg,
    borderWidth: 1,
    borderColor: COLORS.well,
  },
  today: { borderColor: COLORS.outline },
  selected: { borderColor: COLORS.accent, backgroundColor: COLORS.accent },
});
