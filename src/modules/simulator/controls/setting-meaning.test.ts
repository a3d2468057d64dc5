import { getPatient } from '@/content/patients';
import { createScenario } from '@/engine';

import { describeSettingMeaning, hasInverseRatioWarning } from './setting-meaning';

const PATIENT = getPatient('healthy-passive');

it.each([
  ['tidalVolumeMl', { tidalVolumeMl: 420 }, '6.0 mL/kg ideal weight'],
  ['tidalVolumeMl', { mode: 'PRVC', tidalVolumeMl: 420 }, 'Target 6.0 mL/kg ideal weight'],
  ['inspPressureCmH2O', { mode: 'PCV', peepCmH2O: 8 }, 'Above PEEP · peak 19 cmH₂O'],
  ['pressureSupportCmH2O', { mode: 'PSV' }, 'Above PEEP · peak 15 cmH₂O'],
  ['rateBpm', { rateBpm: 20, inspTimeS: 1 }, 'I:E 1:2.0 · 2.0 s to exhale'],
  ['rateBpm', { mode: 'SIMV', rateBpm: 6 }, 'A mandatory breath every 10.0 s'],
  ['inspTimeS', { inspTimeS: 1 }, 'I:E 1:4.0 · flow 30 L/min'],
  ['inspTimeS', { mode: 'PRVC', inspTimeS: 1 }, 'I:E 1:4.0 · 4.0 s to exhale'],
  ['inspTimeS', { rateBpm: 20, inspTimeS: 2 }, 'Inverse I:E 2.0:1 can trap gas'],
  ['inspTimeS', { rateBpm: 30, inspTimeS: 2 }, 'No time to breathe out'],
  ['pHighCmH2O', { mode: 'APRV', pHighCmH2O: 8, pLowCmH2O: 10 }, 'P high is not above P low'],
  ['tHighS', { mode: 'APRV', tHighS: 4.5, tLowS: 0.5 }, '12 releases a minute'],
])('describes %s with %j as "%s"', (key, changes, expected) => {
  expect(describeSettingMeaning(key, createScenario(PATIENT, changes).settings, PATIENT)).toBe(expected);
});

it.each([
  { rateBpm: 25, inspTimeS: 1.2 },
  { rateBpm: 38, inspTimeS: 0.8 },
])('does not warn at %j, which is displayed as 1:1.0', (changes) => {
  const { settings } = createScenario(PATIENT, changes);

  expect(hasInverseRatioWarning('inspTimeS', settings)).toBe(false);
});

it('labels the I:E ratio as set when the patient breathes faster than the set rate', () => {
  const { patient, settings } = createScenario(getPatient('septic-shock-pneumonia'), { inspTimeS: 1.3 });

  expect(describeSettingMeaning('inspTimeS', settings, patient)).toBe('Set I:E 1:1.3 · flow 20 L/min');
});
