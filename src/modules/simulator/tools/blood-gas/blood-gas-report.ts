import type { MetricKey, Scenario } from '@/engine';
import {
  convertMetric,
  formatMetric,
  formatTeachingRange,
  getRangeStatus,
  getTeachingStatus,
  METRICS,
  roundMetric,
  type RangeStatus,
  type TeachingRange,
} from '@/shared/format';
import type { Co2Unit } from '@/storage';

import { ACID_BASE_TEXTS, classifyAcidBase, type AcidBaseDisorder } from './acid-base';
import { REFERENCE_RANGES, type BloodGas, type BloodGasMetric } from './blood-gas';

export type BloodGasRow = { name: string; rangeText: string; valueText: string; status: RangeStatus };

const HYPOXAEMIA_PAO2_MMHG = 60;
const HYPEROXAEMIA_PAO2_MMHG = 200;
const AIR_FIO2_PERCENT = 21;
const TOLERATED_PH_RANGE = { min: 7.2, max: 7.6 };

/** The Berlin definition's threshold for impaired oxygenation. */
const MIN_PF_RATIO_MMHG = 300;

const METABOLIC_ALKALOSES: AcidBaseDisorder[] = [
  'metabolicAlkalosis',
  'undercompensatedMetabolicAlkalosis',
  'mixedAlkalosis',
  'respiratoryAcidosisWithMetabolicAlkalosis',
];

/** In mmHg, from PaO2 as displayed, so that the learner's own division gives the same result. */
function computePfRatio({ pao2, fio2 }: BloodGas, co2Unit: Co2Unit): number {
  const displayedMmHg = roundMetric('pao2', pao2, co2Unit) / convertMetric('pao2', 1, co2Unit);
  return displayedMmHg / (fio2 / 100);
}

export function buildBloodGasRows(gas: BloodGas, co2Unit: Co2Unit): BloodGasRow[] {
  const createRow = (name: string, metric: MetricKey, value: number, range: TeachingRange): BloodGasRow => ({
    name,
    rangeText: formatTeachingRange(metric, range, co2Unit),
    valueText: formatMetric(metric, value, co2Unit),
    status: getRangeStatus(metric, value, range, co2Unit),
  });
  const measuredRows = (Object.keys(REFERENCE_RANGES) as BloodGasMetric[]).map((metric) =>
    createRow(metric === 'spo2' ? 'SaO₂' : METRICS[metric].label, metric, gas[metric], REFERENCE_RANGES[metric]),
  );
  return [
    ...measuredRows,
    createRow('P/F ratio', 'pao2', computePfRatio(gas, co2Unit), { min: MIN_PF_RATIO_MMHG }),
    { name: 'FiO₂', rangeText: '%, as set', valueText: formatMetric('fio2', gas.fio2, co2Unit), status: 'inRange' },
  ];
}

function describePao2(gas: BloodGas, co2Unit: Co2Unit): string {
  const isBelow = (value: number, min: number): boolean => getRangeStatus('pao2', value, { min }, co2Unit) === 'low';
  if (isBelow(gas.pao2, HYPOXAEMIA_PAO2_MMHG)) return `Hypoxaemia on ${gas.fio2}% oxygen.`;
  if (isBelow(gas.pao2, REFERENCE_RANGES.pao2.min)) return `Low PaO₂ on ${gas.fio2}% oxygen.`;
  return isBelow(computePfRatio(gas, co2Unit), MIN_PF_RATIO_MMHG)
    ? 'No hypoxaemia, but PaO₂ is lower than this FiO₂ should give.'
    : 'No hypoxaemia.';
}

function describeOxygenAim(gas: BloodGas, scenario: Scenario, co2Unit: Co2Unit): string | null {
  // A value that is still changing may only be passing through its target range.
  if (gas.isSettling) return null;

  const saturationStatus = getTeachingStatus('spo2', gas.spo2, scenario, co2Unit);
  if (saturationStatus === 'high' && gas.fio2 > AIR_FIO2_PERCENT) {
    return 'Saturation is above the target for this patient.';
  }
  if (gas.pao2 > HYPEROXAEMIA_PAO2_MMHG) return 'A stable patient needs less oxygen than this.';
  if (saturationStatus !== 'inRange' || getRangeStatus('pao2', gas.pao2, REFERENCE_RANGES.pao2, co2Unit) !== 'low') {
    return null;
  }
  return getTeachingStatus('fio2', gas.fio2, scenario, co2Unit) === 'high'
    ? 'Saturation is on target, but only on a high FiO₂.'
    : 'Saturation is on target for this patient.';
}

/** One disorder spans both permissive hypercapnia and an emergency, so its name does not indicate the severity. */
function describePh({ ph, paco2, isSettling }: BloodGas, scenario: Scenario, co2Unit: Co2Unit): string | null {
  const severityStatus = getRangeStatus('ph', ph, TOLERATED_PH_RANGE, co2Unit);
  if (severityStatus !== 'inRange') return `The pH is dangerously ${severityStatus}.`;

  const isPermissiveHypercapnia =
    !isSettling &&
    getRangeStatus('ph', ph, REFERENCE_RANGES.ph, co2Unit) === 'low' &&
    getRangeStatus('paco2', paco2, REFERENCE_RANGES.paco2, co2Unit) === 'high' &&
    getTeachingStatus('ph', ph, scenario, co2Unit) === 'inRange';
  return isPermissiveHypercapnia ? 'The pH is acceptable for this patient.' : null;
}

export function interpretBloodGas(
  gas: BloodGas,
  scenario: Scenario,
  co2Unit: Co2Unit,
): { title: string; message: string } {
  const { bicarbonateMmolPerL } = scenario.patient;
  const disorder = classifyAcidBase(gas, co2Unit);
  const isChronicRetainer = bicarbonateMmolPerL !== undefined && bicarbonateMmolPerL > REFERENCE_RANGES.hco3.max;
  const isPostHypercapnic = isChronicRetainer && METABOLIC_ALKALOSES.includes(disorder);
  const sentences = [
    isPostHypercapnic &&
      'PaCO₂ is below this patient’s usual level, which exposes the bicarbonate that the kidneys have retained.',
    describePh(gas, scenario, co2Unit),
    describePao2(gas, co2Unit),
    describeOxygenAim(gas, scenario, co2Unit),
  ];
  return {
    title: isPostHypercapnic ? 'Post-hypercapnic alkalosis.' : ACID_BASE_TEXTS[disorder],
    message: sentences.filter(Boolean).join(' '),
  };
}
