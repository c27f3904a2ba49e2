import { z } from 'zod';

import { SkippedRowError } from './catalogueRecord';

export const DATE_ORDERS = ['dmy', 'mdy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(
  ' ',
);
const TIME_OF_DAY = /[T ]\d\d?:\d\d.*$/;
// Zeros and question marks stand for an unknown part.
const UNKNOWN_YEAR = /^(0+|\?+)(-|\.0+$|$)/;
// A spreadsheet can format a year as a number with a thousands separator.
const GROUPED_YEAR = /^([12])[,.'’\s](\d{3})$/;
const YEAR_FIRST = /^(\d{4})(?:[-/.]([\d?]{1,2})(?:[-/.]([\d?]{1,2}))?)?$/;
const YEAR_LAST = /^(?:(\d\d?)[-/.])?(\d\d?)[-/.](\d{4})$/;
const NAMED_MONTH =
  /^(?:(\d\d?)[ -])?([a-z]{3})[a-z]*\.?[ -](?:(\d\d?),? )?(\d{4})$/i;

type DateParts = [year: unknown, month: unknown, day: unknown];

const orderDayAndMonth = (
  [text, first, second, year]: RegExpExecArray,
  dateOrder: DateOrder | undefined,
): DateParts => {
  const isMonthFirst = dateOrder ? dateOrder === 'mdy' : Number(second) > 12;
  if (first && isMonthFirst) {
    return [year, first, second];
  }
  const isAmbiguous =
    Number(first) <= 12 &&
    Number(first) !== Number(second) &&
    !text.includes('.');
  if (isAmbiguous && !dateOrder) {
    throw new SkippedRowError(
      `release date "${text}" is ambiguous; pass --date-order dmy or mdy`,
    );
  }
  return [year, second, first];
};

const splitDate = (
  text: string,
  dateOrder: DateOrder | undefined,
): DateParts | null => {
  const yearFirst = YEAR_FIRST.exec(text);
  if (yearFirst) {
    return [yearFirst[1], yearFirst[2], yearFirst[3]];
  }
  const yearLast = YEAR_LAST.exec(text);
  if (yearLast) {
    return orderDayAndMonth(yearLast, dateOrder);
  }
  const [, leadingDay, monthName = '', trailingDay, year] =
    NAMED_MONTH.exec(text) ?? [];
  const month = MONTH_NAMES.indexOf(monthName.toLowerCase()) + 1;
  return month > 0 ? [year, month, leadingDay ?? trailingDay] : null;
};

/** Returns `text` as `YYYY`, `YYYY-MM` or `YYYY-MM-DD`, or null if its year is unknown. */
export const parseReleaseDate = (
  text: string,
  dateOrder?: DateOrder,
): string | null => {
  if (!text || UNKNOWN_YEAR.test(text)) {
    return null;
  }
  const dateText = text.replace(TIME_OF_DAY, '').replace(GROUPED_YEAR, '$1$2');
  const parts = splitDate(dateText, dateOrder) ?? [];
  const [year, month, day] = parts.map(Number);
  const fullDate = [year, month || 1, day || 1]
    .map(part => String(part).padStart(2, '0'))
    .join('-');
  if (!z.regexes.date.test(fullDate)) {
    throw new SkippedRowError(
      `release date "${text}" is not a date; use YYYY, YYYY-MM or YYYY-MM-DD`,
    );
  }
  if (!month) {
    return fullDate.slice(0, 4);
  }
  return day ? fullDate : fullDate.slice(0, 7);
};
