import { TUTORIALS, type Tutorial } from '@/content/tutorials';

/** Keyed by `tutorialId`. Only completed tutorials have an entry. */
export type BestScores = ReadonlyMap<string, number>;

export function getTutorialNumber(tutorial: Tutorial): number {
  return TUTORIALS.indexOf(tutorial) + 1;
}

/** The first uncompleted tutorial from `latestTutorialId` on, wrapping around. Undefined when all are completed. */
export function findNextTutorial(bestScores: BestScores, latestTutorialId: string | undefined): Tutorial | undefined {
  const latestIndex = TUTORIALS.findIndex(({ id }) => id === latestTutorialId);
  const uncompletedTutorials = TUTORIALS.filter(({ id }) => !bestScores.has(id));
  return uncompletedTutorials.find((tutorial) => TUTORIALS.indexOf(tutorial) >= latestIndex) ?? uncompletedTutorials[0];
}

/** The earliest tutorial with the lowest best score. Undefined when every score is 100. */
export function findLowestScoredTutorial(bestScores: BestScores): Tutorial | undefined {
  const scores = TUTORIALS.map(({ id }) => bestScores.get(id) ?? 0);
  const lowestScore = Math.min(...scores);
  return lowestScore < 100 ? TUTORIALS[scores.indexOf(lowestScore)] : undefined;
}
