import type { MetricKey, Scenario } from '@/engine';
import {
  convertMetric,
  formatMetric,
  formatTeachingRange,
  getRangeStatus,
  getTeachingRange,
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

function describeOxygenation(gas: BloodGas, scenario: Scenario, co2Unit: Co2Unit): string {
  const isBelow = (value: number, min: number): boolean => getRangeStatus('pao2', value, { min }, co2Unit) === 'low';
  const targetRange = getTeachingRange('spo2', scenario);
  const isOnTarget = targetRange !== null && getRangeStatus('spo2', gas.spo2, targetRange, co2Unit) === 'inRange';
  const context = `on ${gas.fio2}% oxygen.${isOnTarget ? ' Saturation is on target for this patient.' : ''}`;
  if (isBelow(gas.pao2, HYPOXAEMIA_PAO2_MMHG)) return `Hypoxaemia ${context}`;
  if (isBelow(gas.pao2, REFERENCE_RANGES.pao2.min)) return `Low PaO₂ ${context}`;
  const isTransferImpaired = isBelow(computePfRatio(gas, co2Unit), MIN_PF_RATIO_MMHG);
  return isTransferImpaired ? 'PaO₂ is adequate, but low for the FiO₂.' : 'No hypoxaemia.';
}

export function interpretBloodGas(
  gas: BloodGas,
  scenario: Scenario,
  co2Unit: Co2Unit,
): { title: string; message: string } {
  const { bicarbonateMmolPerL } = scenario.patient;
  const disorder = classifyAcidBase(gas, co2Unit);
  const isChronicRetainer = bicarbonateMmolPerL !== undefined && bicarbonateMmolPerL > REFERENCE_RANGES.hco3.max;
  const cause =
    isChronicRetainer && METABOLIC_ALKALOSES.includes(disorder)
      ? 'PaCO₂ is below this patient’s usual level, which exposes the bicarbonate that the kidneys have retained. '
      : '';
  return { title: ACID_BASE_TEXTS[disorder], message: cause + describeOxygenation(gas, scenario, co2Unit) };
}
