import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, MIN_TOUCH_TARGET, radii, space, toneColors } from '@/shared/theme';
import { FittedText } from '@/shared/ui/FittedText';
import { useAnnouncement } from '@/shared/ui/use-announcement';

import { REQUIRED_BREATH_COUNT, type TutorialRun } from '../rules';
import { describeHiddenMiss, describeStreak, insertSentenceBreak } from './step-status';

/** The streak, or the reason that it cannot start. Both occupy the same height. */
export function StepStatus({ run }: { run: TutorialRun }): ReactElement {
  const hiddenMiss = describeHiddenMiss(run);
  const streakText = describeStreak(run);
  const isChecking = run.phase === 'checking';
  useAnnouncement(isChecking ? 'Checking' : null);
  useAnnouncement(run.phase === 'working' && run.heldBreathCount === REQUIRED_BREATH_COUNT ? streakText : null);

  if (hiddenMiss !== null) {
    return (
      <View style={[styles.status, styles.warning]}>
        <FittedText variant="tabLabel" color={toneColors.warning.text} numberOfLines={3}>
          {insertSentenceBreak(hiddenMiss)}
        </FittedText>
      </View>
    );
  }

  return (
    <View accessible style={styles.status}>
      <View style={styles.dots}>
        {Array.from({ length: REQUIRED_BREATH_COUNT }, (_, index) => (
          <View key={index} style={[styles.dot, index < run.heldBreathCount && styles.heldDot]} />
        ))}
        {isChecking && (
          <>
            <FittedText variant="captionStrong" color={colors.accent} style={styles.note}>
              Checking
            </FittedText>
            <ActivityIndicator aria-hidden color={colors.accent} />
          </>
        )}
        {run.phase === 'working' && run.isHintUsed && (
          <FittedText variant="captionStrong" color={toneColors.warning.text} style={styles.note}>
            Half points
          </FittedText>
        )}
      </View>
      <FittedText variant="caption" color={colors.textSecondary}>
        {streakText}
      </FittedText>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flex: 1, height: MIN_TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: 6 },
  warning: { borderRadius: space.sm, backgroundColor: toneColors.warning.fill },
  dots: { flexDirection: 'row', alignItems: 'center', gap: space.xs, minHeight: 20 },
  dot: { width: 10, height: 10, borderWidth: 1.5, borderColor: colors.controlOutline, borderRadius: radii.pill },
  heldDot: { borderColor: colors.accent, backgroundColor: colors.accent },
  note: { marginLeft: 2 },
});
