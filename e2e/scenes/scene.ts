import type { Page } from '@playwright/test';

import { advanceTime, launchApp, type LaunchOptions } from '../support';

/** Scenes that share one launch of the app. Each scene's steps start from the scene before it. */
export type SceneGroup = {
  name: string;
  launchOptions: LaunchOptions;
  scenes: Record<string, (page: Page) => Promise<unknown>>;
};

const APP_VERSION = '1.0.0';

/** Longer than a sheet's transition and than the delay before a spinner. */
const SETTLING_TIME_S = 0.5;

/** Launches on the fake store, with the disclaimer accepted and the first-visit tip dismissed. */
export function createRelaunchOptions(fakeStore: LaunchOptions['fakeStore'] = {}): LaunchOptions {
  const prefs = { disclaimerAcceptedVersion: APP_VERSION, isSimulatorTipDismissed: true, ...fakeStore.prefs };
  return { appVersion: APP_VERSION, fakeStore: { ...fakeStore, prefs } };
}

export function listScenes({ name, scenes }: SceneGroup) {
  return Object.entries(scenes).map(([sceneName, runSteps]) => ({ id: `${name}-${sceneName}`, runSteps }));
}

/** Runs the steps of `group` in order, and calls `visitScene` on each scene whose id matches `idPattern`. */
export async function visitScenes(
  page: Page,
  group: SceneGroup,
  visitScene: (id: string) => Promise<void>,
  idPattern = /./,
) {
  const scenes = listScenes(group);
  const lastIndex = scenes.findLastIndex(({ id }) => idPattern.test(id));

  // Sheets then appear at once, and the alarm banner holds one colour.
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await launchApp(page, group.launchOptions);
  await page.getByRole('button').first().waitFor();
  for (const { id, runSteps } of scenes.slice(0, lastIndex + 1)) {
    await runSteps(page);
    await advanceTime(page, SETTLING_TIME_S);
    if (idPattern.test(id)) await visitScene(id);
  }
}
