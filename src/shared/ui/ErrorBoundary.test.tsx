import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ErrorBoundary } from './ErrorBoundary';

it('offers a restart after a render error, and then renders its children again', () => {
  jest.spyOn(console, 'error').mockImplementation();
  let shouldThrow = true;
  function FailingScreen() {
    if (shouldThrow) throw new Error('Render failure');
    return <Text>Recovered</Text>;
  }
  render(<FailingScreen />, { wrapper: ErrorBoundary });

  shouldThrow = false;
  fireEvent.press(screen.getByRole('button', { name: 'Restart' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
