import type { Page } from '@playwright/test';

import { advanceTime, expect, launchApp, openApp, pressButton, test } from './support';
import { pauseClock } from './support/clock';
import { getSettingTile } from './support/simulator';

const TAP_INTERVAL_S = 0.15;

/** Both taps hit one point, at an interval that is independent of the machine's speed. */
async function doubleTapButton(page: Page, name: string, heightFraction = 0.5) {
  const button = page.getByRole('button', { name, exact: true });
  await button.tap({ trial: true });
  const { x, y, width, height } = (await button.boundingBox())!;
  const clickPoint = () => page.mouse.click(x + 0.7 * width, y + heightFraction * height);

  await pauseClock(page);
  await clickPoint();
  await advanceTime(page, TAP_INTERVAL_S);
  await clickPoint();
  await advanceTime(page, 1);
}

test('a double tap on "I understand" does not reach the tab bar', async ({ page }) => {
  await launchApp(page);

  await doubleTapButton(page, 'I understand', 0.8);

  await expect(page.getByRole('tab', { name: 'Simulator' })).toHaveAttribute('aria-selected', 'true');
});

test('a double tap that opens a sheet does not reach its scrim', async ({ page }) => {
  await openApp(page);

  await doubleTapButton(page, 'Presets');

  await expect(page.getByRole('heading', { name: 'Presets' })).toBeVisible();
});

test('a double tap on "Begin step 1" does not reach the slider', async ({ page }) => {
  await openApp(page);
  await page.getByRole('tab', { name: 'Tutorials' }).click();
  await pressButton(page, /^Let the asthmatic exhale/);

  await doubleTapButton(page, 'Begin step 1', 0.7);

  await expect(getSettingTile(page, 'Tidal volume')).toHaveAccessibleName(/^Tidal volume 550 mL/);
});
