import type { Locator } from '@playwright/test';

const SWIPE_DISTANCE_PX = 180;
const MOVE_COUNT = 6;

/** Drags a finger leftwards from the right edge of `target`. Playwright's own touchscreen API can only tap. */
export async function swipeLeft(target: Locator) {
  await target.tap({ trial: true });
  const { x, y, width, height } = (await target.boundingBox())!;
  const page = target.page();
  const session = await page.context().newCDPSession(page);

  for (let index = 0; index <= MOVE_COUNT; index++) {
    await session.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: x + width - 20 - (SWIPE_DISTANCE_PX * index) / MOVE_COUNT, y: y + height / 2 }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}
