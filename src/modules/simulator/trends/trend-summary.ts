import type { MetricKey, TrendPoint } from '@/engine';
import { formatDuration, formatMetric, formatMetricWithUnit, METRICS } from '@/shared/format';
import type { Co2Unit } from '@/storage';

const SUMMARY_METRICS: MetricKey[] = ['pip', 'pplat', 'vte', 'spo2', 'etco2', 'meanBp'];

/** The first and last value of each series, for screen readers. */
export function summarizeTrend(points: readonly TrendPoint[], co2Unit: Co2Unit): string {
  const first = points[0]!.readouts;
  const last = points.at(-1)!.readouts;
  const courses = SUMMARY_METRICS.map(
    (metric) =>
      `${METRICS[metric].label} from ${formatMetric(metric, first[metric], co2Unit)} to ${formatMetricWithUnit(metric, last[metric], co2Unit)}`,
  );
  return `Trends over the last ${formatDuration(points.length)}: ${courses.join(', ')}.`;
}
