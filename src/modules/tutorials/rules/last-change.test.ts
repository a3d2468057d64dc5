import { loadPatient } from '@test/simulation';

import { getMeasuredBreaths } from './last-change';

it('excludes the two breaths that a hold disturbs in a patient with effort', () => {
  const simulation = loadPatient('healthy-spontaneous');
  simulation.requestHold('inspiratory');
  simulation.advanceSeconds(30);
  const state = simulation.getState();

  expect(getMeasuredBreaths(state, 0)).toHaveLength(state.breaths.length - 2);
});
