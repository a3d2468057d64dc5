import { TUTORIALS } from '@/content/tutorials';
import { createAttempt, createPreset, createTimestamp } from '@test/record-factories';

import { failNextStoreCall } from '../support';
import { crashProgressScreen } from '../support/crash';
import { createRelaunchOptions, type SceneGroup } from './scene';
import { blockStoreRead, pressButtons, selectTab } from './steps';

const LONGEST_PRESET_NAME = 'Wednesday WARD ROUND: ARDS and HIGH PEEP';

const PRESETS = [createPreset(), createPreset({ id: 'preset-2', name: 'Bed 4' })];

const ATTEMPTS = [
  createAttempt({ tutorialId: 'pressure-control', stepScores: [10, 5, 10], totalScore: 83 }),
  createAttempt({ tutorialId: 'infant-bronchiolitis', stepScores: [10], totalScore: 33, status: 'abandoned' }),
  createAttempt({ tutorialId: 'peep-in-obesity', stepScores: [10, 5, 0, 10], totalScore: 63 }),
  createAttempt({ tutorialId: 'first-settings', stepScores: [10, 10, 10, 10], totalScore: 100 }),
].map((attempt, index) => ({ ...attempt, id: `attempt-${index}`, startedAt: createTimestamp(index * 9) }));

const COMPLETED_COURSE_ATTEMPTS = TUTORIALS.map(({ id }) => createAttempt({ id, tutorialId: id }));

export const STORAGE_SCENES: SceneGroup[] = [
  {
    name: 'presets',
    launchOptions: createRelaunchOptions({ presets: PRESETS, shouldFailPrefetch: true }),
    scenes: {
      async 'read-error'(page) {
        await failNextStoreCall(page, 'readFailed');
        await pressButtons(page, 'Presets');
        await page.getByRole('button', { name: 'Retry' }).waitFor();
      },
      save: (page) => pressButtons(page, 'Close', 'Save preset'),
      async 'name-too-long'(page) {
        await page.getByRole('textbox', { name: 'Preset name' }).fill(`Late ${LONGEST_PRESET_NAME}`);
        await pressButtons(page, 'Save');
      },
      async 'storage-full'(page) {
        await page.getByRole('textbox', { name: 'Preset name' }).fill(LONGEST_PRESET_NAME);
        await failNextStoreCall(page, 'storageFull');
        await pressButtons(page, 'Save');
      },
      saved: (page) => pressButtons(page, 'Save'),
      list: (page) => pressButtons(page, 'Presets'),
      deleted: (page) => pressButtons(page, 'Delete Bed 4'),
      async 'blank-name'(page) {
        await pressButtons(page, 'Rename ARDS low VT');
        await page.getByRole('textbox', { name: 'Preset name' }).fill(' ');
        await pressButtons(page, 'Save');
      },
    },
  },
  {
    name: 'progress',
    launchOptions: createRelaunchOptions({ attempts: ATTEMPTS, shouldFailPrefetch: true }),
    scenes: {
      async 'read-error'(page) {
        await failNextStoreCall(page, 'readFailed');
        await selectTab(page, 'Progress');
      },
      async 'tutorial-list-read-error'(page) {
        await failNextStoreCall(page, 'readFailed');
        await selectTab(page, 'Tutorials');
      },
      async history(page) {
        await pressButtons(page, 'Retry');
        await selectTab(page, 'Progress');
      },
      attempt: (page) => pressButtons(page, /Scored 63 out of 100/),
      'clear-dialog': (page) => pressButtons(page, 'Close', 'Clear all'),
      async 'tutorial-list'(page) {
        await pressButtons(page, 'Cancel');
        await selectTab(page, 'Tutorials');
      },
    },
  },
  {
    name: 'completed-course',
    launchOptions: createRelaunchOptions({ attempts: COMPLETED_COURSE_ATTEMPTS }),
    scenes: {
      'tutorial-list': (page) => selectTab(page, 'Tutorials'),
      progress: (page) => selectTab(page, 'Progress'),
    },
  },
  {
    name: 'crash',
    launchOptions: createRelaunchOptions({ attempts: ATTEMPTS }),
    scenes: { 'error-boundary': crashProgressScreen },
  },
  {
    name: 'empty',
    launchOptions: createRelaunchOptions(),
    scenes: {
      presets: (page) => pressButtons(page, 'Presets'),
      async progress(page) {
        await pressButtons(page, 'Close');
        await selectTab(page, 'Progress');
      },
    },
  },
  {
    name: 'loading',
    launchOptions: createRelaunchOptions({ shouldFailPrefetch: true }),
    scenes: {
      async presets(page) {
        await blockStoreRead(page, 'listPresets');
        await pressButtons(page, 'Presets');
      },
      async progress(page) {
        await blockStoreRead(page, 'listAttempts');
        await pressButtons(page, 'Close');
        await selectTab(page, 'Progress');
      },
    },
  },
  {
    name: 'settings',
    launchOptions: createRelaunchOptions(),
    scenes: {
      defaults: (page) => pressButtons(page, 'Settings'),
      async 'storage-full'(page) {
        await failNextStoreCall(page, 'storageFull');
        await page.getByLabel('CO₂ unit').selectOption('kPa');
      },
    },
  },
];
