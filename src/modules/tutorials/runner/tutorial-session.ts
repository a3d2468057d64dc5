import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createTutorialScenario, type Tutorial } from '@/content/tutorials';
import { convertSecondsToTicks } from '@/engine';
import { createSimulatorSession, type SimulatorSession } from '@/modules/simulator';
import { describeWriteError, type Attempt, type Co2Unit, type Store } from '@/storage';

import {
  applyRunEffects,
  checkStep,
  computeTotalScore,
  continueRun,
  createObservation,
  isClockRunning,
  recordHint,
  recordWrongTreatment,
  retryStep,
  skipStep,
  startRun,
  updateRun,
  type Observation,
  type TutorialRun,
} from '../rules';
import { prepareForecasts } from './prepare-forecasts';

/** A solution's feedback and the next instruction both describe a patient who has already responded to it. */
const SOLUTION_SETTLING_TICKS = convertSecondsToTicks(60);

/** The text above the step card's targets. `none` collapses the card. */
export type CardText = 'instruction' | 'hint' | 'none';

type TutorialSessionState = Readonly<{
  run: TutorialRun;
  cardText: CardText;
  /** Closing the feedback leaves the run in its phase, so that the paused traces can be examined. */
  isFeedbackOpen: boolean;
  /** The learner-facing message if the latest save failed. */
  saveError: string | null;
}>;

/** One attempt: a read-only zustand store, its own simulator, and the learner's commands. */
export type TutorialSession = Omit<StoreApi<TutorialSessionState>, 'setState'> & {
  simulator: SimulatorSession;
  checkStep(): void;
  /** After a miss or a timeout, this also restarts the step's clock. */
  showHint(): void;
  retryStep(): void;
  skipStep(): void;
  continueRun(): void;
  setCardText(cardText: CardText): void;
  setFeedbackOpen(isOpen: boolean): void;
  retrySave(): void;
  abandonAttempt(): void;
};

/** True from the last step's feedback on, so that closing the app there does not lose the score. */
export function isEveryStepScored({ stepScores, tutorial }: TutorialRun): boolean {
  return stepScores.length === tutorial.steps.length;
}

/** Saves the attempt now and after each step. `co2Unit` is constant because Settings is unreachable from a tutorial. */
export function startTutorialSession(
  tutorial: Tutorial,
  co2Unit: Co2Unit,
  saveAttempt: Store['saveAttempt'],
): TutorialSession {
  const identity = { id: randomUUID(), tutorialId: tutorial.id, startedAt: new Date().toISOString() };
  const simulator = createSimulatorSession(createTutorialScenario(tutorial));
  const observeSimulator = (): Observation => createObservation(simulator.getState().simulation, co2Unit);
  const { setState, ...store } = createStore<TutorialSessionState>(() => ({
    run: startRun(tutorial, observeSimulator()),
    cardText: 'instruction',
    isFeedbackOpen: false,
    saveError: null,
  }));

  function saveWithStatus(status: Attempt['status']): void {
    const stepScores = [...store.getState().run.stepScores];
    const totalScore = computeTotalScore(tutorial, stepScores);
    const finishedAt = status === 'completed' ? new Date().toISOString() : undefined;
    saveAttempt({ ...identity, finishedAt, stepScores, totalScore, status }).then(
      () => setState({ saveError: null }),
      (error: unknown) => setState({ saveError: describeWriteError(error) }),
    );
  }

  function saveProgress(): void {
    saveWithStatus(isEveryStepScored(store.getState().run) ? 'completed' : 'inProgress');
  }

  function applyTransition(transition: (run: TutorialRun, observation: Observation) => TutorialRun): void {
    const previousRun = store.getState().run;
    const run = transition(previousRun, observeSimulator());
    if (run === previousRun) return;

    // Stored first, because each simulator command below re-enters this function through the subscription.
    setState({ run });
    applyRunEffects(previousRun, run, simulator);
    if (run.phase === 'skipped') simulator.advanceTicks(SOLUTION_SETTLING_TICKS);
    if (run.stepIndex !== previousRun.stepIndex) setState({ cardText: 'instruction' });
    if (run.stepScores !== previousRun.stepScores) saveProgress();
    if (run.phase !== previousRun.phase) {
      setState({ isFeedbackOpen: !isClockRunning(run) });
      // A check or a new step on a frozen display would wait indefinitely.
      if (isClockRunning(run)) simulator.setFrozen(false);
    }
  }

  simulator.subscribe((state, previousState) => {
    if (state.wrongTreatmentCount > previousState.wrongTreatmentCount) applyTransition(recordWrongTreatment);
    applyTransition(updateRun);
  });
  prepareForecasts(simulator);
  applyRunEffects(null, store.getState().run, simulator);
  saveProgress();

  return {
    ...store,
    simulator,
    checkStep: () => applyTransition(checkStep),
    showHint() {
      applyTransition((run, observation) => recordHint(retryStep(run, observation)));
      setState({ cardText: 'hint' });
    },
    retryStep: () => applyTransition(retryStep),
    skipStep: () => applyTransition(skipStep),
    continueRun: () => applyTransition(continueRun),
    setCardText: (cardText) => setState({ cardText }),
    setFeedbackOpen: (isFeedbackOpen) => setState({ isFeedbackOpen }),
    retrySave: saveProgress,
    abandonAttempt: () => saveWithStatus('abandoned'),
  };
}
