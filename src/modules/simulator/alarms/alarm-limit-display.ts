import { ALARM_LIMIT_RANGES, type AlarmLimitKey, type AlarmType, type NumericRange, type Scenario } from '@/engine';
import { ALARM_NAMES, formatNumber, MMHG_PER_KPA, snapToStep } from '@/shared/format';
import type { Co2Unit } from '@/storage';

import { computePrvcCeilingCmH2O } from './ventilator-notice';

const KPA_STEP = 0.1;

const LIMITS: Record<AlarmLimitKey, { alarmType: AlarmType; unit: string }> = {
  highPressureCmH2O: { alarmType: 'highPressure', unit: 'cmH₂O' },
  lowVtMlPerKg: { alarmType: 'lowVt', unit: 'mL/kg' },
  highVtMlPerKg: { alarmType: 'highVt', unit: 'mL/kg' },
  apnoeaS: { alarmType: 'apnoea', unit: 's' },
  lowSpo2Percent: { alarmType: 'lowSpo2', unit: '%' },
  highEtco2MmHg: { alarmType: 'highEtco2', unit: 'mmHg' },
  autoPeepCmH2O: { alarmType: 'autoPeep', unit: 'cmH₂O' },
};

/** `range` is in `unit`. One `unit` equals `divisor` of the engine's unit. */
type LimitScale = { unit: string; divisor: number; range: NumericRange };

function getLimitScale(key: AlarmLimitKey, co2Unit: Co2Unit): LimitScale {
  const range = ALARM_LIMIT_RANGES[key];
  if (key !== 'highEtco2MmHg' || co2Unit === 'mmHg') return { unit: LIMITS[key].unit, divisor: 1, range };
  const kpaRange = { min: range.min / MMHG_PER_KPA, max: range.max / MMHG_PER_KPA, step: KPA_STEP };
  return { unit: co2Unit, divisor: MMHG_PER_KPA, range: kpaRange };
}

export function formatAlarmLimit(
  key: AlarmLimitKey,
  value: number,
  co2Unit: Co2Unit,
): { name: string; valueText: string; unit: string } {
  const { unit, divisor, range } = getLimitScale(key, co2Unit);
  const valueText = formatNumber(value / divisor, Number.isInteger(range.step) ? 0 : 1);
  return { name: ALARM_NAMES[LIMITS[key].alarmType], valueText, unit };
}

/** Moves `value` by `stepCount` steps of the displayed unit. `value` and the result are in the engine's unit. */
export function stepAlarmLimit(key: AlarmLimitKey, value: number, stepCount: number, co2Unit: Co2Unit): number {
  const { divisor, range } = getLimitScale(key, co2Unit);
  return snapToStep(value / divisor + stepCount * range.step, range) * divisor;
}

/** The effect of the limit for this patient and mode, or null if its value is self-explanatory. */
export function describeLimitEffect(key: AlarmLimitKey, { patient, settings, alarmLimits }: Scenario): string | null {
  if (key === 'lowVtMlPerKg' || key === 'highVtMlPerKg') {
    return `${formatNumber(alarmLimits[key] * patient.idealWeightKg, 0)} mL`;
  }
  if (key === 'highPressureCmH2O' && settings.mode === 'PRVC')
    return `PRVC ceiling ${computePrvcCeilingCmH2O(alarmLimits)}`;
  if (key === 'apnoeaS' && settings.mode === 'PSV') return 'Starts backup';
  return key === 'autoPeepCmH2O' && settings.mode === 'APRV' ? 'Off in APRV' : null;
}
