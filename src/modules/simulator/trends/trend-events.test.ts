import { createSession } from '@test/create-session';

import type { SimulatorSession } from '../session/session';
import { describeEventsNear, listTrendEvents, readTrendRecording } from './trend-events';

function listEvents(session: SimulatorSession) {
  return listTrendEvents(readTrendRecording(session.getState()));
}

it('marks a run of steps as one change, at its time', () => {
  const session = createSession();
  for (const peepCmH2O of [6, 7, 8]) session.applySettings({ peepCmH2O });
  session.advanceTicks(1000);

  expect(listEvents(session)).toEqual([{ type: 'settings', index: 20, text: 'PEEP 5 → 8 cmH₂O' }]);
});

it('names a change of mode', () => {
  const session = createSession();
  session.applySettings({ mode: 'PCV' });

  expect(listEvents(session)).toMatchObject([{ text: 'Mode VCV → PCV' }]);
});

it('omits a change that was undone at once', () => {
  const session = createSession();
  for (const peepCmH2O of [6, 5]) session.applySettings({ peepCmH2O });

  expect(listEvents(session)).toEqual([]);
});

it('drops an event older than the recording', () => {
  const session = createSession();
  session.applySettings({ peepCmH2O: 6 });
  session.advanceTicks(61000);

  expect(listEvents(session)).toEqual([]);
});

it('hides only the untreated cause', () => {
  const session = createSession();
  session.startComplication('cuffLeak');
  session.applyTreatment('inflateCuff');
  session.startComplication('bronchospasm');

  expect(listEvents(session).map(({ text }) => text)).toEqual([
    'Cuff leak began',
    'Cuff inflated',
    'Something went wrong',
  ]);
});

it('names a complication that the learner chose', () => {
  const session = createSession();
  session.startComplication('bronchospasm', { isNamed: true });

  expect(listEvents(session)).toMatchObject([{ text: 'Bronchospasm began' }]);
});

it.each([
  [105, 'first'],
  [118, 'second'],
  [300, null],
])('describes the mark nearest to index %d as %s', (cursorIndex, expected) => {
  const events = [
    { type: 'settings', index: 100, text: 'first' },
    { type: 'treatment', index: 120, text: 'second' },
  ] as const;

  expect(describeEventsNear(events, cursorIndex, 600)).toBe(expected);
});
