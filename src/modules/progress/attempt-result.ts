import type { Tone } from '@/shared/theme';
import type { Attempt } from '@/storage';

import { isCompletedAttempt } from './progress-summary';

const MIN_SUCCESS_SCORE = 80;

type AttemptResult = {
  badgeLabel: string;
  description: string;
  tone: Tone;
};

/** The history is visible only with the runner closed, so an attempt that is still `inProgress` has been abandoned. */
export function describeAttemptResult(attempt: Attempt): AttemptResult {
  if (!isCompletedAttempt(attempt)) {
    return { badgeLabel: 'Abandoned', description: 'Abandoned before the end, so not scored', tone: 'neutral' };
  }
  const score = Math.round(attempt.totalScore);
  return {
    badgeLabel: String(score),
    description: `Scored ${score} out of 100`,
    tone: score >= MIN_SUCCESS_SCORE ? 'success' : 'warning',
  };
}
