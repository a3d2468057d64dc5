import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { SessionProvider, SimulatorWorkspace } from '@/modules/simulator';
import { useRootNavigation } from '@/shared/routes';
import { ConfirmDialog } from '@/shared/ui/ConfirmDialog';
import { Screen } from '@/shared/ui/Screen';
import { Snackbar } from '@/shared/ui/Snackbar';

import { computePassPoints, isClockRunning } from '../rules';
import { FeedbackSheet } from './FeedbackSheet';
import { RunnerHeader } from './RunnerHeader';
import { StepCard } from './StepCard';
import { isEveryStepScored, type TutorialSession } from './tutorial-session';
import { useCollapseForTools } from './use-collapse-for-tools';

export function AttemptWorkspace({ session }: { session: TutorialSession }): ReactElement {
  const navigation = useRootNavigation();
  // `run` changes every second. Narrow selectors keep those renders out of the simulator's components.
  const step = useStore(session, ({ run }) => run.step);
  const isStepRunning = useStore(session, ({ run }) => isClockRunning(run));
  const isCompleted = useStore(session, ({ run }) => isEveryStepScored(run));
  const saveError = useStore(session, (state) => state.saveError);
  const [isSaveErrorDismissed, setIsSaveErrorDismissed] = useState(false);
  const [isHintDialogOpen, setIsHintDialogOpen] = useState(false);
  const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(null);
  usePreventRemove(!isCompleted, ({ data }) => setLeaveAction(data.action));
  useCollapseForTools(session);

  function requestHint(): void {
    if (session.getState().run.isHintUsed) session.showHint();
    else setIsHintDialogOpen(true);
  }

  function confirmHint(): void {
    setIsHintDialogOpen(false);
    session.showHint();
  }

  function confirmLeave(): void {
    if (leaveAction === null) return;
    setLeaveAction(null);
    session.abandonAttempt();
    navigation.dispatch(leaveAction);
  }

  return (
    <Screen isFullWidth>
      <SessionProvider session={session.simulator}>
        <SimulatorWorkspace
          variant="tutorial"
          isPaused={!isStepRunning || isHintDialogOpen || leaveAction !== null}
          header={<RunnerHeader session={session} onClose={navigation.goBack} />}
          stepCard={<StepCard session={session} onRequestHint={requestHint} />}
        />
      </SessionProvider>
      {saveError !== null && isStepRunning && !isSaveErrorDismissed && (
        <Snackbar message={saveError} onDismiss={() => setIsSaveErrorDismissed(true)} edge="top" />
      )}
      <FeedbackSheet session={session} />
      <ConfirmDialog
        isOpen={isHintDialogOpen}
        title="Show the hint?"
        message={`A hint halves the points for this step: ${computePassPoints(step, true)} instead of ${step.maxPoints}.`}
        confirmLabel="Show hint"
        cancelLabel="Not yet"
        onConfirm={confirmHint}
        onCancel={() => setIsHintDialogOpen(false)}
      />
      <ConfirmDialog
        isOpen={leaveAction !== null}
        title="Leave this tutorial?"
        message="This attempt will count as abandoned, with no score. Next time you will start from step 1."
        confirmLabel="Leave"
        cancelLabel="Stay"
        isDestructive
        onConfirm={confirmLeave}
        onCancel={() => setLeaveAction(null)}
      />
    </Screen>
  );
}
