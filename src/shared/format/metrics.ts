import type { MetricKey } from '@/engine';
import { panelColors, traceColors } from '@/shared/theme';
import type { Co2Unit } from '@/storage';

import { appendUnit, formatIeRatio, formatNumber, MISSING_VALUE_TEXT, roundIeRatio, roundToPrecision } from './numbers';

/** The clinical convention, within 0.01% of the exact factor. */
export const MMHG_PER_KPA = 7.5;

const KPA_PRECISION = 1;

export type MetricFormat = {
  /** Fits a readout. */
  label: string;
  name: string;
  /** The engine's unit. `getMetricUnit` gives the displayed one. */
  unit: string;
  /** Decimal places in `unit`. */
  precision: number;
  /** For the instrument panel only: it lacks contrast on a light surface. */
  color: string;
  /** Displayed in the learner's `co2Unit`. */
  isGasPressure?: boolean;
};

const AIRWAY_PRESSURE = { unit: 'cmH₂O', precision: 0, color: traceColors.pressure };
const VOLUME = { unit: 'mL', precision: 0, color: traceColors.volume };
const FLOW = { unit: 'L/min', precision: 0, color: traceColors.flow };
const GAS_PRESSURE = { unit: 'mmHg', precision: 0, color: traceColors.co2, isGasPressure: true };
const BLOOD_PRESSURE = { unit: 'mmHg', precision: 0, color: traceColors.arterial };

export const METRICS: Record<MetricKey, MetricFormat> = {
  pip: { ...AIRWAY_PRESSURE, label: 'PIP', name: 'Peak inspiratory pressure' },
  pplat: { ...AIRWAY_PRESSURE, label: 'Pplat', name: 'Plateau pressure' },
  meanPaw: { ...AIRWAY_PRESSURE, label: 'Mean Paw', name: 'Mean airway pressure' },
  peep: { ...AIRWAY_PRESSURE, label: 'PEEP', name: 'Positive end-expiratory pressure' },
  totalPeep: { ...AIRWAY_PRESSURE, label: 'Total PEEP', name: 'Total PEEP' },
  autoPeep: { ...AIRWAY_PRESSURE, label: 'Auto-PEEP', name: 'Intrinsic PEEP' },
  drivingPressure: { ...AIRWAY_PRESSURE, label: 'Driving P', name: 'Driving pressure' },
  vti: { ...VOLUME, label: 'VTi', name: 'Inspired tidal volume' },
  vte: { ...VOLUME, label: 'VTe', name: 'Exhaled tidal volume' },
  vtePerKg: { ...VOLUME, label: 'VTe/kg', name: 'Tidal volume for ideal weight', unit: 'mL/kg', precision: 1 },
  minuteVol: { ...VOLUME, label: 'Minute vol', name: 'Minute volume', unit: 'L/min', precision: 1 },
  totalRate: { ...FLOW, label: 'Total RR', name: 'Total respiratory rate', unit: '/min' },
  peakInspFlow: { ...FLOW, label: 'Insp flow', name: 'Peak inspiratory flow' },
  peakExpFlow: { ...FLOW, label: 'Exp flow', name: 'Peak expiratory flow' },
  ieRatio: { ...FLOW, label: 'I:E', name: 'Inspiratory to expiratory ratio', unit: '', precision: 1 },
  fio2: { label: 'FiO₂', name: 'Inspired oxygen', unit: '%', precision: 0, color: panelColors.text },
  spo2: { label: 'SpO₂', name: 'Oxygen saturation', unit: '%', precision: 0, color: traceColors.pleth },
  etco2: { ...GAS_PRESSURE, label: 'EtCO₂', name: 'End-tidal carbon dioxide' },
  paco2: { ...GAS_PRESSURE, label: 'PaCO₂', name: 'Arterial carbon dioxide' },
  pao2: { ...GAS_PRESSURE, label: 'PaO₂', name: 'Arterial oxygen', color: traceColors.pleth },
  ph: { label: 'pH', name: 'Arterial pH', unit: '', precision: 2, color: panelColors.text },
  hco3: { label: 'HCO₃⁻', name: 'Bicarbonate', unit: 'mmol/L', precision: 0, color: panelColors.text },
  hr: { label: 'HR', name: 'Heart rate', unit: '/min', precision: 0, color: traceColors.ecg },
  sys: { ...BLOOD_PRESSURE, label: 'Systolic', name: 'Systolic blood pressure' },
  dia: { ...BLOOD_PRESSURE, label: 'Diastolic', name: 'Diastolic blood pressure' },
  meanBp: { ...BLOOD_PRESSURE, label: 'MAP', name: 'Mean arterial pressure' },
};

function isDisplayedInKpa(metric: MetricKey, co2Unit: Co2Unit): boolean {
  return co2Unit === 'kPa' && METRICS[metric].isGasPressure === true;
}

export function getMetricUnit(metric: MetricKey, co2Unit: Co2Unit): string {
  return isDisplayedInKpa(metric, co2Unit) ? co2Unit : METRICS[metric].unit;
}

export function getMetricPrecision(metric: MetricKey, co2Unit: Co2Unit): number {
  return isDisplayedInKpa(metric, co2Unit) ? KPA_PRECISION : METRICS[metric].precision;
}

/** Converts `value` from the engine's unit to the displayed unit, without rounding. */
export function convertMetric(metric: MetricKey, value: number, co2Unit: Co2Unit): number {
  return isDisplayedInKpa(metric, co2Unit) ? value / MMHG_PER_KPA : value;
}

/** The number that `formatMetric` displays for `value`, which is in the engine's unit. */
export function roundMetric(metric: MetricKey, value: number, co2Unit: Co2Unit): number {
  if (metric === 'ieRatio') return roundIeRatio(value);
  return roundToPrecision(convertMetric(metric, value, co2Unit), getMetricPrecision(metric, co2Unit));
}

/** `value` is in the engine's unit. */
export function formatMetric(metric: MetricKey, value: number | null, co2Unit: Co2Unit): string {
  if (value === null) return MISSING_VALUE_TEXT;
  if (metric === 'ieRatio') return formatIeRatio(value);
  return formatNumber(convertMetric(metric, value, co2Unit), getMetricPrecision(metric, co2Unit));
}

export function formatMetricWithUnit(metric: MetricKey, value: number | null, co2Unit: Co2Unit): string {
  return appendUnit(formatMetric(metric, value, co2Unit), getMetricUnit(metric, co2Unit));
}
