import { traceColors } from '@/shared/theme';

import { createChannelLane } from './channels';
import { estimateTextWidth } from './label-scale';
import { buildColumnReadings } from './legend';
import { layOutWaveforms } from './waveform-layout';

const TIME_AXIS = { startS: 0, endS: 10, samplesPerSecond: 1 };
const LANE = { ...createChannelLane('volume', [0, 420, 0]), title: 'VTe' };
/** The panel of a 360 pt phone. */
const WIDTH = 344;
const SCREEN_PADDING = 8;

function layOutLanes(laneCount, height, options, lane = LANE) {
  return layOutWaveforms(Array(laneCount).fill(lane), TIME_AXIS, { width: WIDTH, height }, options);
}

describe('labelScale', () => {
  it.each([
    [0.85, 1],
    [1.3, 1.3],
    [2, 1.3],
  ])('at a font scale of %d is %d where the labels fit', (fontScale, expected) => {
    expect(layOutLanes(3, 200, { fontScale }).labelScale).toBe(expected);
  });

  it('stays at 1 in lanes that are already short', () => {
    expect(layOutLanes(3, 120, { fontScale: 1.3 }).labelScale).toBe(1);
  });

  it('stops where a long title fills the width', () => {
    const markSets = Array(3).fill({ name: 'Treatment', symbol: 'cross', color: traceColors.effort, indexes: [] });

    const { labels, labelScale, labelsRight } = layOutLanes(1, 200, { fontScale: 1.3 }, { ...LANE, markSets });

    expect(labels[0].x + estimateTextWidth(labels[0].spans) * labelScale).toBeCloseTo(labelsRight);
  });
});

it.each(['titleRow', 'column'])('keeps a plot with %s readings out of both back gesture zones', (readingsPosition) => {
  const { x, width } = layOutLanes(3, 200, { readingsPosition }).plots[0];

  expect(SCREEN_PADDING + Math.min(x, WIDTH - x - width)).toBeGreaterThanOrEqual(40);
});

describe('with a column of readings', () => {
  it('gives the height of the titles to the plots of a short chart', () => {
    expect(layOutLanes(5, 155, { readingsPosition: 'column' }).plots[0].height).toBeGreaterThan(20);
  });

  it('names each reading, clear of the marker at the last sample', () => {
    const layout = layOutLanes(5, 155, { readingsPosition: 'column' });

    const [{ x, spans }] = buildColumnReadings([LANE], layout, 1);

    expect(spans.map(({ text }) => text.trim())).toEqual(['VTe', '420']);
    expect(x - estimateTextWidth(spans)).toBeGreaterThan(layout.plots[0].x + layout.plots[0].width + 5);
  });
});
