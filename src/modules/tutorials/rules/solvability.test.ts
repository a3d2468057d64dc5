import { getTutorial, TUTORIALS } from '@/content/tutorials';
import { TutorialPlayer } from '@test/tutorial-player';

import { continueRun, REQUIRED_BREATH_COUNT, skipStep, STEP_TIMEOUT_S } from './run';

const SOLUTION_TIMEOUT_S = 120;
/** Long enough for a complication to develop, and not a whole number of breaths. */
const READING_DELAY_S = 31.3;

const STEPS = TUTORIALS.flatMap((tutorial) =>
  tutorial.steps.map((step, stepIndex) => ({ name: `${tutorial.id} ${stepIndex + 1}`, tutorial, step, stepIndex })),
);

/** For each step, a sound answer that differs from its solution by these settings. */
const ALTERNATIVE_ANSWERS = {
  'first-settings': [{ tidalVolumeMl: 420 }, { tidalVolumeMl: 420, rateBpm: 16 }, { peepCmH2O: 8 }, { fio2: 0.4 }],
  'pressure-control': [{ inspPressureCmH2O: 13 }, { inspTimeS: 1.3, inspPressureCmH2O: 11 }, { peepCmH2O: 10 }],
  'peak-or-plateau': [{ rateBpm: 8 }, { tidalVolumeMl: 420, peepCmH2O: 0 }, { inspTimeS: 1.5 }],
  'protect-ards-lung': [{ tidalVolumeMl: 360, fio2: 1 }, { rateBpm: 30 }, { peepCmH2O: 14 }, { fio2: 0.4 }],
  'peep-in-obesity': [{ tidalVolumeMl: 400 }, { rateBpm: 20 }, { peepCmH2O: 15 }, { peepCmH2O: 10 }],
  'prvc-scarred-lungs': [{ tidalVolumeMl: 300 }, { peepCmH2O: 8 }, { tidalVolumeMl: 280 }, { rateBpm: 28 }],
  'aprv-release': [{ pHighCmH2O: 25 }, { tLowS: 0.3 }, { tHighS: 2.4 }, { fio2: 0.35 }],
  'peep-in-shock': [{ inspTimeS: 0.8 }, { peepCmH2O: 6 }, { peepCmH2O: 8, fio2: 0.5 }],
  'asthma-exhale': [{ rateBpm: 14, peepCmH2O: 0 }, { tidalVolumeMl: 480, rateBpm: 10 }, { inspTimeS: 0.4 }],
  'copd-missed-efforts': [{ pressureSupportCmH2O: 16 }, { peepCmH2O: 8, pressureSupportCmH2O: 12 }, { fio2: 0.28 }],
  'infant-bronchiolitis': [{ rateBpm: 22 }, { inspPressureCmH2O: 17 }, { fio2: 0.3, peepCmH2O: 7 }],
  'simv-weak-breathing': [{ pressureSupportCmH2O: 12 }, { rateBpm: 11 }, { fio2: 0.21 }],
  'weaning-on-psv': [{ triggerFlowLpm: 5 }, { pressureSupportCmH2O: 5 }, { pressureSupportCmH2O: 8, fio2: 0.4 }],
  'drill-theatre': [{ fio2: 0.4 }, { fio2: 1, rateBpm: 10 }, { fio2: 1 }],
  'drill-turn': [{ peepCmH2O: 14 }, { rateBpm: 28 }, { fio2: 0.6 }],
  'drill-infant': [{ fio2: 1 }, { fio2: 1, inspPressureCmH2O: 17 }, { fio2: 1 }],
  'drill-hypotension': [{ rateBpm: 10, peepCmH2O: 0 }, { fio2: 1 }, { fio2: 1, tidalVolumeMl: 420 }],
};

function expectTimelyPass({ run }) {
  expect(run.phase).toBe('passed');
  expect(STEP_TIMEOUT_S - run.remainingS).toBeLessThanOrEqual(SOLUTION_TIMEOUT_S);
}

