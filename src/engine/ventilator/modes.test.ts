import {
  advanceUntil,
  collectBreaths,
  getAlarmTypes,
  getReadouts,
  loadPatient,
  readLastBreath,
} from '@test/simulation';

describe('VCV', () => {
  it('delivers a square inspiratory flow of VT/Ti', () => {
    const { inspiration } = readLastBreath(loadPatient('healthy-passive', { inspTimeS: 1 }), 'flow');

    expect(inspiration).toEqual(Array(100).fill(30));
  });

  it('starts the next breath before expiratory flow reaches zero in bronchospasm at rate 30', () => {
    const { expiration } = readLastBreath(loadPatient('severe-bronchospasm', { rateBpm: 30 }), 'flow');

    expect(expiration.at(-1)).toBeLessThan(-20);
  });

  it('gives a full assisted breath for each trigger above the set rate', () => {
    const breaths = collectBreaths(loadPatient('septic-shock-pneumonia'), 3);

    expect(breaths).toEqual(Array(3).fill(expect.objectContaining({ kind: 'assisted', vtiMl: expect.closeTo(440) })));
  });

  it('holds airway pressure at the relief valve limit of 100 cmH2O', () => {
    const simulation = loadPatient('severe-bronchospasm', { tidalVolumeMl: 1000, inspTimeS: 0.3 });

    expect(getReadouts(simulation).pip).toBe(100);
  });
});

describe('PCV', () => {
  it('lets inspiratory flow decay with the time constant R·C', () => {
    const { inspiration } = readLastBreath(loadPatient('healthy-passive', { mode: 'PCV' }), 'flow');

    expect(inspiration[90] / inspiration[40]).toBeCloseTo(Math.exp(-1));
  });

  it('adds the inspiratory pressure to PEEP', () => {
    const simulation = loadPatient('healthy-passive', { mode: 'PCV', inspPressureCmH2O: 12, peepCmH2O: 8 });

    expect(getReadouts(simulation).pip).toBeCloseTo(20);
  });
});

describe('PRVC', () => {
  it('changes pressure by at most 3 cmH2O a breath', () => {
    const simulation = loadPatient('healthy-passive', { mode: 'PRVC' });
    const initialPip = getReadouts(simulation).pip;

    simulation.applySettings({ tidalVolumeMl: 1000 });

    const rises = collectBreaths(simulation, 2).map((breath) => breath.pipCmH2O - initialPip);
    expect(rises).toEqual([expect.closeTo(3), expect.closeTo(6)]);
  });

  it('reports the pressure limit when it stops 5 cmH2O below the high-pressure alarm', () => {
    const simulation = loadPatient('ards', { mode: 'PRVC', tidalVolumeMl: 600 }, { highPressureCmH2O: 32 });

    expect(simulation.getState()).toMatchObject({ isPressureLimited: true, readouts: { pip: expect.closeTo(27) } });
  });

  it('keeps at least 2 cmH2O above PEEP', () => {
    expect(getReadouts(loadPatient('healthy-passive', { mode: 'PRVC', tidalVolumeMl: 50 })).pip).toBeCloseTo(7);
  });
});

describe('SIMV', () => {
  it('delivers mandatory breaths at the set rate while the patient breathes faster', () => {
    const simulation = loadPatient('septic-shock-pneumonia', { mode: 'SIMV', rateBpm: 10 });

    const threeMinutesOfBreaths = collectBreaths(simulation, 3 * 26);

    expect(threeMinutesOfBreaths.filter((breath) => breath.kind !== 'supported')).toHaveLength(30);
  });

  it('gives pressure support to triggers outside the window', () => {
    const simulation = loadPatient('inadequate-spontaneous', { mode: 'SIMV', rateBpm: 4 });

    const kinds = collectBreaths(simulation, 2).map((breath) => breath.kind);

    expect(kinds.sort()).toEqual(['assisted', 'supported']);
  });

  it('anchors the grid at the start of the current breath when the rate changes', () => {
    const simulation = loadPatient('healthy-passive', { mode: 'SIMV' });
    simulation.advanceSeconds(2);
    const { currentBreathStartTick } = simulation.getState();

    simulation.applySettings({ rateBpm: 15 });

    expect(collectBreaths(simulation, 1)[0].startTick - currentBreathStartTick).toBe(400);
  });
});

