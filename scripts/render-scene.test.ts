import { createChannelLane } from '@/shared/charts/channels';
import { projectPoint } from '@/shared/charts/plot';
import { buildWaveformScene } from '@/shared/charts/waveform-scene';
import { panelColors, traceColors } from '@/shared/theme';

import { renderScene } from './render-scene';

const SIZE = { width: 300, height: 140 };
const PIXEL_RATIO = 3;
const SQUARE_WAVE = Array.from({ length: 100 }, (_, index) => (index >= 20 && index < 60 ? 30 : 5));

let scene;
let pixels;

function readColor({ x, y }) {
  const offset = 4 * (Math.floor(y * PIXEL_RATIO) * SIZE.width * PIXEL_RATIO + Math.floor(x * PIXEL_RATIO));
  return `#${Buffer.from(pixels.slice(offset, offset + 3))
    .toString('hex')
    .toUpperCase()}`;
}

function readPlotColor(sampleIndex, value) {
  return readColor(projectPoint(scene.plots[0], sampleIndex, value));
}

function readRowColors({ x, y }) {
  return Array.from({ length: 90 }, (_, pixelIndex) => readColor({ x: x + pixelIndex / PIXEL_RATIO, y }));
}

beforeAll(async () => {
  const lanes = [{ ...createChannelLane('pressure', SQUARE_WAVE), limit: 35 }];
  scene = buildWaveformScene({ lanes, timeAxis: { startS: 0, endS: 1, samplesPerSecond: 100 } }, SIZE);
  pixels = (await renderScene(scene, SIZE, PIXEL_RATIO)).readPixels();
});

it('strokes the trace at its values', () => {
  expect([readPlotColor(10, 5), readPlotColor(40, 30)]).toEqual([traceColors.pressure, traceColors.pressure]);
});

it('tints the area under the trace and no other', () => {
  expect([panelColors.background, traceColors.pressure]).not.toContain(readPlotColor(40, 15));
  expect(readPlotColor(80, 15)).toBe(panelColors.background);
});

it('draws the limit with dashes and gaps', () => {
  expect(readRowColors(projectPoint(scene.plots[0], 10, 35))).toEqual(
    expect.arrayContaining([traceColors.limit, panelColors.background]),
  );
});

it('sets the title in the colour of its lane', () => {
  expect(readRowColors(scene.labels[0])).toContain(traceColors.pressure);
});
