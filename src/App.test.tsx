import { fireEvent, fireEventAsync, render, screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';

import { createFakeStore } from '@test/fake-store';
import { renderApp, TEST_APP_VERSION } from '@test/render-app';

import { App } from './App';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.useFakeTimers();

it('holds the splash screen until the first screen is laid out', async () => {
  render(<App store={createFakeStore()} appVersion="1.0.0" />);
  const acceptButton = await screen.findByRole('button', { name: 'I understand' });
  expect(SplashScreen.hide).not.toHaveBeenCalled();

  fireEvent(acceptButton, 'layout');

  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});

it.each(['listPresets', 'listAttempts'])('calls %s before any list is opened', async (methodName) => {
  const store = createFakeStore({ prefs: { disclaimerAcceptedVersion: TEST_APP_VERSION } });
  const readList = jest.spyOn(store, methodName);

  await renderApp({ store });

  expect(readList).toHaveBeenCalledTimes(1);
});

it.each([
  [/^Settings$/, 'Settings'],
  [/^Change patient/, 'Choose a patient'],
])('opens a stack screen from the button %s and returns on Back', async (buttonName, expectedTitle) => {
  await renderApp();

  await fireEventAsync.press(screen.getByRole('button', { name: buttonName }));
  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();

  await fireEventAsync.press(screen.getByRole('button', { name: 'Back' }));
  expect(screen.getByRole('tab', { name: 'Simulator', selected: true })).toBeOnTheScreen();
});
