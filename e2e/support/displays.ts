import type { Page } from '@playwright/test';

import { advanceTime } from './clock';

/** The insets are those of an Android phone with three-button navigation, an iPhone and an iPad. */
const DISPLAYS = {
  '360x640': { width: 360, height: 640, insets: { top: 24, bottom: 48 } },
  '844x390': { width: 844, height: 390, insets: { left: 47, right: 47, bottom: 21 } },
  '820x1180': { width: 820, height: 1180, insets: { top: 24, bottom: 20 } },
  '390x844': { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
};

export type DisplayName = keyof typeof DISPLAYS;

export const DISPLAY_NAMES = Object.keys(DISPLAYS) as DisplayName[];

/** The display on which the steps between scenes run. */
export const STEP_DISPLAY_NAME = '390x844';

/** Returns a function that gives `page` the size and the safe-area insets of a display, and a system font scale. */
export async function createDisplayEmulator(page: Page) {
  const session = await page.context().newCDPSession(page);

  return async (displayName: DisplayName, fontScale = 1) => {
    const { insets, ...viewport } = DISPLAYS[displayName];
    await page.evaluate(() => window.setFramesSuspended(true));
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize(viewport);
    await page.evaluate((scale) => {
      document.documentElement.style.fontSize = `${scale}rem`;
      window.visualViewport!.dispatchEvent(new Event('resize'));
    }, fontScale);
    // The preview reads its insets at the end of a CSS transition, and measures its charts in a later layout pass.
    await page.evaluate(async () => {
      const transitions = document.getAnimations().filter((animation) => animation instanceof CSSTransition);
      await Promise.allSettled(transitions.map(({ finished }) => finished));
    });
    await advanceTime(page, 0.1);
    await page.evaluate(() => window.shrinkFittedText());
    await advanceTime(page, 0.1);
  };
}
