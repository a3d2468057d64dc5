import { getTutorial } from '@/content/tutorials';
import { TutorialPlayer } from '@test/tutorial-player';

import {
  checkStep,
  continueRun,
  recordHint,
  recordWrongTreatment,
  retryStep,
  skipStep,
  STEP_TIMEOUT_S,
  updateRun,
} from './run';

const startTutorial = (tutorialId = 'first-settings') => new TutorialPlayer(getTutorial(tutorialId));
const getElapsedS = ({ run }) => STEP_TIMEOUT_S - run.remainingS;

describe('the streak', () => {
  it('counts only whole breaths that began after the change', () => {
    const player = startTutorial().advanceSeconds(3);
    const changeTick = player.simulation.tick;

    player.applySolution().advanceUntilHeld();

    expect(player.simulation.getState().breaths.filter(({ startTick }) => startTick >= changeTick)).toHaveLength(5);
  });

  it('does not carry a wrong answer that replaces a held one', () => {
    const player = startTutorial().applySolution().advanceUntilHeld();

    expect(player.applySettings({ tidalVolumeMl: 700 }).completeCheck().run.phase).toBe('missed');
  });

  it('restarts in the next step even when its targets are already met', () => {
    const player = startTutorial().applySettings({ tidalVolumeMl: 500, rateBpm: 12 }).advanceSeconds(90);

    const { run } = player.completeCheck().dispatch(continueRun).dispatch(checkStep);

    expect(run).toMatchObject({ phase: 'checking', heldBreathCount: 0, assessment: { verdict: 'onTarget' } });
  });

  it('continues when the alarm limits are set to their current values', () => {
    const player = startTutorial().applySolution().advanceUntilHeld();

    player.simulation.applyAlarmLimits(player.simulation.getState().scenario.alarmLimits);

    expect(player.dispatch(updateRun).run.heldBreathCount).toBe(5);
  });

  it('does not count breaths while a gas is still heading into its range', () => {
    const { run } = startTutorial().solveUntilStep(1).advanceSeconds(60).applySolution().advanceSeconds(15);

    expect(run).toMatchObject({ heldBreathCount: 0, assessment: { verdict: 'pending' } });
  });

  it('restarts when a value leaves its range without a change of settings', () => {
    const { run } = startTutorial().applySolution().advanceUntilHeld(3);
    const { state } = run.observation;
    const observation = { ...run.observation, state: { ...state, readouts: { ...state.readouts, vte: 700 } } };

    expect(updateRun(run, observation).heldBreathCount).toBe(0);
  });

  it('does not count backup breaths', () => {
    const player = startTutorial().solveUntilStep(2).applySettings({ mode: 'PSV', peepCmH2O: 5 });

    const { run } = player.advanceUntilHeld(1);

    expect(run.assessment.targets.map(({ status }) => status)).toEqual(['met', 'met', 'met']);
    expect(run).toMatchObject({ phase: 'timedOut', assessment: { blocker: 'backupVentilation' } });
  });

  it('does not count breaths while settings mask an untreated complication', () => {
    const player = startTutorial('drill-infant').solveUntilStep(2).applySettings({ inspPressureCmH2O: 20 });

    const { run } = player.advanceUntilHeld(1);

    expect(run.assessment.targets.map(({ status }) => status)).toEqual(['met', 'met']);
    expect(run.phase).toBe('timedOut');
  });
});

describe('checkStep', () => {
  it('passes at once with full points after five breaths on target', () => {
    const { run } = startTutorial().applySolution().advanceUntilHeld().dispatch(checkStep);

    expect(run).toMatchObject({ phase: 'passed', stepScores: [10] });
  });

  it('misses at once on a steady wrong answer', () => {
    expect(startTutorial().dispatch(checkStep).run).toMatchObject({ phase: 'missed', stepScores: [] });
  });

  it('misses at once in the wrong mode, although the targets are met', () => {
    const { run } = startTutorial('pressure-control').dispatch(checkStep);

    expect(run).toMatchObject({ phase: 'missed', assessment: { blocker: 'wrongMode', targets: [{ status: 'met' }] } });
  });

  it('evaluates a new wrong answer on its first whole breath', () => {
    const player = startTutorial().applySettings({ tidalVolumeMl: 300, rateBpm: 12 }).completeCheck();

    expect(player.run).toMatchObject({ phase: 'missed', assessment: { targets: [{ status: 'tooLow' }] } });
    expect(getElapsedS(player)).toBeLessThanOrEqual(11);
  });

  it('misses before the apnoea alarm when no breath occurs', () => {
    const player = startTutorial().solveUntilStep(2).applySettings({ mode: 'PSV', peepCmH2O: 5 }).completeCheck();

    expect(player.run).toMatchObject({ phase: 'missed', assessment: { blocker: 'noBreaths' } });
    expect(getElapsedS(player)).toBeLessThan(15);
  });

  it('is cancelled by a change of settings', () => {
    const player = startTutorial().applySolution().dispatch(checkStep);

    expect(player.applySettings({ tidalVolumeMl: 700 }).advanceSeconds(30).run.phase).toBe('working');
  });
});

