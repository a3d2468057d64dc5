import type { Tutorial, TutorialStep } from '@/content/tutorials';

export function computePassPoints({ maxPoints }: TutorialStep, isHintUsed: boolean): number {
  return isHintUsed ? maxPoints / 2 : maxPoints;
}

/** A whole number from 0 to 100. Steps beyond the end of `stepScores` count as 0 points. */
export function computeTotalScore({ steps }: Tutorial, stepScores: readonly number[]): number {
  const earnedPoints = stepScores.reduce((sum, points) => sum + points, 0);
  const availablePoints = steps.reduce((sum, step) => sum + step.maxPoints, 0);
  return Math.round((100 * earnedPoints) / availablePoints);
}
