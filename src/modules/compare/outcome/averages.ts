import { TICKS_PER_SECOND, type BreathRecord, type PatientProfile, type Readouts } from '@/engine';

import type { Outcome } from './outcome';

/** Triggering on a 100 Hz clock makes identical efforts give slightly different breaths. */
const RELATIVE_TOLERANCE = 0.03;
const PRESSURE_TOLERANCE_CMH2O = 0.5;

export function computeMean<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0) / items.length;
}

export function areBreathsUniform(breaths: readonly BreathRecord[]): boolean {
  const latest = breaths.at(-1);
  if (latest === undefined || breaths.length < 2) return false;
  return breaths.every(
    ({ vteMl, durationTicks, pipCmH2O }) =>
      Math.abs(vteMl - latest.vteMl) <= RELATIVE_TOLERANCE * latest.vteMl &&
      Math.abs(durationTicks - latest.durationTicks) <= RELATIVE_TOLERANCE * latest.durationTicks &&
      Math.abs(pipCmH2O - latest.pipCmH2O) <= PRESSURE_TOLERANCE_CMH2O,
  );
}

/** Pressures and volumes are means by breath. Rates and vital signs are means by time, so that apnoea counts. */
export function computeAverageValues(
  breaths: readonly BreathRecord[],
  readoutsBySecond: readonly Readouts[],
  patient: PatientProfile,
): Outcome['values'] {
  const vte = computeMean(breaths, (breath) => breath.vteMl);
  const cyclesPerMinute = (60 * TICKS_PER_SECOND) / computeMean(breaths, (breath) => breath.durationTicks);
  return {
    vte,
    vtePerKg: vte / patient.idealWeightKg,
    pip: computeMean(breaths, (breath) => breath.pipCmH2O),
    pplat: computeMean(breaths, (breath) => breath.pplatCmH2O),
    drivingPressure: computeMean(breaths, (breath) => Math.max(0, breath.pplatCmH2O - breath.totalPeepCmH2O)),
    autoPeep: computeMean(breaths, (breath) => breath.autoPeepCmH2O),
    totalRate: cyclesPerMinute * computeMean(breaths, (breath) => breath.breathCount),
    minuteVol: cyclesPerMinute * computeMean(breaths, (breath) => breath.exhaledMl / 1000),
    paco2: computeMean(readoutsBySecond, (readouts) => readouts.paco2),
    ph: computeMean(readoutsBySecond, (readouts) => readouts.ph),
    spo2: computeMean(readoutsBySecond, (readouts) => readouts.spo2),
    meanBp: computeMean(readoutsBySecond, (readouts) => readouts.meanBp),
  };
}
