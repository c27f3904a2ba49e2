import { afterEach, expect, test, vi } from 'vitest';

import { listenDateSchema } from '../src/dates';

afterEach(() => vi.useRealTimers());

test.each([
  ['2026-12-31T09:59:59Z', false],
  ['2026-12-31T10:00:00Z', true],
])(
  'a date is valid once it has begun at UTC+14: at %s, %s',
  (now, expectedValidity) => {
    vi.setSystemTime(now);

    expect(listenDateSchema.safeParse('2027-01-01').success).toBe(
      expectedValidity,
    );
  },
);
