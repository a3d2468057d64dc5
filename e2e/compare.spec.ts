import type { Page } from '@playwright/test';

import { expect, openApp, pressButton, test } from './support';
import { getAlarmBanner, getSettingTile, loadPatient, readReadout, stepSetting } from './support/simulator';

async function openCompare(page: Page) {
  await pressButton(page, /^Change patient/);
  await pressButton(page, 'Compare');
  await expect(page.getByTestId('compare-summary')).toBeVisible();
}

async function openSurvey(page: Page) {
  await page.getByRole('tab', { name: 'All patients' }).click();
  await expect(page.getByRole('button', { name: /^Septic shock: \d/ })).toBeAttached();
}

function getTableRow(page: Page, name: string | RegExp) {
  return page.getByRole('group', { name });
}

test.beforeEach(({ page }) => openApp(page));

test('sets the learner’s changes against the defaults', async ({ page }) => {
  await loadPatient(page, 'ARDS');
  await stepSetting(page, 'PEEP', -5);

  await openCompare(page);

  await expect(getTableRow(page, 'SpO₂: A 88%; B 93%')).toBeVisible();
  await expect(getTableRow(page, 'Alarms: A Low SpO₂; B none')).toBeVisible();
  await expect(page.getByText('B · PEEP 10 cmH₂O')).toBeVisible();
});

test('a side of a ready comparison opens in the simulator with the same numbers', async ({ page }) => {
  await openCompare(page);
  await pressButton(page, 'Ready comparisons');
  await pressButton(page, /^Rate 12 or 24 in asthma/);
  await expect(page.getByTestId('compare-summary')).toContainText('Gas trapping is worse in B (auto-PEEP 12 against 3');

  await pressButton(page, 'Open B in the simulator');

  await expect(getAlarmBanner(page)).toHaveAccessibleName(/^Auto-PEEP 12/);
  expect(await readReadout(page, 'Auto-PEEP')).toBe(12);
});

for (const viewport of [
  { width: 360, height: 640 },
  { width: 844, height: 390 },
]) {
  test(`keeps the traces in view during an edit at ${viewport.width}×${viewport.height}`, async ({ page }) => {
    await page.setViewportSize(viewport);
    await openCompare(page);
    await pressButton(page, /^Edit B/);

    await stepSetting(page, 'Rate', 8);

    await expect(getTableRow(page, 'Total RR: A 12 /min; B 20 /min')).toBeAttached();
    await expect(page.getByTestId('compare-panel')).toBeInViewport({ ratio: 1 });
    await expect(page.getByRole('button', { name: 'Increase Rate' })).toBeInViewport({ ratio: 1 });
  });

  test(`opens a side in the simulator at ${viewport.width}×${viewport.height}`, async ({ page }) => {
    await page.setViewportSize(viewport);
    await openCompare(page);

    await pressButton(page, 'Open B in the simulator');

    await expect(page.getByRole('button', { name: /^Change patient/ })).toContainText('Bronchospasm');
  });
}

test('opens from Tools, which closes when a side opens in the simulator', async ({ page }) => {
  await pressButton(page, 'Tools');
  await pressButton(page, 'Compare');

  await pressButton(page, 'Open B in the simulator');

  await expect(page.getByRole('button', { name: /^Change patient/ })).toContainText('Bronchospasm');
  await expect(page.getByRole('button', { name: /^Compare$/ })).toBeHidden();
});

test('rejects a Ti that leaves no time to breathe out', async ({ page }) => {
  await openCompare(page);
  await pressButton(page, /^Edit A/);
  await stepSetting(page, 'Rate', 28);

  await stepSetting(page, 'Inspiratory time', 3);

  await expect(page.getByText(/^No time to breathe out/)).toBeVisible();
  await expect(getSettingTile(page, 'Inspiratory time')).toContainText('1.4');
});

test('ranks all patients, explains the infant, and makes a tapped patient B', async ({ page }) => {
  await openCompare(page);
  await openSurvey(page);
  await page.getByRole('radio', { name: 'Driving P' }).click();
  const firstRow = page.getByTestId('survey-rows').getByRole('button').first();

  await expect(firstRow).toHaveAccessibleName(/^Restrictive lungs: 23 cmH₂O, above the teaching range/);
  await expect(
    page.getByText('Outside this patient’s limits. Tidal volume must be between 20 and 300 mL.'),
  ).toBeVisible();

  await firstRow.click();
  await expect(getTableRow(page, /^Driving P: A 10 cmH₂O; B 23 cmH₂O/)).toBeVisible();
});
