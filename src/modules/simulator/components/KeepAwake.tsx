import { useIsFocused } from '@react-navigation/native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, type ReactElement } from 'react';

import { usePrefs } from '@/storage';

/** One tag is enough, because only one screen is focused at a time. */
const WAKE_LOCK_TAG = 'simulator';

function releaseWakeLock(): void {
  // On Android, deactivation and activation both reject while there is no activity.
  deactivateKeepAwake(WAKE_LOCK_TAG).catch(() => undefined);
}

function WakeLock(): null {
  useEffect(() => {
    // A rejected release leaves its tag registered, and Android sets the window flag only when no tag is registered.
    releaseWakeLock();
    activateKeepAwakeAsync(WAKE_LOCK_TAG).catch(() => undefined);
    return releaseWakeLock;
  }, []);
  return null;
}

/** Keeps the display on while its screen is focused, if the preference is set. */
export function KeepAwake(): ReactElement | null {
  const { keepAwake } = usePrefs();
  const isFocused = useIsFocused();

  return keepAwake && isFocused ? <WakeLock /> : null;
}
