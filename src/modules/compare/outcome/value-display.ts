import { formatMetric, formatMetricWithUnit, type RangeStatus } from '@/shared/format';
import type { Co2Unit } from '@/storage';

import { getOutcomeStatus, isEstimated, type ComparedMetric, type Outcome } from './outcome';

export const STATUS_MARKS: Record<RangeStatus, string> = { high: '↑', low: '↓', inRange: '' };

const STATUS_DESCRIPTIONS: Record<RangeStatus, string> = {
  high: 'above the teaching range',
  low: 'below the teaching range',
  inRange: '',
};

export type ValueDisplay = { text: string; isOutOfRange: boolean; accessibilityLabel: string };

export function getValueDisplay(outcome: Outcome, metric: ComparedMetric, co2Unit: Co2Unit): ValueDisplay {
  const value = outcome.values[metric];
  const status = getOutcomeStatus(outcome, metric, co2Unit);
  const isEstimate = isEstimated(outcome, metric);
  const spokenParts = [
    formatMetricWithUnit(metric, value, co2Unit),
    isEstimate && 'estimated',
    STATUS_DESCRIPTIONS[status],
  ];
  return {
    text: `${STATUS_MARKS[status]} ${isEstimate ? 'est. ' : ''}${formatMetric(metric, value, co2Unit)}`.trim(),
    isOutOfRange: status !== 'inRange',
    accessibilityLabel: spokenParts.filter(Boolean).join(', '),
  };
}
