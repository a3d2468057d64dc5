import { PATIENTS } from '@/content/patients';
import { advanceUntil, collectBreaths, getAlarmTypes, getReadouts, loadPatient } from '@test/simulation';

function advanceUntilAlarm(simulation, type) {
  return advanceUntil(simulation, () => getAlarmTypes(simulation).includes(type));
}

describe('raising', () => {
  it.each(PATIENTS)('loads $id without an alarm', ({ id }) => {
    expect(getAlarmTypes(loadPatient(id))).toEqual([]);
  });

  it('loads with the alarms of the steady state, highest priority first', () => {
    const simulation = loadPatient('severe-bronchospasm', { rateBpm: 30 });

    expect(getAlarmTypes(simulation)).toEqual(['highPressure', 'autoPeep', 'highEtco2']);
  });

  it('raises highPressure within the offending inspiration', () => {
    const simulation = loadPatient('healthy-passive', { inspTimeS: 0.5 });

    simulation.applySettings({ tidalVolumeMl: 950 });

    expect(advanceUntilAlarm(simulation, 'highPressure')).toBeLessThan(0.5);
  });

  it('does not raise highPressure at a set pressure equal to the limit', () => {
    const simulation = loadPatient('severe-bronchospasm', { mode: 'PCV', inspPressureCmH2O: 35 });

    expect(getAlarmTypes(simulation)).not.toContain('highPressure');
  });

  it.each([
    ['lowVt', 250],
    ['highVt', 750],
  ])('raises %s on the third breath of %d mL', (type, tidalVolumeMl) => {
    const simulation = loadPatient('healthy-passive');

    simulation.applySettings({ tidalVolumeMl });

    expect(advanceUntilAlarm(simulation, type)).toBeCloseTo(15, 1);
  });

  it('raises apnoea 20 s after the start of the last breath', () => {
    const simulation = loadPatient('healthy-passive');
    const { currentBreathStartTick } = simulation.getState();

    simulation.applySettings({ mode: 'PSV' });
    advanceUntilAlarm(simulation, 'apnoea');

    expect(simulation.tick - currentBreathStartTick).toBe(2000);
  });

  it('keeps apnoea active through backup ventilation', () => {
    expect(getAlarmTypes(loadPatient('healthy-passive', { mode: 'PSV' }))).toEqual(['apnoea']);
  });

  it('raises lowSpo2 when the displayed value first falls below the limit', () => {
    const simulation = loadPatient('ards');

    simulation.applySettings({ fio2: 0.3 });
    advanceUntilAlarm(simulation, 'lowSpo2');

    expect(Math.round(getReadouts(simulation).spo2)).toBe(89);
  });

  it('never raises autoPeep in APRV', () => {
    expect(getAlarmTypes(loadPatient('ards', { mode: 'APRV', tLowS: 0.3 }))).not.toContain('autoPeep');
  });
});

describe('clearing', () => {
  it('clears on the first breath in range after a setting change', () => {
    const simulation = loadPatient('ards', { tidalVolumeMl: 700 });

    simulation.applySettings({ tidalVolumeMl: 400 });
    collectBreaths(simulation, 1);

    expect(getAlarmTypes(simulation)).toEqual([]);
  });

  it('clears on the first breath in range after a limit change', () => {
    const simulation = loadPatient('ards', { tidalVolumeMl: 700 });

    simulation.applyAlarmLimits({ highPressureCmH2O: 60 });
    collectBreaths(simulation, 1);

    expect(getAlarmTypes(simulation)).toEqual(['highVt']);
  });

  it('stays active while only the mandatory breaths of SIMV violate the limit', () => {
    const simulation = loadPatient('healthy-spontaneous', {
      mode: 'SIMV',
      rateBpm: 4,
      tidalVolumeMl: 1000,
      inspTimeS: 0.3,
    });

    const isActiveEachSecond = Array.from({ length: 120 }, () => {
      simulation.advanceSeconds(1);
      return getAlarmTypes(simulation).includes('highPressure');
    });

    expect(isActiveEachSecond).not.toContain(false);
  });

  it('clears apnoea on a change of mode', () => {
    const simulation = loadPatient('healthy-passive', { mode: 'PSV' });

    simulation.applySettings({ mode: 'VCV' });
    simulation.advanceSeconds(0.1);

    expect(getAlarmTypes(simulation)).toEqual([]);
  });
});

describe('silence', () => {
  it('ends after 120 s, across a mode switch', () => {
    const simulation = loadPatient('ards', { tidalVolumeMl: 700 });

    simulation.silenceAlarms();
    simulation.applySettings({ mode: 'SIMV' });

    expect(advanceUntil(simulation, ({ silenceRemainingS }) => silenceRemainingS === 0)).toBe(120);
  });

  it('keeps the alarms active', () => {
    const simulation = loadPatient('ards', { tidalVolumeMl: 700 });

    simulation.silenceAlarms();

    expect(getAlarmTypes(simulation)).toEqual(['highPressure', 'highVt']);
  });

  it('ends when an alarm of a new type is raised', () => {
    const simulation = loadPatient('ards', { tidalVolumeMl: 700 });
    simulation.silenceAlarms();

    simulation.applySettings({ fio2: 0.21 });
    advanceUntil(simulation, () => getAlarmTypes(simulation).includes('lowSpo2'), 60);

    expect(simulation.getState().silenceRemainingS).toBe(0);
  });
});

it('rejects a low VT limit that is not below the high limit', () => {
  expect(loadPatient('ards').applyAlarmLimits({ lowVtMlPerKg: 10 })).toEqual({ code: 'lowVtNotBelowHighVt' });
});
