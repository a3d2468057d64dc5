import { useEffect, useLayoutEffect, useRef } from 'react';
import { useFrameCallback, useSharedValue, type SharedValue } from 'react-native-reanimated';

import type { SessionState } from '../../session/session';
import { useSession, useSessionState } from '../../session/SessionProvider';
import { advanceDisplayTick, countPlayedTicks, MAX_LAG_TICKS, TARGET_LAG_TICKS } from './display-clock';

/** Most commands, such as each step of a slider, change the session without changing anything that is drawn. */
function haveTracesChanged(state: SessionState, previousState: SessionState): boolean {
  return (
    state.snapshot.tick !== previousState.snapshot.tick ||
    state.simulation !== previousState.simulation ||
    state.referenceLoop !== previousState.referenceLoop
  );
}

/**
 * Calls `drawTraces` whenever they change, without a render. `playedTicks` counts the ticks played since the chart
 * appeared, up to the newest sample. Returns the same count, fractional, up to the sample on display in this frame.
 */
export function useDisplayClock(drawTraces: (state: SessionState, playedTicks: number) => void): SharedValue<number> {
  const session = useSession();
  const isRunning = useSessionState((state) => state.isRunning);
  const playedTicksRef = useRef(0);
  const newestTick = useSharedValue(0);
  const paintedTick = useSharedValue(0);
  const displayTick = useSharedValue(-TARGET_LAG_TICKS);

  const frameCallback = useFrameCallback(({ timeSincePreviousFrame }) => {
    const nextTick = advanceDisplayTick(displayTick.get(), paintedTick.get(), timeSincePreviousFrame ?? 0);
    // After dropped frames `paintedTick` is far behind, and the seam would show ahead of the erase bar.
    displayTick.set(Math.max(nextTick, newestTick.get() - MAX_LAG_TICKS));
    // A canvas shows new samples one frame after it receives them, and the display must not run ahead of it.
    paintedTick.set(newestTick.get());
  }, false);
  useEffect(() => frameCallback.setActive(isRunning), [frameCallback, isRunning]);

  useLayoutEffect(() => {
    drawTraces(session.getState(), playedTicksRef.current);
    return session.subscribe((state, previousState) => {
      if (!haveTracesChanged(state, previousState)) return;
      playedTicksRef.current += countPlayedTicks(previousState.snapshot.tick, state.snapshot.tick);
      drawTraces(state, playedTicksRef.current);
      newestTick.set(playedTicksRef.current);
    });
  }, [drawTraces, newestTick, session]);

  return displayTick;
}
