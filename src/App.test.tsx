import { fireEvent, render, screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';

import { createFakeStore } from '@test/fake-store';

import { App } from './App';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

it('holds the splash screen until the first screen is laid out', async () => {
  render(<App store={createFakeStore()} appVersion="1.0.0" />);
  const acceptButton = await screen.findByRole('button', { name: 'I understand' });
  expect(SplashScreen.hide).not.toHaveBeenCalled();

  fireEvent(acceptButton, 'layout');

  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});
