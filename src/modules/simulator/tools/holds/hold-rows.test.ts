import { PATIENTS } from '@/content/patients';
import { VENT_MODES, type HoldKind, type VentSettings } from '@/engine';
import { advanceUntil, loadPatient } from '@test/simulation';

import { buildHoldRows } from './hold-rows';

function measureHold(patientId: string, kind: HoldKind, settings: Partial<VentSettings> = {}) {
  const simulation = loadPatient(patientId, settings);
  simulation.requestHold(kind);
  simulation.advanceSeconds(30);
  return buildHoldRows(simulation.getState().holdResults[kind]!);
}

/** Evaluates "a − b", "a ÷ b" or "(a − b) ÷ c". */
function evaluateArithmetic(arithmetic: string) {
  const parseNumber = (text: string) => Number(text.replace('−', '-'));
  const [dividend, divisor = '1'] = arithmetic.replace(/[()]/g, '').split(' ÷ ');
  const [minuend, subtrahend = 0] = dividend!.split(' − ').map(parseNumber);
  return (minuend! - subtrahend) / parseNumber(divisor);
}

it('recovers the compliance and resistance of the healthy adult', () => {
  expect(measureHold('healthy-passive', 'inspiratory')).toMatchObject([
    { name: 'Pplat', valueText: '15.0' },
    { name: 'Driving pressure', arithmetic: '15.0 − 5.0', valueText: '10.0' },
    { name: 'Static compliance', arithmetic: '500 ÷ 10.0', valueText: '50' },
    { name: 'Resistance', arithmetic: '(19.2 − 15.0) ÷ 0.42', valueText: '10' },
  ]);
});

it.each(PATIENTS.filter(({ spontaneous }) => !spontaneous))('recovers the mechanics of $id within 2%', (patient) => {
  const [, , compliance, resistance] = measureHold(patient.id, 'inspiratory', { mode: 'VCV' });

  expect(Math.abs(Number(compliance!.valueText) / patient.complianceMlPerCmH2O - 1)).toBeLessThan(0.02);
  expect(Math.abs(Number(resistance!.valueText) / patient.resistanceCmH2OPerLps - 1)).toBeLessThan(0.02);
});

it('gives the reason that a pressure breath has no resistance', () => {
  expect(measureHold('ards', 'inspiratory', { mode: 'PCV' }).at(-1)).toMatchObject({
    valueText: '–',
    definition: 'Needs the constant flow of a volume breath',
  });
});

it('shows no negative compliance when the lung stiffens during a pressure breath', () => {
  const simulation = loadPatient('healthy-passive', { mode: 'PCV', peepCmH2O: 15, inspPressureCmH2O: 5 });
  advanceUntil(simulation, () => simulation.getState().breathPhase === 'insp');

  simulation.requestHold('inspiratory');
  simulation.startComplication('endobronchialIntubation');
  simulation.advanceSeconds(5);

  const [, , compliance] = buildHoldRows(simulation.getState().holdResults.inspiratory!);
  expect(compliance).toMatchObject({ valueText: '–', definition: 'This breath added no volume' });
});

it('finds auto-PEEP in bronchospasm at a high rate', () => {
  const autoPeep = measureHold('severe-bronchospasm', 'expiratory', { rateBpm: 24 }).at(-1)!;

  expect(Number(autoPeep.valueText)).toBeGreaterThan(10);
});

it('shows no negative auto-PEEP when effort pulls the reading below set PEEP', () => {
  const rows = buildHoldRows({
    endTick: 0,
    unreliableReason: 'effort',
    totalPeepCmH2O: 1,
    setPeepCmH2O: 5,
  });

  expect(rows.at(-1)).toMatchObject({ valueText: '–', arithmetic: null });
});

it.each(PATIENTS.map(({ id }) => id))('shows arithmetic that gives the displayed value for %s', (patientId) => {
  const rows = VENT_MODES.flatMap((mode) => [
    ...measureHold(patientId, 'inspiratory', { mode }),
    ...measureHold(patientId, 'expiratory', { mode }),
  ]).filter(({ arithmetic }) => arithmetic !== null);

  expect(rows.length).toBeGreaterThan(0);
  for (const { arithmetic, valueText } of rows) {
    const halfUnit = 0.5 / 10 ** (valueText.split('.')[1]?.length ?? 0);
    expect(Math.abs(evaluateArithmetic(arithmetic!) - Number(valueText))).toBeLessThan(halfUnit + 1e-9);
  }
});
