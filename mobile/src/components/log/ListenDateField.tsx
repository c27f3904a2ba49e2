import CalendarIcon from 'lucide-react-native/icons/calendar';
import { memo, type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useTranslation } from '../../hooks/useTranslation';
import type { Draft } from '../../redux/drafts';
import { addDays } from '../../utils/dates';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import ErrorText from '../ErrorText';
import Calendar from './Calendar';

interface Props {
  value: string;
  today: string;
  error: string | undefined;
  onChange: (changes: Draft) => void;
  /** Called with the offset of the calendar's bottom edge in the field's parent, or 0 while it is closed. */
  onCalendarLayout: (bottomOffset: number) => void;
}

const ListenDateField = ({
  value,
  today,
  error,
  onChange,
  onCalendarLayout,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const isCompact = useIsCompact();
  const yesterday = addDays(today, -1);
  const pickedDate =
    value === today || value === yesterday ? undefined : formatShortDate(value);

  const selectDate = (date: string): void => {
    setIsCalendarOpen(false);
    onChange({ listenedOn: date });
  };
  const toggleCalendar = (): void => {
    Keyboard.dismiss();
    setIsCalendarOpen(!isCalendarOpen);
  };

  return (
    <View
      onLayout={({ nativeEvent: { layout } }) =>
        onCalendarLayout(isCalendarOpen ? layout.y + layout.height : 0)
      }
    >
      <View role="group" aria-label={t('log.listenDate')} style={styles.chips}>
        <ChipRow>
          <Chip
            role="radio"
            label={t('log.today')}
            isSelected={value === today}
            onPress={() => selectDate(today)}
          />
          <Chip
            role="radio"
            label={t('log.yesterday')}
            isSelected={value === yesterday}
            onPress={() => selectDate(yesterday)}
          />
          <Chip
            icon={isCompact ? undefined : CalendarIcon}
            label={pickedDate ?? t('log.pickDate')}
            accessibilityLabel={
              pickedDate && `${t('log.pickDate')}: ${pickedDate}`
            }
            isSelected={pickedDate !== undefined}
            onPress={toggleCalendar}
          />
        </ChipRow>
      </View>
      <ErrorText message={error} />
      {isCalendarOpen && (
        <Calendar value={value} today={today} onChange={selectDate} />
      )}
    </View>
  );
};

export default memo(ListenDateField);

const styles = StyleSheet.create({
  chips: { marginHorizontal: -SPACING.lg },
});
