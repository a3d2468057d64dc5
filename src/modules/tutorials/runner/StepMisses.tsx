import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, space, toneColors } from '@/shared/theme';
import { Icon } from '@/shared/ui/Icon';
import { Notice } from '@/shared/ui/Notice';
import { Typography } from '@/shared/ui/Typography';

import { describeMisses, formatTutorialText, REQUIRED_BREATH_COUNT, type TutorialRun } from '../rules';
import { insertSentenceBreak } from './step-status';

export function StepMisses({ run }: { run: TutorialRun }): ReactElement {
  const { co2Unit } = run.observation;
  const misses = describeMisses(run, co2Unit);

  // A timeout can end a step whose settings are right, where `feedbackFail` would mislead.
  if (misses.length === 0) {
    const message = `You were close, but the targets had not yet held for ${REQUIRED_BREATH_COUNT} breaths.`;
    return <Notice tone="warning" icon="timer-sand" message={message} />;
  }

  return (
    <>
      <View style={styles.list}>
        {misses.map((miss) => (
          <View key={miss} style={styles.row}>
            <Icon name="close-circle" size={20} color={toneColors.error.text} />
            <Typography variant="detail" color={toneColors.error.text} style={styles.text}>
              {insertSentenceBreak(miss)}
            </Typography>
          </View>
        ))}
      </View>
      <Typography>{formatTutorialText(run.step.feedbackFail, co2Unit)}</Typography>
    </>
  );
}

const styles = StyleSheet.create({
  list: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    padding: space.md,
    borderRadius: radii.card,
    backgroundColor: toneColors.error.fill,
  },
  // Two columns in a wide sheet, which in landscape is also short.
  row: { flexGrow: 1, flexBasis: 240, flexDirection: 'row', gap: space.sm },
  text: { flex: 1 },
});
