import { test, type Page } from '@playwright/test';

import { serializeAttempt, serializePreset } from '@/storage/rows';
import { createAttempt, createPreset, createTimestamp } from '@test/record-factories';

import { openApp, pressButton } from './support';
import { waitForPrefetch } from './support/app';
import { getAlarmBanner, getReadout, getSettingTile, loadPatient } from './support/simulator';
import { createLaunchTimer, timeDrag, timeKeyPress, timeListRead, timeTap } from './support/timing';
import { printTimingTable, recordFrames, recordResponses } from './support/timing-table';
import { beginTutorial } from './support/tutorials';

const TUTORIAL_TITLE = 'Let the asthmatic exhale';
const WAVEFORMS = '[role=img][aria-label^="Pressure, flow and volume waveforms"]';
const CURSOR = '[role=slider][aria-label=Cursor]';
const PEEP_TILE = '[role=tab][aria-label^=PEEP]';
const SELECTED_TAB = '[role=tab][aria-selected=true]';
const PATIENT_BUTTON = '[aria-label^="Change patient"]';
const HEADING = '[role=heading]';
const PRESET_ROW = '[aria-label^="Load "]';
const ATTEMPT_ROW = '[role=button][aria-label*=Scored]';
const TUTORIAL_CARD = `[role=button][aria-label^="${TUTORIAL_TITLE}"]`;
const TOPIC_CARD = '[role=button][aria-label^="Volume control"]';

const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const getTab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true });

/** Discards the mounted tabs, so that the next opening is a first one. */
async function relaunchApp(page: Page) {
  await page.reload();
  await page.locator(WAVEFORMS).waitFor();
  await waitForPrefetch(page);
}

async function insertRows(page: Page, table: string, rows: object[]) {
  const tuples = rows.map((row) => `('${Object.values(row).join("', '")}')`);
  await page.evaluate(
    (sql) => window.executeSql(sql),
    `INSERT INTO ${table} (${Object.keys(rows[0])}) VALUES ${tuples}`,
  );
}

async function recordSettingChange(page: Page, name: string) {
  await getSettingTile(page, 'PEEP').click();
  await recordResponses(page, [name, () => timeTap(getButton(page, 'Increase PEEP'), PEEP_TILE)]);
}

// Playwright's own `test` leaves the page on the real clock.
test.beforeEach(({ page }) => openApp(page));

test.afterAll(printTimingTable);

test('live views', async ({ page }) => {
  await loadPatient(page, 'ARDS');
  for (const tabName of ['Loops', 'Trends', 'Waveforms']) {
    await getTab(page, tabName).click();
    await recordFrames(page, tabName.toLowerCase());
  }
  await pressButton(page, 'Swap view');
  await recordFrames(page, 'bedside');
  await beginTutorial(page, TUTORIAL_TITLE);
  await recordFrames(page, 'tutorial');
  await recordSettingChange(page, 'Setting change in a tutorial');
});

test('controls', async ({ page }) => {
  await recordSettingChange(page, 'Setting change');
  await recordResponses(
    page,
    ['Select a setting', (index) => timeTap(getSettingTile(page, index % 2 ? 'PEEP' : 'FiO₂'), SELECTED_TAB)],
    ['Mode change', (index) => timeTap(page.getByRole('radio').nth(index + 1), '[role=radio][aria-checked=true]')],
    ['Explain a readout', () => timeTap(getReadout(page, 'Pplat'), HEADING)],
    () => pressButton(page, 'Close'),
    ['Alarms and limits', () => timeTap(getAlarmBanner(page), HEADING)],
    () => pressButton(page, 'Close'),
    ['Tools', () => timeTap(getButton(page, 'Tools'), '[aria-label^="Inspiratory hold"]')],
    ['Skip: start', () => timeTap(getButton(page, /^Skip/), '[aria-label^=Skip]')],
    () => getButton(page, 'Skip 2 minutes').waitFor(),
    ['Skip: finish', () => timeTap(getButton(page, /^Skip/), '[aria-label^=Skip][aria-label*=Done]')],
    ['Blood gas', () => timeTap(getButton(page, /^Blood gas/), HEADING)],
    () => pressButton(page, 'Close'),
    () => pressButton(page, 'Tools'),
  );
});

test('panel', async ({ page }) => {
  await recordResponses(
    page,
    ['Loops tab', () => timeTap(getTab(page, 'Loops'), SELECTED_TAB)],
    ['Trends tab', () => timeTap(getTab(page, 'Trends'), SELECTED_TAB)],
    ['Waveforms tab', () => timeTap(getTab(page, 'Waveforms'), WAVEFORMS)],
    ['Swap to the bedside monitor', () => timeTap(getButton(page, 'Swap view'), '[role=img]')],
    ['Swap to the ventilator', () => timeTap(getButton(page, 'Swap view'), WAVEFORMS)],
    ['Swap to the bedside monitor: canvases', () => timeTap(getButton(page, 'Swap view'), 'canvas')],
    () => pressButton(page, 'Swap view'),
    ['Freeze', () => timeTap(getButton(page, 'Freeze'), CURSOR)],
    ['Cursor drag', () => timeDrag(page.locator(CURSOR), CURSOR)],
    ['Unfreeze', () => timeTap(getButton(page, 'Unfreeze'), SELECTED_TAB)],
  );
});

