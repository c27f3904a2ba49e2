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
        const wasMounted = await row.evaluateAll(([element]) => {
          element?.scrollIntoView({ block: 'center' });
          return element !== undefined;
        });
        if (!wasMounted) {
          await list.evaluate(
            element => (element.scrollTop += element.clientHeight / 2),
          );
        }
        // The list can recycle the element after `row` resolves, and then another row was centred.
        return wasMounted && (await row.count()) > 0;
      },
      { intervals: [100], timeout: 60_000 },
    )
    .toBe(true);
