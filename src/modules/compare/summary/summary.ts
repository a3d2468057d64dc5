import { METRICS } from '@/shared/format';
import type { Co2Unit } from '@/storage';

import { COMPARED_METRICS, isEstimated, type Outcome } from '../outcome/outcome';
import type { Pair } from '../sides';
import { createContrast, type Contrasts, type StatementRule } from './contrast';
import {
  describeActivePeakPressure,
  describeAutoPeep,
  describeDistension,
  describeMaskedPlateau,
  describePeakPressure,
  describeTidalVolume,
} from './mechanics-statements';
import {
  describeBloodPressure,
  describeCarbonDioxide,
  describeMetabolicAcidity,
  describeOxygenation,
  describeWastedVentilation,
} from './physiology-statements';
import { describeBackup, describeMissedEfforts } from './triggering-statements';

const MAX_SENTENCE_COUNT = 2;

/** Causes come before their effects, and the chosen sentences keep this order. */
const RULES: readonly StatementRule[] = [
  describeBackup,
  describeTidalVolume,
  describeMissedEfforts,
  describePeakPressure,
  describeActivePeakPressure,
  describeMaskedPlateau,
  describeAutoPeep,
  describeDistension,
  describeWastedVentilation,
  describeCarbonDioxide,
  describeMetabolicAcidity,
  describeOxygenation,
  describeBloodPressure,
];

function describeLargestDifference(contrasts: Contrasts): string {
  const metric = COMPARED_METRICS.reduce((largest, candidate) =>
    contrasts[candidate].magnitude > contrasts[largest].magnitude ? candidate : largest,
  );
  const { higher, lower, difference, descendingText, isNotable } = contrasts[metric];
  if (difference === 0) return 'A and B give the same numbers.';

  const qualifier = isEstimated(higher, metric) || isEstimated(lower, metric) ? 'estimated ' : '';
  const name = METRICS[metric].name.replace(/^./, (initial) => initial.toLowerCase());
  const statement = `${higher.side} has the higher ${qualifier}${name} (${descendingText}).`;
  return isNotable ? statement : `The two are close: ${statement}`;
}

/** Returns at most one sentence, without which two similar sides would read as two safe ones. */
function describeSharedHazard({ A, B }: Pair<Outcome>, contrasts: Contrasts): string[] {
  if (A.alarms.length > 0 && B.alarms.length > 0) return ['Both raise alarms.'];
  const areBothOutOfRange = Object.values(contrasts).some(
    ({ higher, lower }) => higher.status !== 'inRange' && lower.status !== 'inRange',
  );
  return areBothOutOfRange ? ['Both have a value outside the teaching range.'] : [];
}

/** One or two sentences that name the main differences between the displayed numbers. */
export function summarizeComparison(outcomes: Pair<Outcome>, co2Unit: Co2Unit): string[] {
  const contrasts = Object.fromEntries(
    COMPARED_METRICS.map((metric) => [metric, createContrast(metric, outcomes, co2Unit)]),
  ) as Contrasts;
  const statements = RULES.flatMap((rule) => rule(contrasts) ?? []).filter(({ importance }) => importance >= 1);
  if (statements.length === 0)
    return [describeLargestDifference(contrasts), ...describeSharedHazard(outcomes, contrasts)];

  const selectedStatements = [...statements]
    .sort((first, second) => second.importance - first.importance)
    .slice(0, MAX_SENTENCE_COUNT);
  return statements.filter((statement) => selectedStatements.includes(statement)).map(({ text }) => text);
}
