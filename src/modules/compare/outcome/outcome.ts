import type { ActiveAlarm, BreathRecord, CompleteScenario, MetricKey } from '@/engine';
import type { BreathSamples } from '@/shared/charts/breath-loops';
import { getTeachingStatus, type RangeStatus } from '@/shared/format';
import type { Co2Unit } from '@/storage';

/** In the order of the table. */
export const COMPARED_METRICS = [
  'vte',
  'vtePerKg',
  'pip',
  'pplat',
  'drivingPressure',
  'autoPeep',
  'totalRate',
  'minuteVol',
  'paco2',
  'ph',
  'spo2',
  'meanBp',
] as const satisfies MetricKey[];

export type ComparedMetric = (typeof COMPARED_METRICS)[number];

export const AVERAGING_DURATION_S = 120;

/** `Outcome.traces` begin this long before a breath. */
export const TRACE_LEAD_IN_S = 0.5;

/** Covers the longest breath period that the settings allow. */
export const TRACE_DURATION_S = 18;

/** What a scenario settles to. */
export type Outcome = Readonly<{
  scenario: CompleteScenario;
  /** In the engine's units. */
  values: Readonly<Record<ComparedMetric, number>>;
  /** The breaths that `values` describe. */
  breaths: readonly BreathRecord[];
  /** The breaths differ from one another, and `values` are means over `AVERAGING_DURATION_S`. */
  isAveraged: boolean;
  /** PRVC is at its pressure ceiling and falls short of the target volume. */
  isPressureLimited: boolean;
  /** Every alarm that was active during the measurement, highest priority first. */
  alarms: readonly ActiveAlarm[];
  traces: BreathSamples;
  /** The first breath of `traces`. */
  loop: BreathSamples;
}>;

/** Effort invalidates a plateau, and the driving pressure that is derived from it. */
export function isEstimated({ breaths }: Outcome, metric: ComparedMetric): boolean {
  return (metric === 'pplat' || metric === 'drivingPressure') && breaths.some((breath) => breath.hasInspiratoryEffort);
}

export function hasBackupBreaths({ breaths }: Outcome): boolean {
  return breaths.some(({ kind }) => kind === 'backup');
}

export function getOutcomeStatus({ scenario, values }: Outcome, metric: ComparedMetric, co2Unit: Co2Unit): RangeStatus {
  return getTeachingStatus(metric, values[metric], scenario, co2Unit);
}
