import { createAttempt } from '@test/record-factories';

import { computeBestScores, computeProgressSummary } from './progress-summary';

const TUTORIALS = [{ id: 'a' }, { id: 'b' }, { id: 'c' }];

const createAttempts = (...rows) =>
  rows.map(([tutorialId, totalScore, status = 'completed']) => createAttempt({ tutorialId, totalScore, status }));

describe('computeBestScores', () => {
  it('keeps the highest score of each tutorial', () => {
    const bestScores = computeBestScores(createAttempts(['a', 50], ['a', 83], ['b', 0], ['a', 67]));

    expect(Object.fromEntries(bestScores)).toEqual({ a: 83, b: 0 });
  });

  it.each(['abandoned', 'inProgress'])('ignores an attempt with status %s', (status) => {
    expect(computeBestScores(createAttempts(['a', 100, status])).size).toBe(0);
  });
});

describe('computeProgressSummary', () => {
  it('averages the best scores, not every attempt', () => {
    const attempts = createAttempts(['a', 100], ['a', 10], ['b', 63], ['c', 100, 'abandoned']);

    expect(computeProgressSummary(attempts, TUTORIALS)).toEqual({
      tutorialCount: 3,
      completedTutorialCount: 2,
      averageBestScore: 82,
      attemptCount: 4,
      perfectScoreCount: 1,
    });
  });

  it('does not count a removed tutorial as completed', () => {
    expect(computeProgressSummary(createAttempts(['removed', 90]), TUTORIALS)).toMatchObject({
      completedTutorialCount: 0,
      averageBestScore: null,
      attemptCount: 1,
    });
  });
});
