import type { Page } from '@playwright/test';

import { createPreset, createTimestamp } from '@test/record-factories';

import { advanceTime, expect, failNextStoreCall, openApp, test } from './support';
import { getSettingTile, loadPatient, readReadout, selectMode, stepSetting } from './support/simulator';
import { swipeLeft } from './support/swipe';

const EMPTY_MESSAGE = 'No presets yet — save one from the simulator.';

const tapButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).tap();
const getNameField = (page: Page) => page.getByRole('textbox', { name: 'Preset name' });
const getPresetRow = (page: Page, name: string) => page.getByRole('button', { name: `Load ${name}.` });

async function submitName(page: Page, name: string) {
  await getNameField(page).fill(name);
  await tapButton(page, 'Save');
}

async function savePresetAndRelaunch(page: Page, name: string) {
  await tapButton(page, 'Save preset');
  await submitName(page, name);
  await expect(page.getByText('Saved to Presets')).toBeVisible();
  await page.reload();
}

test('acceptance check 8: a preset survives a relaunch, restores its patient, mode and settings, and can be deleted', async ({
  page,
}) => {
  await openApp(page);
  await loadPatient(page, 'ARDS');
  await selectMode(page, 'PRVC');
  await stepSetting(page, 'Tidal volume', -2);
  await savePresetAndRelaunch(page, 'ARDS low VT');

  await tapButton(page, 'Presets');
  await getPresetRow(page, 'ARDS low VT').tap();
  await expect(page.getByRole('button', { name: /^Change patient/ })).toContainText('ARDS');
  await expect(page.getByRole('radio', { name: 'PRVC' })).toBeChecked();
  await expect(getSettingTile(page, 'Tidal volume')).toContainText('380');

  await tapButton(page, 'Presets');
  await swipeLeft(getPresetRow(page, 'ARDS low VT'));
  await expect(page.getByText(EMPTY_MESSAGE)).toBeVisible();
});

test('a name with quotes, emoji and another script survives a relaunch', async ({ page }) => {
  const name = `Siân's "best"; 肺保護 🫁`;
  await openApp(page);
  await savePresetAndRelaunch(page, name);

  await tapButton(page, 'Presets');

  await expect(getPresetRow(page, name)).toBeVisible();
});

test('a full disk keeps the typed name and leaves the simulator running', async ({ page }) => {
  await openApp(page, { fakeStore: {} });
  await tapButton(page, 'Save preset');
  await failNextStoreCall(page, 'storageFull');

  await submitName(page, 'Night shift');
  await expect(page.getByText('Could not save — storage full')).toBeVisible();
  await expect(getNameField(page)).toHaveValue('Night shift');

  await tapButton(page, 'Close');
  await stepSetting(page, 'Tidal volume', 3);
  await advanceTime(page, 15);
  expect(await readReadout(page, 'VTe')).toBeGreaterThan(520);
});

test('a slow read of the presets shows a spinner instead of the empty message', async ({ page }) => {
  await openApp(page, { fakeStore: { shouldFailPrefetch: true } });
  const pendingRead = await page.evaluateHandle(() => {
    const deferred = Promise.withResolvers<never[]>();
    window.store.listPresets = () => deferred.promise;
    return deferred;
  });

  await tapButton(page, 'Presets');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await expect(page.getByText(EMPTY_MESSAGE)).toBeHidden();

  await pendingRead.evaluate((deferred) => deferred.resolve([]));
  await expect(page.getByText(EMPTY_MESSAGE)).toBeVisible();
});

test('a failed read of the presets offers Retry', async ({ page }) => {
  await openApp(page, { fakeStore: { presets: [createPreset()], shouldFailPrefetch: true } });
  await failNextStoreCall(page, 'readFailed');
  await tapButton(page, 'Presets');
  await expect(page.getByText('Could not load your presets.')).toBeVisible();
  await expect(page.getByText(EMPTY_MESSAGE)).toBeHidden();

  await tapButton(page, 'Retry');

  await expect(getPresetRow(page, 'ARDS low VT')).toBeVisible();
});

test('a long list returns to the preset that was renamed', async ({ page }) => {
  const presets = Array.from({ length: 1000 }, (_, index) =>
    createPreset({ id: `${index}`, name: `Preset ${index}`, createdAt: createTimestamp(index) }),
  );
  await openApp(page, { fakeStore: { presets } });
  await tapButton(page, 'Presets');
  await getPresetRow(page, 'Preset 0').hover();
  // The content height is an estimate until the last rows have been measured.
  await expect(async () => {
    await page.mouse.wheel(0, 200_000);
    await expect(getPresetRow(page, 'Preset 999')).toBeInViewport({ timeout: 2000 });
  }).toPass();

  await tapButton(page, 'Rename Preset 998');
  await submitName(page, 'Renamed');

  await expect(getPresetRow(page, 'Renamed')).toBeInViewport({ ratio: 0.9 });
});
