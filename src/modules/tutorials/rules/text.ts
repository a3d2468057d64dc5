import { formatMetricWithUnit, formatTeachingRange, METRICS } from '@/shared/format';
import type { Co2Unit } from '@/storage';

import { getMissedValues, type Blocker, type TargetAssessment, type TargetStatus } from './assessment';
import type { TutorialRun } from './run';

export const TARGET_STATUS_LABELS: Record<TargetStatus, string> = {
  met: 'on target',
  tooHigh: 'too high',
  tooLow: 'too low',
  rising: 'still rising',
  falling: 'still falling',
};

const BLOCKER_MESSAGES: Record<Exclude<Blocker, 'wrongMode'>, string> = {
  untreatedComplication: 'The cause has not been treated.',
  noBreaths: 'The patient is going too long without a breath.',
  backupVentilation: 'These are backup breaths: the patient is not triggering the ventilator.',
};

/** Replaces each `{gas:45}`, whose figure is in mmHg, with "45 mmHg" or "6.0 kPa". Apply it to all tutorial text. */
export function formatTutorialText(text: string, co2Unit: Co2Unit): string {
  return text.replace(/\{gas:(\d+)\}/g, (_, mmHg: string) => formatMetricWithUnit('paco2', Number(mmHg), co2Unit));
}

/** "VTe 480 mL is too high. Aim for 360–430 mL." */
export function describeMissedValue(assessment: TargetAssessment, co2Unit: Co2Unit): string {
  const { target, value, status, missDirection } = assessment;
  const { label } = METRICS[target.metric];
  if (value === null) return `${label} has no reading.`;

  const direction = TARGET_STATUS_LABELS[missDirection ?? status];
  const finding =
    target.metric === 'ieRatio'
      ? `leaves too little time to breathe ${missDirection === 'tooHigh' ? 'out' : 'in'}`
      : `is ${status === missDirection ? direction : `heading ${direction}`}`;
  const reading = `${label} ${formatMetricWithUnit(target.metric, value, co2Unit)}`;
  return `${reading} ${finding}. Aim for ${formatTeachingRange(target.metric, target, co2Unit)}.`;
}

/** One sentence for each reason that the step is off target. */
export function describeMisses({ assessment, step }: TutorialRun, co2Unit: Co2Unit): string[] {
  const { blocker } = assessment;
  const valueMessages = getMissedValues(assessment).map((missed) => describeMissedValue(missed, co2Unit));
  if (blocker === null) return valueMessages;
  return [
    blocker === 'wrongMode' ? `This step needs ${step.requiredMode}.` : BLOCKER_MESSAGES[blocker],
    ...valueMessages,
  ];
}
