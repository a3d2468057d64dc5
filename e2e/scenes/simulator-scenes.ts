import type { Page } from '@playwright/test';

import { advanceTime } from '../support';
import { getAlarmBanner, getReadout, loadPatient, selectMode, stepSetting } from '../support/simulator';
import { createRelaunchOptions, type SceneGroup } from './scene';
import { pressButtons, selectTab } from './steps';

const SWEEP_DURATION_S = 10;

async function runMode(page: Page, mode: string) {
  await selectMode(page, mode);
  await advanceTime(page, SWEEP_DURATION_S);
}

export const SIMULATOR_SCENES: SceneGroup[] = [
  {
    name: 'first-visit',
    launchOptions: { fakeStore: {} },
    scenes: {
      disclaimer: (page) => page.getByText('For education only').waitFor(),
      tip: (page) => pressButtons(page, 'I understand'),
      'tip-in-simv': (page) => runMode(page, 'SIMV'),
      'patient-picker': (page) => pressButtons(page, /^Change patient/),
    },
  },
  {
    name: 'modes',
    launchOptions: createRelaunchOptions(),
    scenes: {
      vcv: (page) => loadPatient(page, 'ARDS'),
      pcv: (page) => runMode(page, 'PCV'),
      prvc: (page) => runMode(page, 'PRVC'),
      async psv(page) {
        await loadPatient(page, 'Healthy adult with spontaneous breathing');
        await runMode(page, 'PSV');
      },
      simv: (page) => runMode(page, 'SIMV'),
      aprv: (page) => runMode(page, 'APRV'),
    },
  },
  {
    name: 'views',
    launchOptions: createRelaunchOptions(),
    scenes: {
      async bedside(page) {
        await loadPatient(page, 'Acute asthma');
        await pressButtons(page, 'Swap view');
      },
      'bedside-frozen': (page) => pressButtons(page, 'Freeze'),
      frozen: (page) => pressButtons(page, 'Swap view'),
      'breath-sheet': (page) => pressButtons(page, /Air trapping/),
      async loops(page) {
        await pressButtons(page, 'Close', 'Unfreeze');
        await selectTab(page, 'Loops');
        await pressButtons(page, 'Hold as reference');
        await stepSetting(page, 'Rate', 8);
        await advanceTime(page, 60);
      },
      trends: (page) => selectTab(page, 'Trends'),
      async 'readout-sheet'(page) {
        await selectTab(page, 'Waveforms');
        await getReadout(page, 'Pplat').click();
      },
    },
  },
  {
    name: 'child',
    launchOptions: createRelaunchOptions({ prefs: { co2Unit: 'kPa' } }),
    scenes: {
      ventilator: (page) => loadPatient(page, 'Child with bronchiolitis'),
      bedside: (page) => pressButtons(page, 'Swap view'),
      async 'rejected-value'(page) {
        await pressButtons(page, 'Swap view');
        await stepSetting(page, 'Inspiratory time', 20);
        await advanceTime(page, 30);
      },
    },
  },
  {
    name: 'alarms',
    launchOptions: createRelaunchOptions(),
    scenes: {
      async apnoea(page) {
        await selectMode(page, 'PSV');
        await advanceTime(page, 26);
      },
      async 'high-pressure'(page) {
        await loadPatient(page, 'ARDS');
        await stepSetting(page, 'Tidal volume', 30);
        await advanceTime(page, SWEEP_DURATION_S);
      },
      silenced: (page) => pressButtons(page, /^Silence/),
      sheet: (page) => getAlarmBanner(page).click(),
    },
  },
  {
    name: 'tools',
    launchOptions: createRelaunchOptions(),
    scenes: {
      menu: (page) => pressButtons(page, 'Tools'),
      async hold(page) {
        await pressButtons(page, 'Inspiratory hold');
        await advanceTime(page, 8);
      },
      async 'effort-overlay'(page) {
        await loadPatient(page, 'COPD exacerbation');
        await pressButtons(page, 'Tools');
        await page.getByRole('switch', { name: 'Effort overlay' }).click();
      },
      'blood-gas': (page) => pressButtons(page, 'Blood gas'),
      'lung-protection': (page) => pressButtons(page, 'Close', 'Lung protection'),
    },
  },
  {
    name: 'complications',
    launchOptions: createRelaunchOptions(),
    scenes: {
      list: (page) => pressButtons(page, 'Tools', 'Complications'),
      async disconnection(page) {
        await pressButtons(page, 'Start disconnection');
        await selectTab(page, 'Loops');
        await advanceTime(page, 6);
      },
      'wrong-treatment': (page) => pressButtons(page, 'Examine & treat', 'Suction the tube'),
      treated: (page) => pressButtons(page, 'Reconnect the circuit'),
      debrief: (page) => pressButtons(page, 'Debrief'),
    },
  },
  {
    name: 'compare',
    launchOptions: createRelaunchOptions(),
    scenes: {
      async waveforms(page) {
        await pressButtons(page, /^Change patient/, 'Compare');
        await page.getByTestId('compare-summary').waitFor();
      },
      'ready-comparisons': (page) => pressButtons(page, 'Ready comparisons'),
      async loops(page) {
        await pressButtons(page, /^Rate 12 or 24 in asthma/);
        await selectTab(page, 'Loops');
      },
      async 'all-patients'(page) {
        await selectTab(page, 'All patients');
        await page.getByRole('button', { name: /^Septic shock: \d/ }).waitFor();
      },
      async editor(page) {
        await selectTab(page, 'Waveforms');
        await pressButtons(page, /^Edit B/);
      },
      'patient-sheet': (page) => pressButtons(page, 'Choose a patient for B'),
      'rejected-copy': (page) => pressButtons(page, /^Child with bronchiolitis/, /^Copy A/),
    },
  },
];
