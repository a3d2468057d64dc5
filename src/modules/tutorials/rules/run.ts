import type { Tutorial, TutorialStep } from '@/content/tutorials';
import { convertSecondsToTicks, TICKS_PER_SECOND } from '@/engine';

import { assessStep, getSafetyLimits, type StepAssessment } from './assessment';
import { createInitialChange, detectChange, getMeasuredBreaths, type LastChange } from './last-change';
import type { Observation } from './observation';
import { computePassPoints } from './scoring';

export const REQUIRED_BREATH_COUNT = 5;
export const STEP_TIMEOUT_S = 180;

/**
 * working ⇄ checking → passed | missed
 * working | checking → timedOut
 * missed | timedOut → working | skipped
 * passed | skipped → working (the next step) | finished
 */
export type RunPhase = 'working' | 'checking' | 'passed' | 'missed' | 'timedOut' | 'skipped' | 'finished';

/** One attempt at a tutorial. Every transition returns its argument unchanged in a phase where it does not apply. */
export type TutorialRun = Readonly<{
  tutorial: Tutorial;
  stepIndex: number;
  step: TutorialStep;
  phase: RunPhase;
  /** Live while the clock runs. In the other phases, the assessment that ended the step. */
  assessment: StepAssessment;
  /** Consecutive breaths on target, at most `REQUIRED_BREATH_COUNT`. */
  heldBreathCount: number;
  /** Whole simulated seconds until the timeout. */
  remainingS: number;
  /** Halves the step's points. Set by the hint, Keep trying and a wrong treatment. */
  isHintUsed: boolean;
  /** Points for each passed or skipped step. */
  stepScores: readonly number[];
  deadlineTick: number;
  /** Breaths that began earlier than this, or than `lastChange.tick`, do not count. */
  clockStartTick: number;
  /** The end of the latest breath that was evaluated. */
  evaluatedTick: number;
  lastChange: LastChange;
  observation: Observation;
}>;

type StepContext = Pick<TutorialRun, 'tutorial' | 'stepIndex' | 'isHintUsed' | 'stepScores' | 'lastChange'>;

function startClock(context: StepContext, observation: Observation): TutorialRun {
  const { tutorial, stepIndex } = context;
  const step = tutorial.steps[stepIndex];
  if (step === undefined) throw new RangeError(`Tutorial "${tutorial.id}" has no stepIndex ${stepIndex}`);

  const { tick } = observation.state;
  const lastChange = detectChange(context.lastChange, observation.state);
  return {
    ...context,
    step,
    phase: 'working',
    assessment: assessStep(step, getSafetyLimits(tutorial.steps, stepIndex), lastChange, observation),
    heldBreathCount: 0,
    remainingS: STEP_TIMEOUT_S,
    deadlineTick: tick + convertSecondsToTicks(STEP_TIMEOUT_S),
    clockStartTick: tick,
    evaluatedTick: tick,
    lastChange,
    observation,
  };
}

/** `observation` must be of a simulation that has just loaded `createTutorialScenario(tutorial)`. */
export function startRun(tutorial: Tutorial, observation: Observation): TutorialRun {
  const lastChange = createInitialChange(observation.state);
  return startClock({ tutorial, stepIndex: 0, isHintUsed: false, stepScores: [], lastChange }, observation);
}

export function isClockRunning({ phase }: TutorialRun): boolean {
  return phase === 'working' || phase === 'checking';
}

function isRetryOffered({ phase }: TutorialRun): boolean {
  return phase === 'missed' || phase === 'timedOut';
}

function resolvePhase(run: TutorialRun): TutorialRun {
  const isChecking = run.phase === 'checking';
  const hasTimedOut = run.remainingS === 0;
  if (run.heldBreathCount === REQUIRED_BREATH_COUNT && (isChecking || hasTimedOut)) {
    return { ...run, phase: 'passed', stepScores: [...run.stepScores, computePassPoints(run.step, run.isHintUsed)] };
  }
  if (isChecking && run.assessment.verdict === 'offTarget') return { ...run, phase: 'missed' };
  return hasTimedOut ? { ...run, phase: 'timedOut' } : run;
}

/**
 * Call after every advance of the simulation and every command to it. Returns `run` itself until the readouts are
 * recomputed, about once a second. A change made during a check cancels it, because it replaces the answer.
 */
export function updateRun(run: TutorialRun, observation: Observation): TutorialRun {
  const { state, co2Unit } = observation;
  const lastChange = detectChange(run.lastChange, state);
  const hasChanged = lastChange !== run.lastChange;
  const isCurrent = state.readouts === run.observation.state.readouts && co2Unit === run.observation.co2Unit;
  if (!isClockRunning(run) || (isCurrent && !hasChanged)) return run;

  const assessment = assessStep(run.step, getSafetyLimits(run.tutorial.steps, run.stepIndex), lastChange, observation);
  const newBreaths = getMeasuredBreaths(state, Math.max(run.clockStartTick, lastChange.tick)).filter(
    ({ endTick }) => endTick > run.evaluatedTick,
  );
  const isStreakIntact = !hasChanged && assessment.verdict === 'onTarget';
  return resolvePhase({
    ...run,
    phase: hasChanged ? 'working' : run.phase,
    assessment,
    heldBreathCount: isStreakIntact ? Math.min(REQUIRED_BREATH_COUNT, run.heldBreathCount + newBreaths.length) : 0,
    remainingS: Math.max(0, Math.ceil((run.deadlineTick - state.tick) / TICKS_PER_SECOND)),
    evaluatedTick: newBreaths.at(-1)?.endTick ?? run.evaluatedTick,
    lastChange,
    observation,
  });
}

/** Check: passes or misses at once where the result is known, and otherwise waits in the `checking` phase. */
export function checkStep(run: TutorialRun, observation: Observation): TutorialRun {
  const updatedRun = updateRun(run, observation);
  return updatedRun.phase === 'working' ? resolvePhase({ ...updatedRun, phase: 'checking' }) : updatedRun;
}

export function recordHint(run: TutorialRun): TutorialRun {
  return isClockRunning(run) ? { ...run, isHintUsed: true } : run;
}

/** Only a drill penalises it: elsewhere the model ignores sound treatments too, such as a bronchodilator in asthma. */
export function recordWrongTreatment(run: TutorialRun): TutorialRun {
  return run.tutorial.group === 'emergencies' ? recordHint(run) : run;
}

/** Keep trying after a miss, or taking the hint after a timeout. Counts as a hint and restarts the clock. */
export function retryStep(run: TutorialRun, observation: Observation): TutorialRun {
  return isRetryOffered(run) ? startClock({ ...run, isHintUsed: true }, observation) : run;
}

/** Next step after a miss or a timeout: 0 points. */
export function skipStep(run: TutorialRun): TutorialRun {
  return isRetryOffered(run) ? { ...run, phase: 'skipped', stepScores: [...run.stepScores, 0] } : run;
}

/** Leaves the feedback of a passed or skipped step. */
export function continueRun(run: TutorialRun, observation: Observation): TutorialRun {
  if (run.phase !== 'passed' && run.phase !== 'skipped') return run;
  const stepIndex = run.stepIndex + 1;
  if (stepIndex === run.tutorial.steps.length) return { ...run, phase: 'finished' };
  return startClock({ ...run, stepIndex, isHintUsed: false }, observation);
}
