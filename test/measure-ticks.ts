import { act } from '@testing-library/react-native';

import type { SimulatorSession } from '@/modules/simulator';

/** Requires Jest's fake timers. */
export function measureTicksInOneSecond(session: SimulatorSession): number {
  const startTick = session.getState().snapshot.tick;
  act(() => jest.advanceTimersByTime(1000));
  return session.getState().snapshot.tick - startTick;
}
