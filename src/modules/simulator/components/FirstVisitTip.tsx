import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET, radii, space, toneColors } from '@/shared/theme';
import { FittedText } from '@/shared/ui/FittedText';
import { Icon } from '@/shared/ui/Icon';
import { IconButton } from '@/shared/ui/IconButton';
import { usePrefs, useUpdatePrefs } from '@/storage';

import { useVentilatorNotice } from '../alarms/use-ventilator-notice';
import { useSessionState } from '../session/SessionProvider';

/** `overBanner` takes no height from the traces: it covers the alarm banner, for as long as that is idle. */
export function FirstVisitTip({ placement }: { placement: 'inline' | 'overBanner' }): ReactElement | null {
  const { isSimulatorTipDismissed } = usePrefs();
  const updatePrefs = useUpdatePrefs();
  const hasAlarm = useSessionState(({ snapshot }) => snapshot.activeAlarms.length > 0);
  const notice = useVentilatorNotice();
  const isOverBanner = placement === 'overBanner';
  const isBannerIdle = !hasAlarm && !notice;
  if (isSimulatorTipDismissed || (isOverBanner && !isBannerIdle)) return null;

  function dismissTip(): void {
    // After a failed write the tip stays hidden until the next launch, which needs no message.
    updatePrefs({ isSimulatorTipDismissed: true }).catch(() => {});
  }

  const color = toneColors.accent.text;
  return (
    <View style={[styles.tip, styles[placement]]}>
      <Icon name="gesture-tap" size={18} color={color} />
      <FittedText variant="captionStrong" color={color} style={styles.text}>
        Try it: change a setting, watch the traces.
      </FittedText>
      <IconButton
        icon="close"
        label="Dismiss tip"
        variant="plain"
        color={color}
        onPress={dismissTip}
        style={styles.dismissButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tip: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    backgroundColor: toneColors.accent.fill,
  },
  inline: { marginBottom: space.xs, borderRadius: radii.card },
  overBanner: {
    position: 'absolute',
    top: 0,
    width: '100%',
    minHeight: MIN_TOUCH_TARGET,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  text: { flex: 1, marginLeft: space.sm },
  // The touch target overhangs the tip, which stays one line high to leave the traces their height.
  dismissButton: { marginVertical: -space.sm },
});
