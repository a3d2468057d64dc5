import fc from 'fast-check';

import { ACID_BASE_TEXTS, classifyAcidBase } from './acid-base';

function createValues(paco2: number, hco3: number) {
  return { paco2, hco3, ph: 6.1 + Math.log10(hco3 / (0.03 * paco2)) };
}

const valuesArbitrary = fc
  .tuple(fc.integer({ min: 100, max: 1300 }), fc.integer({ min: 40, max: 500 }))
  .map(([paco2Tenths, hco3Tenths]) => createValues(paco2Tenths / 10, hco3Tenths / 10));

const PROPERTY_OPTIONS = { seed: 1, numRuns: 3000 };

it.each([
  [40, 24, 'normal'],
  [45, 22, 'borderlineAcidaemia'],
  [35, 26, 'borderlineAlkalaemia'],
  [48, 25, 'acuteRespiratoryAcidosis'],
  [60, 26, 'acuteRespiratoryAcidosis'],
  [120, 32, 'acuteRespiratoryAcidosis'],
  [56, 31, 'compensatedRespiratoryAcidosis'],
  [49, 30, 'compensatedRespiratoryAcidosis'],
  [70, 35, 'partlyCompensatedRespiratoryAcidosis'],
  [80, 33, 'acuteOnChronicRespiratoryAcidosis'],
  [60, 40, 'respiratoryAcidosisWithMetabolicAlkalosis'],
  [80, 47, 'respiratoryAcidosisWithMetabolicAlkalosis'],
  [30, 22, 'acuteRespiratoryAlkalosis'],
  [20, 20, 'acuteRespiratoryAlkalosis'],
  [25, 17, 'lowBicarbonateRespiratoryAlkalosis'],
  [26, 12, 'metabolicAcidosis'],
  [34, 17, 'metabolicAcidosis'],
  [40, 18, 'undercompensatedMetabolicAcidosis'],
  [32, 10, 'undercompensatedMetabolicAcidosis'],
  [20, 11, 'metabolicAcidosisWithRespiratoryAlkalosis'],
  [50, 19, 'mixedAcidosis'],
  [90, 23, 'mixedAcidosis'],
  [48, 36, 'metabolicAlkalosis'],
  [40, 34, 'undercompensatedMetabolicAlkalosis'],
  [30, 30, 'mixedAlkalosis'],
  [20, 25, 'mixedAlkalosis'],
])('classifies PaCO2 %d with HCO3 %d as %s', (paco2, hco3, expected) => {
  expect(classifyAcidBase(createValues(paco2, hco3), 'mmHg')).toBe(expected);
});

it('classifies a borderline PaCO2 as it is displayed', () => {
  const values = createValues(45.45, 25);

  expect(classifyAcidBase(values, 'mmHg')).toBe('normal');
  expect(classifyAcidBase(values, 'kPa')).toBe('acuteRespiratoryAcidosis');
});

it('names a process on the side of any abnormal pH', () => {
  const abnormalValues = valuesArbitrary.filter(({ ph }) => Math.abs(ph - 7.4) > 0.056);

  fc.assert(
    fc.property(abnormalValues, (values) => {
      expect(ACID_BASE_TEXTS[classifyAcidBase(values, 'mmHg')]).toMatch(values.ph < 7.4 ? /acid(os|ae)/ : /alkal/);
    }),
    PROPERTY_OPTIONS,
  );
});

it('never classifies an abnormal PaCO2 or HCO3 as normal', () => {
  const abnormalValues = valuesArbitrary.filter(
    ({ paco2, hco3 }) => Math.abs(paco2 - 40) > 5.5 || Math.abs(hco3 - 24) > 2.5,
  );

  fc.assert(
    fc.property(abnormalValues, (values) => {
      expect(classifyAcidBase(values, 'mmHg')).not.toMatch(/normal|borderline/);
    }),
    PROPERTY_OPTIONS,
  );
});
