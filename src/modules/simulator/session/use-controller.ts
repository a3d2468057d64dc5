import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { startController } from './controller';
import { useSession, useSessionState } from './SessionProvider';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** The state can still be 'unknown' at launch, when the app is on screen. */
function getIsAppActive(): boolean {
  return AppState.currentState !== 'background' && AppState.currentState !== 'inactive';
}

/** Runs the session while its screen is focused, the app is active, and it is neither frozen nor paused. */
export function useController(isPaused: boolean): void {
  const session = useSession();
  const isFrozen = useSessionState((state) => state.isFrozen);
  const isFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(subscribeToAppState, getIsAppActive);
  const shouldRun = isFocused && isAppActive && !isFrozen && !isPaused;

  useEffect(() => (shouldRun ? startController(session) : undefined), [session, shouldRun]);
}
