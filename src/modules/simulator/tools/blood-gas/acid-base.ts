import { getRangeStatus, type RangeStatus } from '@/shared/format';
import type { Co2Unit } from '@/storage';

import { REFERENCE_RANGES, type BloodGas } from './blood-gas';

export const ACID_BASE_TEXTS = {
  normal: 'Normal acid–base balance.',
  borderlineAcidaemia: 'Mild acidaemia, from a high-normal PaCO₂ and a low-normal bicarbonate.',
  borderlineAlkalaemia: 'Mild alkalaemia, from a low-normal PaCO₂ and a high-normal bicarbonate.',
  acuteRespiratoryAcidosis: 'Acute respiratory acidosis.',
  acuteOnChronicRespiratoryAcidosis: 'Acute-on-chronic respiratory acidosis.',
  partlyCompensatedRespiratoryAcidosis: 'Respiratory acidosis, partly compensated by the kidneys.',
  compensatedRespiratoryAcidosis: 'Chronic respiratory acidosis, compensated by the kidneys.',
  acuteRespiratoryAlkalosis: 'Acute respiratory alkalosis.',
  // One sample cannot distinguish these two, and an overventilated septic patient produces the second.
  lowBicarbonateRespiratoryAlkalosis: 'Respiratory alkalosis, either long-standing or on top of a metabolic acidosis.',
  metabolicAcidosis: 'Metabolic acidosis with the expected respiratory compensation.',
  undercompensatedMetabolicAcidosis: 'Metabolic acidosis with too little respiratory compensation.',
  metabolicAlkalosis: 'Metabolic alkalosis with the expected respiratory compensation.',
  undercompensatedMetabolicAlkalosis: 'Metabolic alkalosis with too little respiratory compensation.',
  mixedAcidosis: 'Mixed respiratory and metabolic acidosis.',
  mixedAlkalosis: 'Mixed respiratory and metabolic alkalosis.',
  metabolicAcidosisWithRespiratoryAlkalosis: 'Mixed metabolic acidosis and respiratory alkalosis.',
  respiratoryAcidosisWithMetabolicAlkalosis: 'Mixed respiratory acidosis and metabolic alkalosis.',
} as const;

export type AcidBaseDisorder = keyof typeof ACID_BASE_TEXTS;

type AcidBaseValues = Pick<BloodGas, 'ph' | 'paco2' | 'hco3'>;

const NORMAL_VALUES: AcidBaseValues = { ph: 7.4, paco2: 40, hco3: 24 };

/** Expected change of HCO3 in mmol/L for each mmHg of PaCO2. `maximal` is the upper end of the chronic range. */
const ACIDOSIS_SLOPES = { acute: 0.1, chronic: 0.35, maximal: 0.5 };
const ALKALOSIS_SLOPES = { acute: 0.2, maximal: 0.5 };

const HCO3_TOLERANCE_MMOL_PER_L = 2;
const PACO2_TOLERANCE_MMHG = 2;

function compareWithExpected(value: number, expected: number, tolerance: number): RangeStatus {
  if (Math.abs(value - expected) <= tolerance) return 'inRange';
  return value < expected ? 'low' : 'high';
}

function compareBicarbonate({ paco2, hco3 }: AcidBaseValues, slope: number): RangeStatus {
  const expected = NORMAL_VALUES.hco3 + slope * (paco2 - NORMAL_VALUES.paco2);
  return compareWithExpected(hco3, expected, HCO3_TOLERANCE_MMOL_PER_L);
}

function classifyRespiratoryAcidosis(values: AcidBaseValues, phStatus: RangeStatus): AcidBaseDisorder {
  const againstAcute = compareBicarbonate(values, ACIDOSIS_SLOPES.acute);
  if (againstAcute === 'low') return 'mixedAcidosis';
  if (againstAcute === 'inRange') return 'acuteRespiratoryAcidosis';
  if (compareBicarbonate(values, ACIDOSIS_SLOPES.chronic) === 'low') return 'acuteOnChronicRespiratoryAcidosis';
  if (compareBicarbonate(values, ACIDOSIS_SLOPES.maximal) === 'high')
    return 'respiratoryAcidosisWithMetabolicAlkalosis';
  return phStatus === 'low' ? 'partlyCompensatedRespiratoryAcidosis' : 'compensatedRespiratoryAcidosis';
}

function classifyRespiratoryAlkalosis(values: AcidBaseValues): AcidBaseDisorder {
  const againstAcute = compareBicarbonate(values, ALKALOSIS_SLOPES.acute);
  if (againstAcute === 'high') return 'mixedAlkalosis';
  if (againstAcute === 'inRange') return 'acuteRespiratoryAlkalosis';
  return compareBicarbonate(values, ALKALOSIS_SLOPES.maximal) === 'low'
    ? 'metabolicAcidosisWithRespiratoryAlkalosis'
    : 'lowBicarbonateRespiratoryAlkalosis';
}

/** Winters' formula. */
function classifyMetabolicAcidosis({ paco2, hco3 }: AcidBaseValues): AcidBaseDisorder {
  const disorders: Record<RangeStatus, AcidBaseDisorder> = {
    low: 'metabolicAcidosisWithRespiratoryAlkalosis',
    inRange: 'metabolicAcidosis',
    high: 'undercompensatedMetabolicAcidosis',
  };
  return disorders[compareWithExpected(paco2, 1.5 * hco3 + 8, PACO2_TOLERANCE_MMHG)];
}

function classifyMetabolicAlkalosis(values: AcidBaseValues, phStatus: RangeStatus): AcidBaseDisorder {
  const { paco2, hco3 } = values;
  const disorders: Record<RangeStatus, AcidBaseDisorder> = {
    low: 'undercompensatedMetabolicAlkalosis',
    inRange: 'metabolicAlkalosis',
    // Renal compensation for a mild hypercapnia can take the pH just above 7.40.
    high: classifyRespiratoryAcidosis(values, phStatus),
  };
  const expectedMmHg = NORMAL_VALUES.paco2 + 0.7 * (hco3 - NORMAL_VALUES.hco3);
  return disorders[compareWithExpected(paco2, expectedMmHg, PACO2_TOLERANCE_MMHG)];
}

/** A value counts as abnormal only if it is displayed outside its reference range in `co2Unit`. */
export function classifyAcidBase(values: AcidBaseValues, co2Unit: Co2Unit): AcidBaseDisorder {
  const getStatus = (metric: keyof AcidBaseValues): RangeStatus =>
    getRangeStatus(metric, values[metric], REFERENCE_RANGES[metric], co2Unit);
  const [ph, paco2, hco3] = [getStatus('ph'), getStatus('paco2'), getStatus('hco3')];
  if (paco2 === 'high' && hco3 === 'low') return 'mixedAcidosis';
  if (paco2 === 'low' && hco3 === 'high') return 'mixedAlkalosis';

  const hasAcidosis = paco2 === 'high' || hco3 === 'low';
  const hasAlkalosis = paco2 === 'low' || hco3 === 'high';
  // Compensation does not overshoot, so of two opposing processes the primary one is on the side of the pH.
  if (hasAcidosis && (!hasAlkalosis || values.ph < NORMAL_VALUES.ph)) {
    return hco3 === 'low' ? classifyMetabolicAcidosis(values) : classifyRespiratoryAcidosis(values, ph);
  }
  if (hasAlkalosis) {
    return hco3 === 'high' ? classifyMetabolicAlkalosis(values, ph) : classifyRespiratoryAlkalosis(values);
  }
  return ({ low: 'borderlineAcidaemia', inRange: 'normal', high: 'borderlineAlkalaemia' } as const)[ph];
}
