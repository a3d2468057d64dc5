import { act, fireEvent, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { AppState, Text } from 'react-native';

import { layOutCharts } from '@test/lay-out-charts';
import { measureTicksInOneSecond } from '@test/measure-ticks';
import { renderWithSession } from '@test/render-session';
import { pressButton, setWindowSize } from '@test/ui-actions';

import { ADVANCE_INTERVAL_MS } from '../session/controller';
import { SimulatorWorkspace } from './SimulatorWorkspace';

const mockOnTracesRender = jest.fn();

jest.mock('../traces/VentilatorTraces', () => {
  const React = jest.requireActual('react');
  const { VentilatorTraces } = jest.requireActual('../traces/VentilatorTraces');
  return {
    VentilatorTraces: (props) => (
      <React.Profiler id={props.layout} onRender={mockOnTracesRender}>
        <VentilatorTraces {...props} />
      </React.Profiler>
    ),
  };
});

function getTracesLayout() {
  return mockOnTracesRender.mock.lastCall[0];
}

beforeEach(() => {
  jest.useFakeTimers();
  AppState.currentState = 'active';
  setWindowSize(390, 844);
});

afterEach(() => jest.useRealTimers());

describe('render count', () => {
  it('is zero over 100 advances at steady state', async () => {
    const onRender = jest.fn();
    const { session } = await renderWithSession(
      <Profiler id="workspace" onRender={onRender}>
        <SimulatorWorkspace />
      </Profiler>,
    );
    layOutCharts();
    expect(measureTicksInOneSecond(session)).toBe(100);
    onRender.mockClear();

    for (let count = 0; count < 100; count += 1) act(() => jest.advanceTimersByTime(ADVANCE_INTERVAL_MS));

    expect(onRender).not.toHaveBeenCalled();
  });

  it('is zero for the traces during a slider drag', async () => {
    await renderWithSession(<SimulatorWorkspace />);
    layOutCharts();
    mockOnTracesRender.mockClear();

    for (let position = 20; position <= 36; position += 1) {
      const slider = screen.getByTestId('setting-slider', { includeHiddenElements: true });
      act(() => slider.props.onRNCSliderValueChange({ nativeEvent: { value: position } }));
      act(() => jest.advanceTimersByTime(ADVANCE_INTERVAL_MS));
    }

    expect(screen.getByText('Tidal volume 400 mL')).toBeOnTheScreen();
    expect(mockOnTracesRender).not.toHaveBeenCalled();
  });
});

it('hides the settings while frozen and keeps the selected one', async () => {
  await renderWithSession(<SimulatorWorkspace />);
  fireEvent.press(screen.getByRole('tab', { name: /^Rate/ }));

  pressButton('Freeze');
  expect(screen.queryByRole('tab', { name: /^Rate/ })).toBeNull();

  pressButton('Unfreeze');
  expect(screen.getByRole('tab', { name: /^Rate/ })).toBeSelected();
});

it('keeps running, with the same setting selected, after a rotation', async () => {
  const { session } = await renderWithSession(<SimulatorWorkspace />);
  fireEvent.press(screen.getByRole('tab', { name: /^Rate/ }));

  setWindowSize(844, 390);

  expect(screen.getByRole('tab', { name: /^Rate/ })).toBeSelected();
  expect(measureTicksInOneSecond(session)).toBe(100);
});

it('shows waveforms with loops, and a row for each setting, on a tablet', async () => {
  setWindowSize(820, 1180);
  await renderWithSession(<SimulatorWorkspace />);
  layOutCharts();

  expect(getTracesLayout()).toBe('both');
  expect(screen.getAllByRole('adjustable')).toHaveLength(6);
});

it('keeps the settings in view while Tools is open on a tablet', async () => {
  setWindowSize(820, 1180);
  await renderWithSession(<SimulatorWorkspace />);

  pressButton('Tools');

  expect(screen.getByRole('button', { name: 'Blood gas' })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'VCV' })).toBeOnTheScreen();
});

it('selects a panel tab from the rail of a short phone', async () => {
  setWindowSize(360, 640);
  const { session } = await renderWithSession(<SimulatorWorkspace />);
  act(() => session.setPanelTab('trends'));
  layOutCharts();

  fireEvent.press(screen.getByRole('tab', { name: 'Waves' }));

  expect(session.getState().panelTab).toBe('waveforms');
});

it('uncovers the alarm banner of a short phone when an alarm starts', async () => {
  setWindowSize(360, 640);
  const { session } = await renderWithSession(<SimulatorWorkspace />);
  expect(screen.getByText(/^Try it/)).toBeOnTheScreen();

  act(() => {
    session.startComplication('disconnection');
    session.advanceTicks(100);
  });

  expect(screen.queryByText(/^Try it/)).toBeNull();
});

it('stores the dismissal of the first-visit tip', async () => {
  const { store } = await renderWithSession(<SimulatorWorkspace />);

  await act(async () => pressButton('Dismiss tip'));

  expect(screen.queryByText(/^Try it/)).toBeNull();
  expect(await store.getPrefs()).toMatchObject({ isSimulatorTipDismissed: true });
});

describe('tutorial variant', () => {
  beforeEach(() => renderWithSession(<SimulatorWorkspace variant="tutorial" stepCard={<Text>Step 1</Text>} />));

  it('shows the step card, without panel tabs or the tip', () => {
    expect(screen.getByText('Step 1')).toBeOnTheScreen();
    expect(screen.queryByRole('tab', { name: 'Loops' })).toBeNull();
    expect(screen.queryByText(/^Try it/)).toBeNull();
  });

  it('shows the loops from the toolbar, in the bedside view too', () => {
    pressButton('Swap view');
    pressButton('Loops');
    layOutCharts();

    expect(getTracesLayout()).toBe('loops');
  });
});
