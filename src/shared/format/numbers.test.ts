import { getPatient } from '@/content/patients';
import { getSettingRange, NUMERIC_SETTING_KEYS } from '@/engine';

import {
  appendUnit,
  formatCount,
  formatDuration,
  formatIeRatio,
  formatMinutesAndSeconds,
  formatNumber,
  roundToPrecision,
  snapToStep,
} from './numbers';

it.each([
  [12.34, 1, '12.3'],
  [2, 2, '2.00'],
  [-6.34, 1, '−6.3'],
  [-0.4, 0, '0'],
  [-0.004, 2, '0.00'],
  [null, 0, '–'],
])('formats %p to %i decimal places as %s', (value, precision, expected) => {
  expect(formatNumber(value, precision)).toBe(expected);
});

it.each([
  [0, '0 topics'],
  [1, '1 topic'],
  [2, '2 topics'],
])('formats a count of %i as %s', (count, expected) => {
  expect(formatCount(count, 'topic')).toBe(expected);
});

it('never rounds to negative zero', () => {
  expect(roundToPrecision(-0.2, 0)).toBe(0);
});

it.each([
  [0.5, '1:2.0'],
  [1, '1:1.0'],
  [1.02, '1:1.0'],
  [2, '2.0:1'],
  [0, '–'],
])('formats Ti/Te %p as %s', (ieRatio, expected) => {
  expect(formatIeRatio(ieRatio)).toBe(expected);
});

it.each([
  ['500', 'mL', '500 mL'],
  ['40', '%', '40%'],
  ['7.40', '', '7.40'],
  ['–', 'mmHg', '–'],
])('joins %p and %p as %p', (valueText, unit, expected) => {
  expect(appendUnit(valueText, unit)).toBe(expected);
});

it.each([
  [120, '2:00'],
  [65, '1:05'],
])('formats %i seconds as %s', (totalS, expected) => {
  expect(formatMinutesAndSeconds(totalS)).toBe(expected);
});

it.each([
  [0, '0 s'],
  [120, '2 min'],
  [125, '2 min 5 s'],
])('formats a duration of %i seconds as %s', (durationS, expected) => {
  expect(formatDuration(durationS)).toBe(expected);
});

it.each(NUMERIC_SETTING_KEYS)('steps %s across its range without floating-point residue', (key) => {
  const range = getSettingRange(key, getPatient('healthy-passive'));
  const stepCount = Math.round((range.max - range.min) / range.step);
  let value = range.min;

  for (let index = 1; index <= stepCount; index += 1) {
    value = snapToStep(value + range.step, range);
    expect(value).toBe(Number((range.min + index * range.step).toFixed(2)));
  }
});

it('snaps a value beyond the range to the nearest end', () => {
  expect(snapToStep(3.4, { min: 0.3, max: 3, step: 0.1 })).toBe(3);
});
