import { getPatient, PATIENTS } from '@/content/patients';

import { validateSettings } from './setting-limits';

const ADULT_PATIENT = getPatient('healthy-passive');
const CHILD_PATIENT = getPatient('child-bronchiolitis');

function validateChanges(changes, patient = ADULT_PATIENT) {
  return validateSettings({ ...patient.defaultSettings, ...changes }, patient);
}

it.each(PATIENTS)('accepts the defaults of $id', (patient) => {
  expect(validateChanges({}, patient)).toBeNull();
});

it.each([2, 3])('rejects inspTimeS %d at a breath period of 2 s', (inspTimeS) => {
  expect(validateChanges({ rateBpm: 30, inspTimeS })).toEqual({ code: 'inspTimeExceedsPeriod', periodS: 2 });
});

it('accepts an inverse I:E ratio', () => {
  expect(validateChanges({ rateBpm: 30, inspTimeS: 1.9 })).toBeNull();
});

it('rejects pHighCmH2O equal to pLowCmH2O', () => {
  expect(validateChanges({ pHighCmH2O: 10, pLowCmH2O: 10 })).toEqual({ code: 'pHighNotAbovePLow' });
});

it('rejects an adult tidal volume for the child', () => {
  expect(validateChanges({ tidalVolumeMl: 500 }, CHILD_PATIENT)).toEqual({
    code: 'outOfRange',
    key: 'tidalVolumeMl',
    min: 20,
    max: 300,
  });
});

it('accepts rateBpm 60 for the child', () => {
  expect(validateChanges({ rateBpm: 60 }, CHILD_PATIENT)).toBeNull();
});

it('rejects NaN', () => {
  expect(validateChanges({ peepCmH2O: NaN })).toMatchObject({ code: 'outOfRange', key: 'peepCmH2O' });
});
