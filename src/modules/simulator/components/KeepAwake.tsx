import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';

import { usePrefs } from '@/storage';

function WakeLock(): null {
  // Releasing the lock rejects on Android once the activity has gone.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** Keeps the display on while its screen is focused, if the preference is set. */
export function KeepAwake(): ReactElement | null {
  const { keepAwake } = usePrefs();
  const isFocused = useIsFocused();

  return keepAwake && isFocused ? <WakeLock /> : null;
}
