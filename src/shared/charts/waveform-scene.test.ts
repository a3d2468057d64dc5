import { traceColors } from '@/shared/theme';

import { createChannelLane, createReferenceSeries } from './channels';
import { projectY } from './plot';
import { buildWaveformScene } from './waveform-scene';

const TIME_AXIS = { startS: 0, endS: 10, samplesPerSecond: 1 };
const PRESSURE_LANE = createChannelLane('pressure', [5, 35, 5]);
const FLOW_LANE = createChannelLane('flow', [30, -50, 0]);

function buildScene(lanes, { timeAxis = TIME_AXIS, height = 250 } = {}) {
  const scene = buildWaveformScene({ lanes, timeAxis }, { width: 374, height });
  const texts = scene.labels.map(({ spans }) =>
    spans
      .map(({ text }) => text)
      .join('')
      .replace(/\s+/g, ' ')
      .trim(),
  );
  return { ...scene, texts };
}

it.each([130, 250, 900])('stacks equal plots within a height of %d', (height) => {
  const [first, second, third] = buildScene([PRESSURE_LANE, FLOW_LANE, PRESSURE_LANE], { height }).plots;

  expect(first.height).toBeGreaterThan(20);
  expect(third.height).toBe(first.height);
  expect(second.y).toBeGreaterThan(first.y + first.height);
  expect(third.y + third.height).toBeLessThan(height);
});

it.each([
  [0, 10, ['0', '2', '4', '6', '8', '10 s']],
  [0, 5, ['0', '1', '2', '3', '4', '5 s']],
  [-20, 0, ['−20', '−15', '−10', '−5', '0 s']],
  [-600, 0, ['−10', '−8', '−6', '−4', '−2', '0 min']],
])('labels a time axis from %d to %d s', (startS, endS, expected) => {
  const { texts } = buildScene([PRESSURE_LANE], { timeAxis: { ...TIME_AXIS, startS, endS } });

  expect(texts.slice(-expected.length)).toEqual(expected);
});

it('omits the middle value label of a short lane', () => {
  expect(buildScene([PRESSURE_LANE], { height: 100 }).texts).toContain('20');
  expect(buildScene([PRESSURE_LANE], { height: 52 }).texts).not.toContain('20');
});

it('draws a dashed limit at its value', () => {
  const { shapes, plots } = buildScene([{ ...PRESSURE_LANE, limit: 30 }]);

  const y = projectY(plots[0], 30);
  expect(shapes.find(({ color }) => color === traceColors.limit)).toMatchObject({
    isDashed: true,
    points: [{ y }, { y }],
  });
});

it('omits a limit beyond the scale', () => {
  const { shapes } = buildScene([{ ...PRESSURE_LANE, limit: 50 }]);

  expect(shapes.map(({ color }) => color)).not.toContain(traceColors.limit);
});

it('scales a lane to its reference series and names that series', () => {
  const { plots, texts } = buildScene([
    createChannelLane('pressure', [5, 15], [{ ...createReferenceSeries([5, 55]), name: 'B' }]),
  ]);

  expect(plots[0].yScale.max).toBe(60);
  expect(texts).toContain('- - B');
});

it('draws marks between their lane and the next, whose title carries their key', () => {
  const markSets = [{ name: 'Triggered', symbol: 'triangle', color: traceColors.effort, indexes: [1] }];
  const { shapes, plots, texts } = buildScene([{ ...PRESSURE_LANE, markSets }, FLOW_LANE]);

  const markYs = shapes.find(({ color }) => color === traceColors.effort).points.map(({ y }) => y);
  expect(Math.min(...markYs)).toBeGreaterThan(plots[0].y + plots[0].height);
  expect(Math.max(...markYs)).toBeLessThan(plots[1].y);
  expect(texts).toContain('Flow L/min ▲ Triggered');
});
