import type { Page } from '@playwright/test';

import { pressButton } from '../support';

export async function pressButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await pressButton(page, name);
}

export async function selectTab(page: Page, name: string | RegExp) {
  await page.getByRole('tab', { name, exact: true }).click();
}

export async function scrollToHeading(page: Page, name: string) {
  await page.getByRole('heading', { name, exact: true }).evaluate((heading) => heading.scrollIntoView());
}

/** Makes every later call of the store's `method` stay pending. */
export async function blockStoreRead(page: Page, method: 'listPresets' | 'listAttempts') {
  await page.evaluate((name) => {
    window.store[name] = () => new Promise<never>(() => {});
  }, method);
}
