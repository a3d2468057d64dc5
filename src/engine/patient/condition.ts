import type { ComplicationSeverities } from './complications';
import type { LungMechanics } from './lung';
import type { PatientProfile } from './profile';

/** The model parameters that complications change. */
export type PatientCondition = {
  mechanics: LungMechanics;
  isDisconnected: boolean;
  leakLpsPerCmH2O: number;
  isAutoPeepProne: boolean;
  /** From 0 to 1. Sets the slope of the capnogram's plateau. */
  obstructionSeverity: number;
  /** Share of auto-PEEP that recruits lung. Gas trapped by a complication does not, or it would raise SpO2. */
  recruitingAutoPeepFraction: number;
  /** Share of the true EtCO2 that the sensor reads. A leak lets exhaled gas escape and fresh gas dilute the rest. */
  sensedCo2Fraction: number;
  addedShuntFraction: number;
  meanBpDropMmHg: number;
};

/** A child's narrow tube and airways multiply each added resistance. */
const RESISTANCE_SCALES: Record<PatientProfile['ageGroup'], number> = { adult: 1, child: 4 };
const LEAK_LPS_PER_CMH2O: Record<PatientProfile['ageGroup'], number> = { adult: 0.009, child: 0.003 };

export function computeCondition(patient: PatientProfile, severities: ComplicationSeverities): PatientCondition {
  const { disconnection, cuffLeak, tubeObstruction, bronchospasm, endobronchialIntubation, tensionPneumothorax } =
    severities;
  const scale = RESISTANCE_SCALES[patient.ageGroup];
  const expiratoryResistance = patient.expiratoryResistanceCmH2OPerLps ?? patient.resistanceCmH2OPerLps;
  const compressionFactor = 1 - 0.7 * tensionPneumothorax;
  const complianceFactor = (1 - 0.5 * endobronchialIntubation) * compressionFactor;

  return {
    mechanics: {
      complianceMlPerCmH2O: patient.complianceMlPerCmH2O * complianceFactor,
      resistanceCmH2OPerLps: patient.resistanceCmH2OPerLps + scale * (50 * tubeObstruction + 40 * bronchospasm),
      expiratoryResistanceCmH2OPerLps: expiratoryResistance + scale * (50 * tubeObstruction + 70 * bronchospasm),
      // Pleural air compresses the lung without overstretching it, so the inflection point keeps its volume.
      upperInflectionCmH2O: patient.upperInflectionCmH2O / compressionFactor,
      closingPressureCmH2O: patient.closingPressureCmH2O ?? 0,
    },
    isDisconnected: disconnection > 0,
    leakLpsPerCmH2O: LEAK_LPS_PER_CMH2O[patient.ageGroup] * cuffLeak,
    isAutoPeepProne: patient.autoPeepProne || bronchospasm > 0,
    obstructionSeverity: patient.autoPeepProne ? 1 : Math.max(bronchospasm, 0.5 * tubeObstruction),
    recruitingAutoPeepFraction: 1 - Math.max(tubeObstruction, bronchospasm),
    sensedCo2Fraction: 1 - 0.5 * cuffLeak,
    addedShuntFraction: 0.15 * bronchospasm + 0.33 * endobronchialIntubation + 0.4 * tensionPneumothorax,
    meanBpDropMmHg: 35 * tensionPneumothorax,
  };
}
