import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatMinutesAndSeconds } from '@/shared/format';
import { FittedText } from '@/shared/ui/FittedText';
import { Icon } from '@/shared/ui/Icon';
import { Touchable } from '@/shared/ui/Touchable';

import { useSession, useSessionState } from '../session/SessionProvider';

/** The Silence button, and then the time until the alarms resume. */
export function SilenceControl({ color }: { color: string }): ReactElement {
  const session = useSession();
  const remainingS = useSessionState((state) => state.snapshot.silenceRemainingS);
  const countdown = formatMinutesAndSeconds(remainingS);
  const content = (
    <>
      <Icon name="bell-off-outline" size={18} color={color} />
      <FittedText variant="captionStrong" color={color} style={styles.label}>
        {remainingS > 0 ? countdown : 'Silence'}
      </FittedText>
    </>
  );

  return remainingS > 0 ? (
    <View accessible role="timer" aria-label={`Silenced for ${countdown}`} style={styles.control}>
      {content}
    </View>
  ) : (
    <Touchable
      aria-label="Silence"
      accessibilityHint="For two minutes"
      onPress={session.silenceAlarms}
      style={styles.control}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  control: { width: 64, paddingHorizontal: 6, alignItems: 'center', justifyContent: 'center' },
  label: { fontVariant: ['tabular-nums'] },
});