describe('PSV', () => {
  it('cycles on the first sample at or below 25% of peak flow', () => {
    const { inspiration } = readLastBreath(loadPatient('healthy-spontaneous'), 'flow');
    const threshold = 0.25 * Math.max(...inspiration);

    expect(inspiration.slice(-2).map((flow) => flow <= threshold)).toEqual([false, true]);
  });

  it('cycles at 3 s when flow decays too slowly', () => {
    const simulation = loadPatient('inadequate-spontaneous', { pressureSupportCmH2O: 25, triggerFlowLpm: 0.5 });
    simulation.startComplication('tubeObstruction');

    const [breath] = collectBreaths(simulation, 1);

    expect(breath.cycleTick - breath.startTick).toBe(300);
  });

  it('starts backup breaths 20 s after the start of the last breath', () => {
    const simulation = loadPatient('healthy-passive');
    const { currentBreathStartTick } = simulation.getState();

    simulation.applySettings({ mode: 'PSV' });

    expect(collectBreaths(simulation, 1)[0]).toMatchObject({
      kind: 'backup',
      startTick: currentBreathStartTick + 2000,
      vtiMl: expect.closeTo(500),
    });
  });

  it('leaves backup when the patient triggers', () => {
    const simulation = loadPatient('inadequate-spontaneous', { triggerFlowLpm: 15 });
    expect(simulation.getState().isBackupActive).toBe(true);

    simulation.applySettings({ triggerFlowLpm: 2 });
    simulation.advanceSeconds(20);

    expect(simulation.getState().isBackupActive).toBe(false);
  });
});

describe('APRV', () => {
  it('keeps T high and T low regardless of effort', () => {
    const simulation = loadPatient('septic-shock-pneumonia', { mode: 'APRV', tHighS: 4, tLowS: 1.5 });

    const durations = collectBreaths(simulation, 5).map(({ startTick, cycleTick, endTick }) => [
      cycleTick - startTick,
      endTick - cycleTick,
    ]);

    expect(durations).toEqual(Array(5).fill([400, 150]));
  });

  it('adds spontaneous breaths at P high to the total rate', () => {
    const simulation = loadPatient('healthy-spontaneous', { mode: 'APRV', tHighS: 5.6, tLowS: 0.4 });

    expect(getReadouts(simulation).totalRate).toBeGreaterThan(20);
  });
});

describe('triggering', () => {
  it.each([0.3, 1.1, 1.5, 3, 4.8])('ignores inflow from a PEEP rise %d s into the breath', (delayS) => {
    const simulation = loadPatient('healthy-passive', { inspTimeS: 1 });
    simulation.advanceSeconds(delayS);

    simulation.applySettings({ peepCmH2O: 10 });
    simulation.advanceSeconds(15);

    const breaths = simulation.getState().breaths.slice(-3);
    expect(breaths).toEqual(Array(3).fill(expect.objectContaining({ kind: 'mandatory', durationTicks: 500 })));
  });

  it('draws a pressure dip below PEEP before a triggered breath', () => {
    const { expiration } = readLastBreath(loadPatient('healthy-spontaneous'), 'pressure');

    expect(expiration.at(-1)).toBeLessThan(4.5);
  });
});

describe('changing settings', () => {
  it('finishes the current breath on the previous settings', () => {
    const simulation = loadPatient('healthy-passive');
    simulation.advanceSeconds(0.5);

    simulation.applySettings({ tidalVolumeMl: 300 });
    collectBreaths(simulation, 1);

    const breaths = simulation.getState().breaths.slice(-2);
    expect(breaths.map((breath) => Math.round(breath.vtiMl))).toEqual([500, 300]);
  });

  it('keeps the previous settings when a change is rejected', () => {
    const simulation = loadPatient('healthy-passive', { rateBpm: 30 });

    simulation.applySettings({ inspTimeS: 3 });

    expect(simulation.getState().scenario.settings.inspTimeS).toBe(1.2);
  });

  it('carries shared fields into a new mode and takes the others from modeDefaults', () => {
    const simulation = loadPatient('healthy-passive', { rateBpm: 18 });

    simulation.applySettings({ mode: 'PCV' });

    expect(simulation.getState().scenario.settings).toMatchObject({ rateBpm: 18, inspPressureCmH2O: 11 });
  });

  it('restores the last value of a field on return to its mode', () => {
    const simulation = loadPatient('healthy-passive', { tidalVolumeMl: 420 });

    simulation.applySettings({ mode: 'PCV' });
    simulation.applySettings({ mode: 'VCV' });

    expect(simulation.getState().scenario.settings.tidalVolumeMl).toBe(420);
  });

  it.each(['PCV', 'PRVC', 'SIMV', 'APRV'])('raises no alarm on a switch from VCV to %s', (mode) => {
    const simulation = loadPatient('healthy-passive', { inspTimeS: 1 });
    simulation.advanceSeconds(60);

    simulation.applySettings({ mode });

    const alarmTypes = Array.from({ length: 60 }).flatMap(() => {
      simulation.advanceSeconds(1);
      return getAlarmTypes(simulation);
    });
    expect(alarmTypes).toEqual([]);
  });

  it('lets the lung exhale before the first VCV breath after a long T high', () => {
    const simulation = loadPatient('healthy-passive', { mode: 'APRV', tHighS: 10, pHighCmH2O: 25 });
    advanceUntil(simulation, ({ breathPhase }) => breathPhase === 'insp');

    simulation.applySettings({ mode: 'VCV' });

    expect(collectBreaths(simulation, 1)[0].pplatCmH2O).toBeLessThan(18);
  });
});
