import type { NumericRange } from '../numeric';
import type { PatientProfile } from '../patient/profile';
import { convertRateToPeriodTicks, convertSecondsToTicks } from '../units';
import { completeSettings, type NumericSettingKey, type VentSettings } from './settings';

const ADULT_RANGES: Record<NumericSettingKey, NumericRange> = {
  tidalVolumeMl: { min: 50, max: 1000, step: 10 },
  inspPressureCmH2O: { min: 5, max: 50, step: 1 },
  pressureSupportCmH2O: { min: 5, max: 50, step: 1 },
  rateBpm: { min: 4, max: 40, step: 1 },
  inspTimeS: { min: 0.3, max: 3, step: 0.1 },
  peepCmH2O: { min: 0, max: 25, step: 1 },
  fio2: { min: 0.21, max: 1, step: 0.01 },
  triggerFlowLpm: { min: 0.5, max: 15, step: 0.5 },
  pHighCmH2O: { min: 5, max: 50, step: 1 },
  pLowCmH2O: { min: 0, max: 25, step: 1 },
  tHighS: { min: 1, max: 15, step: 0.1 },
  tLowS: { min: 0.1, max: 2, step: 0.05 },
};

const RANGES_BY_AGE_GROUP: Record<PatientProfile['ageGroup'], typeof ADULT_RANGES> = {
  adult: ADULT_RANGES,
  child: { ...ADULT_RANGES, tidalVolumeMl: { min: 20, max: 300, step: 5 }, rateBpm: { min: 4, max: 60, step: 1 } },
};

export const NUMERIC_SETTING_KEYS = Object.keys(ADULT_RANGES) as NumericSettingKey[];

export type SettingsError =
  | { code: 'outOfRange'; key: NumericSettingKey; min: number; max: number }
  | { code: 'inspTimeExceedsPeriod'; periodS: number }
  | { code: 'pHighNotAbovePLow' };

export function getSettingRange(key: NumericSettingKey, patient: PatientProfile): NumericRange {
  return RANGES_BY_AGE_GROUP[patient.ageGroup][key];
}

/** Checks the fields of inactive modes too, so that a later mode switch cannot be rejected. */
export function validateSettings(settings: VentSettings, patient: PatientProfile): SettingsError | null {
  const complete = completeSettings(settings, patient);
  for (const key of NUMERIC_SETTING_KEYS) {
    const { min, max } = getSettingRange(key, patient);
    const isInRange = complete[key] >= min && complete[key] <= max;
    if (!isInRange) return { code: 'outOfRange', key, min, max };
  }
  if (convertSecondsToTicks(complete.inspTimeS) >= convertRateToPeriodTicks(complete.rateBpm)) {
    return { code: 'inspTimeExceedsPeriod', periodS: 60 / complete.rateBpm };
  }
  if (complete.pHighCmH2O <= complete.pLowCmH2O) return { code: 'pHighNotAbovePLow' };
  return null;
}

/** Ti/Te at the set rate. Above 1 the ratio is inverse, which is valid but deserves a warning. */
export function computeSetIeRatio({ inspTimeS, rateBpm }: { inspTimeS: number; rateBpm: number }): number {
  return inspTimeS / (60 / rateBpm - inspTimeS);
}
