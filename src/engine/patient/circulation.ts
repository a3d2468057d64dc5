import type { PatientCondition } from './condition';
import type { PatientProfile } from './profile';

/** Mean arterial pressure below which the heart rate rises. */
export const LOW_MEAN_BP_MMHG = 65;

const MIN_MEAN_BP_MMHG = 25;
const VENOUS_RETURN_THRESHOLD_CMH2O = 15;
const HYPOXIC_TACHYCARDIA_THRESHOLD_PERCENT = 90;
const MAX_HEART_RATE_RISE_BPM = 50;
const PULSE_PRESSURE_FRACTION_OF_MEAN = 0.55;

export function computeTargetMeanBp(
  patient: PatientProfile,
  condition: PatientCondition,
  meanThoracicPressureCmH2O: number,
): number {
  const excessCmH2O = Math.max(0, meanThoracicPressureCmH2O - VENOUS_RETURN_THRESHOLD_CMH2O);
  const dropMmHg = (patient.mapDropPerCmH2O ?? 1) * excessCmH2O + condition.meanBpDropMmHg;
  return Math.max(MIN_MEAN_BP_MMHG, patient.baseMap - dropMmHg);
}

export function computeTargetHeartRate(patient: PatientProfile, spo2Percent: number, meanBpMmHg: number): number {
  const hypoxicRiseBpm = 1.5 * Math.max(0, HYPOXIC_TACHYCARDIA_THRESHOLD_PERCENT - spo2Percent);
  const hypotensiveRiseBpm = Math.max(0, LOW_MEAN_BP_MMHG - meanBpMmHg);
  return patient.baseHr + Math.min(MAX_HEART_RATE_RISE_BPM, hypoxicRiseBpm + hypotensiveRiseBpm);
}

/** A third of the pulse pressure lies below the mean. */
export function computeBloodPressure(meanBpMmHg: number): { sys: number; dia: number } {
  const pulsePressureMmHg = PULSE_PRESSURE_FRACTION_OF_MEAN * meanBpMmHg;
  const dia = meanBpMmHg - pulsePressureMmHg / 3;
  return { sys: dia + pulsePressureMmHg, dia };
}
