import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, space } from '@/shared/theme';

const SPINNER_DELAY_MS = 300;

/** Mount it while loading. A load shorter than the delay shows nothing, so the screen does not flicker. */
export function DelayedSpinner(): ReactElement | null {
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setHasDelayElapsed(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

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
