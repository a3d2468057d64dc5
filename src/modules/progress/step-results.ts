import type { Attempt } from '@/storage';

import { isCompletedAttempt } from './progress-summary';

export type ScoredStep = {
  title: string;
  maxPoints: number;
};

export type StepOutcome = 'passed' | 'passedWithHint' | 'failed' | 'unfinished';

export function getStepOutcome(step: ScoredStep, points: number | undefined): StepOutcome {
  if (points === undefined) return 'unfinished';
  if (points === 0) return 'failed';
  return points < step.maxPoints ? 'passedWithHint' : 'passed';
}

/** False if `attempt.stepScores` cannot have come from `steps`, as when an app update has revised the tutorial. */
export function hasMatchingSteps(attempt: Attempt, steps: readonly ScoredStep[]): boolean {
  if (isCompletedAttempt(attempt) && attempt.stepScores.length !== steps.length) return false;
  return attempt.stepScores.every((points, index) => steps[index] !== undefined && points <= steps[index].maxPoints);
}
