import type { Target, TutorialStep } from '@/content/tutorials';
import { convertSecondsToTicks, type SimState } from '@/engine';
import { roundMetric } from '@/shared/format';
import type { Co2Unit } from '@/storage';

import type { Observation } from './observation';
import { getSettledValues, isResponseMeasured, projectChange, type PatientResponse } from './response';

/** Longer than the slowest acceptable breath, 7.5 s, with both holds in it. */
const NO_BREATH_TICKS = convertSecondsToTicks(12);

export type MissDirection = 'tooHigh' | 'tooLow';

export type TargetStatus = 'met' | MissDirection | 'rising' | 'falling';

export type TargetAssessment = Readonly<{
  target: Target;
  /** The live readout, in the engine's unit. */
  value: number | null;
  status: TargetStatus;
  /** The side of the range on which the value will settle. Null when it is met or is heading into the range. */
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
  /** `pending`: the response to a change is not yet measured, or every value is heading into its range. */
  verdict: 'onTarget' | 'pending' | 'offTarget';
}>;

/** Rounds the value and both bounds as they are displayed. Returns null when `value` is in range. */
export function compareWithTarget(target: Target, value: number, co2Unit: Co2Unit): MissDirection | null {
  const { metric, min, max } = target;
  const displayedValue = roundMetric(metric, value, co2Unit);
  if (min !== undefined && displayedValue < roundMetric(metric, min, co2Unit)) return 'tooLow';
  if (max !== undefined && displayedValue > roundMetric(metric, max, co2Unit)) return 'tooHigh';
  return null;
}

function assessTarget(target: Target, response: PatientResponse, observation: Observation): TargetAssessment {
  const value = observation.state.readouts[target.metric];
  if (value === null) return { target, value, status: 'tooLow', missDirection: 'tooLow' };

  const settledValue = getSettledValues(observation)[target.metric];
  const projectedValue = Math.max(0, settledValue + projectChange(response, target.metric));
  const liveMiss = compareWithTarget(target, value, observation.co2Unit);
  const settledMiss = compareWithTarget(target, settledValue, observation.co2Unit);
  const projectedMiss = compareWithTarget(target, projectedValue, observation.co2Unit);
  const missDirection = settledMiss === projectedMiss ? settledMiss : null;

  if (liveMiss !== settledMiss) {
    return { target, value, status: settledValue > value ? 'rising' : 'falling', missDirection };
  }
  if (liveMiss !== missDirection) {
    return { target, value, status: liveMiss === 'tooLow' ? 'rising' : 'falling', missDirection };
  }
  return { target, value, status: missDirection ?? 'met', missDirection };
}

function findBlocker({ requiredMode }: TutorialStep, response: PatientResponse, state: SimState): Blocker | null {
  if (state.untreatedComplication !== null) return 'untreatedComplication';
  if (requiredMode !== undefined && state.scenario.settings.mode !== requiredMode) return 'wrongMode';
  if (state.tick - Math.max(state.currentBreathStartTick, response.changeTick) > NO_BREATH_TICKS) return 'noBreaths';
  return state.isBackupActive ? 'backupVentilation' : null;
}

export function assessStep(
  step: TutorialStep,
  safetyLimits: readonly Target[],
  response: PatientResponse,
  observation: Observation,
): StepAssessment {
  const isMeasured = isResponseMeasured(response);
  const blocker = findBlocker(step, response, observation.state);
  const targets = step.targets.map((target) => assessTarget(target, response, observation));
  const safetyViolations = safetyLimits
    .map((limit) => assessTarget(limit, response, observation))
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
  const limits = steps.slice(0, stepIndex + 1).flatMap((step) => step.safetyLimits);
  const limitsByMetric = new Map(limits.map((limit) => [limit.metric, limit]));
  steps[stepIndex]?.targets.forEach(({ metric }) => limitsByMetric.delete(metric));
  return [...limitsByMetric.values()];
}
