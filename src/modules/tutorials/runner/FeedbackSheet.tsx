import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { space } from '@/shared/theme';
import { Button, type ButtonAction } from '@/shared/ui/Button';
import { Notice } from '@/shared/ui/Notice';
import { Sheet } from '@/shared/ui/Sheet';
import { Typography } from '@/shared/ui/Typography';

import { formatTutorialText, REQUIRED_BREATH_COUNT, type TutorialRun } from '../rules';
import { StepMisses } from './StepMisses';
import { StepSolution } from './StepSolution';
import { isEveryStepScored, type TutorialSession } from './tutorial-session';

type Feedback = { title: string; body: ReactNode; action: ButtonAction; skipAction?: ButtonAction };

function createScoredFeedback(run: TutorialRun, session: TutorialSession): Feedback {
  const { step, stepIndex, stepScores, observation } = run;
  const label = isEveryStepScored(run) ? 'See your score' : `Continue to step ${stepIndex + 2}`;
  const action = { label, onPress: session.continueRun };
  if (run.phase === 'skipped') return { title: 'The solution', body: <StepSolution run={run} />, action };

  const body = (
    <>
      <Notice
        tone="success"
        icon="check-circle"
        title={`${stepScores[stepIndex]} of ${step.maxPoints} points.`}
        message={run.isHintUsed ? 'Met with help.' : `Held for ${REQUIRED_BREATH_COUNT} breaths.`}
      />
      <Typography>{formatTutorialText(step.feedbackPass, observation.co2Unit)}</Typography>
    </>
  );
  return { title: 'Targets met', body, action };
}

function createMissFeedback(run: TutorialRun, session: TutorialSession): Feedback {
  const hasTimedOut = run.phase === 'timedOut';
  const skipLabel = run.step === run.tutorial.steps.at(-1) ? 'Finish' : 'Next step';
  return {
    title: hasTimedOut ? 'Time is up' : 'Not there yet',
    body: <StepMisses run={run} />,
    action: {
      label: `${hasTimedOut ? 'Take the hint' : 'Keep trying'} · half points`,
      onPress: hasTimedOut ? session.showHint : session.retryStep,
    },
    skipAction: { label: `${skipLabel} · 0 points`, onPress: session.skipStep },
  };
}

export function FeedbackSheet({ session }: { session: TutorialSession }): ReactElement {
  const { run, isFeedbackOpen, saveError } = useStore(session);
  const isStepScored = run.stepIndex < run.stepScores.length;
  const { title, body, action, skipAction } = (isStepScored ? createScoredFeedback : createMissFeedback)(run, session);

  return (
    <Sheet
      isOpen={isFeedbackOpen}
      title={title}
      subtitle={`Step ${run.stepIndex + 1} · ${run.step.title}`}
      onClose={() => session.setFeedbackOpen(false)}
      footer={
        // A timeout can open the sheet under a finger that is tapping a stepper, so the harmless action is the lower one.
        <View style={styles.actions}>
          {skipAction && <Button {...skipAction} variant="secondary" style={styles.action} />}
          <Button {...action} style={styles.action} />
        </View>
      }
    >
      {body}
      {isStepScored && saveError !== null && <Notice tone="error" icon="alert-circle-outline" message={saveError} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1, minWidth: 220 },
});
