import type { Page } from '@playwright/test';

import { expect, openApp, test } from './support';
import { createDisplayEmulator, DISPLAY_NAMES } from './support/displays';
import { selectMode } from './support/simulator';
import { beginTutorial } from './support/tutorials';

const MIN_TRACES_HEIGHT_PX = 110;

async function expectTracesAndControlsInView(page: Page, controlName = 'Increase Tidal volume') {
  const emulateDisplay = await createDisplayEmulator(page);
  const traces = page.getByRole('img', { name: /^Pressure, flow and volume waveforms/ });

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
