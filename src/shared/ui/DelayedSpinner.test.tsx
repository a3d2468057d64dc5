import { act, render, screen } from '@testing-library/react-native';

import { DelayedSpinner } from './DelayedSpinner';

jest.useFakeTimers();

it('appears only after 300 ms', () => {
  render(<DelayedSpinner />);

  act(() => jest.advanceTimersByTime(299));
  expect(screen.queryByLabelText('Loading')).toBeNull();

  act(() => jest.advanceTimersByTime(1));
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});
