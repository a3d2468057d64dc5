import { Points } from '@shopify/react-native-skia';
import { act, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { getAnimatedStyle } from 'react-native-reanimated';

import { PLOT_RIGHT_MARGIN, VALUE_AXIS_WIDTH } from '@/shared/charts/plot';
import { createSession } from '@test/create-session';
import { layOutCharts } from '@test/lay-out-charts';
import { renderWithSession } from '@test/render-session';
import { advanceSeconds, pressButton } from '@test/ui-actions';

import { startController } from '../session/controller';
import { VentilatorTraces } from './VentilatorTraces';

const PLOT_WIDTH = 300;
const HIDDEN = { includeHiddenElements: true };

let stopController;

async function renderTraces(layout, options) {
  const onRender = jest.fn();
  const { session } = await renderWithSession(
    <Profiler id="traces" onRender={onRender}>
      <VentilatorTraces layout={layout} />
    </Profiler>,
    options,
  );
  layOutCharts({ width: VALUE_AXIS_WIDTH + PLOT_WIDTH + PLOT_RIGHT_MARGIN, height: 450 });
  act(() => {
    stopController = startController(session);
  });
  return { session, onRender };
}

function readSweepFraction() {
  return getAnimatedStyle(screen.getByTestId('erase-bar-flow')).transform[0].translateX / PLOT_WIDTH;
}

beforeAll(() => jest.useFakeTimers());

afterEach(() => act(() => stopController()));

describe('the sweep', () => {
  it.each([
    ['slow', 0.35],
    ['normal', 0.7],
    ['fast', 0.4],
  ])('at %s speed is %d of the way across after 7 s', async (sweepSpeed, expected) => {
    await renderTraces('waveforms', { prefs: { sweepSpeed } });

    advanceSeconds(7.2);

    expect(readSweepFraction()).toBeCloseTo(expected, 1);
  });

  it.each([
    ['a skip', (session) => session.advanceTicks(12_345)],
    ['a reload', (session) => session.resetPatient()],
  ])('continues evenly through %s', async (_, changeTime) => {
    const { session } = await renderTraces('waveforms');
    advanceSeconds(3);
    const fractionBefore = readSweepFraction();

    act(() => changeTime(session));
    advanceSeconds(1);

    expect(readSweepFraction() - fractionBefore).toBeCloseTo(0.1, 2);
  });
});

it('does not render while a steady patient advances', async () => {
  const { onRender } = await renderTraces('both');
  onRender.mockClear();

  advanceSeconds(6);

  expect(onRender).not.toHaveBeenCalled();
});

it('summarises each chart for screen readers', async () => {
  await renderTraces('both');

  expect(screen.getByRole('img', { name: /waveforms.*Peak inspiratory pressure 19 cmH₂O/ })).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: /loops.*Exhaled tidal volume 500 mL/ })).toBeOnTheScreen();
});

it('adds a legend with the effort overlay', async () => {
  const { session } = await renderTraces('waveforms', { session: createSession('copd') });
  expect(screen.queryByText(/Alveolar/, HIDDEN)).toBeNull();

  act(() => session.setEffortOverlayVisible(true));

  expect(screen.getByText(/Alveolar/, HIDDEN)).toBeOnTheScreen();
});

describe('the loops', () => {
  it('move their heads between two advances', async () => {
    await renderTraces('loops');
    const readHeads = () => screen.UNSAFE_getAllByType(Points).at(-1).props.points.get();
    advanceSeconds(0.71);
    const [headBefore] = readHeads();

    advanceSeconds(0.06);

    expect(readHeads()[0].y).toBeLessThan(headBefore.y);
  });

  it('hold the last breath as a reference until it is cleared', async () => {
    const { session } = await renderTraces('loops');

    pressButton('Hold as reference');
    act(() => void session.applySettings({ tidalVolumeMl: 300 }));
    act(() => session.advanceTicks(1500));
    expect(Math.max(...session.getState().referenceLoop.volume)).toBeCloseTo(500, 0);

    pressButton('Clear reference');
    expect(session.getState().referenceLoop).toBeNull();
  });
});
