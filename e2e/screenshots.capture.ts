import { listScenes, SCENE_GROUPS, visitScenes } from './scenes';
import { test } from './support';
import { pauseClock } from './support/clock';
import { createDisplayEmulator, DISPLAY_NAMES, STEP_DISPLAY_NAME } from './support/displays';

const sizePattern = new RegExp(process.env.SIZE ?? '.');
const scenePattern = new RegExp(process.env.SCENE ?? '.');
const fontScale = Number(process.env.FONT_SCALE ?? 1);
const directorySuffix = fontScale === 1 ? '' : `-font-${fontScale}`;
const displayNames = DISPLAY_NAMES.filter((name) => sizePattern.test(name));

for (const group of SCENE_GROUPS) {
  if (displayNames.length === 0 || !listScenes(group).some(({ id }) => scenePattern.test(id))) continue;

  test(group.name, async ({ page }) => {
    const emulateDisplay = await createDisplayEmulator(page);

    async function captureScene(id: string) {
      // Otherwise a snackbar or a hold would be gone before the last display.
      await pauseClock(page);
      for (const displayName of displayNames) {
        await emulateDisplay(displayName, fontScale);
        await page.evaluate(() => window.setFramesSuspended(true));
        await page.screenshot({ path: `screenshots/${displayName}${directorySuffix}/${id}.png` });
      }
      await page.clock.resume();
      await emulateDisplay(STEP_DISPLAY_NAME);
    }

    await visitScenes(page, group, captureScene, scenePattern);
  });
}
