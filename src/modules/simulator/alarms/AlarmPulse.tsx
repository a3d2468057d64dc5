import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import type { AlarmPriority } from '@/engine';
import { panelColors } from '@/shared/theme';

const HALF_PERIODS_MS: Record<AlarmPriority, number> = { high: 450, medium: 1000 };

/** Dark text on the dimmed amber keeps a contrast above 4.5:1. */
const MAX_DIMMING_OPACITY = 0.22;

/** Dims its parent's background periodically, on the UI thread. Under Reduce Motion it stays still. */
export function AlarmPulse({ priority }: { priority: AlarmPriority }): ReactElement {
  const opacity = useSharedValue(0);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(0);
    opacity.set(withRepeat(withTiming(MAX_DIMMING_OPACITY, { duration: HALF_PERIODS_MS[priority] }), -1, true));
    return () => cancelAnimation(opacity);
  }, [opacity, priority]);

  return <Animated.View testID="alarm-pulse" style={[StyleSheet.absoluteFill, styles.dimmer, pulseStyle]} />;
}

const styles = StyleSheet.create({
  dimmer: { backgroundColor: panelColors.background, pointerEvents: 'none' },
});
