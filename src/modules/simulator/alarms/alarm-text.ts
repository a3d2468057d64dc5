import { PRVC_CEILING_MARGIN_CMH2O, type ActiveAlarm, type AlarmLimits, type SimState } from '@/engine';
import {
  ALARM_METRICS,
  ALARM_NAMES,
  appendUnit,
  formatMetric,
  formatMetricWithUnit,
  getMetricUnit,
  METRICS,
} from '@/shared/format';
import type { Co2Unit } from '@/storage';

/** With more alarms than this, the banner has room for their names only. */
const MAX_ALARM_COUNT_WITH_VALUES = 3;

export type VentilatorNotice = { summary: string; explanation: string };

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
  return summary.replace(/([^·]) /g, '$1\u00A0').replace(/-/g, '\u2011');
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

export function computePrvcCeilingCmH2O({ highPressureCmH2O }: AlarmLimits): number {
  return highPressureCmH2O - PRVC_CEILING_MARGIN_CMH2O;
}

/** Why the ventilator is not delivering what was set, if that is so. */
export function getVentilatorNotice({
  isBackupActive,
  isPressureLimited,
  scenario,
}: SimState): VentilatorNotice | null {
  if (isBackupActive) {
    const { tidalVolumeMl, rateBpm } = scenario.patient.modeDefaults;
    return {
      summary: `Backup ventilation: VCV ${tidalVolumeMl} × ${rateBpm}`,
      explanation: 'PSV needs a patient who breathes. Backup runs until the patient triggers or you change the mode.',
    };
  }
  if (!isPressureLimited) return null;
  return {
    summary: `VT limited by the ${computePrvcCeilingCmH2O(scenario.alarmLimits)} cmH₂O ceiling`,
    explanation: `PRVC stops raising its pressure ${PRVC_CEILING_MARGIN_CMH2O} cmH₂O below the high pressure limit. Find out why more is needed before you raise the limit.`,
  };
}
