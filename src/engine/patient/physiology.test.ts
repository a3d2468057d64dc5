import { advanceUntil, getReadouts, loadPatient } from '@test/simulation';

import { computeOxygenSaturation } from './gas-exchange';

it.each([
  [26.86, 0.5],
  [40, 0.75],
  [60, 0.91],
])('gives PO2 %d mmHg a saturation of %d', (po2MmHg, expected) => {
  expect(computeOxygenSaturation(po2MmHg)).toBeCloseTo(expected);
});

it('moves PaO2 63% of the way to its target in 30 s', () => {
  const simulation = loadPatient('healthy-passive');
  simulation.applySettings({ fio2: 1 });
  simulation.advanceSeconds(1);
  const initialGap = simulation.getTargetVitals().pao2 - getReadouts(simulation).pao2;

  simulation.advanceSeconds(30);

  expect((simulation.getTargetVitals().pao2 - getReadouts(simulation).pao2) / initialGap).toBeCloseTo(Math.exp(-1));
});

it('moves EtCO2 63% of the way to its target in 30 s after a change of shunt', () => {
  const simulation = loadPatient('healthy-passive');
  const initialEtco2 = getReadouts(simulation).etco2;

  simulation.startComplication('endobronchialIntubation');
  simulation.advanceSeconds(31);

  const totalChange = simulation.getTargetVitals().etco2 - initialEtco2;
  expect((getReadouts(simulation).etco2 - initialEtco2) / totalChange).toBeCloseTo(1 - Math.exp(-1), 1);
});

it('limits the rise of PaCO2 to 1 mmHg a second', () => {
  const simulation = loadPatient('healthy-passive');
  simulation.applySettings({ tidalVolumeMl: 50 });
  advanceUntil(simulation, () => simulation.getTargetVitals().paco2 === 120);
  const initialPaco2 = getReadouts(simulation).paco2;

  simulation.advanceSeconds(10);

  expect(getReadouts(simulation).paco2 - initialPaco2).toBeCloseTo(10);
});

it('reports the target of a gas before the gas reaches it', () => {
  const simulation = loadPatient('healthy-passive');
  simulation.applySettings({ rateBpm: 20 });
  simulation.advanceSeconds(35);
  const targetPaco2 = simulation.getTargetVitals().paco2;

  simulation.advanceSeconds(300);

  expect(getReadouts(simulation).paco2).toBeCloseTo(targetPaco2);
});

it.each([0.3, 1, 2.3])('does not lower SpO2 while the lung fills after a PEEP rise %d s into the breath', (delayS) => {
  const simulation = loadPatient('ards', { peepCmH2O: 5 });
  simulation.advanceSeconds(delayS);
  const initialSpo2 = getReadouts(simulation).spo2;

  simulation.applySettings({ peepCmH2O: 16 });
  simulation.advanceSeconds(30);

  const lowestSpo2 = Math.min(...simulation.getState().trend.map(({ readouts }) => readouts.spo2));
  expect(lowestSpo2).toBeCloseTo(initialSpo2, 1);
});
