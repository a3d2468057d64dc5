import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { clamp } from '@/engine';
import { colors, radii } from '@/shared/theme';

type ProgressBarProps = {
  /** From 0 to 1; other values are clamped. */
  fraction: number;
  style?: StyleProp<ViewStyle>;
};

/** Hidden from screen readers: show the value as text beside the bar. */
export function ProgressBar({ fraction, style }: ProgressBarProps): ReactElement {
  const percent = clamp(fraction, 0, 1) * 100;

  return (
    <View aria-hidden style={[styles.track, style]}>
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.border, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.accentBar },
});
