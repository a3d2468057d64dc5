import { getPatient, PATIENTS } from '@/content/patients';
import { createScenario } from '@/engine';
import { measurePair } from '@test/comparison';

import { createInitialPair, describeDistinction, transferSettings } from './sides';
import { summarizeComparison } from './summary/summary';

const ARDS = getPatient('ards');

it.each(PATIENTS)('opens $id on default settings beside a side that differs notably', (patient) => {
  const outcomes = measurePair(createInitialPair(createScenario(patient)));

  expect(summarizeComparison(outcomes, 'mmHg').join()).toMatch(/because|resistance|failing to trigger/);
});

it('opens changed settings beside the defaults', () => {
  const current = createScenario(ARDS, { fio2: 1 });

  expect(createInitialPair(current)).toEqual({ A: current, B: createScenario(ARDS) });
});

it('transfers the active settings and the alarm limits, but no inactive setting', () => {
  const source = createScenario(ARDS, { mode: 'PCV', inspPressureCmH2O: 20 }, { highPressureCmH2O: 50 });

  expect(transferSettings(source, getPatient('child-bronchiolitis'))).toMatchObject({
    settings: { mode: 'PCV', inspPressureCmH2O: 20, rateBpm: 24, peepCmH2O: 10, tidalVolumeMl: 60 },
    alarmLimits: { highPressureCmH2O: 50 },
  });
});

it.each([
  ['obesity', {}, 'Obesity'],
  ['ards', { mode: 'PCV', peepCmH2O: 5 }, 'PCV'],
  ['ards', { fio2: 1 }, 'FiO₂ 100%'],
])('distinguishes %s on %j from ARDS as "%s"', (patientId, settings, expected) => {
  expect(describeDistinction(createScenario(getPatient(patientId), settings), createScenario(ARDS))).toBe(expected);
});
