import { DEFAULT_ALARM_LIMITS, LOW_MEAN_BP_MMHG, type MetricKey, type Scenario } from '@/engine';
import type { Co2Unit } from '@/storage';

import { formatMetric, formatMetricWithUnit, roundMetric } from './metrics';

/** One or two inclusive bounds in the engine's unit. */
export type TeachingRange = { min?: number; max?: number };

export type RangeStatus = 'low' | 'inRange' | 'high';

/** Null removes a range that a more general table gives. */
type RangeTable = Partial<Record<MetricKey, TeachingRange | null>>;

const ADULT_RANGES: RangeTable = {
  vtePerKg: { min: 6, max: 8 },
  pip: { max: 35 },
  pplat: { max: 30 },
  drivingPressure: { max: 15 },
  autoPeep: { max: DEFAULT_ALARM_LIMITS.autoPeepCmH2O },
  ieRatio: { max: 1 },
  fio2: { max: 60 },
  ph: { min: 7.35, max: 7.45 },
  paco2: { min: 35, max: 45 },
  // No upper bound: healthy lungs exceed 98% on very little added oxygen.
  spo2: { min: 94 },
  meanBp: { min: LOW_MEAN_BP_MMHG },
};

/** Where CO2 is allowed to rise, or bicarbonate is abnormal, ventilation is evaluated by pH and not by PaCO2. */
function createPhGuidedRanges(minPh: number): RangeTable {
  return { ph: { min: minPh, max: 7.45 }, paco2: null };
}

const SMALL_LUNG_RANGES: RangeTable = { vtePerKg: { min: 4, max: 8 } };

const ASTHMA_RANGES: RangeTable = { ...createPhGuidedRanges(7.2), ieRatio: { max: 1 / 3 } };

const RANGES_BY_PATIENT_ID: Record<string, RangeTable> = {
  obesity: { spo2: { min: 92 } },
  ards: { ...SMALL_LUNG_RANGES, ...createPhGuidedRanges(7.3), spo2: { min: 88, max: 95 } },
  restrictive: { ...SMALL_LUNG_RANGES, spo2: { min: 92 } },
  'severe-bronchospasm': ASTHMA_RANGES,
  'acute-asthma': ASTHMA_RANGES,
  copd: { ...createPhGuidedRanges(7.3), ieRatio: { max: 1 / 2 }, spo2: { min: 88, max: 92 } },
  'septic-shock-pneumonia': { ...SMALL_LUNG_RANGES, ...createPhGuidedRanges(7.3), spo2: { min: 92, max: 96 } },
  'child-bronchiolitis': {
    ...createPhGuidedRanges(7.25),
    vtePerKg: { min: 5, max: 8 },
    pplat: { max: 28 },
    ieRatio: { max: 1 / 2 },
    spo2: { min: 92, max: 97 },
    meanBp: { min: 50 },
  },
};

/** APRV inverts the ratio and traps gas by design. In obstructed lungs that is still a hazard. */
const APRV_RANGES: RangeTable = { autoPeep: null, ieRatio: null };

/** What the app teaches as the aim for this patient in this mode, or null where it teaches none. */
export function getTeachingRange(
  metric: MetricKey,
  { patient, settings }: Pick<Scenario, 'patient' | 'settings'>,
): TeachingRange | null {
  const modeRanges = settings.mode === 'APRV' && !patient.autoPeepProne ? APRV_RANGES : {};
  return { ...ADULT_RANGES, ...RANGES_BY_PATIENT_ID[patient.id], ...modeRanges }[metric] ?? null;
}

/** Compares `value`, in the engine's unit, with `range` as both are displayed. */
export function getRangeStatus(metric: MetricKey, value: number, range: TeachingRange, co2Unit: Co2Unit): RangeStatus {
  const displayed = roundMetric(metric, value, co2Unit);
  if (range.min !== undefined && displayed < roundMetric(metric, range.min, co2Unit)) return 'low';
  if (range.max !== undefined && displayed > roundMetric(metric, range.max, co2Unit)) return 'high';
  return 'inRange';
}

/** A metric without a teaching range counts as in range. */
export function getTeachingStatus(
  metric: MetricKey,
  value: number,
  scenario: Pick<Scenario, 'patient' | 'settings'>,
  co2Unit: Co2Unit,
): RangeStatus {
  return getRangeStatus(metric, value, getTeachingRange(metric, scenario) ?? {}, co2Unit);
}

/** "88–92%", "30 cmH₂O or less", "1:3.0 or longer". */
export function formatTeachingRange(metric: MetricKey, { min, max }: TeachingRange, co2Unit: Co2Unit): string {
  if (max === undefined) return `${formatMetricWithUnit(metric, min ?? null, co2Unit)} or more`;
  const maxText = formatMetricWithUnit(metric, max, co2Unit);
  // A lower Ti/Te is displayed as a longer expiration, so its upper bound is read first.
  if (min === undefined) return `${maxText} or ${metric === 'ieRatio' ? 'longer' : 'less'}`;
  const minText = formatMetric(metric, min, co2Unit);
  return metric === 'ieRatio' ? `${maxText} to ${minText}` : `${minText}–${maxText}`;
}
