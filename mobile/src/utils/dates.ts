const DAYS_PER_WEEK = 7;

const padNumber = (value: number, length: number): string =>
  String(value).padStart(length, '0');

/** Returns the `YYYY-MM-DD` date of `instant` in the device's time zone. */
export const toLocalDate = (instant: Date): string =>
  [
    padNumber(instant.getFullYear(), 4),
    padNumber(instant.getMonth() + 1, 2),
    padNumber(instant.getDate(), 2),
  ].join('-');

export const getToday = (): string => toLocalDate(new Date());

/** Converts a `YYYY-MM-DD` date to midnight UTC, for arithmetic and formatting in UTC. */
export const toUtcMidnight = (date: string): Date =>
  new Date(`${date}T00:00:00Z`);

export const addDays = (date: string, dayCount: number): string => {
  const result = toUtcMidnight(date);
  result.setUTCDate(result.getUTCDate() + dayCount);
  return result.toISOString().slice(0, 10);
};

/** `month` and the result are `YYYY-MM`. */
export const addMonths = (month: string, monthCount: number): string => {
  const result = toUtcMidnight(`${month}-01`);
  result.setUTCMonth(result.getUTCMonth() + monthCount);
  return result.toISOString().slice(0, 7);
};

/** Returns the dates of each Monday-to-Sunday week that overlaps the `YYYY-MM` month. */
export const getCalendarWeeks = (month: string): string[][] => {
  const firstDate = `${month}-01`;
  const daysSinceMonday =
    (toUtcMidnight(firstDate).getUTCDay() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  const weeks: string[][] = [];
  for (
    let monday = addDays(firstDate, -daysSinceMonday);
    monday.slice(0, 7) <= month;
    monday = addDays(monday, DAYS_PER_WEEK)
  ) {
    weeks.push(
      Array.from({ length: DAYS_PER_WEEK }, (_date, index) =>
        addDays(monday, index),
      ),
    );
  }
  return weeks;
};
