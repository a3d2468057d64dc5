import type { ActiveAlarm } from '@/engine';
import {
  ALARM_METRICS,
  ALARM_NAMES,
  appendUnit,
  formatMetric,
  formatMetricWithUnit,
  getMetricUnit,
  METRICS,
  NO_BREAK_SPACE,
} from '@/shared/format';
import type { Co2Unit } from '@/storage';

/** With more alarms than this, only their names fit the banner. */
const MAX_ALARM_COUNT_WITH_VALUES = 3;
const NO_BREAK_HYPHEN = '\u2011';

/** A pressure can exceed its limit by less than the displayed precision, which reads ">40" and not "40". */
function formatAlarmValue({ type, value, limit }: ActiveAlarm, co2Unit: Co2Unit): string {
  const metric = ALARM_METRICS[type];
  if (metric === null) return '';
  const valueText = formatMetric(metric, value, co2Unit);
  return valueText === formatMetric(metric, limit, co2Unit) ? `>${valueText}` : valueText;
}

/** Names every alarm, in the order given. */
export function formatAlarmSummary(alarms: readonly ActiveAlarm[], co2Unit: Co2Unit): string {
  if (alarms.length === 0) return 'No alarms';
  const hasValues = alarms.length <= MAX_ALARM_COUNT_WITH_VALUES;
  return alarms
    .map((alarm) => `${ALARM_NAMES[alarm.type]} ${hasValues ? formatAlarmValue(alarm, co2Unit) : ''}`.trim())
    .join(' · ');
}

/** Substitutes non-breaking spaces and hyphens, so that `summary` wraps only after a separator. */
export function preventBreaksWithinAlarms(summary: string): string {
  return summary.replace(/([^·]) /g, `$1${NO_BREAK_SPACE}`).replace(/-/g, NO_BREAK_HYPHEN);
}

export function describeAlarm(alarm: ActiveAlarm, co2Unit: Co2Unit): string {
  const metric = ALARM_METRICS[alarm.type];
  if (metric === null) {
    return alarm.type === 'apnoea'
      ? `No breath within the ${alarm.limit} s limit`
      : 'No pressure or flow in the circuit';
  }
  const valueText = appendUnit(formatAlarmValue(alarm, co2Unit), getMetricUnit(metric, co2Unit));
  return `${METRICS[metric].label} ${valueText} · limit ${formatMetricWithUnit(metric, alarm.limit, co2Unit)}`;
}
