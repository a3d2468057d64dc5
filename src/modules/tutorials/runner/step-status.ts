import { METRICS } from '@/shared/format';

import {
  describeMisses,
  isClockRunning,
  REQUIRED_BREATH_COUNT,
  TARGET_STATUS_LABELS,
  type TutorialRun,
} from '../rules';

/** The first obstacle to a pass that no target chip shows. Null while a chip already explains the lack of a streak. */
export function describeHiddenMiss(run: TutorialRun): string | null {
  const { blocker, targets } = run.assessment;
  const isMissOnChip = blocker === 'wrongMode' || targets.some(({ missDirection }) => missDirection !== null);
  // Without the patient's own breaths, the chips show stale or backup values.
  const areChipsReliable = blocker !== 'noBreaths' && blocker !== 'backupVentilation';
  if (run.phase !== 'working' || (isMissOnChip && areChipsReliable)) return null;
  return describeMisses(run, run.observation.co2Unit)[0] ?? null;
}

export function describeStreak(run: TutorialRun): string {
  const { assessment, heldBreathCount } = run;
  if (!isClockRunning(run)) return 'Patient and clock paused';
  if (heldBreathCount === REQUIRED_BREATH_COUNT) return `${heldBreathCount} breaths held. Tap Check`;
  if (assessment.verdict !== 'pending') return `${heldBreathCount} of ${REQUIRED_BREATH_COUNT} breaths on target`;

  const settlingTarget = assessment.targets.find(({ status }) => status === 'rising' || status === 'falling');
  if (settlingTarget === undefined) return 'Waiting for a full breath';
  return `${METRICS[settlingTarget.target.metric].label} ${TARGET_STATUS_LABELS[settlingTarget.status]}`;
}

/** Starts the second sentence of `miss` on its own line, where its range cannot wrap at the dash. */
export function insertSentenceBreak(miss: string): string {
  return miss.replace('. ', '.\n');
}
