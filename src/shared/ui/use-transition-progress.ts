import { useEffect } from 'react';
import { Easing, ReduceMotion, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '@/shared/theme';

/** Starts at 0, and moves to 1 while `isShown` and back to 0 otherwise. Under Reduce Motion it jumps. */
export function useTransitionProgress(isShown: boolean): SharedValue<number> {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(
      withTiming(isShown ? 1 : 0, {
        duration: MOTION_DURATION_MS,
        easing: Easing.out(Easing.cubic),
        reduceMotion: ReduceMotion.System,
      }),
    );
  }, [isShown, progress]);

  return progress;
}
