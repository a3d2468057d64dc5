import { advanceTime, failNextStoreCall } from '../support';
import { stepSetting } from '../support/simulator';
import { beginTutorial, completeCheck, continueTutorial, passStep } from '../support/tutorials';
import { createRelaunchOptions, type SceneGroup } from './scene';
import { pressButtons, scrollToHeading, selectTab } from './steps';

export const COURSE_SCENES: SceneGroup[] = [
  {
    name: 'tutorial',
    launchOptions: createRelaunchOptions(),
    scenes: {
      list: (page) => selectTab(page, 'Tutorials'),
      briefing: (page) => pressButtons(page, /Let the asthmatic exhale/),
      step: (page) => pressButtons(page, 'Begin step 1'),
      async passed(page) {
        await stepSetting(page, 'Rate', -10);
        await completeCheck(page);
      },
      async 'hint-dialog'(page) {
        await continueTutorial(page);
        await pressButtons(page, 'Hint');
      },
      hint: (page) => pressButtons(page, 'Show hint'),
      missed: completeCheck,
      solution: (page) => pressButtons(page, /^Next step/),
      async 'score-storage-full'(page) {
        await continueTutorial(page);
        await stepSetting(page, 'Inspiratory time', -7);
        await failNextStoreCall(page, 'storageFull');
        await passStep(page);
      },
      score: (page) => pressButtons(page, 'Save again'),
    },
  },
  {
    name: 'simv-tutorial',
    launchOptions: createRelaunchOptions(),
    scenes: {
      step: (page) => beginTutorial(page, 'SIMV for weak breathing'),
      'more-settings': (page) => pressButtons(page, '2 more settings'),
      bedside: (page) => pressButtons(page, 'Swap view'),
      loops: (page) => pressButtons(page, 'Loops'),
      frozen: (page) => pressButtons(page, 'Freeze'),
      async timeout(page) {
        await pressButtons(page, 'Unfreeze');
        await advanceTime(page, 180);
      },
    },
  },
  {
    name: 'drill',
    launchOptions: createRelaunchOptions(),
    scenes: {
      'four-targets': (page) => beginTutorial(page, 'The falling blood pressure'),
      collapsed: (page) => pressButtons(page, /^Step 1\./),
      tools: (page) => pressButtons(page, 'Tools'),
      'leave-dialog': (page) => pressButtons(page, 'Leave tutorial'),
    },
  },
  {
    name: 'learn',
    launchOptions: createRelaunchOptions(),
    scenes: {
      list: (page) => selectTab(page, 'Learn'),
      'no-results': (page) => page.getByRole('searchbox').fill('dialysis'),
      search: (page) => page.getByRole('searchbox').fill('pressure support'),
      article: (page) => pressButtons(page, /^Pressure support\./),
      'article-steps': (page) => scrollToHeading(page, 'Try this'),
      async 'linked-topic'(page) {
        await pressButtons(page, 'Open in simulator');
        await selectTab(page, 'Learn');
      },
      async 'longest-title'(page) {
        await page.getByRole('searchbox').fill('prvc');
        await pressButtons(page, /^Pressure-regulated volume control\./);
      },
    },
  },
];
