import { getChannelFormat } from '@/shared/charts/channels';
import { projectY } from '@/shared/charts/plot';
import { panelColors, traceColors } from '@/shared/theme';
import { createSession } from '@test/create-session';

import { createLaneTemplate } from '../lane-templates';
import { SWEEP_DURATIONS_S } from '../sweep-durations';
import { buildSweepShapes, layOutSweep, omitErasedMarks, wrapLane } from './sweep';

const OPTIONS = { co2Unit: 'mmHg', highPressureLimitCmH2O: 40, hasEffortOverlay: false, hasEffortMarks: true };

function drawSweep(session, channel, endS) {
  const templates = [createLaneTemplate(channel, getChannelFormat(channel).fitScale({ min: 0, max: 30 }), OPTIONS)];
  const layout = layOutSweep(templates, { startS: 0, endS, samplesPerSecond: 100 }, { width: 240, height: 100 }, 1);
  return { plot: layout.plots[0], shapes: buildSweepShapes(templates, layout, session.getState(), 0) };
}

it.each([
  [0, [NaN, 2, 3, 4], 3],
  [1, [4, NaN, 2, 3], 0],
  [3, [2, 3, 4, NaN], 2],
])('puts the newest sample and its mark just before a seam at %d', (seamIndex, expectedValues, expectedMarkIndex) => {
  const lane = { series: [{ values: [1, 2, 3, 4] }], markSets: [{ indexes: [3] }] };

  const { series, markSets } = wrapLane(lane, 4, seamIndex);

  expect([...series[0].values]).toEqual(expectedValues);
  expect(markSets[0].indexes).toEqual([expectedMarkIndex]);
});

it('omits the oldest and the newest marks, which lie within the erase bar', () => {
  const lane = { markSets: [{ indexes: [5, 30, 970, 995] }] };

  expect(omitErasedMarks(lane, 1000).markSets[0].indexes).toEqual([30, 970]);
});

it.each(Object.values(SWEEP_DURATIONS_S))('draws every R wave of half a %d s sweep at one height', (durationS) => {
  const session = createSession('child-bronchiolitis');
  const { plot, shapes } = drawSweep(session, 'ecg', durationS);

  const { points } = shapes.find(({ color }) => color === traceColors.ecg);
  const peakYs = points.map(({ y }) => y).filter((y) => y < projectY(plot, 0.8));
  const expectedBeatCount = (session.getState().snapshot.readouts.hr / 60) * (durationS / 2);
  expect(Math.abs(peakYs.length - expectedBeatCount)).toBeLessThanOrEqual(1);
  expect(Math.max(...peakYs) - Math.min(...peakYs)).toBeLessThan(0.1);
});

it('marks the triggered breaths and the missed efforts of an over-supported COPD patient', () => {
  const { shapes } = drawSweep(createSession('copd', { mode: 'PSV', pressureSupportCmH2O: 20 }), 'pressure', 20);

  const triangleCount = shapes.filter(({ color }) => color === traceColors.effort).length;
  const crossCount = shapes.filter(({ color }) => color === panelColors.text).length / 2;
  expect([triangleCount, crossCount]).toEqual([3, 3]);
});
