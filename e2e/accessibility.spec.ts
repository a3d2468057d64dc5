import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { SCENE_GROUPS, visitScenes } from './scenes';
import { expect, test } from './support';
import { createDisplayEmulator, STEP_DISPLAY_NAME } from './support/displays';
import { listTextFaults } from './support/text-faults';

const FONT_SCALES = [1, 1.3];

/** The canvases hold no text, and drawing them in software takes most of a scene's time. */
async function disableCanvasDrawing(page: Page) {
  await page.addInitScript(() => {
    const { prototype } = WebGL2RenderingContext;
    for (const name of Object.keys(prototype).filter((key) => /^draw.*(Arrays|Elements)/.test(key))) {
      Object.assign(prototype, { [name]() {} });
    }
  });
}

async function listSeriousViolations(page: Page) {
  // Software WebGL would otherwise compete with the analysis for the main thread.
  await page.evaluate(() => window.setFramesSuspended(true));
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  await page.evaluate(() => window.setFramesSuspended(false));

  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })));
}

for (const group of SCENE_GROUPS) {
  test(`the ${group.name} scenes have no serious or critical axe violation, and whole text on a small phone`, async ({
    page,
  }) => {
    test.slow();
    await disableCanvasDrawing(page);
    const emulateDisplay = await createDisplayEmulator(page);

    await visitScenes(page, group, async (id) => {
      expect.soft(await listSeriousViolations(page), id).toEqual([]);
      for (const fontScale of FONT_SCALES) {
        await emulateDisplay('360x640', fontScale);
        expect.soft(await listTextFaults(page), `${id} at font scale ${fontScale}`).toEqual([]);
      }
      await emulateDisplay(STEP_DISPLAY_NAME);
    });
  });
}
