import { computeTotalScore } from './scoring';

const TUTORIAL = { steps: [{ maxPoints: 10 }, { maxPoints: 10 }, { maxPoints: 40 }] };

it.each([
  [[], 0],
  [[10], 17],
  [[5, 0, 40], 75],
  [[10, 10, 40], 100],
])('normalises stepScores %j to %d', (stepScores, expected) => {
  expect(computeTotalScore(TUTORIAL, stepScores)).toBe(expected);
});
