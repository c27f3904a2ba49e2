import { expect } from '@playwright/test';

/** Scrolls `list` to its end repeatedly, so that pages load, until its offset exceeds `minOffset`. */
export const scrollPastOffset = (list, minOffset) =>
  expect
    .poll(
      () =>
        list.evaluate(element => {
          element.scrollTop = element.scrollHeight;
          return element.scrollTop;
        }),
      { intervals: [200], timeout: 60_000 },
    )
    .toBeGreaterThan(minOffset);
