import { getPatient, PATIENTS } from '@/content/patients';
import { createScenario, type VentSettings } from '@/engine';
import { loadPatient } from '@test/simulation';

import { sampleBloodGas } from './blood-gas';
import { buildBloodGasRows, interpretBloodGas } from './blood-gas-report';

const NORMAL_GAS = { tick: 0, ph: 7.4, paco2: 40, pao2: 90, hco3: 24, spo2: 97, fio2: 21, isSettling: false };

function interpretPatient(patientId: string, settings: Partial<VentSettings>) {
  return interpretBloodGas(
    sampleBloodGas(loadPatient(patientId, settings)),
    createScenario(getPatient(patientId)),
    'mmHg',
  );
}

it.each<[string, Partial<VentSettings>, RegExp]>([
  ['healthy-passive', {}, /^Normal/],
  ['healthy-passive', { rateBpm: 7 }, /^Acute respiratory acidosis/],
  ['healthy-passive', { rateBpm: 20 }, /^Acute respiratory alkalosis/],
  ['copd', {}, /^Chronic respiratory acidosis/],
  ['copd', { mode: 'VCV', tidalVolumeMl: 330 }, /^Acute-on-chronic/],
  ['septic-shock-pneumonia', {}, /^Metabolic acidosis/],
  ['septic-shock-pneumonia', { tidalVolumeMl: 320 }, /^Mixed respiratory and metabolic acidosis/],
])('interprets %s on %j', (patientId, settings, expected) => {
  expect(interpretPatient(patientId, settings).title).toMatch(expected);
});

it('does not report the PaCO2 of overventilated COPD as a compensation', () => {
  const gas = { ...NORMAL_GAS, ph: 7.46, paco2: 43, hco3: 29.3 };

  expect(interpretBloodGas(gas, createScenario(getPatient('copd')), 'mmHg').title).toBe('Post-hypercapnic alkalosis.');
});

it('attributes the alkalosis of overventilated COPD to retained bicarbonate', () => {
  const gas = { ...NORMAL_GAS, ph: 7.48, hco3: 29 };

  expect(interpretBloodGas(gas, createScenario(getPatient('copd')), 'mmHg').message).toMatch(
    /below this patient’s usual level/,
  );
});

it.each([
  ['healthy-passive', 55, 88, 21, 'Hypoxaemia on 21% oxygen.'],
  ['healthy-passive', 65, 92, 60, 'Low PaO₂ on 60% oxygen.'],
  ['healthy-passive', 70, 94, 100, 'Low PaO₂ on 100% oxygen. Saturation is on target, but only on a high FiO₂.'],
  ['healthy-passive', 100, 98, 60, 'No hypoxaemia, but PaO₂ is lower than this FiO₂ should give.'],
  ['healthy-passive', 120, 99, 30, 'No hypoxaemia.'],
  ['healthy-passive', 570, 100, 100, 'No hypoxaemia. A stable patient needs less oxygen than this.'],
  ['copd', 75, 95, 50, 'Low PaO₂ on 50% oxygen. Saturation is above the target for this patient.'],
  ['copd', 75, 95, 21, 'Low PaO₂ on 21% oxygen.'],
])('describes %s with PaO2 %d and SaO2 %d on FiO2 %d', (patientId, pao2, spo2, fio2, expected) => {
  const gas = { ...NORMAL_GAS, pao2, spo2, fio2 };

  expect(interpretBloodGas(gas, createScenario(getPatient(patientId)), 'mmHg').message).toBe(expected);
});

it.each([
  ['acute-asthma', 12, /^The pH is acceptable/],
  ['acute-asthma', 7, /^The pH is dangerously low/],
  ['healthy-passive', 8, /^No hypoxaemia/],
  ['healthy-passive', 26, /^The pH is dangerously high/],
])('evaluates the pH of %s at rateBpm %d', (patientId, rateBpm, expected) => {
  expect(interpretPatient(patientId, { rateBpm }).message).toMatch(expected);
});

it('reports no value as acceptable or on target while the gases are still changing', () => {
  const gas = { ...NORMAL_GAS, ph: 7.31, paco2: 52, pao2: 65, spo2: 92, fio2: 60, isSettling: true };

  expect(interpretBloodGas(gas, createScenario(getPatient('ards')), 'mmHg').message).toBe('Low PaO₂ on 60% oxygen.');
});

it('reports that the low saturation of COPD is on target', () => {
  expect(interpretPatient('copd', {}).message).toMatch(/Saturation is on target/);
});

it('reports gas pressures, their ranges and the P/F ratio in kPa', () => {
  expect(buildBloodGasRows({ ...NORMAL_GAS, paco2: 60, pao2: 75, fio2: 50 }, 'kPa')).toEqual(
    expect.arrayContaining([
      { name: 'PaCO₂', valueText: '8.0', rangeText: '4.7–6.0 kPa', status: 'high' },
      { name: 'P/F ratio', valueText: '20.0', rangeText: '40.0 kPa or more', status: 'low' },
    ]),
  );
});

it.each(PATIENTS.map(({ id }) => id))('finds %s settled on default settings', (patientId) => {
  expect(sampleBloodGas(loadPatient(patientId)).isSettling).toBe(false);
});

it.each([0, 10])('marks a sample %d s after a change of FiO2 as settling', (delayS) => {
  const simulation = loadPatient('healthy-passive');
  simulation.applySettings({ fio2: 1 });
  simulation.advanceSeconds(delayS);

  expect(sampleBloodGas(simulation).isSettling).toBe(true);
});
