import type { Target, TutorialStep } from '@/content/tutorials';
import { convertSecondsToTicks, type Readouts, type SimState } from '@/engine';
import { getRangeStatus, type RangeStatus } from '@/shared/format';
import type { Co2Unit } from '@/storage';

import { forecastReadouts } from './forecast';
import { getMeasuredBreaths, type LastChange } from './last-change';
import type { Observation } from './observation';

/** Longer than the slowest acceptable breath, 7.5 s, with a hold in it. */
const NO_BREATH_TICKS = convertSecondsToTicks(12);
/** Five time constants of the gases. This long after a change, the live readouts are the steady state. */
const SETTLING_TICKS = convertSecondsToTicks(150);

export type MissDirection = 'tooHigh' | 'tooLow';

export type TargetStatus = 'met' | MissDirection | 'rising' | 'falling';

export type TargetAssessment = Readonly<{
  target: Target;
  /** The live readout, in the engine's unit. */
  value: number | null;
  status: TargetStatus;
  /** The side of the range on which the value will settle. Null when it is met, or a miss is not yet certain. */
  missDirection: MissDirection | null;
}>;

/** A condition that prevents a pass whatever the readouts show. */
export type Blocker = 'untreatedComplication' | 'wrongMode' | 'noBreaths' | 'backupVentilation';

export type StepAssessment = Readonly<{
  /** One for each of the step's targets, in order. */
  targets: readonly TargetAssessment[];
  /** The safety limits outside which a value will settle. */
  safetyViolations: readonly TargetAssessment[];
  blocker: Blocker | null;
  /** `pending`: the response to a change is not yet measured, or a value is still moving and no miss is certain. */
  verdict: 'onTarget' | 'pending' | 'offTarget';
}>;

const MISS_DIRECTIONS: Record<RangeStatus, MissDirection | null> = { low: 'tooLow', inRange: null, high: 'tooHigh' };

/** Rounds the value and both bounds as they are displayed. Returns null when `value` is in range. */
export function compareWithTarget(target: Target, value: number, co2Unit: Co2Unit): MissDirection | null {
  return MISS_DIRECTIONS[getRangeStatus(target.metric, value, target, co2Unit)];
}

/** Null when `forecast` is empty, or its values lie on both sides of a bound. */
function findSettledValue(target: Target, forecast: readonly Readouts[], co2Unit: Co2Unit): number | null {
  const values = forecast.map((readouts) => readouts[target.metric] ?? 0);
  const comparisons = new Set(values.map((value) => compareWithTarget(target, value, co2Unit)));
  return comparisons.size === 1 ? values[0]! : null;
}

function assessTarget(target: Target, forecast: readonly Readouts[], observation: Observation): TargetAssessment {
  const { state, targetVitals, co2Unit } = observation;
  const value = state.readouts[target.metric];
  if (value === null) return { target, value, status: 'tooLow', missDirection: 'tooLow' };

  const presentTargetValue = { ...state.readouts, ...targetVitals }[target.metric];
  const settledValue = findSettledValue(target, forecast, co2Unit) ?? presentTargetValue;
  const liveMiss = compareWithTarget(target, value, co2Unit);
  const settledMiss = compareWithTarget(target, settledValue, co2Unit);
  // The patient can settle in another pattern than the forecast one, so the present breaths must confirm a miss.
  const missDirection = compareWithTarget(target, presentTargetValue, co2Unit) === settledMiss ? settledMiss : null;

  if (liveMiss !== settledMiss) {
    return { target, value, status: settledValue > value ? 'rising' : 'falling', missDirection };
  }
  if (liveMiss !== missDirection) {
    return { target, value, status: liveMiss === 'tooLow' ? 'rising' : 'falling', missDirection };
  }
  return { target, value, status: missDirection ?? 'met', missDirection };
}

function isBreathOverdue(lastChange: LastChange, { tick, currentBreathStartTick, holdResults }: SimState): boolean {
  // An expiratory hold discards the trigger that began it, so the next breath waits for another effort.
  const holdEndTick = holdResults.expiratory?.endTick ?? 0;
  return tick - Math.max(currentBreathStartTick, lastChange.tick, holdEndTick) > NO_BREATH_TICKS;
}

function findBlocker({ requiredMode }: TutorialStep, lastChange: LastChange, state: SimState): Blocker | null {
  if (state.untreatedComplication !== null) return 'untreatedComplication';
  if (requiredMode !== undefined && state.scenario.settings.mode !== requiredMode) return 'wrongMode';
  if (isBreathOverdue(lastChange, state)) return 'noBreaths';
  return state.isBackupActive ? 'backupVentilation' : null;
}

/** Empty during a complication, which the forecast does not model. */
function getSteadyStateReadouts(lastChange: LastChange, state: SimState): readonly Readouts[] {
  if (state.untreatedComplication !== null) return [];
  return state.tick - lastChange.tick < SETTLING_TICKS ? forecastReadouts(state.scenario) : [state.readouts];
}

export function assessStep(
  step: TutorialStep,
  safetyLimits: readonly Target[],
  lastChange: LastChange,
  observation: Observation,
): StepAssessment {
  const { state } = observation;
  const isMeasured = getMeasuredBreaths(state, lastChange.tick).length > 0;
  // Waiting for a whole breath also keeps a held stepper from running a forecast for each value.
  const forecast = isMeasured ? getSteadyStateReadouts(lastChange, state) : [];
  const blocker = findBlocker(step, lastChange, state);
  const targets = step.targets.map((target) => assessTarget(target, forecast, observation));
  const safetyViolations = safetyLimits
    .map((limit) => assessTarget(limit, forecast, observation))
    .filter(({ missDirection }) => isMeasured && missDirection !== null);
  const findings = { targets, safetyViolations, blocker };

  // Backup ventilation is excluded because it outlasts the right answer until the patient's next effort.
  if (blocker !== null && blocker !== 'backupVentilation') return { ...findings, verdict: 'offTarget' };
  if (blocker !== null || getMissedValues(findings).length > 0) {
    return { ...findings, verdict: isMeasured ? 'offTarget' : 'pending' };
  }
  return { ...findings, verdict: targets.every(({ status }) => status === 'met') ? 'onTarget' : 'pending' };
}

/** The missed targets, then the violated safety limits. */
export function getMissedValues(assessment: Omit<StepAssessment, 'verdict'>): TargetAssessment[] {
  return [...assessment.targets.filter(({ missDirection }) => missDirection !== null), ...assessment.safetyViolations];
}

/** The safety limits in force at `stepIndex`. The step's own target for a metric replaces that metric's limit. */
export function getSafetyLimits(steps: readonly TutorialStep[], stepIndex: number): Target[] {
  const limits = steps.slice(0, stepIndex + 1).flatMap((step) => step.safetyLimits ?? []);
  const limitsByMetric = new Map(limits.map((limit) => [limit.metric, limit]));
  steps[stepIndex]?.targets.forEach(({ metric }) => limitsByMetric.delete(metric));
  return [...limitsByMetric.values()];
}
