import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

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

export function setWindowSize(width: number, height: number) {
  act(() => Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } }));
}
