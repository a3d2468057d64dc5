import { getPatient } from '@/content/patients';
import { createScenario } from '@/engine';

import { describeSettingsError, formatSettingsSummary, formatSettingWithUnit } from './settings';

it.each([
  [{ mode: 'VCV' }, 'VCV 500 × 12 · PEEP 5'],
  [{ mode: 'PCV' }, 'PCV 11 × 12 · PEEP 5'],
  [{ mode: 'PRVC' }, 'PRVC 500 × 12 · PEEP 5'],
  [{ mode: 'SIMV' }, 'SIMV 500 × 12 · PS 10 · PEEP 5'],
  [{ mode: 'SIMV', simvMandatoryType: 'pressure' }, 'SIMV 11 × 12 · PS 10 · PEEP 5'],
  [{ mode: 'PSV' }, 'PSV 10 · PEEP 5'],
  [{ mode: 'APRV' }, 'APRV 16/0 · 4.0/0.60 s'],
])('summarises %j as %s', (changes, expected) => {
  expect(formatSettingsSummary(createScenario(getPatient('healthy-passive'), changes).settings)).toBe(expected);
});

it('formats the fio2 fraction as a percentage', () => {
  expect(formatSettingWithUnit('fio2', 0.57)).toBe('57%');
});

it.each([
  [{ code: 'outOfRange', key: 'fio2', min: 0.21, max: 1 }, 'FiO₂ must be between 21 and 100%.'],
  [{ code: 'inspTimeExceedsPeriod', periodS: 60 / 35 }, 'No time to breathe out: at rate 35, Ti must be under 1.71 s.'],
  [{ code: 'pHighNotAbovePLow' }, 'P high must stay above P low.'],
])('describes %j', (error, expected) => {
  expect(describeSettingsError(error)).toBe(expected);
});
