import {
  advanceUntil,
  collectBreaths,
  getAlarmTypes,
  getReadouts,
  loadPatient,
  readLastBreath,
  readLastSeconds,
} from '@test/simulation';

import { COMPLICATION_TYPES, getTreatment } from './complications';

function runComplication(type, { patientId = 'healthy-passive', ...settings } = {}) {
  const simulation = loadPatient(patientId, settings);
  const before = getReadouts(simulation);
  simulation.startComplication(type);
  simulation.advanceSeconds(120);
  return { simulation, before, after: getReadouts(simulation) };
}

describe.each(COMPLICATION_TYPES)('%s', (type) => {
  it.each(['healthy-passive', 'child-bronchiolitis'])('raises an alarm in patient %s', (patientId) => {
    expect(getAlarmTypes(runComplication(type, { patientId }).simulation)).not.toEqual([]);
  });

  it('is reversed by its treatment', () => {
    const { simulation, before } = runComplication(type);

    simulation.applyTreatment(getTreatment(type));
    simulation.advanceSeconds(400);

    const { pip, vte, spo2, meanBp } = getReadouts(simulation);
    expect([pip, vte, spo2, meanBp]).toEqual(
      [before.pip, before.vte, before.spo2, before.meanBp].map((value) => expect.closeTo(value, 1)),
    );
  });
});

describe.each(['tubeObstruction', 'bronchospasm'])('resistive load from %s', (type) => {
  it('widens PIP − Pplat in VCV', () => {
    const { before, after } = runComplication(type);

    expect(after.pip - after.pplat).toBeGreaterThan(before.pip - before.pplat + 15);
  });
});

describe.each(['endobronchialIntubation', 'tensionPneumothorax'])('elastic load from %s', (type) => {
  it('raises PIP and Pplat equally in VCV', () => {
    const { before, after } = runComplication(type);

    expect(after.pplat - before.pplat).toBeGreaterThan(9);
    expect(after.pip - before.pip).toBeCloseTo(after.pplat - before.pplat);
  });

  it.each(['VCV', 'PCV'])('lowers SpO2 below 90 in %s', (mode) => {
    expect(runComplication(type, { mode }).after.spo2).toBeLessThan(90);
  });
});

it.each(['tubeObstruction', 'bronchospasm', 'endobronchialIntubation', 'tensionPneumothorax'])(
  '%s lowers VTe at an unchanged PIP in PCV',
  (type) => {
    const { before, after } = runComplication(type, { mode: 'PCV' });

    expect(after.vte).toBeLessThan(0.6 * before.vte);
    expect(after.pip).toBeCloseTo(before.pip);
  },
);

it.each(['VCV', 'PCV'])('tensionPneumothorax lowers MAP by 35 mmHg in %s', (mode) => {
  const { before, after } = runComplication('tensionPneumothorax', { mode });

  expect(before.meanBp - after.meanBp).toBeCloseTo(35, 0);
});

describe('cuffLeak', () => {
  it.each(['VCV', 'PCV'])('leaves VTe short of the inspired volume in %s', (mode) => {
    const { after } = runComplication('cuffLeak', { mode });

    expect(after.vte).toBeLessThan(0.6 * after.vti);
  });

  it('keeps the volume trace from returning to zero', () => {
    const { simulation } = runComplication('cuffLeak');

    expect(Math.min(...readLastBreath(simulation, 'volume').expiration)).toBeGreaterThan(200);
  });

  it('lowers EtCO2 while PaCO2 rises', () => {
    const { before, after } = runComplication('cuffLeak');

    expect(after.etco2).toBeLessThan(before.etco2);
    expect(after.paco2).toBeGreaterThan(before.paco2);
  });

  it('triggers no breath', () => {
    const { after } = runComplication('cuffLeak', { patientId: 'healthy-spontaneous', triggerFlowLpm: 0.5 });

    expect(after.totalRate).toBeCloseTo(13, 1);
  });
});

describe('disconnection', () => {
  it.each([
    ['VCV', 'pressure'],
    ['VCV', 'flow'],
    ['VCV', 'volume'],
    ['VCV', 'co2'],
    ['PCV', 'pressure'],
  ])('in %s zeroes the %s samples', (mode, channel) => {
    const simulation = loadPatient('healthy-passive', { mode });
    simulation.advanceSeconds(0.5);

    simulation.startComplication('disconnection');
    simulation.advanceSeconds(11);

    expect(new Set(readLastSeconds(simulation, channel, 10))).toEqual(new Set([0]));
  });

  it('raises its alarm within a second', () => {
    const simulation = loadPatient('healthy-passive');

    simulation.startComplication('disconnection');
    simulation.advanceSeconds(1);

    expect(getAlarmTypes(simulation)).toEqual(['disconnect']);
  });

  it('hides the apnoea and low-VT alarms', () => {
    expect(getAlarmTypes(runComplication('disconnection', { mode: 'PSV' }).simulation)).toEqual([
      'disconnect',
      'lowSpo2',
    ]);
  });

  it('gives EtCO2 no value', () => {
    expect(runComplication('disconnection').after.etco2).toBeNull();
  });

  it('lets a spontaneous patient breathe room air', () => {
    const { after } = runComplication('disconnection', { patientId: 'healthy-spontaneous', fio2: 1 });

    expect(after.pao2).toBeGreaterThan(55);
    expect(after.pao2).toBeLessThan(100);
  });

  it('resumes PRVC at the previous pressure after reconnection', () => {
    const { simulation, before } = runComplication('disconnection', { mode: 'PRVC' });

    simulation.applyTreatment('reconnect');

    expect(collectBreaths(simulation, 1)[0].pipCmH2O).toBeCloseTo(before.pip, 1);
  });
});

it.each(COMPLICATION_TYPES)('%s does not improve oxygenation in ARDS', (type) => {
  const { before, after } = runComplication(type, { patientId: 'ards' });

  expect(after.spo2).toBeLessThan(before.spo2);
});

it('does not label a tension pneumothorax as overdistension', () => {
  const { simulation } = runComplication('tensionPneumothorax', { patientId: 'ards' });

  expect(collectBreaths(simulation, 1)[0].findings).toEqual([]);
});

it('reverses bronchospasm over 60 s', () => {
  const { simulation, before } = runComplication('bronchospasm');

  simulation.applyTreatment('bronchodilator');

  const elapsedS = advanceUntil(simulation, ({ readouts }) => readouts.pip < before.pip + 0.1);
  expect(elapsedS).toBeGreaterThanOrEqual(60);
  expect(elapsedS).toBeLessThan(71);
});

it('changes nothing on a wrong treatment', () => {
  const { simulation } = runComplication('tubeObstruction');
  const stateBefore = simulation.getState();

  expect(simulation.applyTreatment('bronchodilator')).toBe(false);
  expect(simulation.getState()).toEqual(stateBefore);
});

it('rejects a second complication while one is untreated', () => {
  const { simulation } = runComplication('cuffLeak');

  simulation.startComplication('bronchospasm');

  expect(simulation.getState().untreatedComplication).toBe('cuffLeak');
});
