import { formatAverage } from '@fullspin/contract/stars';

import { getToday, toUtcMidnight } from './dates';

/** A `date` parameter is `YYYY-MM-DD`, and its output does not depend on the time zone. */
export interface Formatters {
  formatNumber(value: number): string;
  formatAverage(sum: number, count: number): string;
  /** "2 Jan 2027" */
  formatDate(date: string): string;
  /** "2 Jan", with the year unless it is the current one. */
  formatShortDate(date: string): string;
  /** "January 2027" */
  formatMonthAndYear(date: string): string;
  /** "Jan" */
  formatShortMonth(date: string): string;
  /** "Sat" */
  formatWeekday(date: string): string;
  /** "23:30", in the device's time zone. */
  formatTime(timestamp: string): string;
}

const createFormatters = (locale: string): Formatters => {
  const createDateFormatter = (
    options: Intl.DateTimeFormatOptions,
  ): ((date: string) => string) => {
    const format = new Intl.DateTimeFormat(locale, {
      ...options,
      timeZone: 'UTC',
    });
    return date => format.format(toUtcMidnight(date));
  };
  const numberFormat = new Intl.NumberFormat(locale);
  const timeFormat = new Intl.DateTimeFormat(locale, {
    hour: 'numeric',
    minute: '2-digit',
    timeZone: 'UTC',
  });
  const decimalSeparator = numberFormat.format(1.5).charAt(1);
  const formatDate = createDateFormatter({
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });
  const formatDayAndMonth = createDateFormatter({
    day: 'numeric',
    month: 'short',
  });

  return {
    formatNumber: value => numberFormat.format(value),
    formatAverage: (sum, count) => formatAverage(sum, count, decimalSeparator),
    formatDate,
    formatShortDate: date =>
      date.slice(0, 4) === getToday().slice(0, 4)
        ? formatDayAndMonth(date)
        : formatDate(date),
    formatMonthAndYear: createDateFormatter({ month: 'long', year: 'numeric' }),
    formatShortMonth: createDateFormatter({ month: 'short' }),
    formatWeekday: createDateFormatter({ weekday: 'short' }),
    // A formatter keeps the time zone of its construction, so the current offset is applied here.
    formatTime: timestamp => {
      const instant = new Date(timestamp);
      return timeFormat.format(
        instant.getTime() - instant.getTimezoneOffset() * 60_000,
      );
    },
  };
};

// Constructing an Intl formatter is slow on Hermes, so each locale's set is built once.
const formattersByLocale: Record<string, Formatters> = {};

export const getFormatters = (locale: string): Formatters =>
  (formattersByLocale[locale] ??= createFormatters(locale));
