import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { formatMinutesAndSeconds } from '@/shared/format';
import { colors, MIN_TOUCH_TARGET, radii, space, toneColors } from '@/shared/theme';
import { FittedText } from '@/shared/ui/FittedText';
import { IconButton } from '@/shared/ui/IconButton';
import { useAnnouncement } from '@/shared/ui/use-announcement';

import type { TutorialSession } from './tutorial-session';

const TIMEOUT_WARNING_S = 30;

export function RunnerHeader({ session, onClose }: { session: TutorialSession; onClose: () => void }): ReactElement {
  const { tutorial, stepIndex, remainingS } = useStore(session, (state) => state.run);
  const isTimeoutNear = remainingS <= TIMEOUT_WARNING_S;
  const timerColors = toneColors[isTimeoutNear ? 'warning' : 'accent'];
  const timeText = formatMinutesAndSeconds(remainingS);
  useAnnouncement(isTimeoutNear ? `Less than ${TIMEOUT_WARNING_S} seconds left` : null);

  return (
    <View style={styles.header}>
      <IconButton icon="close" label="Leave tutorial" onPress={onClose} />
      <View
        accessible
        role="heading"
        aria-label={`${tutorial.title}, step ${stepIndex + 1} of ${tutorial.steps.length}`}
        style={styles.titles}
      >
        <FittedText variant="bodyStrong">{tutorial.title}</FittedText>
        <View style={styles.segments}>
          {tutorial.steps.map(({ title }, index) => (
            <View key={title} style={[styles.segment, index <= stepIndex && styles.reachedSegment]} />
          ))}
        </View>
      </View>
      <View
        accessible
        role="timer"
        aria-label={`${timeText} left`}
        style={[styles.timer, { backgroundColor: timerColors.fill }]}
      >
        <FittedText variant="label" color={timerColors.text} style={styles.time}>
          {timeText}
        </FittedText>
        <FittedText variant="tabLabel" color={timerColors.text}>
          left
        </FittedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.sm, paddingVertical: 2 },
  titles: { flex: 1, justifyContent: 'center', gap: space.xs },
  segments: { flexDirection: 'row', gap: space.xs },
  segment: { flex: 1, height: 4, borderRadius: radii.pill, backgroundColor: colors.borderStrong },
  reachedSegment: { backgroundColor: colors.accent },
  timer: {
    width: 48,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  time: { fontVariant: ['tabular-nums'] },
});
