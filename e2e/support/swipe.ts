import type { Locator } from '@playwright/test';

const SWIPE_DISTANCE_PX = 180;
const MOVE_COUNT = 6;
const RELEASE_DELAY_MS = 200;

/** Drags a finger leftwards from the right edge of `target`. Playwright's own touchscreen API can only tap. */
export async function swipeLeft(target: Locator) {
  const page = target.page();
  await target.tap({ trial: true });
  // A row cannot move before its `onLayout`, which react-native-web delivers by a timer. Under load, Playwright's clock
  // runs timers late but in order, so this one fires after it.
  await page.evaluate(() => new Promise((resolve) => setTimeout(resolve)));
  const { x, y, width, height } = (await target.boundingBox())!;
  const session = await page.context().newCDPSession(page);

  for (let index = 0; index <= MOVE_COUNT; index++) {
    await session.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: x + width - 20 - (SWIPE_DISTANCE_PX * index) / MOVE_COUNT, y: y + height / 2 }],
    });
  }
  // Lifting a moving finger starts a fling, and Chromium then consumes the next tap to cancel it.
  await page.waitForTimeout(RELEASE_DELAY_MS);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}
