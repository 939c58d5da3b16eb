import type { Locator } from '@playwright/test';

/** Longer than the drag handle's long press. */
const HOLD_MS = 600;
const STEP_COUNT = 20;

async function getCenter(locator: Locator) {
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Uses the mouse, because a browser scrolls on a vertical touch. */
export async function dragVertically(locator: Locator, distance: number) {
  const page = locator.page();
  const { x, y } = await getCenter(locator);
  await page.mouse.down();
  await page.waitForTimeout(HOLD_MS);
  await page.mouse.move(x, y + distance, { steps: STEP_COUNT });
  await page.waitForTimeout(HOLD_MS);
  await page.mouse.up();
}

/** Uses a touch, because a browser also fires a click at the end of a mouse drag. */
export async function swipeHorizontally(locator: Locator, distance: number) {
  const session = await locator.page().context().newCDPSession(locator.page());
  const { x, y } = await getCenter(locator);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
  for (let step = 1; step <= STEP_COUNT; step += 1) {
    const touchPoints = [{ x: x + (distance * step) / STEP_COUNT, y }];
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
