import { TutorialPlayer } from '@test/tutorial-player';

import { getTutorial } from '.';

it.each([
  ['aprv-release', 2, { pLowCmH2O: 10 }],
  ['prvc-scarred-lungs', 1, { inspTimeS: 0.3 }],
])('%s %d rejects %j, of which its feedbackPass would be false', (tutorialId, stepNumber, changes) => {
  const player = new TutorialPlayer(getTutorial(tutorialId)).solveUntilStep(stepNumber - 1);

  expect(player.applySettings(changes).completeCheck().run.phase).toBe('missed');
});
