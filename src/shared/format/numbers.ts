import { clamp, type NumericRange } from '@/engine';

export const MISSING_VALUE_TEXT = '–';
export const NO_BREAK_SPACE = '\u00A0';

/** More decimal places than any step has, and fewer than floating-point residue needs. */
const STEP_PRECISION = 6;

/** `precision` is the number of decimal places. Never returns negative zero. */
export function roundToPrecision(value: number, precision: number): number {
  const factor = 10 ** precision;
  return Math.round(value * factor) / factor + 0;
}

/** The nearest multiple of `range.step` within the range, without floating-point residue. */
export function snapToStep(value: number, { min, max, step }: NumericRange): number {
  return clamp(roundToPrecision(Math.round(value / step) * step, STEP_PRECISION), min, max);
}

/** Uses the typographic minus sign, and a dash for null. */
export function formatNumber(value: number | null, precision: number): string {
  if (value === null) return MISSING_VALUE_TEXT;
  return roundToPrecision(value, precision).toFixed(precision).replace('-', '−');
}

/** "500 mL", "40%". A missing value takes no unit. */
export function appendUnit(valueText: string, unit: string): string {
  if (unit === '' || valueText === MISSING_VALUE_TEXT) return valueText;
  return unit === '%' ? `${valueText}%` : `${valueText} ${unit}`;
}

/** "1 topic", "3 topics". `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Ti/Te as `formatIeRatio` displays it: the longer phase is rounded to one decimal place. */
export function roundIeRatio(ieRatio: number): number {
  return ieRatio >= 1 ? roundToPrecision(ieRatio, 1) : 1 / roundToPrecision(1 / ieRatio, 1);
}

/** Ti/Te as "1:2.0" or "2.0:1". Zero means that no breath was measured. */
export function formatIeRatio(ieRatio: number): string {
  if (ieRatio === 0) return MISSING_VALUE_TEXT;
  return roundIeRatio(ieRatio) > 1 ? `${formatNumber(ieRatio, 1)}:1` : `1:${formatNumber(1 / ieRatio, 1)}`;
}

/** Whole seconds as "1:05". */
export function formatMinutesAndSeconds(totalS: number): string {
  return `${Math.floor(totalS / 60)}:${String(totalS % 60).padStart(2, '0')}`;
}

/** "45 s", "2 min", "2 min 5 s". */
export function formatDuration(durationS: number): string {
  const minutes = Math.floor(durationS / 60);
  const seconds = durationS % 60;
  return [minutes > 0 && `${minutes} min`, (seconds > 0 || minutes === 0) && `${seconds} s`].filter(Boolean).join(' ');
}
