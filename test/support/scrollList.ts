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

/** Scrolls `list` one screen at a time until the locator `row` is mounted. */
export const scrollToRow = (list, row) =>
  expect
    .poll(
      async () => {
        const isMounted = await row.isVisible();
        if (!isMounted) {
          await list.evaluate(
            element => (element.scrollTop += element.clientHeight),
          );
        }
        return isMounted;
      },
      { intervals: [100], timeout: 60_000 },
    )
    .toBe(true);
