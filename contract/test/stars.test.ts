import { expect, test } from 'vitest';

import { formatAverage } from '../src/stars';

test.each([
  [87, 20, '4.4'],
  [4, 1, '4.0'],
  [10, 3, '3.3'],
  [99, 20, '5.0'],
  [0, 0, '—'],
])('formatAverage(%i, %i) is %s', (sum, count, expectedText) => {
  expect(formatAverage(sum, count)).toBe(expectedText);
});
