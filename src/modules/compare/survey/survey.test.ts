import { getPatient } from '@/content/patients';
import { createScenario, runToCompletion } from '@/engine';

import { measureScenario } from '../outcome/measure-scenario';
import { transferSettings } from '../sides';
import { createSurveyRows, fitSurveyScale, sortSurveyRows } from './survey';

const SOURCE = createScenario(getPatient('healthy-passive'));

function measureResults(source, patientIds) {
  return Object.fromEntries(
    patientIds.map((id) => [
      id,
      { source, outcome: runToCompletion(measureScenario(transferSettings(source, getPatient(id)))) },
    ]),
  );
}

it('rejects an adult tidal volume for the infant without clamping it', () => {
  expect(createSurveyRows(SOURCE, {}).filter(({ error }) => error !== null)).toMatchObject([
    {
      scenario: { patient: { ageGroup: 'child' }, settings: { tidalVolumeMl: 500 } },
      error: { code: 'outOfRange', key: 'tidalVolumeMl' },
      isPending: false,
    },
  ]);
});

it('rejects an infant rate for every adult', () => {
  const rows = createSurveyRows(createScenario(getPatient('child-bronchiolitis'), { rateBpm: 50 }), {});

  expect(rows.filter(({ error }) => error === null).map(({ scenario }) => scenario.patient.ageGroup)).toEqual([
    'child',
  ]);
});

it('sorts by value, ahead of the pending and the rejected rows', () => {
  const rows = createSurveyRows(SOURCE, measureResults(SOURCE, ['obesity', 'restrictive', 'acute-asthma']));

  const patientIds = sortSurveyRows(rows, 'drivingPressure').map(({ scenario }) => scenario.patient.id);

  expect(patientIds.slice(0, 3)).toEqual(['restrictive', 'obesity', 'acute-asthma']);
  expect(patientIds.at(-1)).toBe('child-bronchiolitis');
});

it('marks a result from earlier settings as pending', () => {
  const results = measureResults(SOURCE, ['healthy-passive']);

  expect(createSurveyRows(SOURCE, results)[0].isPending).toBe(false);
  expect(createSurveyRows(createScenario(SOURCE.patient, { rateBpm: 20 }), results)[0].isPending).toBe(true);
});

it('extends the scale below its origin to enclose a value', () => {
  const source = createScenario(SOURCE.patient, { tidalVolumeMl: 50 });

  expect(fitSurveyScale(createSurveyRows(source, measureResults(source, ['ards'])), 'spo2')).toEqual({
    min: 30,
    max: 100,
  });
});
