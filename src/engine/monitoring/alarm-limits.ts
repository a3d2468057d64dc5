import { z } from 'zod/v3';

import type { NumericRange } from '../numeric';

/** Checks the shape only: see `validateAlarmLimits`. Volumes are per kg of ideal weight. */
export const alarmLimitsSchema = z.strictObject({
  highPressureCmH2O: z.number(),
  lowVtMlPerKg: z.number(),
  highVtMlPerKg: z.number(),
  apnoeaS: z.number(),
  lowSpo2Percent: z.number(),
  highEtco2MmHg: z.number(),
  autoPeepCmH2O: z.number(),
});

export type AlarmLimits = z.infer<typeof alarmLimitsSchema>;

export type AlarmLimitKey = keyof AlarmLimits;

export const DEFAULT_ALARM_LIMITS: AlarmLimits = {
  highPressureCmH2O: 40,
  lowVtMlPerKg: 4,
  highVtMlPerKg: 10,
  apnoeaS: 20,
  lowSpo2Percent: 90,
  highEtco2MmHg: 50,
  autoPeepCmH2O: 5,
};

export const ALARM_LIMIT_RANGES: Record<AlarmLimitKey, NumericRange> = {
  highPressureCmH2O: { min: 15, max: 90, step: 1 },
  lowVtMlPerKg: { min: 1, max: 12, step: 0.5 },
  highVtMlPerKg: { min: 4, max: 20, step: 0.5 },
  apnoeaS: { min: 10, max: 60, step: 5 },
  lowSpo2Percent: { min: 70, max: 99, step: 1 },
  highEtco2MmHg: { min: 30, max: 105, step: 1 },
  autoPeepCmH2O: { min: 1, max: 20, step: 1 },
};

export const ALARM_LIMIT_KEYS = alarmLimitsSchema.keyof().options;

export type AlarmLimitsError =
  { code: 'outOfRange'; key: AlarmLimitKey; min: number; max: number } | { code: 'lowVtNotBelowHighVt' };

export function validateAlarmLimits(limits: AlarmLimits): AlarmLimitsError | null {
  for (const key of ALARM_LIMIT_KEYS) {
    const { min, max } = ALARM_LIMIT_RANGES[key];
    const isInRange = limits[key] >= min && limits[key] <= max;
    if (!isInRange) return { code: 'outOfRange', key, min, max };
  }
  return limits.lowVtMlPerKg < limits.highVtMlPerKg ? null : { code: 'lowVtNotBelowHighVt' };
}
