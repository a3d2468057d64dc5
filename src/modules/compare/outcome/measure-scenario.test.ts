import { getPatient, PATIENTS } from '@/content/patients';
import { createScenario, loadSimulation, TICKS_PER_SECOND, VENT_MODES } from '@/engine';
import steadyStateCases from '@test/cases/steady-state.json';
import { measurePatient } from '@test/comparison';

import { computeMean } from './averages';
import { COMPARED_METRICS, hasBackupBreaths, TRACE_LEAD_IN_S } from './outcome';

function runLiveSimulator(scenario) {
  const simulation = loadSimulation(scenario, { hasBedsideSignals: true });
  simulation.advanceSeconds(300);
  return simulation.getState();
}

describe('against the live simulator after 5 minutes', () => {
  it('has a case for every patient on default settings, and for every mode', () => {
    for (const { id, defaultSettings } of PATIENTS) {
      expect(steadyStateCases).toContainEqual(expect.objectContaining({ patientId: id, settings: defaultSettings }));
    }
    expect(new Set(steadyStateCases.map(({ settings }) => settings.mode))).toEqual(new Set(VENT_MODES));
  });

  it.each(steadyStateCases)('matches within the tolerances of: $name', ({ patientId, settings, expected }) => {
    const outcome = measurePatient(patientId, settings);
    const { readouts, activeAlarms } = runLiveSimulator(outcome.scenario);

    const mismatchedMetrics = COMPARED_METRICS.filter((metric) => metric in expected).filter((metric) => {
      const [min, max] = expected[metric];
      return !(Math.abs(outcome.values[metric] - readouts[metric]) <= (max - min) / 2);
    });
    expect(mismatchedMetrics).toEqual([]);
    expect(outcome.alarms.map(({ type }) => type)).toEqual(activeAlarms.map(({ type }) => type));
  });

  it('matches a simulator whose settings were changed while it ran', () => {
    const simulation = loadSimulation(createScenario(getPatient('acute-asthma')));
    simulation.applySettings({ rateBpm: 24 });
    simulation.advanceSeconds(300);

    const { values } = measurePatient('acute-asthma', { rateBpm: 24 });

    for (const metric of COMPARED_METRICS)
      expect(values[metric]).toBeCloseTo(simulation.getState().readouts[metric], 0);
  });

  it('waits for PRVC to converge at the lowest rate', () => {
    const outcome = measurePatient(
      'restrictive',
      { mode: 'PRVC', rateBpm: 4, tidalVolumeMl: 800 },
      { highPressureCmH2O: 90 },
    );

    expect(outcome.isAveraged).toBe(false);
    expect(outcome.values.vte).toBeGreaterThan(780);
  });
});

describe('without a steady state', () => {
  const ALTERNATING_SETTINGS = { mode: 'SIMV', tidalVolumeMl: 560, rateBpm: 4, pressureSupportCmH2O: 8 };

  it('averages alternating mandatory and supported breaths', () => {
    const outcome = measurePatient('inadequate-spontaneous', ALTERNATING_SETTINGS);
    const [first, second] = runLiveSimulator(outcome.scenario).breaths.slice(-2);

    expect(Math.abs(first.vteMl - second.vteMl)).toBeGreaterThan(100);
    expect(outcome.isAveraged).toBe(true);
    expect(Math.abs(outcome.values.vte - (first.vteMl + second.vteMl) / 2)).toBeLessThan(10);
  });

  it('averages the gases of irregular breathing over time', () => {
    const outcome = measurePatient('septic-shock-pneumonia', { mode: 'APRV' });
    const { trend } = runLiveSimulator(outcome.scenario);

    expect(outcome.values.paco2).toBeCloseTo(
      computeMean(trend, ({ readouts }) => readouts.paco2),
      0,
    );
  });

  it('reports apnoea with the numbers of the backup breaths', () => {
    const outcome = measurePatient('healthy-passive', { mode: 'PSV' });

    expect(hasBackupBreaths(outcome)).toBe(true);
    expect(outcome.alarms.map(({ type }) => type)).toEqual(['apnoea']);
    expect(outcome.values.minuteVol).toBeCloseTo(6, 1);
  });
});

it.each(['healthy-passive', 'ards', 'copd', 'child-bronchiolitis'])(
  'starts a breath at time zero for %s',
  (patientId) => {
    const { pressure } = measurePatient(patientId).traces;
    const zeroIndex = TRACE_LEAD_IN_S * TICKS_PER_SECOND;
    const { peepCmH2O } = getPatient(patientId).defaultSettings;

    expect(pressure[zeroIndex - 1]).toBeLessThan(peepCmH2O + 0.5);
    expect(pressure[zeroIndex + 1]).toBeGreaterThan(peepCmH2O + 2);
  },
);
