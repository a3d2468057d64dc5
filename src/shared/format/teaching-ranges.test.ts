import { getPatient } from '@/content/patients';
import { READOUT_EXPLANATIONS } from '@/content/readouts';
import { createScenario } from '@/engine';

import { formatTeachingRange, getRangeStatus, getTeachingRange } from './teaching-ranges';

function getRange(metric, patientId, settings = {}) {
  return getTeachingRange(metric, createScenario(getPatient(patientId), settings));
}

it.each([
  ['pplat', 'healthy-passive'],
  ['pplat', 'child-bronchiolitis'],
  ['spo2', 'ards'],
  ['spo2', 'copd'],
  ['spo2', 'child-bronchiolitis'],
  ['meanBp', 'healthy-passive'],
  ['meanBp', 'child-bronchiolitis'],
] as const)('agrees with the explanation of %s for %s', (metric, patientId) => {
  const explainedRange = READOUT_EXPLANATIONS[metric].usualRange[getPatient(patientId).ageGroup];

  expect(explainedRange).toContain(formatTeachingRange(metric, getRange(metric, patientId)!, 'mmHg'));
});

it('has no range for auto-PEEP in APRV', () => {
  expect(getRange('autoPeep', 'ards')).toEqual({ max: 5 });
  expect(getRange('autoPeep', 'ards', { mode: 'APRV' })).toBeNull();
});

it('keeps the range for auto-PEEP when APRV is used in obstructed lungs', () => {
  expect(getRange('autoPeep', 'acute-asthma', { mode: 'APRV' })).toEqual({ max: 5 });
});

it('evaluates permissive hypercapnia by pH', () => {
  expect(getRange('paco2', 'acute-asthma')).toBeNull();
  expect(getRange('ph', 'acute-asthma')).toEqual({ min: 7.2, max: 7.45 });
});

it.each([
  [34.4, 'mmHg', 'low'],
  [45.4, 'mmHg', 'inRange'],
  [45.4, 'kPa', 'high'],
  [35, 'kPa', 'inRange'],
] as const)('rates PaCO2 %d mmHg, displayed in %s, as %s', (value, co2Unit, expected) => {
  expect(getRangeStatus('paco2', value, { min: 35, max: 45 }, co2Unit)).toBe(expected);
});

it.each([
  ['vte', { min: 360, max: 430 }, '360–430 mL'],
  ['pplat', { max: 30 }, '30 cmH₂O or less'],
  ['spo2', { min: 94 }, '94% or more'],
  ['paco2', { min: 35, max: 45 }, '4.7–6.0 kPa'],
  ['ieRatio', { min: 0.33, max: 0.67 }, '1:1.5 to 1:3.0'],
  ['ieRatio', { max: 1 / 3 }, '1:3.0 or longer'],
] as const)('formats the range of %s', (metric, range, expected) => {
  expect(formatTeachingRange(metric, range, 'kPa')).toBe(expected);
});
