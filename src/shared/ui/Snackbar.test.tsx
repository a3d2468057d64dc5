import { act, fireEvent, render, renderAsync, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Snackbar } from './Snackbar';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('announces its message to screen readers', () => {
  render(<Snackbar message="Preset saved" onDismiss={jest.fn()} />);

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('Preset saved', { queue: true });
});

it('runs its action on a tap', () => {
  const onPress = jest.fn();
  render(<Snackbar message="Deleted" action={{ label: 'Undo', onPress }} onDismiss={jest.fn()} />);

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});

it.each([
  { action: undefined, timeoutMs: 4000 },
  { action: { label: 'Undo', onPress: jest.fn() }, timeoutMs: 8000 },
])('times out after $timeoutMs ms even if onDismiss changes', ({ action, timeoutMs }) => {
  const onDismiss = jest.fn();
  render(<Snackbar message="Deleted" action={action} onDismiss={jest.fn()} />);
  act(() => jest.advanceTimersByTime(timeoutMs - 1));

  screen.rerender(<Snackbar message="Deleted" action={action} onDismiss={onDismiss} />);
  act(() => jest.advanceTimersByTime(1));

  expect(onDismiss).toHaveBeenCalledTimes(1);
});

it('extends the timeout of an action while a screen reader is enabled', async () => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);
  const onDismiss = jest.fn();
  await renderAsync(
    <Snackbar message="Deleted" action={{ label: 'Undo', onPress: jest.fn() }} onDismiss={onDismiss} />,
  );

  act(() => jest.advanceTimersByTime(59_000));

  expect(onDismiss).not.toHaveBeenCalled();
});
