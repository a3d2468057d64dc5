import { createSession } from '@test/create-session';

import { isCauseHidden, pickRandomComplication } from './complications/incident';
import { INITIAL_TOOLS_STATE } from './tools-state';

it('keeps the previous blood gas', () => {
  const session = createSession();
  session.takeBloodGas();
  const firstGas = session.getState().bloodGas;

  session.takeBloodGas();

  expect(session.getState().previousBloodGas).toBe(firstGas);
});

it('shows the live waveforms for a hold', () => {
  const session = createSession();
  session.setView('bedside');
  session.setPanelTab('trends');
  session.setFrozen(true);

  session.requestHold('expiratory');

  expect(session.getState()).toMatchObject({ view: 'ventilator', panelTab: 'waveforms', isFrozen: false });
});

it('clears every tool on reset', () => {
  const session = createSession();
  session.takeBloodGas();
  session.startComplication('cuffLeak');
  session.applyTreatment('suction');

  session.resetPatient();

  expect(session.getState()).toMatchObject({ ...INITIAL_TOOLS_STATE, snapshot: { untreatedComplication: null } });
});

describe('complications', () => {
  it('hides the cause by default', () => {
    const session = createSession();
    session.startComplication('cuffLeak');

    expect(isCauseHidden(session.getState().incident!)).toBe(true);
  });

  it('keeps the untreated incident when another is rejected', () => {
    const session = createSession();
    session.startComplication('cuffLeak');

    expect(session.startComplication('bronchospasm', { isNamed: true })).toBe(false);
    expect(session.getState().incident).toMatchObject({ type: 'cuffLeak', isNamed: false });
  });

  it('does not change a treated incident on a later treatment', () => {
    const session = createSession();
    session.startComplication('cuffLeak');
    session.applyTreatment('inflateCuff');
    const { incident } = session.getState();

    session.applyTreatment('suction');

    expect(session.getState().incident).toBe(incident);
  });

  it('picks each complication except the excluded one', () => {
    const types = [0, 0.2, 0.4, 0.6, 0.99].map((random) => {
      jest.spyOn(Math, 'random').mockReturnValueOnce(random);
      return pickRandomComplication('cuffLeak');
    });

    expect(new Set([...types, 'cuffLeak']).size).toBe(6);
  });
});

describe('skipTime', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('gives the same state as two minutes of running, even if pressed twice', () => {
    const [skipped, expected] = [createSession(), createSession()];
    for (const session of [skipped, expected]) session.applySettings({ rateBpm: 8 });
    expected.advanceTicks(12000);

    skipped.skipTime();
    skipped.skipTime();
    jest.runAllTimers();

    expect(skipped.getState().snapshot).toEqual(expected.getState().snapshot);
  });

  it('passes no time once frozen', () => {
    const session = createSession();
    const { tick } = session.getState().snapshot;

    session.skipTime();
    session.setFrozen(true);
    jest.runAllTimers();

    expect(session.getState()).toMatchObject({ isSkipping: false, snapshot: { tick } });
  });

  it('does not carry over into a reset patient', () => {
    const session = createSession();
    session.skipTime();

    session.resetPatient();
    const { snapshot } = session.getState();
    jest.runAllTimers();

    expect(session.getState().snapshot).toBe(snapshot);
  });
});
