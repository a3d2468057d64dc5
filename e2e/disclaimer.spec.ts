import type { Page } from '@playwright/test';

import { expect, launchApp, openApp, test } from './support';
import { createDisplayEmulator, DISPLAY_NAMES } from './support/displays';

function getDisclaimer(page: Page) {
  return page.getByText('For education only');
}

function getHomeTab(page: Page) {
  return page.getByRole('tab', { name: 'Simulator', selected: true });
}

async function acceptVersion(page: Page, appVersion: string) {
  await openApp(page, { appVersion });
  await expect(getHomeTab(page)).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => window.store.getPrefs()))
    .toMatchObject({ disclaimerAcceptedVersion: appVersion });
}

test('a fresh install shows the disclaimer and nothing else', async ({ page }) => {
  await launchApp(page);

  await expect(getDisclaimer(page)).toBeVisible();
  await expect(getHomeTab(page)).toBeHidden();
});

test('acceptance check 1: acceptance leads to Home and survives a relaunch', async ({ page }) => {
  await acceptVersion(page, '1.0.0');

  await page.reload();

  await expect(getHomeTab(page)).toBeVisible();
  await expect(getDisclaimer(page)).toBeHidden();
});

test('a new app version shows the disclaimer again', async ({ page }) => {
  await acceptVersion(page, '1.0.0');

  await launchApp(page, { appVersion: '1.0.1' });

  await expect(getDisclaimer(page)).toBeVisible();
});

test('acceptance leads to Home when storage is full', async ({ page }) => {
  await openApp(page, { fakeStore: {}, failures: ['storageFull'] });

  await expect(getHomeTab(page)).toBeVisible();
});

test('every statement is in view with the button on every display', async ({ page }) => {
  await launchApp(page);
  await getDisclaimer(page).waitFor();
  const emulateDisplay = await createDisplayEmulator(page);

  for (const displayName of DISPLAY_NAMES) {
    await emulateDisplay(displayName);

    for (const text of ['For education only', 'No data is collected.', 'I understand']) {
      await expect(page.getByText(text), displayName).toBeInViewport({ ratio: 1 });
    }
  }
});
