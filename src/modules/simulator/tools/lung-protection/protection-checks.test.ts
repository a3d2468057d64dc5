import { createSession } from '@test/create-session';

import type { SimulatorSession } from '../../session/session';
import { buildProtectionChecks } from './protection-checks';

function getStatuses(session: SimulatorSession) {
  const { readouts, scenario } = session.getState().snapshot;
  return buildProtectionChecks(readouts, scenario, 'mmHg').map(({ status }) => status);
}

it('flags the volume and both pressures of a large breath in ARDS', () => {
  expect(getStatuses(createSession('ards', { tidalVolumeMl: 700 }))).toEqual([
    'high',
    'high',
    'high',
    'inRange',
    'inRange',
  ]);
});

it('does not evaluate auto-PEEP or I:E in APRV', () => {
  expect(getStatuses(createSession('ards', { mode: 'APRV' })).slice(-2)).toEqual(['noAim', 'noAim']);
});

it('does not pass the zero readouts of a disconnected patient', () => {
  const session = createSession();
  session.startComplication('disconnection');
  session.advanceTicks(500);

  expect(new Set(getStatuses(session))).toEqual(new Set(['noReading']));
});
