import { loadSimulation } from '@/engine';

import { createTutorialScenario, getTutorial } from '.';

/** The readouts after `solvedStepCount` solutions, a minute into `complicationType` if one is given. */
function getReadouts(tutorialId, solvedStepCount, complicationType) {
  const tutorial = getTutorial(tutorialId);
  const startSettings = tutorial.steps[solvedStepCount - 1]?.solutionSettings ?? tutorial.startSettings;
  const simulation = loadSimulation(createTutorialScenario({ ...tutorial, startSettings }));
  if (complicationType) simulation.startComplication(complicationType);
  simulation.advanceSeconds(60);
  const { readouts } = simulation.getState();
  return { ...readouts, resistivePressure: readouts.pip - readouts.pplat, co2Gap: readouts.paco2 - readouts.etco2 };
}

function expectWithin(value, min, max) {
  expect(value).toBeGreaterThanOrEqual(min);
  expect(value).toBeLessThanOrEqual(max);
}

it.each([
  ['first-settings', 2, 'minuteVol', 5.9, 6.1],
  ['first-settings', 2, 'co2Gap', 4, 5.5],
  ['peak-or-plateau', 1, 'vtePerKg', 8.7, 9],
  ['protect-ards-lung', 0, 'drivingPressure', 25.5, 28],
  ['peep-in-obesity', 0, 'vtePerKg', 12, 13],
  ['peep-in-obesity', 2, 'co2Gap', 9, 11],
  ['prvc-scarred-lungs', 0, 'vte', 400, 480],
  ['prvc-scarred-lungs', 2, 'drivingPressure', 15.5, 18],
  ['aprv-release', 3, 'totalRate', 25.5, 26.5],
  ['peep-in-shock', 0, 'totalRate', 25.5, 26.5],
  ['peep-in-shock', 0, 'ieRatio', 1.1, 2],
  ['asthma-exhale', 0, 'autoPeep', 18, 20],
  ['asthma-exhale', 2, 'paco2', 56, 58],
  ['copd-missed-efforts', 0, 'totalRate', 8.5, 9.5],
  ['copd-missed-efforts', 1, 'totalRate', 17.5, 18.5],
  ['infant-bronchiolitis', 2, 'vte', 57, 63],
  ['simv-weak-breathing', 0, 'paco2', 70, 90],
  ['simv-weak-breathing', 0, 'spo2', 99, 100],
  ['drill-theatre', 1, 'pip', 18.5, 19.5],
  ['drill-theatre', 1, 'pplat', 14.5, 15.5],
  ['drill-infant', 0, 'vte', 57, 63],
  ['drill-hypotension', 0, 'meanBp', 50, 64],
])('%s after %d steps shows the quoted %s, from %d to %d', (tutorialId, solvedStepCount, metric, min, max) => {
  expectWithin(getReadouts(tutorialId, solvedStepCount)[metric], min, max);
});

it.each([
  ['first-settings', 4, 'spo2', -2, 0],
  ['pressure-control', 2, 'pip', -6, -4],
  ['pressure-control', 3, 'vte', -1, 1],
  ['peak-or-plateau', 1, 'resistivePressure', -0.5, 0.5],
  ['peak-or-plateau', 2, 'resistivePressure', -10, -5],
  ['peak-or-plateau', 3, 'pplat', 0, 1.5],
  ['protect-ards-lung', 3, 'spo2', 4, 10],
  ['prvc-scarred-lungs', 2, 'spo2', -0.5, 0.5],
  ['aprv-release', 1, 'meanBp', 3, 10],
  ['peep-in-shock', 1, 'meanBp', 4, 12],
  ['peep-in-shock', 2, 'spo2', -2.5, -0.5],
  ['asthma-exhale', 3, 'pip', 5, 15],
  ['asthma-exhale', 3, 'autoPeep', -2, -0.5],
  ['copd-missed-efforts', 1, 'paco2', 5, 20],
  ['copd-missed-efforts', 2, 'totalPeep', 0, 1],
  ['infant-bronchiolitis', 1, 'vte', 15, 30],
  ['infant-bronchiolitis', 2, 'vte', -18, -14],
])('the solution of %s %d changes %s as described, by %d to %d', (tutorialId, stepNumber, metric, min, max) => {
  expectWithin(getReadouts(tutorialId, stepNumber)[metric] - getReadouts(tutorialId, stepNumber - 1)[metric], min, max);
});

it.each([
  ['drill-theatre', 2, 'resistivePressure', 10, 30],
  ['drill-theatre', 3, 'pplat', 8, 15],
  ['drill-theatre', 3, 'meanBp', -1, 1],
  ['drill-turn', 2, 'vte', -300, -100],
  ['drill-infant', 1, 'pip', -0.5, 0.5],
  ['drill-infant', 1, 'vte', -50, -30],
  ['drill-infant', 2, 'vte', -30, -12],
  ['drill-infant', 3, 'vte', -30, -12],
  ['drill-infant', 3, 'spo2', -0.5, 0.5],
  ['drill-hypotension', 2, 'pplat', 10, 25],
  ['drill-hypotension', 2, 'meanBp', -45, -20],
  ['drill-hypotension', 3, 'resistivePressure', 20, 40],
])('the complication of %s %d changes %s as described, by %d to %d', (tutorialId, stepNumber, metric, min, max) => {
  const { complicationType } = getTutorial(tutorialId).steps[stepNumber - 1];
  const baseline = getReadouts(tutorialId, stepNumber - 1);

  expectWithin(getReadouts(tutorialId, stepNumber - 1, complicationType)[metric] - baseline[metric], min, max);
});
