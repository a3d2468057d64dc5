import { Lung } from './lung';

const MECHANICS = {
  complianceMlPerCmH2O: 50,
  resistanceCmH2OPerLps: 10,
  expiratoryResistanceCmH2OPerLps: 10,
  upperInflectionCmH2O: 30,
  closingPressureCmH2O: 0,
};

function applyPressure(lung, pressureCmH2O, tickCount) {
  for (let tick = 0; tick < tickCount; tick += 1) lung.stepWithPressure(pressureCmH2O, 0, 0, 0);
}

it('fills to 63% of its final volume in one time constant', () => {
  const lung = new Lung(MECHANICS, 0);

  applyPressure(lung, 10, 50);

  expect(lung.volumeMl).toBeCloseTo(500 * (1 - Math.exp(-1)), 6);
});

it('does not overshoot when the time constant is shorter than a tick', () => {
  const lung = new Lung({ ...MECHANICS, complianceMlPerCmH2O: 1, resistanceCmH2OPerLps: 1 }, 0);

  applyPressure(lung, 10, 1);

  expect(lung.volumeMl).toBeCloseTo(10);
});

it('empties with the expiratory resistance', () => {
  const lung = new Lung({ ...MECHANICS, expiratoryResistanceCmH2OPerLps: 40 }, 10);

  applyPressure(lung, 0, 200);

  expect(lung.volumeMl).toBeCloseTo(500 * Math.exp(-1), 6);
});

it('adds a quadratic pressure term above the upper inflection point', () => {
  expect(new Lung(MECHANICS, 40).elasticPressureCmH2O).toBeCloseTo(44);
});

it('stops emptying at the closing pressure', () => {
  const lung = new Lung({ ...MECHANICS, closingPressureCmH2O: 7 }, 20);

  applyPressure(lung, 0, 1000);

  expect(lung.elasticPressureCmH2O).toBeCloseTo(7);
});
