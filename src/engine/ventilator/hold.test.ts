import { PATIENTS } from '@/content/patients';
import { advanceUntil, getAlarmTypes, getReadouts, loadPatient, readLastSeconds } from '@test/simulation';

const PASSIVE_PATIENTS = PATIENTS.filter((patient) => !patient.spontaneous);

function performHold(simulation, kind) {
  simulation.requestHold(kind);
  advanceUntil(simulation, ({ holdStatus }) => holdStatus === null);
  return simulation.getState().holdResults[kind];
}

it.each(PASSIVE_PATIENTS)('reads the displayed Pplat of $id in an inspiratory hold', ({ id }) => {
  const simulation = loadPatient(id);

  expect(performHold(simulation, 'inspiratory')).toMatchObject({
    pplatCmH2O: expect.closeTo(getReadouts(simulation).pplat, 1),
    unreliableReason: null,
  });
});

it('gives no constant flow for a pressure breath', () => {
  expect(performHold(loadPatient('ards', { mode: 'PCV' }), 'inspiratory').flowLps).toBeNull();
});

it('measures total PEEP in an expiratory hold', () => {
  const simulation = loadPatient('acute-asthma', { rateBpm: 24 });

  expect(performHold(simulation, 'expiratory').totalPeepCmH2O).toBeCloseTo(getReadouts(simulation).totalPeep, 1);
});

it('marks a hold with effort as unreliable', () => {
  expect(performHold(loadPatient('septic-shock-pneumonia'), 'inspiratory').unreliableReason).toBe('effort');
});

it('marks a hold with a leak as unreliable', () => {
  const simulation = loadPatient('healthy-passive');
  simulation.startComplication('cuffLeak');

  expect(performHold(simulation, 'inspiratory').unreliableReason).toBe('leak');
});

it('cancels a waiting hold on disconnection', () => {
  const simulation = loadPatient('healthy-passive');
  simulation.requestHold('inspiratory');

  simulation.startComplication('disconnection');
  simulation.advanceSeconds(10);

  expect(simulation.getState()).toMatchObject({ holdStatus: null, holdResults: { inspiratory: null } });
});

describe.each(['inspiratory', 'expiratory'])('%s hold', (kind) => {
  it('stops flow for 2 s', () => {
    const simulation = loadPatient('acute-asthma');

    performHold(simulation, kind);

    expect(readLastSeconds(simulation, 'flow', 2)).toEqual(Array(200).fill(0));
  });

  it.each(PATIENTS)('raises no alarm in $id', ({ id }) => {
    const simulation = loadPatient(id);

    performHold(simulation, kind);
    simulation.advanceSeconds(25);

    expect(getAlarmTypes(simulation)).toEqual([]);
  });

  it.each(PATIENTS)('changes the minute volume of $id by under 2%', ({ id }) => {
    const simulation = loadPatient(id);
    const initialMinuteVol = getReadouts(simulation).minuteVol;

    performHold(simulation, kind);
    simulation.advanceSeconds(25);

    const changes = simulation.getState().trend.map(({ readouts }) => readouts.minuteVol / initialMinuteVol - 1);
    expect(Math.max(...changes.map(Math.abs))).toBeLessThan(0.02);
  });
});