describe('the clock', () => {
  it('times out after three simulated minutes', () => {
    const player = startTutorial().advanceSeconds(179);

    expect(player.run).toMatchObject({ phase: 'working', remainingS: 1 });
    expect(player.advanceSeconds(1).run).toMatchObject({ phase: 'timedOut', remainingS: 0 });
  });

  it('passes targets that are held at the timeout without Check', () => {
    const { run } = startTutorial().applySolution().advanceSeconds(STEP_TIMEOUT_S);

    expect(run).toMatchObject({ phase: 'passed', stepScores: [10] });
  });

  it('stops on feedback, even if the simulation advances', () => {
    const player = startTutorial().advanceSeconds(10).dispatch(checkStep);
    const missedRun = player.run;

    player.simulation.advanceSeconds(STEP_TIMEOUT_S);

    expect(player.dispatch(updateRun).run).toBe(missedRun);
  });

  it('keeps the identity of the run until the readouts change', () => {
    const player = startTutorial().advanceSeconds(2);
    const { run } = player;

    expect(player.advanceSeconds(0.5).run).toBe(run);
  });
});

describe('points', () => {
  it.each([
    ['a hint', (player) => player.dispatch(recordHint)],
    ['Keep trying', (player) => player.dispatch(checkStep).dispatch(retryStep)],
    ['the hint at the timeout', (player) => player.advanceSeconds(STEP_TIMEOUT_S).dispatch(retryStep)],
    ['a wrong treatment', (player) => player.dispatch(recordWrongTreatment)],
  ])('are halved, for that step only, after %s', (_, triggerHint) => {
    const player = triggerHint(startTutorial('drill-turn'));

    expect(player.solveUntilStep(2).run.stepScores).toEqual([5, 10]);
  });

  it('are not halved by a treatment outside a drill', () => {
    expect(startTutorial('asthma-exhale').dispatch(recordWrongTreatment).run.isHintUsed).toBe(false);
  });

  it('are awarded once when Check is tapped twice', () => {
    expect(startTutorial().applySolution().completeCheck().dispatch(checkStep).run.stepScores).toEqual([10]);
  });
});

describe('skipStep', () => {
  it('scores 0 once and applies the solution', () => {
    const { run, simulation } = startTutorial().dispatch(checkStep).dispatch(skipStep).dispatch(skipStep);

    expect(run).toMatchObject({ phase: 'skipped', stepScores: [0] });
    expect(simulation.getState().scenario.settings).toMatchObject(run.step.solutionSettings);
  });

  it('treats the complication, so that the next one can start', () => {
    const player = startTutorial('drill-turn').dispatch(checkStep).dispatch(skipStep);

    expect(player.simulation.getState().untreatedComplication).toBeNull();
    expect(player.dispatch(continueRun).simulation.getState().untreatedComplication).toBe('cuffLeak');
  });

  it('restores the alarm limit that sets the PRVC ceiling', () => {
    const player = startTutorial('prvc-scarred-lungs');
    player.simulation.applyAlarmLimits({ highPressureCmH2O: 20 });

    player.completeCheck().dispatch(skipStep);

    expect(player.simulation.getState().scenario.alarmLimits.highPressureCmH2O).toBe(40);
  });
});

it.each([retryStep, skipStep, continueRun])('%p does nothing while the step is in progress', (transition) => {
  const player = startTutorial();
  const { run } = player;

  expect(player.dispatch(transition).run).toBe(run);
});
