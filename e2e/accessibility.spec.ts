import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { SCENE_GROUPS, visitScenes } from './scenes';
import { expect, test } from './support';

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
  test(`the ${group.name} scenes have no serious or critical axe violation`, async ({ page }) => {
    test.slow();

    await visitScenes(page, group, async (id) => expect.soft(await listSeriousViolations(page), id).toEqual([]));
  });
}
