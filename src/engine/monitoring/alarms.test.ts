import { PATIENTS } from '@/content/patients';
import { advanceUntil, collectBreaths, getAlarmTypes, getReadouts, loadPatient } from '@test/simulation';

import { DEFAULT_ALARM_LIMITS } from './alarm-limits';
import { Alarms } from './alarms';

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

  it('raises autoPeep on the second breath above the limit', () => {
    const simulation = loadPatient('acute-asthma', { rateBpm: 24 }, { autoPeepCmH2O: 20 });
    const changeTick = simulation.tick;

    simulation.applyAlarmLimits({ autoPeepCmH2O: 5 });
    advanceUntilAlarm(simulation, 'autoPeep');

    expect(simulation.getState().breaths.filter(({ endTick }) => endTick >= changeTick)).toHaveLength(2);
  });

  it.each([
    [50.4, []],
    [50.5, [{ type: 'highEtco2' }]],
  ])('compares EtCO2 %d with the limit as displayed', (etco2, expected) => {
    const alarms = new Alarms();

    alarms.checkVitals(0, { spo2: 99, etco2 }, { alarmLimits: DEFAULT_ALARM_LIMITS });

    expect(alarms.active).toMatchObject(expected);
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

  it.each([
    [2999, 1],
    [3000, 0],
  ])('%d ticks after the last violation, without an intervention, the alarm count is %d', (tick, expectedCount) => {
    const alarms = new Alarms();
    alarms.checkVitals(0, { spo2: 85 }, { alarmLimits: DEFAULT_ALARM_LIMITS });

    alarms.checkVitals(tick, { spo2: 95 }, { alarmLimits: DEFAULT_ALARM_LIMITS });

    expect(alarms.active).toHaveLength(expectedCount);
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

  it('does not start without an active alarm', () => {
    const simulation = loadPatient('ards');

    simulation.silenceAlarms();

    expect(simulation.getState().silenceRemainingS).toBe(0);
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

it('rejects a limit outside its range', () => {
  expect(loadPatient('ards').applyAlarmLimits({ apnoeaS: 61 })).toMatchObject({ code: 'outOfRange', key: 'apnoeaS' });
});

it('rejects a low VT limit that is not below the high limit', () => {
  expect(loadPatient('ards').applyAlarmLimits({ lowVtMlPerKg: 10 })).toEqual({ code: 'lowVtNotBelowHighVt' });
});
