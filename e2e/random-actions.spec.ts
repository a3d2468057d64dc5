import { appendFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { createAttempt, createPreset } from '@test/record-factories';

import { advanceTime, expect, openApp, pressButton, test } from './support';
import { pauseClock } from './support/clock';
import { createActionPerformer, createRandomActions } from './support/random-actions';
import { loadPatient } from './support/simulator';
import { beginTutorial } from './support/tutorials';

/** From a single starting point, a random walk would rarely reach the deeper screens. */
const STARTING_POINTS: Record<string, (page: Page) => Promise<void>> = {
  'the simulator': (page) => loadPatient(page, 'COPD'),
  Tools: (page) => pressButton(page, 'Tools'),
  'Save preset': (page) => pressButton(page, 'Save preset'),
  Presets: (page) => pressButton(page, 'Presets'),
  'a tutorial': (page) => beginTutorial(page, 'Let the asthmatic exhale'),
  Learn: (page) => page.getByRole('tab', { name: 'Learn' }).click(),
  Progress: (page) => page.getByRole('tab', { name: 'Progress' }).click(),
  'the frozen child': async (page) => {
    await loadPatient(page, 'Child');
    await pressButton(page, 'Freeze');
  },
  'a complication': async (page) => {
    for (const name of ['Tools', 'Complications', 'Start cuff leak', 'Examine & treat']) await pressButton(page, name);
  },
  Compare: async (page) => {
    await pressButton(page, /^Change patient/);
    await pressButton(page, 'Compare');
  },
};

const SEED = Number(process.env.RANDOM_ACTION_SEED ?? 1);
const TOTAL_ACTION_COUNT = Number(process.env.RANDOM_ACTION_COUNT ?? 100);
const ACTION_COUNT = Math.ceil(TOTAL_ACTION_COUNT / Object.keys(STARTING_POINTS).length);

/** Actions without a target, such as typing on a screen that has no field, are skipped and not counted. */
const CANDIDATES_PER_ACTION = 5;

/** The pauses after consecutive actions. The short one lets the next action land during a transition. */
const PAUSES_S = [0.4, 0.4, 0.4, 0.05];

const ROW_IDS = ['a', 'b', 'c', 'd', 'e'];

/** Searches the visible text and the text for screen readers. */
function findInvalidText(page: Page) {
  return page.evaluate(() => {
    const attributeValues = ['aria-label', 'aria-valuetext', 'aria-valuenow'].flatMap((name) =>
      Array.from(document.querySelectorAll(`[${name}]`), (element) => element.getAttribute(name)),
    );
    const text = [document.body.innerText, ...attributeValues].join('\n');
    return text.split('\n').find((line) => /NaN|undefined|Infinity|\bnull\b|\[object|Bellows had to stop/.test(line));
  });
}

// The fixture fails a test on any console error or uncaught exception.
Object.entries(STARTING_POINTS).forEach(([name, openStartingPoint], startingPointIndex) => {
  test(`${ACTION_COUNT} random actions from ${name} cause no error and no invalid text`, async ({ page }, testInfo) => {
    test.setTimeout(120_000 + ACTION_COUNT * 5000);
    const presets = ROW_IDS.map((id) => createPreset({ id }));
    const attempts = ROW_IDS.map((id) => createAttempt({ id, tutorialId: 'pressure-control' }));
    await openApp(page, { fakeStore: { presets, attempts } });
    await openStartingPoint(page);
    // Time then passes only between actions, whatever the speed of the machine.
    await pauseClock(page);
    await advanceTime(page, 1);
    const performAction = createActionPerformer(page);
    let actionCount = 0;

    for (const action of createRandomActions(100 * SEED + startingPointIndex, CANDIDATES_PER_ACTION * ACTION_COUNT)) {
      const description = await performAction(action);
      if (description === null) continue;
      appendFileSync(testInfo.outputPath('actions.log'), `${description}\n`);
      await advanceTime(page, PAUSES_S[actionCount % PAUSES_S.length]);
      expect(await findInvalidText(page), `Invalid text after ${description}`).toBeUndefined();
      if (++actionCount === ACTION_COUNT) break;
    }

    expect(actionCount).toBe(ACTION_COUNT);
  });
});
