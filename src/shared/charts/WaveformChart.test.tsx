import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { layOutCharts } from '@test/lay-out-charts';
import { renderWithProviders } from '@test/render';

import { createChannelLane, createReferenceSeries } from './channels';
import { VALUE_AXIS_WIDTH } from './plot';
import { CURSOR_RIGHT_MARGIN } from './waveform-layout';
import { WaveformChart } from './WaveformChart';

const SAMPLE_SPACING = 50;
const LANES = [
  createChannelLane('pressure', [5, 10, 15, 20], [{ ...createReferenceSeries([6, 12, NaN, 24]), name: 'B' }]),
];

function ChartWithCursor() {
  const [index, setIndex] = useState(0);
  return (
    <WaveformChart
      lanes={LANES}
      timeAxis={{ startS: 0, endS: 4, samplesPerSecond: 1 }}
      summary="Pressure rises"
      cursor={{ index, onChange: setIndex, step: 2, timeText: `${index} s`, readingsPosition: 'titleRow' }}
    />
  );
}

async function fireGesture(testId, sampleIndexes) {
  const events = sampleIndexes.map((index) => ({ state: State.ACTIVE, x: VALUE_AXIS_WIDTH + index * SAMPLE_SPACING }));
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
}

function fireAction(actionName) {
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent: { actionName } });
}

function expectCursorText(text) {
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text });
}

beforeEach(async () => {
  await renderWithProviders(<ChartWithCursor />);
  layOutCharts({ width: VALUE_AXIS_WIDTH + 4 * SAMPLE_SPACING + CURSOR_RIGHT_MARGIN, height: 150 });
});

it('has a text summary', () => {
  expect(screen.getByRole('img', { name: 'Pressure rises' })).toBeOnTheScreen();
});

it('reads every series where a drag ends', async () => {
  await fireGesture('cursor-pan', [3, 2, 1]);

  expectCursorText('1 s: Pressure 10.0 cmH₂O, B 12.0 cmH₂O');
  expect(screen.getByText('12.0', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('stops a drag at the last sample', async () => {
  await fireGesture('cursor-pan', [1, 2, 9]);

  expectCursorText(/^3 s/);
});

it('moves to a tap, and shows no value in a gap', async () => {
  await fireGesture('cursor-tap', [2]);

  expectCursorText('2 s: Pressure 15.0 cmH₂O, B –');
});

it('moves by screen-reader increments within the samples', () => {
  fireAction('increment');
  fireAction('increment');
  expectCursorText(/^3 s/);

  fireAction('decrement');
  expectCursorText(/^1 s/);
});
