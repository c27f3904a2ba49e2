const MOVE_STEP_COUNT = 15;
const FRAME_MS = 20;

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

/**
 * Drags a finger from the locator `source` to `target`: a locator, or an offset `{ x, y }`.
 * The finger rests for `holdMs` before it moves and before it lifts, as drag and drop requires.
 */
export const dragByTouch = async (source, target, { holdMs = 0 } = {}) => {
  const page = source.page();
  await source.scrollIntoViewIfNeeded();
  // A sortable grid ignores a touch that starts before it has measured its items.
  await waitInPage(page, holdMs / 2);
  const start = await getCentre(source);
  const end =
    'boundingBox' in target
      ? await getCentre(target)
      : { x: start.x + (target.x ?? 0), y: start.y + (target.y ?? 0) };
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });

  await dispatchTouch('touchStart', [start]);
  await waitInPage(page, holdMs);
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
  if (holdMs > 0) {
    await waitInPage(page, holdMs);
  }
  await dispatchTouch('touchEnd', []);
  await session.detach();
};
