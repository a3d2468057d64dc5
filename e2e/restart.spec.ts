import type { Page } from '@playwright/test';

import { createAttempt, createPreset } from '@test/record-factories';

import { expect, openApp, pressButton, test } from './support';
import { crashProgressScreen } from './support/crash';

function readStoredData(page: Page) {
  return page.evaluate(() =>
    Promise.all([window.store.listPresets(), window.store.listAttempts(), window.store.getPrefs()]),
  );
}

test('Restart recovers from a render error with the stored data intact', async ({ page }) => {
  await openApp(page);
  await page.evaluate((preset) => window.store.savePreset(preset), createPreset());
  await page.evaluate((attempt) => window.store.saveAttempt(attempt), createAttempt());
  const expectedData = await readStoredData(page);
  await page.reload();
  await crashProgressScreen(page);

  await pressButton(page, 'Restart');

  await pressButton(page, 'Presets');
  await pressButton(page, /^Load ARDS low VT/);
  await page.getByRole('tab', { name: 'Progress' }).click();
  await expect(page.getByRole('button', { name: 'Scored 83 out of 100' })).toBeVisible();
  expect(await readStoredData(page)).toEqual(expectedData);
});
