import type { Attempt } from '@/storage';

const PERFECT_SCORE = 100;

export type ProgressSummary = {
  tutorialCount: number;
  completedTutorialCount: number;
  /** Rounded mean over the completed tutorials; null if there are none. */
  averageBestScore: number | null;
  attemptCount: number;
  perfectScoreCount: number;
};

export function isCompletedAttempt(attempt: Attempt): boolean {
  return attempt.status === 'completed';
}

/** Maps `tutorialId` to the highest `totalScore` of its completed attempts. Other tutorials have no entry. */
export function computeBestScores(attempts: readonly Attempt[]): ReadonlyMap<string, number> {
  const bestScores = new Map<string, number>();
  for (const { tutorialId, totalScore } of attempts.filter(isCompletedAttempt)) {
    bestScores.set(tutorialId, Math.max(totalScore, bestScores.get(tutorialId) ?? 0));
  }
  return bestScores;
}

/** An attempt at a tutorial outside `tutorials` counts as an attempt, but not towards completing the course. */
export function computeProgressSummary(
  attempts: readonly Attempt[],
  tutorials: readonly { id: string }[],
): ProgressSummary {
  const bestScoresById = computeBestScores(attempts);
  const bestScores = tutorials.map(({ id }) => bestScoresById.get(id)).filter((score) => score !== undefined);
  const bestScoreSum = bestScores.reduce((sum, score) => sum + score, 0);

  return {
    tutorialCount: tutorials.length,
    completedTutorialCount: bestScores.length,
    averageBestScore: bestScores.length > 0 ? Math.round(bestScoreSum / bestScores.length) : null,
    attemptCount: attempts.length,
    perfectScoreCount: attempts.filter(isCompletedAttempt).filter(({ totalScore }) => totalScore === PERFECT_SCORE)
      .length,
  };
}
