import { getTutorial } from '@/content/tutorials';
import { TutorialPlayer } from '@test/tutorial-player';

import { compareWithTarget, getSafetyLimits } from './assessment';

const startStep = (tutorialId, stepIndex) => new TutorialPlayer(getTutorial(tutorialId)).solveUntilStep(stepIndex);

it.each([
  [{ metric: 'pplat', max: 30 }, 30.4, 'mmHg', null],
  [{ metric: 'pplat', max: 30 }, 30.5, 'mmHg', 'tooHigh'],
  [{ metric: 'ph', min: 7.3 }, 7.296, 'mmHg', null],
  [{ metric: 'ph', min: 7.3 }, 7.294, 'mmHg', 'tooLow'],
  [{ metric: 'paco2', min: 35, max: 45 }, 45.4, 'mmHg', null],
  [{ metric: 'paco2', min: 35, max: 45 }, 45.4, 'kPa', 'tooHigh'],
  [{ metric: 'ieRatio', max: 0.5 }, 1 / 1.96, 'mmHg', null],
  [{ metric: 'ieRatio', max: 0.5 }, 1 / 1.94, 'mmHg', 'tooHigh'],
])('compareWithTarget(%j, %d, %s) compares as displayed and returns %s', (target, value, co2Unit, expected) => {
  expect(compareWithTarget(target, value, co2Unit)).toBe(expected);
});

describe('assessStep', () => {
  it('reports a gas that is heading into its range as falling', () => {
    const { assessment } = startStep('first-settings', 1).advanceSeconds(60).applySolution().advanceSeconds(15).run;

    expect(assessment.targets[0]).toMatchObject({ status: 'falling', missDirection: null });
    expect(assessment.verdict).toBe('pending');
  });

  it('does not accept a gas that is only passing through its range', () => {
    const player = startStep('first-settings', 1).advanceSeconds(60).applySettings({ rateBpm: 16 });

    const { assessment } = player.advanceUntil((run) => run.assessment.targets[0].value < 40).run;

    expect(assessment.targets[0]).toMatchObject({ status: 'falling', missDirection: 'tooLow' });
    expect(assessment.verdict).toBe('offTarget');
  });

  it('reports VTe as falling while PRVC converges', () => {
    const player = startStep('prvc-scarred-lungs', 0).applySettings({ tidalVolumeMl: 300 }).advanceSeconds(8);

    expect(player.run.assessment.targets[0].value).toBeGreaterThan(380);
    expect(player.run.assessment.targets[0]).toMatchObject({ status: 'falling', missDirection: null });
  });

  it('misses EtCO2 while it has no reading', () => {
    const player = startStep('first-settings', 1).applySettings({ mode: 'PSV' }).advanceSeconds(22);

    expect(player.run.assessment.targets[0]).toMatchObject({ value: null, missDirection: 'tooLow' });
  });
});

describe('getSafetyLimits', () => {
  const steps = [
    { targets: [], safetyLimits: [{ metric: 'ph', min: 7.15 }] },
    { targets: [{ metric: 'ph', min: 7.3 }], safetyLimits: [] },
    { targets: [], safetyLimits: [] },
    { targets: [], safetyLimits: [{ metric: 'ph', min: 7.25 }] },
  ];

  it.each([
    ['omits a metric that the step targets', 1, []],
    ['carries a limit into later steps', 2, steps[0].safetyLimits],
    ['prefers the latest limit for a metric', 3, steps[3].safetyLimits],
  ])('%s', (_, stepIndex, expected) => {
    expect(getSafetyLimits(steps, stepIndex)).toEqual(expected);
  });
});
