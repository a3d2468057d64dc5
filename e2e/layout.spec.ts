import type { Page } from '@playwright/test';

import { expect, openApp, pressButton, test } from './support';
import { createDisplayEmulator, DISPLAY_NAMES } from './support/displays';
import { getSettingTile, selectMode } from './support/simulator';
import { beginTutorial } from './support/tutorials';

const MIN_TRACES_HEIGHT_PX = 110;

function getTraces(page: Page) {
  return page.getByRole('img', { name: /^Pressure, flow and volume waveforms/ });
}

async function emulateSmallPhone(page: Page, fontScale = 1) {
  const emulateDisplay = await createDisplayEmulator(page);
  await emulateDisplay('360x640', fontScale);
}

async function expectTracesAndControlsInView(page: Page, controlName = 'Increase Tidal volume') {
  const emulateDisplay = await createDisplayEmulator(page);
  const traces = getTraces(page);

  for (const displayName of DISPLAY_NAMES) {
    await emulateDisplay(displayName);

    for (const name of [controlName, 'Freeze']) {
      await expect(page.getByRole('button', { name }), displayName).toBeInViewport({ ratio: 1 });
    }
    await expect(traces, displayName).toBeInViewport({ ratio: 1 });
    expect((await traces.boundingBox())!.height, displayName).toBeGreaterThan(MIN_TRACES_HEIGHT_PX);
  }
}

test.beforeEach(({ page }) => openApp(page));

test('the traces, toolbar and stepper fit every display in SIMV with the first-visit tip', async ({ page }) => {
  await selectMode(page, 'SIMV');

  await expectTracesAndControlsInView(page);
});

test('the traces, toolbar and stepper fit every display in a SIMV tutorial with its instruction', async ({ page }) => {
  await beginTutorial(page, 'SIMV for weak breathing');

  await expectTracesAndControlsInView(page);
});

test('the traces and the whole of Tools fit after each change of display', async ({ page }) => {
  await page.getByRole('button', { name: 'Tools' }).click();

  await expectTracesAndControlsInView(page, 'Compare');
});

test('the traces take over half of the panel on a small phone', async ({ page }) => {
  await emulateSmallPhone(page);

  const panelBox = await page.getByTestId('instrument-panel').boundingBox();
  expect((await getTraces(page).boundingBox())!.height).toBeGreaterThan(panelBox!.height / 2);
});

test('a button scrolls to the last three SIMV settings on a small phone, and back', async ({ page }) => {
  await selectMode(page, 'SIMV');
  await emulateSmallPhone(page);

  await pressButton(page, '3 more settings');
  for (const name of ['FiO₂', 'Flow trigger', 'Mandatory breath type']) {
    await expect(getSettingTile(page, name)).toBeInViewport({ ratio: 1 });
  }

  await pressButton(page, 'Back to the first settings');
  await expect(getSettingTile(page, 'Mode')).toBeInViewport({ ratio: 1 });
});

test('a tutorial keeps its stepper in view on a small phone with large text', async ({ page }) => {
  await beginTutorial(page, 'SIMV for weak breathing');

  await emulateSmallPhone(page, 1.3);

  await expect(page.getByRole('button', { name: 'Increase Tidal volume' })).toBeInViewport({ ratio: 1 });
});

test('a tap 20 pt below the centre of "Hide" collapses the step card', async ({ page }) => {
  await beginTutorial(page, 'SIMV for weak breathing');
  const hideText = page.getByText('Hide', { exact: true });
  // Waits for the briefing to close.
  await hideText.tap({ trial: true });
  const { x, y, width, height } = (await hideText.boundingBox())!;

  await page.touchscreen.tap(x + width / 2, y + height / 2 + 20);

  await expect(hideText).toBeHidden();
});
