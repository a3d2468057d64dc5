import { test, type Locator, type Page } from '@playwright/test';

import { serializeAttempt, serializePreset } from '@/storage/rows';
import { createAttempt, createPreset, createTimestamp } from '@test/record-factories';

import { openApp, pressButton } from './support';
import { getSettingTile, loadPatient } from './support/simulator';
import { createLaunchTimer, measureFrames, timeDrag, timeTap, type Timing } from './support/timing';
import { beginTutorial } from './support/tutorials';

const FRAME_SAMPLING_MS = 5000;
const REPETITION_COUNT = 3;
/** Lets the transition and the shader compilation of the previous step finish. */
const SETTLING_MS = 500;

const TUTORIAL_TITLE = 'Let the asthmatic exhale';
const WAVEFORMS = '[role=img][aria-label^="Pressure, flow and volume waveforms"]';
const CURSOR = '[role=slider][aria-label=Cursor]';
const PEEP_TILE = '[role=tab][aria-label^=PEEP]';
const PATIENT_BUTTON = '[aria-label^="Change patient"]';
const HEADING = '[role=heading]';

const rowsByName: Record<string, object> = {};

const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const getTab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true });

async function recordFrames(page: Page, viewName: string) {
  await page.waitForTimeout(2 * SETTLING_MS);
  const { scriptMsPerFrame, framesPerSecond } = await measureFrames(page, FRAME_SAMPLING_MS);
  rowsByName[`Script per frame: ${viewName}`] = {
    'CPU ms': Number(scriptMsPerFrame.toFixed(1)),
    'frames/s': Math.round(framesPerSecond),
  };
}

/** Records the medians of `timeResponse`. `restoreScreen` runs after each repetition. */
async function recordResponse(
  page: Page,
  name: string,
  timeResponse: (repetitionIndex: number) => Promise<Timing>,
  restoreScreen?: () => Promise<unknown>,
) {
  const timings: Timing[] = [];
  for (let index = 0; index < REPETITION_COUNT; index++) {
    await page.waitForTimeout(SETTLING_MS);
    timings.push(await timeResponse(index));
    await restoreScreen?.();
  }
  const computeMedian = (key: keyof Timing) =>
    Math.round(timings.map((timing) => timing[key]).sort((a, b) => a - b)[Math.floor(REPETITION_COUNT / 2)]);
  rowsByName[name] = {
    'CPU ms': computeMedian('cpuMs'),
    'elapsed ms': computeMedian('elapsedMs'),
  };
}

/** Each repetition follows a relaunch, so it reads the rows from SQLite and not from the cache. */
async function recordListOpening(name: string, control: Locator, rowSelector: string) {
  const page = control.page();
  for (const [stage, resultSelector] of Object.entries({ screen: HEADING, rows: rowSelector })) {
    await recordResponse(page, `${name}: ${stage}`, async () => {
      await page.reload();
      await page.locator(WAVEFORMS).waitFor();
      // Starts the worker and compiles the WASM build of SQLite, which a phone does not have to do.
      await page.evaluate(() => window.executeSql('SELECT 1'));
      await page.waitForTimeout(SETTLING_MS);
      return timeTap(control, resultSelector);
    });
  }
}

async function insertRows(page: Page, table: string, rows: object[]) {
  const tuples = rows.map((row) => `('${Object.values(row).join("', '")}')`);
  // The first read creates the tables.
  await page.evaluate(() => window.store.listPresets());
  await page.evaluate(
    (sql) => window.executeSql(sql),
    `INSERT INTO ${table} (${Object.keys(rows[0])}) VALUES ${tuples}`,
  );
}

async function recordSettingChange(page: Page, name: string) {
  await getSettingTile(page, 'PEEP').click();
  await recordResponse(page, name, () => timeTap(getButton(page, 'Increase PEEP'), PEEP_TILE));
}

// Playwright's own `test` leaves the page on the real clock.
test.beforeEach(({ page }) => openApp(page));

test.afterAll(() => console.table(rowsByName, ['CPU ms', 'elapsed ms', 'frames/s']));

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

test('simulator', async ({ page }) => {
  await recordSettingChange(page, 'Setting change');
  await recordResponse(page, 'Mode change', (index) =>
    timeTap(page.getByRole('radio').nth(index + 1), '[role=radio][aria-checked=true]'),
  );
  await recordResponse(
    page,
    'Tools',
    () => timeTap(getButton(page, 'Tools'), '[aria-label^="Inspiratory hold"]'),
    () => pressButton(page, 'Tools'),
  );
  await recordResponse(
    page,
    'Freeze',
    () => timeTap(getButton(page, 'Freeze'), CURSOR),
    () => pressButton(page, 'Unfreeze'),
  );
  await pressButton(page, 'Freeze');
  await recordResponse(page, 'Cursor drag', () => timeDrag(page.locator(CURSOR), CURSOR));
});

test('patients', async ({ page }) => {
  const openPicker = () => page.locator(PATIENT_BUTTON).click();
  await openPicker();
  await recordResponse(page, 'Patient switch', () => timeTap(getButton(page, /^ARDS/), PATIENT_BUTTON), openPicker);
  for (const [name, resultSelector] of [
    ['Compare: screen', HEADING],
    ['Compare: both results', '[data-testid=compare-summary]'],
  ]) {
    await recordResponse(
      page,
      name,
      () => timeTap(getButton(page, 'Compare'), resultSelector),
      () => pressButton(page, 'Back'),
    );
  }
});

test('reading', async ({ page }) => {
  const goBack = () => pressButton(page, 'Back');
  await getTab(page, 'Learn').click();
  await recordResponse(page, 'Open an article', () => timeTap(getButton(page, /^Volume control/), HEADING), goBack);

  const tutorialCard = page.getByRole('button', { name: TUTORIAL_TITLE });
  await getTab(page, 'Tutorials').click();
  await recordResponse(page, 'Open a tutorial', () => timeTap(tutorialCard, HEADING), goBack);
  await tutorialCard.click();
  await recordResponse(
    page,
    'Begin a tutorial',
    () => timeTap(getButton(page, 'Begin step 1'), '[role=timer]'),
    async () => {
      await pressButton(page, 'Leave tutorial');
      await pressButton(page, 'Leave');
      await tutorialCard.click();
    },
  );
});

for (const rowCount of [10, 1000]) {
  test(`${rowCount} presets`, async ({ page }) => {
    const presets = Array.from({ length: rowCount }, (_, index) =>
      createPreset({ id: `${index}`, createdAt: createTimestamp(index) }),
    );
    await insertRows(page, 'presets', presets.map(serializePreset));
    await recordListOpening(`${rowCount} presets`, getButton(page, 'Presets'), '[aria-label^="Load "]');
  });
}

for (const rowCount of [50, 5000]) {
  test(`${rowCount} attempts`, async ({ page }) => {
    const attempts = Array.from({ length: rowCount }, (_, index) =>
      createAttempt({ id: `${index}`, tutorialId: 'pressure-control', startedAt: createTimestamp(index) }),
    );
    await insertRows(page, 'attempts', attempts.map(serializeAttempt));
    await recordListOpening(`${rowCount} attempts`, getTab(page, 'Progress'), '[role=button][aria-label*=Scored]');
  });
}

test('cold start', async ({ page }) => {
  await recordResponse(page, 'Cold start', await createLaunchTimer(page, WAVEFORMS));
});
