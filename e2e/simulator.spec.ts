import type { Page } from '@playwright/test';

import { advanceTime, expect, launchApp, openApp, test } from './support';
import {
  getAlarmBanner,
  getReadout,
  getSettingTile,
  loadPatient,
  readReadout,
  selectMode,
  stepSetting,
} from './support/simulator';

/** Drags the thumb to the right end of the named slider, without releasing it. */
async function dragSliderToMaximum(page: Page, name: string) {
  const { x, y, width, height } = (await page.getByRole('slider', { name }).boundingBox())!;
  await page.mouse.move(x + width / 3, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width, y + height / 2, { steps: 4 });
}

/** The library's web slider draws the filled track, the thumb and the empty track, in that order. */
async function getThumbX(page: Page) {
  return (await page.getByTestId('setting-slider').locator('> div').nth(1).boundingBox())?.x;
}

test.beforeEach(({ page }) => openApp(page));

test('acceptance check 2: delivers the set tidal volume to the healthy adult in VCV', async ({ page }) => {
  await loadPatient(page, 'Healthy adult without spontaneous breathing');
  await advanceTime(page, 10);

  await expect(page.getByRole('radio', { name: 'VCV' })).toBeChecked();
  for (const name of ['Tidal volume 500 mL', 'Rate 12 /min', 'PEEP 5 cmH₂O']) {
    await expect(page.getByRole('tab', { name })).toBeVisible();
  }
  expect(Math.abs((await readReadout(page, 'VTe')) - 500)).toBeLessThanOrEqual(10);
});

test('acceptance check 3: replaces tidal volume with inspiratory pressure in PCV', async ({ page }) => {
  await selectMode(page, 'PCV');
  await advanceTime(page, 11);

  await expect(getSettingTile(page, 'Tidal volume')).toBeHidden();
  await expect(getSettingTile(page, 'Inspiratory pressure')).toBeVisible();
  await expect(getReadout(page, 'PIP')).toHaveAccessibleName('PIP 16 cmH₂O');
});

test('acceptance check 4: raises the auto-PEEP alarm in severe bronchospasm at rate 30', async ({ page }) => {
  await loadPatient(page, 'Severe bronchospasm');
  await stepSetting(page, 'Rate', 30 - parseInt(await getSettingTile(page, 'Rate').innerText()));
  await expect(getSettingTile(page, 'Rate')).toHaveAccessibleName(/^Rate 30/);
  await advanceTime(page, 20);

  await expect(getAlarmBanner(page)).toHaveAccessibleName(/Auto-PEEP/);
  await expect(getReadout(page, 'Auto-PEEP')).toHaveAccessibleName(/alert$/);
});

test('acceptance check 5: raises Pplat above 30 and the high-pressure alarm in ARDS at VT 700', async ({ page }) => {
  await loadPatient(page, 'ARDS');
  await stepSetting(page, 'Tidal volume', 30);
  await expect(getSettingTile(page, 'Tidal volume')).toHaveAccessibleName('Tidal volume 700 mL');
  await advanceTime(page, 10);

  await expect(getAlarmBanner(page)).toContainText('High pressure');
  expect(await readReadout(page, 'Pplat')).toBeGreaterThan(30);
  expect(await readReadout(page, 'PIP')).toBeGreaterThan(40);
});

test('acceptance check 9: rejects Ti 3 s at rate 30 and returns the thumb', async ({ page }) => {
  await stepSetting(page, 'Rate', 18);
  await getSettingTile(page, 'Inspiratory time').click();
  await advanceTime(page, 1);
  const expectedThumbX = await getThumbX(page);

  await dragSliderToMaximum(page, 'Inspiratory time');
  await expect(page.getByText('Inspiratory time 3.0 s')).toBeVisible();
  await page.mouse.up();

  await expect(page.getByRole('alert')).toHaveText('No time to breathe out: at rate 30, Ti must be under 2 s.');
  await expect(getSettingTile(page, 'Inspiratory time')).toHaveAccessibleName(/^Inspiratory time 1\.2 s/);
  await expect.poll(() => getThumbX(page)).toBe(expectedThumbX);
});

test('resumes on default settings after a reset while frozen', async ({ page }) => {
  await selectMode(page, 'APRV');
  await page.getByRole('button', { name: 'Freeze' }).click();

  await page.getByRole('button', { name: 'Reset patient' }).click();

  await expect(page.getByRole('button', { name: 'Unfreeze' })).toBeHidden();
  await expect(page.getByRole('radio', { name: 'VCV' })).toBeChecked();
});

test('does not show a dismissed tip after a relaunch', async ({ page }) => {
  await page.getByRole('button', { name: 'Dismiss tip' }).click();
  await expect(page.getByText('Try it')).toBeHidden();

  await launchApp(page);

  await expect(getAlarmBanner(page)).toBeVisible();
  await expect(page.getByText('Try it')).toBeHidden();
});