describe.each(['mmHg', 'kPa'])('with CO2 in %s', (co2Unit) => {
  describe.each(STEPS)('$name', ({ tutorial, step, stepIndex }) => {
    const startStep = () => new TutorialPlayer(tutorial, co2Unit).solveUntilStep(stepIndex);
    const hasNextStep = stepIndex < tutorial.steps.length - 1;

    it.each([0, READING_DELAY_S])('passes on its solution, applied after %d s and checked at once', (delayS) => {
      expectTimelyPass(startStep().advanceSeconds(delayS).applySolution().completeCheck());
    });

    it('times out without a change, and leaves the next step solvable once skipped', () => {
      const player = startStep().advanceUntilHeld();
      expect(player.run.phase).toBe('timedOut');

      player.dispatch(skipStep).dispatch(continueRun);
      if (hasNextStep) expectTimelyPass(player.applySolution().completeCheck());
    });

    it('passes on another sound answer, which leaves the next step solvable', () => {
      const player = startStep().applySolution().applySettings(ALTERNATIVE_ANSWERS[tutorial.id][stepIndex]);
      expectTimelyPass(player.completeCheck());

      if (hasNextStep) expectTimelyPass(player.dispatch(continueRun).applySolution().completeCheck());
    });

    it.each(['inspiratory', 'expiratory'])('keeps its streak through an %s hold', (holdKind) => {
      const player = startStep().applySolution().advanceSeconds(READING_DELAY_S).advanceUntilHeld();
      const endS = player.run.remainingS - 30;

      player.simulation.requestHold(holdKind);
      player.advanceUntil((run) => run.heldBreathCount === 0 || run.remainingS <= endS);

      expect(player.simulation.getState().holdResults[holdKind]).not.toBeNull();
      expect(player.run.heldBreathCount).toBe(REQUIRED_BREATH_COUNT);
    });

    if (step.targets.some(({ metric }) => ['spo2', 'fio2', 'peep', 'totalPeep'].includes(metric))) {
      it('does not pass on FiO2 100% alone', () => {
        expect(startStep().applySettings({ fio2: 1 }).advanceUntilHeld().run.phase).toBe('timedOut');
      });
    }

    if (step.complicationType) {
      it('misses on solutionSettings without the treatment', () => {
        const { run } = startStep().applySettings(step.solutionSettings).completeCheck();

        expect(run).toMatchObject({ phase: 'missed', assessment: { blocker: 'untreatedComplication' } });
      });
    }
  });

  it.each([
    ['first-settings', 1, { rateBpm: 22 }, 'ph'],
    ['first-settings', 1, { peepCmH2O: 20 }, 'peep'],
    ['peak-or-plateau', 1, { rateBpm: 6, tidalVolumeMl: 420 }, 'ph'],
    ['peak-or-plateau', 3, { rateBpm: 10, inspTimeS: 2.8 }, 'ieRatio'],
    ['protect-ards-lung', 1, { peepCmH2O: 0 }, 'peep'],
    ['protect-ards-lung', 3, { peepCmH2O: 19, tidalVolumeMl: 250 }, 'ph'],
    ['aprv-release', 3, { pHighCmH2O: 34, tLowS: 0.25, tHighS: 1.5 }, 'pplat'],
    ['asthma-exhale', 1, { tidalVolumeMl: 200, rateBpm: 22 }, 'vte'],
    ['copd-missed-efforts', 1, { peepCmH2O: 14 }, 'peep'],
    ['simv-weak-breathing', 1, { inspTimeS: 2.5 }, 'peakInspFlow'],
  ])('%s %d rejects the harmful answer %j on its %s limit', (tutorialId, stepNumber, changes, metric) => {
    const player = new TutorialPlayer(getTutorial(tutorialId), co2Unit).solveUntilStep(stepNumber - 1);

    const { run } = player.applySolution().applySettings(changes).completeCheck();

    expect(run.phase).toBe('missed');
    expect(run.assessment.safetyViolations.map(({ target }) => target.metric)).toContain(metric);
  });
});

it.each(TUTORIALS)('$id ends without an alarm when every step is solved', (tutorial) => {
  const { simulation, run } = new TutorialPlayer(tutorial).solveUntilStep(tutorial.steps.length);

  simulation.advanceSeconds(SOLUTION_TIMEOUT_S);

  expect(run.phase).toBe('finished');
  expect(simulation.getState().activeAlarms).toEqual([]);
});

it.each([
  { pressureSupportCmH2O: 17, triggerFlowLpm: 4 },
  { pressureSupportCmH2O: 17, triggerFlowLpm: 3, peepCmH2O: 5 },
  { pressureSupportCmH2O: 18, triggerFlowLpm: 2, peepCmH2O: 5 },
])('passes an immediate Check of %j, whose missed efforts cease as PaCO2 rises', (changes) => {
  const player = new TutorialPlayer(getTutorial('copd-missed-efforts'));

  expect(player.applySettings(changes).completeCheck().run.phase).toBe('passed');
});

it('misses on excess support whose missed efforts begin only after the first five breaths', () => {
  const player = new TutorialPlayer(getTutorial('copd-missed-efforts')).applySolution();

  expect(player.applySettings({ pressureSupportCmH2O: 18, peepCmH2O: 8 }).completeCheck().run.phase).toBe('missed');
});

it.each([0, 160])(
  'passes a Check after %d s in SIMV, whose mix of breaths moves the PaCO2 target out of range',
  (delayS) => {
    const player = new TutorialPlayer(getTutorial('simv-weak-breathing')).solveUntilStep(2).applySolution();

    player.applySettings({ rateBpm: 10, inspTimeS: 1.3 }).advanceSeconds(delayS);

    expect(player.completeCheck().run.phase).toBe('passed');
  },
);
