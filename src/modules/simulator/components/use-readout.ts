import type { AlarmPriority, MetricKey, SimState } from '@/engine';
import {
  ALARM_METRICS,
  appendUnit,
  formatMetric,
  getMetricUnit,
  getTeachingStatus,
  METRICS,
  MISSING_VALUE_TEXT,
} from '@/shared/format';
import { alarmColors, panelColors } from '@/shared/theme';
import { usePrefs, type Co2Unit } from '@/storage';

import { useSessionState } from '../session/SessionProvider';

export type ReadoutDisplay = {
  label: string;
  text: string;
  unit: string;
  /** Pplat of a breath with patient effort. */
  isEstimated: boolean;
  /** Accompanies total RR in a patient who makes efforts. Otherwise null. */
  patientRateBpm: number | null;
  /** The trace colour, or the text colour of the highlight. */
  valueColor: string;
  labelColor: string;
  backgroundColor: string | undefined;
  accessibilityLabel: string;
};

function getHighlight(
  { activeAlarms, readouts, scenario }: SimState,
  metric: MetricKey,
  co2Unit: Co2Unit,
): AlarmPriority | null {
  if (metric === 'meanBp') {
    return getTeachingStatus(metric, readouts.meanBp, scenario, co2Unit) === 'low' ? 'medium' : null;
  }
  return activeAlarms.find(({ type }) => ALARM_METRICS[type] === metric)?.priority ?? null;
}

/** How `metric` is displayed now. Renders only when its text or highlight changes. */
export function useReadout(metric: MetricKey): ReadoutDisplay {
  const { co2Unit } = usePrefs();
  const text = useSessionState(({ snapshot }) => formatMetric(metric, snapshot.readouts[metric], co2Unit));
  const highlight = useSessionState(({ snapshot }) => getHighlight(snapshot, metric, co2Unit));
  const isEstimated = useSessionState(({ snapshot }) => metric === 'pplat' && snapshot.readouts.isPplatEstimated);
  const patient = useSessionState(({ snapshot }) => snapshot.scenario.patient);

  const patientRateBpm = metric === 'totalRate' && patient.spontaneous ? patient.spontRateBpm : null;
  const { label, color } = METRICS[metric];
  const unit = getMetricUnit(metric, co2Unit);
  const highlightColors = highlight === null ? undefined : alarmColors[highlight];
  const spokenValue = text === MISSING_VALUE_TEXT ? 'no reading' : appendUnit(text, unit);
  const spokenParts = [
    `${label} ${spokenValue}`,
    isEstimated && 'estimated',
    patientRateBpm !== null && `patient’s own rate ${patientRateBpm}`,
    highlight !== null && 'alert',
  ];
  return {
    label,
    text,
    unit,
    isEstimated,
    patientRateBpm,
    valueColor: highlightColors?.text ?? color,
    labelColor: highlightColors?.text ?? panelColors.label,
    backgroundColor: highlightColors?.fill,
    accessibilityLabel: spokenParts.filter(Boolean).join(', '),
  };
}
