import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { convertSecondsToTicks } from '@/engine';
import type { SimulatorSession } from '@/modules/simulator';

export function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
}

/** Waits for `text` to appear, and for the promises that the press settles. */
export async function pressText(text: string | RegExp) {
  const element = await screen.findByText(text);
  await act(async () => fireEvent.press(element));
}

/** Requires fake timers. */
export function advanceSeconds(durationS: number) {
  act(() => jest.advanceTimersByTime(durationS * 1000));
}

/** Advances simulated time directly, without the controller or any timer. */
export function advanceSession(session: SimulatorSession, durationS: number) {
  act(() => session.advanceTicks(convertSecondsToTicks(durationS)));
}

export function setWindowSize(width: number, height: number) {
  act(() => Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } }));
}
