import { TUTORIALS } from '@/content/tutorials';

import { findLowestScoredTutorial, findNextTutorial } from './course-order';

function createBestScores(tutorials, score = 100) {
  return new Map(tutorials.map(({ id }) => [id, score]));
}

describe('findNextTutorial', () => {
  it.each([
    ['the first tutorial without any attempt', [], undefined, 0],
    ['the tutorial after the latest completed one', [TUTORIALS[3]], TUTORIALS[3].id, 4],
    ['the latest tutorial if it was abandoned', [], TUTORIALS[3].id, 3],
    ['an earlier gap after the last tutorial', [TUTORIALS[0], TUTORIALS.at(-1)], TUTORIALS.at(-1).id, 1],
    ['the first gap if the latest tutorial was removed', [TUTORIALS[0]], 'removed', 1],
  ])('returns %s', (_, completedTutorials, latestTutorialId, expectedIndex) => {
    expect(findNextTutorial(createBestScores(completedTutorials), latestTutorialId)).toBe(TUTORIALS[expectedIndex]);
  });

  it('returns undefined when every tutorial is completed, even with a score of 0', () => {
    expect(findNextTutorial(createBestScores(TUTORIALS, 0), undefined)).toBeUndefined();
  });
});

describe('findLowestScoredTutorial', () => {
  it('returns the earlier of two with the lowest score', () => {
    const bestScores = createBestScores(TUTORIALS).set(TUTORIALS[5].id, 50).set(TUTORIALS[2].id, 50);

    expect(findLowestScoredTutorial(bestScores)).toBe(TUTORIALS[2]);
  });

  it('returns undefined when every score is 100', () => {
    expect(findLowestScoredTutorial(createBestScores(TUTORIALS))).toBeUndefined();
  });
});
