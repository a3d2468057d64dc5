import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { fontScaleLimits, radii, space, toneColors } from '@/shared/theme';
import { Icon } from '@/shared/ui/Icon';
import { IconButton } from '@/shared/ui/IconButton';
import { Typography } from '@/shared/ui/Typography';
import { usePrefs, useUpdatePrefs } from '@/storage';

export function FirstVisitTip(): ReactElement | null {
  const { isSimulatorTipDismissed } = usePrefs();
  const updatePrefs = useUpdatePrefs();
  if (isSimulatorTipDismissed) return null;

  function dismissTip(): void {
    // After a failed write the tip stays hidden until the next launch, which needs no message.
    updatePrefs({ isSimulatorTipDismissed: true }).catch(() => {});
  }

  const color = toneColors.accent.text;
  return (
    <View style={styles.tip}>
      <Icon name="gesture-tap" size={18} color={color} />
      <Typography variant="captionStrong" color={color} maxFontScale={fontScaleLimits.compact} style={styles.text}>
        Try it: change a setting, watch the traces.
      </Typography>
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
    marginBottom: space.xs,
    paddingLeft: space.md,
    borderRadius: radii.card,
    backgroundColor: toneColors.accent.fill,
  },
  text: { flex: 1, paddingLeft: space.sm, paddingVertical: space.xs },
  // The touch target overhangs the tip, which stays one line high to keep the stepper in view on a short phone.
  dismissButton: { marginVertical: -space.sm },
});
