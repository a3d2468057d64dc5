import { getTutorial } from '@/content/tutorials';
import { getTreatment } from '@/engine';
import { StorageFull } from '@/storage';

import { getForecastSteps, isClockRunning } from '../rules';
import { startTutorialSession } from './tutorial-session';

function startSession(tutorialId, saveAttempt = jest.fn().mockResolvedValue(undefined)) {
  return { session: startTutorialSession(getTutorial(tutorialId), 'mmHg', saveAttempt), saveAttempt };
}

function advanceUntilFeedback(session) {
  while (isClockRunning(session.getState().run)) session.simulator.advanceTicks(10);
}

function passStep(session) {
  const { complicationType, solutionSettings } = session.getState().run.step;
  if (complicationType) session.simulator.applyTreatment(getTreatment(complicationType));
  session.simulator.applySettings(solutionSettings);
  session.checkStep();
  advanceUntilFeedback(session);
}

function startBronchospasmStep() {
  const { session } = startSession('drill-theatre');
  passStep(session);
  session.continueRun();
  return session;
}

beforeEach(() => jest.useFakeTimers());

it('saves one attempt at the start and after each step, completed from the last feedback on', () => {
  const { session, saveAttempt } = startSession('pressure-control');

  for (let stepIndex = 0; stepIndex < 3; stepIndex += 1) {
    session.continueRun();
    passStep(session);
  }

  const attempts = saveAttempt.mock.calls.map(([attempt]) => attempt);
  const { id } = attempts[0];
  expect(attempts).toMatchObject([
    { id, status: 'inProgress', stepScores: [], finishedAt: undefined },
    { id, status: 'inProgress', stepScores: [10] },
    { id, status: 'inProgress', stepScores: [10, 10] },
    { id, status: 'completed', stepScores: [10, 10, 10], totalScore: 100, finishedAt: expect.any(String) },
  ]);
});

it('reports a failed save until a later one succeeds', async () => {
  const saveAttempt = jest.fn().mockRejectedValueOnce(new StorageFull()).mockResolvedValue(undefined);
  const { session } = startSession('first-settings', saveAttempt);
  await Promise.resolve();
  expect(session.getState().saveError).toBe('Could not save — storage full');

  session.retrySave();
  await Promise.resolve();

  expect(session.getState().saveError).toBeNull();
});

it('starts the complication of the first step', () => {
  const { session } = startSession('drill-turn');

  expect(session.simulator.getState().snapshot.untreatedComplication).toBe('disconnection');
});

it('awards full points for the right treatment', () => {
  const session = startBronchospasmStep();

  passStep(session);

  expect(session.getState().run.stepScores).toEqual([10, 10]);
});

it('halves the points after a wrong treatment', () => {
  const session = startBronchospasmStep();

  session.simulator.applyTreatment(getTreatment('cuffLeak'));
  passStep(session);

  expect(session.getState().run.stepScores).toEqual([10, 5]);
});

it('lets the patient respond to the solution of a skipped step', () => {
  const { session } = startSession('asthma-exhale');
  session.checkStep();

  session.skipStep();

  expect(session.simulator.getState().snapshot.readouts.meanBp).toBeGreaterThan(65);
});

it('unfreezes the display when a check has to wait', () => {
  const { session } = startSession('first-settings');
  session.simulator.applySettings({ tidalVolumeMl: 500 });
  session.simulator.setFrozen(true);

  session.checkStep();

  expect(session.simulator.getState().isFrozen).toBe(false);
});

it('expands a collapsed card for the next step', () => {
  const { session } = startSession('first-settings');
  session.setCardText('none');
  passStep(session);

  session.continueRun();

  expect(session.getState().cardText).toBe('instruction');
});

it('computes the forecast for new settings before their first breath ends', () => {
  const { simulator } = startSession('first-settings').session;
  simulator.applySettings({ tidalVolumeMl: 450 });
  const { scenario, currentBreathStartTick } = simulator.getState().snapshot;

  while (simulator.getState().snapshot.currentBreathStartTick === currentBreathStartTick) simulator.advanceTicks(10);
  jest.runAllTimers();

  expect(getForecastSteps(scenario).next().done).toBe(true);
});
