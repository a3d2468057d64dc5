import { createAttempt } from '@test/record-factories';

import { getStepOutcome, hasMatchingSteps } from './step-results';

const STEP = { title: 'Set the tidal volume', maxPoints: 20 };

it.each([
  [20, 'passed'],
  [10, 'passedWithHint'],
  [0, 'failed'],
  [undefined, 'unfinished'],
])('classifies %p of 20 points as %s', (points, expectedOutcome) => {
  expect(getStepOutcome(STEP, points)).toBe(expectedOutcome);
});

it.each([
  ['completed', [20, 0], true],
  ['abandoned', [10], true],
  ['abandoned', [], true],
  ['completed', [20], false],
  ['abandoned', [20, 20, 20], false],
  ['completed', [20, 30], false],
])('matches a %s attempt with stepScores %j to two 20-point steps: %p', (status, stepScores, expected) => {
  expect(hasMatchingSteps(createAttempt({ status, stepScores }), [STEP, STEP])).toBe(expected);
});
