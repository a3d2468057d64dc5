import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { renderWithSession } from '@test/render-session';

import { SimulatorWorkspace } from './SimulatorWorkspace';

const mockWakeLock = { isHeld: false, hasActivity: true, tags: new Set() };

// Behaves like the Android module: the tags outlive the activity, whose window holds the lock.
jest.mock('expo-keep-awake', () => ({
  async activateKeepAwakeAsync(tag) {
    if (mockWakeLock.tags.size === 0) mockWakeLock.isHeld = true;
    mockWakeLock.tags.add(tag);
  },
  async deactivateKeepAwake(tag) {
    if (!mockWakeLock.hasActivity) throw new Error('The current activity is no longer available');
    mockWakeLock.tags.delete(tag);
    if (mockWakeLock.tags.size === 0) mockWakeLock.isHeld = false;
  },
}));

beforeEach(() => {
  jest.useFakeTimers();
  AppState.currentState = 'active';
});

afterEach(() => jest.useRealTimers());

describe('wake lock', () => {
  it('is held only while the screen is focused', async () => {
    const { navigationRef } = await renderWithSession(<SimulatorWorkspace />, { prefs: { keepAwake: true } });
    expect(mockWakeLock.isHeld).toBe(true);

    act(() => navigationRef.navigate('Settings'));
    expect(mockWakeLock.isHeld).toBe(false);
  });

  it('is held again after Android recreates the activity', async () => {
    await renderWithSession(<SimulatorWorkspace />, { prefs: { keepAwake: true } });
    Object.assign(mockWakeLock, { isHeld: false, hasActivity: false });
    screen.unmount();

    mockWakeLock.hasActivity = true;
    await renderWithSession(<SimulatorWorkspace />, { prefs: { keepAwake: true } });

    expect(mockWakeLock.isHeld).toBe(true);
  });

  it('is not held when the preference is off', async () => {
    await renderWithSession(<SimulatorWorkspace />, { prefs: { keepAwake: false } });

    expect(mockWakeLock.isHeld).toBe(false);
  });
});
