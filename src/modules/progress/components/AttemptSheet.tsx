import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/shared/theme';
import { Button } from '@/shared/ui/Button';
import { Notice } from '@/shared/ui/Notice';
import { Sheet } from '@/shared/ui/Sheet';
import { Typography } from '@/shared/ui/Typography';
import type { Attempt } from '@/storage';

import { formatAttemptDate } from '../attempt-date';
import { describeAttemptResult } from '../attempt-result';
import { findAttemptTutorial, getAttemptTitle } from '../attempt-tutorial';
import { hasMatchingSteps } from '../step-results';
import { StepResultList } from './StepResultList';

type AttemptSheetProps = {
  /** Null closes the sheet. */
  attempt: Attempt | null;
  now: Date;
  onClose: () => void;
  onDelete: (attempt: Attempt) => void;
  onStartTutorial: (tutorialId: string) => void;
};

export function AttemptSheet({ attempt, now, onClose, onDelete, onStartTutorial }: AttemptSheetProps): ReactElement {
  // The Sheet stays mounted so that it can animate out, with its last content.
  if (!attempt) {
    return (
      <Sheet isOpen={false} title="Attempt" onClose={onClose}>
        {null}
      </Sheet>
    );
  }

  const tutorial = findAttemptTutorial(attempt);
  const actions = (
    <View style={styles.actions}>
      <Button
        label="Delete"
        aria-label="Delete attempt"
        icon="trash-can-outline"
        variant="destructiveText"
        onPress={() => onDelete(attempt)}
        style={styles.action}
      />
      {tutorial && (
        <Button label="Try again" icon="replay" onPress={() => onStartTutorial(tutorial.id)} style={styles.action} />
      )}
    </View>
  );

  return (
    <Sheet
      isOpen
      title={getAttemptTitle(attempt)}
      subtitle={formatAttemptDate(attempt.startedAt, now)}
      onClose={onClose}
      footer={actions}
    >
      <Typography variant="bodyStrong">{describeAttemptResult(attempt).description}</Typography>
      {tutorial && hasMatchingSteps(attempt, tutorial.steps) ? (
        <StepResultList steps={tutorial.steps} stepScores={attempt.stepScores} />
      ) : (
        <Notice
          tone="accent"
          icon="information-outline"
          message="The course has changed since this attempt, so its steps cannot be shown."
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: space.sm },
  action: { flex: 1 },
});
