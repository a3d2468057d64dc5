import type { Page } from '@playwright/test';

import { expect, failNextStoreCall, openApp, test } from './support';

async function openSettings(page: Page) {
  await page.getByRole('button', { name: 'Settings', exact: true }).click();
}

test('preferences survive a relaunch', async ({ page }) => {
  await openApp(page);
  await openSettings(page);
  await page.getByLabel('CO₂ unit').selectOption('kPa');
  await page.getByLabel('Sweep speed').selectOption('fast');
  await page.getByRole('switch', { name: 'Keep screen awake' }).uncheck();

  await page.reload();
  await openSettings(page);

  await expect(page.getByLabel('CO₂ unit')).toHaveValue('kPa');
  await expect(page.getByLabel('Sweep speed')).toHaveValue('fast');
  await expect(page.getByRole('switch', { name: 'Keep screen awake' })).not.toBeChecked();
});

test('a failed save shows its reason until a retry succeeds', async ({ page }) => {
  await openApp(page, { fakeStore: {} });
  await openSettings(page);
  await failNextStoreCall(page, 'storageFull');
  const message = page.getByText('Could not save — storage full');

  await page.getByLabel('CO₂ unit').selectOption('kPa');
  await expect(message).toBeInViewport();

  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(message).toBeHidden();
});
