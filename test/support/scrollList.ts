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

/** Scrolls `list` half a screen at a time until the locator `row` is mounted, and centres it. */
export const scrollToRow = (list, row) =>
  expect
    .poll(
      async () => {
        // In one step, because the list may recycle a row that it mounted ahead of the viewport.
        const isMounted = await row.evaluateAll(([element]) => {
          element?.scrollIntoView({ block: 'center' });
          return element !== undefined;
        });
        if (!isMounted) {
          await list.evaluate(
            element => (element.scrollTop += element.clientHeight / 2),
          );
        }
        return isMounted;
      },
      { intervals: [100], timeout: 60_000 },
    )
    .toBe(true);
