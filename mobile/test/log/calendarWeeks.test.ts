import { getCalendarWeeks } from '../../src/utils/dates';

test.each([
  ['2027-02', 4, '2027-02-01', '2027-02-28'],
  ['2024-02', 5, '2024-01-29', '2024-03-03'],
  ['2026-03', 6, '2026-02-23', '2026-04-05'],
  ['2026-12', 5, '2026-11-30', '2027-01-03'],
])(
  '%s spans %i whole weeks from %s to %s',
  (month, weekCount, firstDate, lastDate) => {
    const dates = getCalendarWeeks(month).flat();

    expect(new Set(dates).size).toBe(weekCount * 7);
    expect([dates[0], dates.at(-1)]).toEqual([firstDate, lastDate]);
  },
);
