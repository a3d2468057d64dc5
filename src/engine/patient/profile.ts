import { z } from 'zod/v3';

import { modeSettingsSchema, ventSettingsSchema } from '../ventilator/settings';

export const patientProfileSchema = z.strictObject({
  id: z.string(),
  name: z.string(),
  /** Fits a screen header. */
  shortName: z.string(),
  notes: z.string(),
  ageGroup: z.enum(['adult', 'child']),
  weightKg: z.number().positive(),
  idealWeightKg: z.number().positive(),
  complianceMlPerCmH2O: z.number().positive(),
  resistanceCmH2OPerLps: z.number().positive(),
  expiratoryResistanceCmH2OPerLps: z.number().positive().optional(),
  /** Elastic pressure above which the lung stiffens. */
  upperInflectionCmH2O: z.number().positive(),
  /** Alveolar pressure below which the airways close and outflow stops. */
  closingPressureCmH2O: z.number().nonnegative().optional(),
  autoPeepProne: z.boolean(),
  spontaneous: z.boolean(),
  spontRateBpm: z.number().min(0).max(80),
  muscleEffortCmH2O: z.number().nonnegative(),
  /** PaCO2 at which the effort amplitude equals `muscleEffortCmH2O`. Without it the amplitude is constant. */
  restingPaco2MmHg: z.number().positive().optional(),
  /** An effective value that includes wasted ventilation. Not for display. */
  vco2MlPerMin: z.number().positive(),
  bicarbonateMmolPerL: z.number().min(5).optional(),
  shuntFraction: z.number().min(0).max(0.5),
  peepRecruitable: z.boolean(),
  baseHr: z.number().min(30).max(200),
  baseMap: z.number().positive(),
  mapDropPerCmH2O: z.number().nonnegative().optional(),
  defaultSettings: ventSettingsSchema,
  modeDefaults: modeSettingsSchema,
});

export type PatientProfile = z.infer<typeof patientProfileSchema>;

/** Anatomical dead space by Radford's rule of 1 mL per pound. */
const DEAD_SPACE_ML_PER_KG = 2.2;

export function computeDeadSpaceMl(patient: PatientProfile): number {
  return DEAD_SPACE_ML_PER_KG * patient.idealWeightKg;
}
