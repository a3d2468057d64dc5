import type { Readouts, Scenario } from '@/engine';
import { formatMetric, formatTeachingRange, getRangeStatus, getTeachingRange, type RangeStatus } from '@/shared/format';
import type { Co2Unit } from '@/storage';

export type ProtectionStatus = RangeStatus | 'noAim' | 'noReading';

export type ProtectionCheck = {
  name: string;
  valueText: string;
  aimText: string;
  status: ProtectionStatus;
  /** Only for a value outside its range. */
  advice: string | undefined;
};

type CheckDefinition = {
  metric: 'vtePerKg' | 'pplat' | 'drivingPressure' | 'autoPeep' | 'ieRatio';
  name: string;
  advice: Partial<Record<ProtectionStatus, string>>;
};

const CHECKS: CheckDefinition[] = [
  {
    metric: 'vtePerKg',
    name: 'Tidal volume',
    advice: {
      low: 'If you did not intend this, examine the patient. Much of a small breath is dead space, so check the blood gas.',
      high: 'Large breaths overstretch the lung. Make them smaller.',
    },
  },
  { metric: 'pplat', name: 'Pplat', advice: { high: 'Look for a cause, then reduce the breath or the total PEEP.' } },
  {
    metric: 'drivingPressure',
    name: 'Driving pressure',
    advice: { high: 'The breath is large for the amount of lung that is open.' },
  },
  {
    metric: 'autoPeep',
    name: 'Auto-PEEP',
    advice: { high: 'Gas is trapped. Treat any obstruction, and allow more time to breathe out.' },
  },
  { metric: 'ieRatio', name: 'I:E ratio', advice: { high: 'Expiration is short for this patient.' } },
];

export function buildProtectionChecks(readouts: Readouts, scenario: Scenario, co2Unit: Co2Unit): ProtectionCheck[] {
  // Without ventilation the readouts are zero or stale, and would pass as protective.
  const hasReading = readouts.minuteVol > 0;

  return CHECKS.map(({ metric, name, advice }) => {
    const range = getTeachingRange(metric, scenario);
    const rangeStatus = range ? getRangeStatus(metric, readouts[metric], range, co2Unit) : 'noAim';
    const status = hasReading ? rangeStatus : 'noReading';
    return {
      name,
      valueText: formatMetric(metric, hasReading ? readouts[metric] : null, co2Unit),
      aimText: range ? `Aim ${formatTeachingRange(metric, range, co2Unit)}` : `Not judged in ${scenario.settings.mode}`,
      status,
      advice: advice[status],
    };
  });
}
