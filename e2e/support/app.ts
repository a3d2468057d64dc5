import { expect, type Page } from '@playwright/test';

import type { FakeFailure, FakeStore, FakeStoreOptions } from '@test/fake-store';

export type LaunchOptions = {
  /** Runs the app on the in-memory fake with these options, in place of SQLite and AsyncStorage. */
  fakeStore?: FakeStoreOptions;
  /** Failures queued on the fake before the app's first call. */
  failures?: FakeFailure[];
  appVersion?: string;
};

/** Loads the app and leaves it on its first screen. A second call relaunches it. */
export async function launchApp(page: Page, { fakeStore, failures = [], appVersion }: LaunchOptions = {}) {
  const query = new URLSearchParams(failures.map((failure) => ['failNext', failure]));
  if (appVersion) query.set('appVersion', appVersion);
  if (fakeStore) {
    query.set('store', 'fake');
    await page.addInitScript((options) => (window.fakeStoreOptions = options), fakeStore);
  }
  await page.goto(`/?${query}`);
}

async function acceptDisclaimer(page: Page) {
  const acceptButton = page.getByRole('button', { name: 'I understand' });
  await acceptButton.click();
  await expect(acceptButton).toBeHidden();
}

/** The real store finishes its reads in order, so a further read ends after those of the launch. */
export async function waitForPrefetch(page: Page) {
  await page.evaluate(async () => void (await window.store.listPresets()));
}

/** Loads a fresh install and accepts the disclaimer. */
export async function openApp(page: Page, options?: LaunchOptions) {
  await launchApp(page, options);
  await acceptDisclaimer(page);
  // A reload while expo-sqlite's web worker creates its pool of files would leave too few of them.
  if (!options?.fakeStore) await waitForPrefetch(page);
}

/** Requires the `fakeStore` launch option. */
export async function failNextStoreCall(page: Page, failure: FakeFailure) {
  await page.evaluate((kind) => (window.store as FakeStore).failNext(kind), failure);
}

export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).click();
}
