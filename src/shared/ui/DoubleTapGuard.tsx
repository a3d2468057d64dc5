import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasElapsed } from './use-has-elapsed';

/** Android's double-tap timeout. */
const DOUBLE_TAP_TIMEOUT_MS = 300;

/**
 * Covers its parent briefly after it mounts. The second half of a double tap would otherwise press whatever the first
 * half brought under the finger, such as a sheet's scrim or a slider.
 */
export function DoubleTapGuard(): ReactElement | null {
  const hasTimedOut = useHasElapsed(DOUBLE_TAP_TIMEOUT_MS);

  return hasTimedOut ? null : <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
