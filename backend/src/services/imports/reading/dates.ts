import type { DateOrder } from '@fullspin/contract/imports';
import { LANGUAGES } from '@fullspin/contract/languages';
import { z } from 'zod';

const DATE_MAX_LENGTH = 100;
const TIME_SUFFIX = /[t\s]\d{1,2}:\d{2}.*/;
const COMPACT_DATE = /^(\d{4})(\d{2})(\d{2})$/;
/** The POSIX convention: 69 is 1969, and 68 is 2068. */
const TWO_DIGIT_YEAR_PIVOT = 69;

/** `YYYY-MM-DD` by order. The two differ only if the text is ambiguous. */
export type DateReadings = Record<DateOrder, string>;

export interface ParsedDate {
  readings: DateReadings;
  /** Set if the text has a numeric day and month that are valid in only this order. */
  impliedOrder?: DateOrder;
}

const buildMonthNumbers = (): Map<string, string> => {
  const monthNumbers = new Map([['sept', '9']]);
  for (const language of LANGUAGES) {
    const format = new Intl.DateTimeFormat(language, { month: 'long' });
    for (let month = 1; month <= 12; month += 1) {
      const name = format.format(new Date(2000, month - 1, 15)).toLowerCase();
      monthNumbers.set(name, String(month));
      monthNumbers.set(name.slice(0, 3), String(month));
    }
  }
  return monthNumbers;
};

const MONTH_NUMBERS = buildMonthNumbers();

const buildDate = (
  year: string,
  month: string,
  day: string,
): string | undefined => {
  const century = Number(year) < TWO_DIGIT_YEAR_PIVOT ? '20' : '19';
  const fullYear = year.length === 2 ? century + year : year;
  const date = `${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return z.regexes.date.test(date) && !date.startsWith('0') ? date : undefined;
};

const createUnambiguousDate = (
  date: string | undefined,
  impliedOrder?: DateOrder,
): ParsedDate | undefined =>
  date
    ? { readings: { day_first: date, month_first: date }, impliedOrder }
    : undefined;

/** Parses a date as people and spreadsheets write it, ignoring any time. Returns undefined unless it is one existing day. */
export const parseDate = (text: string): ParsedDate | undefined => {
  if (text.length > DATE_MAX_LENGTH) {
    return undefined;
  }
  const dateText = text
    .toLowerCase()
    .replace(TIME_SUFFIX, '')
    .replace(COMPACT_DATE, '$1-$2-$3');
  const numbers = dateText.match(/\d+/g) ?? [];
  const [first = '', second = '', third = ''] = numbers;
  // The last name counts, because a leading "mar" can be the Spanish for Tuesday.
  const namedMonth = dateText
    .match(/\p{L}+/gu)
    ?.map(word => MONTH_NUMBERS.get(word))
    .findLast(Boolean);
  const isYearFirst = first.length === 4;

  if (numbers.length !== (namedMonth ? 2 : 3)) {
    return undefined;
  }
  if (namedMonth) {
    return createUnambiguousDate(
      isYearFirst
        ? buildDate(first, namedMonth, second)
        : buildDate(second, namedMonth, first),
    );
  }
  if (isYearFirst) {
    return createUnambiguousDate(buildDate(first, second, third));
  }
  const dayFirst = buildDate(third, second, first);
  const monthFirst = buildDate(third, first, second);
  if (dayFirst && monthFirst) {
    return { readings: { day_first: dayFirst, month_first: monthFirst } };
  }
  return dayFirst
    ? createUnambiguousDate(dayFirst, 'day_first')
    : createUnambiguousDate(monthFirst, 'month_first');
};

/** Returns the earlier of `timestamp` and the current time, in ISO 8601. */
export const clampToPresent = (timestamp: string): string =>
  new Date(Math.min(Date.parse(timestamp), Date.now())).toISOString();
