import { PATIENTS } from '@/content/patients';
import { COMPLICATION_TYPES, getTreatment, TREATMENT_TYPES, type ComplicationType, type VentSettings } from '@/engine';
import { loadPatient } from '@test/simulation';

import { examinePatient, explainWrongTreatment } from './examination';

function createSimulation(
  patientId: string,
  complication: ComplicationType | null,
  settings: Partial<VentSettings> = {},
) {
  const simulation = loadPatient(patientId, settings);
  if (complication) simulation.startComplication(complication);
  simulation.advanceSeconds(20);
  return simulation;
}

function examineCase(...parameters: Parameters<typeof createSimulation>) {
  return examinePatient(createSimulation(...parameters).getState());
}

it.each([
  ['healthy-passive', null, 'breathSounds', /equal\. Clear on both sides/],
  ['acute-asthma', null, 'breathSounds', /same wheeze as before on both sides/],
  ['healthy-passive', 'disconnection', 'chest', /not moving/],
  ['acute-asthma', 'disconnection', 'breathSounds', /^None on either side\.$/],
  ['copd', 'disconnection', 'chest', /own efforts/],
  ['copd', 'disconnection', 'breathSounds', /wheeze/],
  ['ards', 'disconnection', 'circuit', /loose/],
  ['ards', 'cuffLeak', 'tube', /gurgles/],
  ['acute-asthma', 'tubeObstruction', 'tube', /catheter sticks part-way/],
  ['healthy-passive', 'bronchospasm', 'breathSounds', /wheeze on both sides/],
  ['ards', 'bronchospasm', 'breathSounds', /crackles.*wheeze|wheeze.*crackles/],
  ['acute-asthma', 'bronchospasm', 'breathSounds', /^(?!.*as before).*new, tight wheeze/],
  ['child-bronchiolitis', 'endobronchialIntubation', 'breathSounds', /left side is very quiet.*crackles.*on the right/],
  ['acute-asthma', 'tensionPneumothorax', 'breathSounds', /right side is silent.*wheeze.*on the left/],
  ['healthy-passive', 'tensionPneumothorax', 'chest', /distended and hyper-resonant/],
] as const)('finds in %s with %s: %s %s', (patientId, complication, area, expected) => {
  expect(examineCase(patientId, complication)[area]).toMatch(expected);
});

it.each(PATIENTS.map(({ id }) => id))('gives distinct findings for every complication in %s', (patientId) => {
  const reports = [null, ...COMPLICATION_TYPES].map((type) => JSON.stringify(examineCase(patientId, type)));

  expect(new Set(reports).size).toBe(reports.length);
});

it('finds a symmetric, overinflated chest in breath stacking', () => {
  expect(examineCase('acute-asthma', null, { rateBpm: 28 }).chest).toMatch(/equally\. The chest looks overinflated/);
});

it.each([
  ['acute-asthma', true],
  ['ards', false],
])('finds the chest of %s overinflated on APRV: %s', (patientId, expected) => {
  expect(examineCase(patientId, null, { mode: 'APRV' }).chest.includes('overinflated')).toBe(expected);
});

it('finds a still chest in apnoea', () => {
  const simulation = createSimulation('healthy-passive', null);
  simulation.applySettings({ mode: 'PSV' });
  simulation.advanceSeconds(10);

  expect(examinePatient(simulation.getState()).chest).toMatch(/not moving/);
});

it.each([
  [30, /easing/],
  [70, /Clear/],
])('reports breath sounds %d s after a bronchodilator as %s', (delayS, expected) => {
  const simulation = createSimulation('healthy-passive', 'bronchospasm');
  simulation.applyTreatment('bronchodilator');
  simulation.advanceSeconds(delayS);

  expect(examinePatient(simulation.getState()).breathSounds).toMatch(expected);
});

it.each(PATIENTS)('rejects a bronchodilator in words that agree with the examination of $id', (patient) => {
  const snapshot = createSimulation(patient.id, null).getState();
  const hasWheeze = examinePatient(snapshot).breathSounds.includes('wheeze');

  expect(explainWrongTreatment('bronchodilator', snapshot).includes('wheeze')).toBe(hasWheeze);
});

it.each(TREATMENT_TYPES)('rejects %s in the same words whatever the cause', (treatment) => {
  const causes = [null, ...COMPLICATION_TYPES.filter((type) => getTreatment(type) !== treatment)];
  const rejections = causes.map((type) => explainWrongTreatment(treatment, createSimulation('copd', type).getState()));

  expect(new Set(rejections).size).toBe(1);
});
