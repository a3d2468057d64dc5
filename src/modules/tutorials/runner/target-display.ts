import type { Target } from '@/content/tutorials';
import type { VentMode } from '@/engine';
import { formatMetric, formatMetricWithUnit, formatTeachingRange, METRICS } from '@/shared/format';
import type { Tone } from '@/shared/theme';
import type { IconName } from '@/shared/ui/Icon';
import type { Co2Unit } from '@/storage';

import { TARGET_STATUS_LABELS, type TargetAssessment, type TargetStatus, type TutorialRun } from '../rules';

export type TargetDisplay = {
  label: string;
  valueText: string;
  rangeText: string;
  /** Without the unit, for a row of three or four targets. */
  shortRangeText: string;
  icon: IconName;
  tone: Tone;
  accessibilityLabel: string;
};

const STATUS_ICONS: Record<TargetStatus, IconName> = {
  met: 'check-circle',
  tooHigh: 'close-circle',
  tooLow: 'close-circle',
  rising: 'trending-up',
  falling: 'trending-down',
};

function formatShortRange({ metric, min, max }: Target, co2Unit: Co2Unit): string {
  const [minText, maxText] = [min, max].map((bound) => formatMetric(metric, bound ?? null, co2Unit));
  if (max === undefined) return `≥ ${minText}`;
  // A lower Ti/Te is displayed as a larger E, so "≤ 1:4" would be read the wrong way round.
  if (metric === 'ieRatio') return min === undefined ? `${maxText}+` : `${maxText}–${minText}`;
  return min === undefined ? `≤ ${maxText}` : `${minText}–${maxText}`;
}

function describeTarget({ target, value, status, missDirection }: TargetAssessment, co2Unit: Co2Unit): TargetDisplay {
  const { label } = METRICS[target.metric];
  const rangeText = formatTeachingRange(target.metric, target, co2Unit);
  const reading = `${label} ${formatMetricWithUnit(target.metric, value, co2Unit)}`;
  const unmetTone = missDirection === null ? 'warning' : 'error';
  return {
    label,
    valueText: formatMetric(target.metric, value, co2Unit),
    rangeText,
    shortRangeText: formatShortRange(target, co2Unit),
    icon: STATUS_ICONS[status],
    tone: status === 'met' ? 'success' : unmetTone,
    accessibilityLabel: `${reading}, ${TARGET_STATUS_LABELS[status]}. Target ${rangeText}`,
  };
}

function describeRequiredMode(requiredMode: VentMode, mode: VentMode): TargetDisplay {
  const isMet = mode === requiredMode;
  return {
    label: 'Mode',
    valueText: '',
    rangeText: isMet ? requiredMode : `Switch to ${requiredMode}`,
    shortRangeText: requiredMode,
    icon: isMet ? 'check-circle' : 'close-circle',
    tone: isMet ? 'success' : 'error',
    accessibilityLabel: `Mode ${mode}, ${isMet ? 'on' : 'off'} target. Target ${requiredMode}`,
  };
}

/** The step's targets, followed by its required mode if it has one. */
export function describeTargets({ step, assessment, observation }: TutorialRun): TargetDisplay[] {
  const targets = assessment.targets.map((target) => describeTarget(target, observation.co2Unit));
  const { mode } = observation.state.scenario.settings;
  return step.requiredMode ? [...targets, describeRequiredMode(step.requiredMode, mode)] : targets;
}
