import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { measureTicksInOneSecond } from '@test/measure-ticks';
import { renderWithSession } from '@test/render-session';
import { pressButton, setWindowSize } from '@test/ui-actions';

import { SimulatorWorkspace } from '../components/SimulatorWorkspace';

function setAppState(appState) {
  AppState.currentState = appState;
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(appState)));
}

beforeEach(() => {
  jest.useFakeTimers();
  AppState.currentState = 'active';
  AppState.addEventListener.mockClear();
  setWindowSize(390, 844);
});

afterEach(() => jest.useRealTimers());

describe('simulated time', () => {
  it.each(['background', 'inactive'])('stops in the %s app state and resumes without a jump', async (appState) => {
    const { session } = await renderWithSession(<SimulatorWorkspace />);

    setAppState(appState);
    expect(measureTicksInOneSecond(session)).toBe(0);

    setAppState('active');
    expect(measureTicksInOneSecond(session)).toBe(100);
  });

  it('stops on blur and resumes without a jump', async () => {
    const { session, navigationRef } = await renderWithSession(<SimulatorWorkspace />);

    act(() => navigationRef.navigate('Settings'));
    expect(measureTicksInOneSecond(session)).toBe(0);

    act(() => navigationRef.goBack());
    expect(measureTicksInOneSecond(session)).toBe(100);
  });

  it('stops while frozen and resumes without a jump', async () => {
    const { session } = await renderWithSession(<SimulatorWorkspace />);

    pressButton('Freeze');
    expect(measureTicksInOneSecond(session)).toBe(0);

    pressButton('Unfreeze');
    expect(measureTicksInOneSecond(session)).toBe(100);
  });

  it('stops while isPaused', async () => {
    const { session } = await renderWithSession(<SimulatorWorkspace isPaused />);

    expect(measureTicksInOneSecond(session)).toBe(0);
  });
});
