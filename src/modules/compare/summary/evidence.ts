import type { BreathFinding, PatientProfile } from '@/engine';

import { computeMean } from '../outcome/averages';
import { isEstimated, type Outcome } from '../outcome/outcome';

/** The least ratio, and the least difference in pressure, that a sentence may name as a cause. */
const CLEAR_RATIO = 1.1;
const CLEAR_PRESSURE_CMH2O = 2;

export function isClearlyGreater(value: number, otherValue: number): boolean {
  return value > CLEAR_RATIO * otherValue;
}

export function isSamePatient(first: Outcome, second: Outcome): boolean {
  return first.scenario.patient.id === second.scenario.patient.id;
}

/** Volumes, flows and resistances cannot be compared between the infant and an adult. */
export function isSameAgeGroup(first: Outcome, second: Outcome): boolean {
  return first.scenario.patient.ageGroup === second.scenario.patient.ageGroup;
}

export function isAprv({ scenario }: Outcome): boolean {
  return scenario.settings.mode === 'APRV';
}

export function areBothPassive(first: Outcome, second: Outcome): boolean {
  return !isEstimated(first, 'pplat') && !isEstimated(second, 'pplat');
}

export function hasFinding({ breaths }: Outcome, finding: BreathFinding): boolean {
  return breaths.some(({ findings }) => findings.includes(finding));
}

/** How far ventilation has lowered MAP. */
export function computeMeanBpDrop({ scenario, values }: Outcome): number {
  return scenario.patient.baseMap - values.meanBp;
}

export function computeTotalPeep({ breaths }: Outcome): number {
  return computeMean(breaths, (breath) => breath.totalPeepCmH2O);
}

export function computeExpirationTicks({ breaths }: Outcome): number {
  return computeMean(breaths, (breath) => breath.endTick - breath.cycleTick);
}

export function computeExpiratoryTimeConstantMs(patient: PatientProfile): number {
  return (patient.expiratoryResistanceCmH2OPerLps ?? patient.resistanceCmH2OPerLps) * patient.complianceMlPerCmH2O;
}

export function getBaselinePressure(outcome: Outcome): number {
  const { pLowCmH2O, peepCmH2O } = outcome.scenario.settings;
  return isAprv(outcome) ? pLowCmH2O : peepCmH2O;
}

/** The auto-PEEP that airway closure leaves after an expiration of any length. */
export function computeClosureAutoPeep(outcome: Outcome): number {
  return Math.max(0, (outcome.scenario.patient.closingPressureCmH2O ?? 0) - getBaselinePressure(outcome));
}

export function hasMorePressure(subject: Outcome, other: Outcome, getPressure: (outcome: Outcome) => number): boolean {
  return getPressure(subject) - getPressure(other) >= CLEAR_PRESSURE_CMH2O;
}

export function hasMoreAutoPeep(subject: Outcome, other: Outcome): boolean {
  return hasMorePressure(subject, other, ({ values }) => values.autoPeep);
}