test('patients', async ({ page }) => {
  await recordResponses(
    page,
    ['Patient picker', () => timeTap(page.locator(PATIENT_BUTTON), HEADING)],
    ['Patient switch', () => timeTap(getButton(page, /^ARDS/), PATIENT_BUTTON)],
    () => page.locator(PATIENT_BUTTON).click(),
    ['Compare: screen', () => timeTap(getButton(page, 'Compare'), HEADING)],
    () => pressButton(page, 'Back'),
    ['Compare: both results', () => timeTap(getButton(page, 'Compare'), '[data-testid=compare-summary]')],
    () => pressButton(page, 'Back'),
    () => pressButton(page, 'Back'),
  );
});

test('learn', async ({ page }) => {
  await recordResponses(
    page,
    () => relaunchApp(page),
    ['Learn tab: screen', () => timeTap(getTab(page, 'Learn'), SELECTED_TAB)],
    () => relaunchApp(page),
    ['Learn tab: rows', () => timeTap(getTab(page, 'Learn'), TOPIC_CARD)],
    ['Simulator tab', () => timeTap(getTab(page, 'Simulator'), SELECTED_TAB)],
    ['Learn tab: later opening', () => timeTap(getTab(page, 'Learn'), SELECTED_TAB)],
    ['Open an article', () => timeTap(page.locator(TOPIC_CARD), HEADING)],
    ['Back', () => timeTap(getButton(page, 'Back'), HEADING)],
    ['Learn search: first letter', () => timeKeyPress(page.getByRole('searchbox'), 'p', '[role=button]')],
    ['Learn search: next letter', () => timeKeyPress(page.getByRole('searchbox'), 'l', '[role=button]')],
  );
});

test('tutorials', async ({ page }) => {
  await getTab(page, 'Tutorials').click();
  await recordResponses(
    page,
    ['Open a tutorial', () => timeTap(page.locator(TUTORIAL_CARD), HEADING)],
    ['Begin a tutorial', () => timeTap(getButton(page, 'Begin step 1'), '[role=timer]')],
    ['Check', () => timeTap(getButton(page, 'Check'), '[data-testid=step-card] [aria-disabled], [role=dialog]')],
    ['Skip a step', () => timeTap(getButton(page, /0 points$/), HEADING)],
    ['Next step', () => timeTap(getButton(page, /^Continue to step/), HEADING)],
    () => pressButton(page, 'Leave tutorial'),
    () => pressButton(page, 'Leave'),
  );
});

for (const rowCount of [10, 1000]) {
  const name = `${rowCount} presets`;
  test(name, async ({ page }) => {
    const presets = Array.from({ length: rowCount }, (_, index) =>
      createPreset({ id: `${index}`, name: `Preset ${index}`, createdAt: createTimestamp(index) }),
    );
    await insertRows(page, 'presets', presets.map(serializePreset));
    await recordResponses(
      page,
      () => relaunchApp(page),
      [`${name}: background read`, () => timeListRead(page, 'listPresets')],
      [`${name}: screen`, () => timeTap(getButton(page, 'Presets'), HEADING)],
      () => relaunchApp(page),
      [`${name}: rows`, () => timeTap(getButton(page, 'Presets'), PRESET_ROW)],
      [`${name}: delete`, () => timeTap(getButton(page, /^Delete /).first(), PRESET_ROW)],
      [`${name}: undo`, () => timeTap(getButton(page, 'Undo'), PRESET_ROW)],
      () => pressButton(page, 'Close'),
      () => pressButton(page, 'Save preset'),
      [`${name}: save`, () => timeTap(getButton(page, 'Save'), '[role=status]')],
      () => pressButton(page, 'Presets'),
      () => pressButton(page, /^Rename .* on VCV/),
      () => page.getByRole('textbox').fill('Renamed'),
      [`${name}: rows after a rename`, () => timeTap(getButton(page, 'Save'), PRESET_ROW)],
    );
  });
}

for (const rowCount of [50, 5000]) {
  const name = `${rowCount} attempts`;
  test(name, async ({ page }) => {
    const attempts = Array.from({ length: rowCount }, (_, index) =>
      createAttempt({ id: `${index}`, tutorialId: 'pressure-control', startedAt: createTimestamp(index) }),
    );
    await insertRows(page, 'attempts', attempts.map(serializeAttempt));
    await recordResponses(
      page,
      () => relaunchApp(page),
      [`${name}: background read`, () => timeListRead(page, 'listAttempts')],
      [`${name}: Tutorials tab`, () => timeTap(getTab(page, 'Tutorials'), '[role=button][aria-label*=Best]')],
      () => relaunchApp(page),
      [`${name}: screen`, () => timeTap(getTab(page, 'Progress'), HEADING)],
      () => relaunchApp(page),
      [`${name}: rows`, () => timeTap(getTab(page, 'Progress'), ATTEMPT_ROW)],
      () => page.locator(ATTEMPT_ROW).first().click(),
      [`${name}: delete`, () => timeTap(getButton(page, /^Delete/), ATTEMPT_ROW)],
      [`${name}: undo`, () => timeTap(getButton(page, 'Undo'), ATTEMPT_ROW)],
    );
  });
}

test('cold start', async ({ page }) => {
  await recordResponses(page, ['Cold start', await createLaunchTimer(page, 'canvas')]);
});
