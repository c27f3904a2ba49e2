import { expect } from '@playwright/test';

const MOVE_STEP_COUNT = 15;
const FRAME_MS = 20;
const HOLD_MS = 500;
const DOUBLE_TAP_INTERVAL_MS = 120;

export const getCentre = async locator => {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
};

/** Waits on the page's own clock and then for it to be idle, so that its timers and layout keep up. */
const waitInPage = (page, durationMs) =>
  page.evaluate(
    delayMs =>
      new Promise(resolve =>
        setTimeout(
          () => requestIdleCallback(() => resolve(), { timeout: 200 }),
          delayMs,
        ),
      ),
    durationMs,
  );

const createFinger = async page => {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  let start;

  return {
    press: point => {
      start = point;
      return dispatchTouch('touchStart', [point]);
    },
    moveTo: async end => {
      for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
        const progress = step / MOVE_STEP_COUNT;
        await dispatchTouch('touchMove', [
          {
            x: start.x + (end.x - start.x) * progress,
            y: start.y + (end.y - start.y) * progress,
          },
        ]);
        await page.waitForTimeout(FRAME_MS);
      }
    },
    release: () => dispatchTouch('touchEnd', []),
    cancel: () => dispatchTouch('touchCancel', []),
  };
};

/** Drags a finger from the locator `source` to `target`: a locator, or an offset `{ x, y }`. */
export const dragByTouch = async (source, target) => {
  const finger = await createFinger(source.page());
  await source.scrollIntoViewIfNeeded();
  const start = await getCentre(source);
  const end =
    'boundingBox' in target
      ? await getCentre(target)
      : { x: start.x + (target.x ?? 0), y: start.y + (target.y ?? 0) };

  await finger.press(start);
  await finger.moveTo(end);
  await finger.release();
};

/** Holds the locator `item` of a sortable grid until its drag activates, then drops it on the locator `target`. */
export const dragSortableItem = async (item, target) => {
  const page = item.page();
  const finger = await createFinger(page);
  // A tier board renders a copy of the active item after its zones.
  const getItemWidth = async () => (await item.last().boundingBox()).width;

  // The grid ignores a touch that starts while it measures its items or animates a drop.
  await expect(async () => {
    await item.scrollIntoViewIfNeeded();
    const restingWidth = await getItemWidth();
    await finger.press(await getCentre(item));
    await waitInPage(page, HOLD_MS);
    const isActive = (await getItemWidth()) > restingWidth;
    if (!isActive) {
      await finger.cancel();
    }
    expect(isActive, 'the held item is scaled up').toBe(true);
  }).toPass();

  await finger.moveTo(await getCentre(target));
  await waitInPage(page, HOLD_MS);
  await finger.release();
};

/** Taps the position of `locator` twice. The page's clock is paused, so that a slow machine does not lengthen the interval. */
export const doubleTap = async locator => {
  const { clock, touchscreen } = locator.page();
  const { x, y } = await getCentre(locator);
  await clock.pauseAt(Date.now() + 10_000);
  await touchscreen.tap(x, y);
  await clock.runFor(DOUBLE_TAP_INTERVAL_MS);
  await touchscreen.tap(x, y);
  await clock.runFor(1000);
  await clock.resume();
};
