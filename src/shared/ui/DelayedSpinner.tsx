import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, space } from '@/shared/theme';

import { useHasElapsed } from './use-has-elapsed';

const SPINNER_DELAY_MS = 300;

/** Mount it while loading. A load shorter than the delay shows nothing, so the screen does not flicker. */
export function DelayedSpinner(): ReactElement | null {
  const hasDelayElapsed = useHasElapsed(SPINNER_DELAY_MS);

  if (!hasDelayElapsed) return null;
  return (
    <ActivityIndicator
      accessible
      role="progressbar"
      accessibilityLabel="Loading"
      size="large"
      color={colors.accent}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { padding: space.xxl },
});
