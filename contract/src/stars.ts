import { z } from 'zod';

export const STAR_VALUES = [1, 2, 3, 4, 5] as const;

export const starsSchema = z.int().min(1).max(5);

/** Counts of 1-star to 5-star ratings, at indexes 0 to 4. */
export const histogramSchema = z.array(z.number());

/** Formats `sum / count` to one decimal, rounded half up, or an em dash if `count` is 0. */
export const formatAverage = (
  sum: number,
  count: number,
  decimalSeparator: string = '.',
): string => {
  if (count === 0) {
    return '—';
  }
  // Integer arithmetic, because (87 / 20).toFixed(1) is "4.3".
  const tenths = Math.floor((sum * 20 + count) / (count * 2));
  return `${Math.floor(tenths / 10)}${decimalSeparator}${tenths % 10}`;
};
