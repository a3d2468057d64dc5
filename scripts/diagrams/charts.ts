import type { MetricKey } from '@/engine';
import {
  BREATH_LOOPS,
  createBreathLoops,
  createReferenceBreath,
  mapBreathChannels,
} from '@/shared/charts/breath-loops';
import { createChannelLane, createReferenceSeries, OVERLAY_STYLES, type LaneChannel } from '@/shared/charts/channels';
import { buildLaneShapes, type Lane } from '@/shared/charts/lane';
import { buildLoopScene, buildLoopShapes } from '@/shared/charts/loop-scene';
import { projectPoint } from '@/shared/charts/plot';
import { computeExtent, fitSteppedScale } from '@/shared/charts/scale';
import type { Point, Rect, Scene, Shape } from '@/shared/charts/scene';
import { TIME_AXIS_HEIGHT } from '@/shared/charts/time-axis';
import { buildWaveformScene } from '@/shared/charts/waveform-scene';
import { METRICS } from '@/shared/format';

import type { CalloutAnchor, DiagramDefinition } from './definition';
import { recordRun, type Recording, type TimeWindow } from './recording';

/** A point on a trace, and the plot that the trace belongs to. */
export type AnchorPoint = { point: Point; plot: Rect };

export type Chart = {
  scene: Scene;
  height: number;
  anchorPoints: AnchorPoint[];
  /** The chart's most recognisable trace, without axes, stretched to fill `rect`. */
  buildThumbnailShapes: (rect: Rect) => Shape[];
};

type Recordings = { run: Recording; reference?: Recording };

/** By the number of lanes. */
const LANE_HEIGHTS = [0, 140, 100, 84];
const LOOP_HEIGHT = 220;
/** Shows the baseline and any trigger dip before the first breath. */
const LEAD_IN_S = 0.7;
const TREND_SCALE_STEP = 10;

export function buildChart(definition: DiagramDefinition, width: number): Chart {
  const { kind, run, reference, durationS } = definition;
  const startS = kind === 'waveforms' ? -LEAD_IN_S : 0;
  const timeWindow = { startS, endS: durationS, isTrend: kind === 'trend' };
  const recordings = { run: recordRun(run, timeWindow), reference: reference && recordRun(reference, timeWindow) };
  return definition.kind === 'loop'
    ? buildLoopChart(definition, recordings, width)
    : buildTimeChart(definition, recordings, timeWindow, width);
}

function buildTimeChart(
  definition: Exclude<DiagramDefinition, { kind: 'loop' }>,
  recordings: Recordings,
  { startS, endS }: TimeWindow,
  width: number,
): Chart {
  const { signals, scales, alarmLimits, thumbnailSignal = signals[0] } = definition;
  const defaultLanes =
    definition.kind === 'trend'
      ? definition.signals.map((metric) => createTrendLane(metric, recordings.run))
      : definition.signals.map((channel) => createSampleLane(channel, recordings));
  const lanes = defaultLanes.map((lane, index): Lane => {
    const signal = signals[index]!;
    return { ...lane, scale: scales?.[signal] ?? lane.scale, limit: alarmLimits?.[signal] };
  });
  const height = lanes.length * LANE_HEIGHTS[lanes.length]! + TIME_AXIS_HEIGHT;
  const timeAxis = { startS, endS, samplesPerSecond: recordings.run.samplesPerSecond };
  const { plots, ...scene } = buildWaveformScene({ lanes, timeAxis }, { width, height });
  const findLaneIndex = (signal: unknown): number => signals.findIndex((laneSignal) => laneSignal === signal);

  return {
    scene,
    height,
    anchorPoints: definition.anchors.map((anchor) => {
      const [signal] = anchor;
      const { recording, index } = resolveAnchor(anchor, recordings);
      const plot = plots[findLaneIndex(signal)]!;
      return { plot, point: projectPoint(plot, index, recording.readSignal(signal)[index]!) };
    }),
    buildThumbnailShapes: (rect) => {
      const lane = lanes[findLaneIndex(thumbnailSignal)]!;
      const series = lane.series[0]!;
      const extent = computeExtent(series.values);
      const yScale = definition.kind === 'trend' ? extent : { min: Math.min(0, extent.min), max: extent.max };
      return buildLaneShapes({ ...lane, series: [series] }, { ...rect, xScale: plots[0]!.xScale, yScale });
    },
  };
}

function createSampleLane(channel: LaneChannel | 'effort', { run, reference }: Recordings): Lane {
  const values = run.readSignal(channel);
  if (channel !== 'effort') {
    return createChannelLane(channel, values, reference ? [createReferenceSeries(reference.readSignal(channel))] : []);
  }
  const { color, variant } = OVERLAY_STYLES.effort;
  return { ...createChannelLane('pressure', values), title: 'Effort', color, series: [{ values, color, variant }] };
}

function createTrendLane(metric: MetricKey, recording: Recording): Lane {
  const { label, unit, color, precision } = METRICS[metric];
  const values = recording.readSignal(metric);
  const scale = fitSteppedScale(computeExtent(values), TREND_SCALE_STEP);
  return { title: label, unit, color, precision, scale, series: [{ values, color, variant: 'line' }] };
}

function buildLoopChart(
  definition: Extract<DiagramDefinition, { kind: 'loop' }>,
  recordings: Recordings,
  width: number,
): Chart {
  const { run, reference } = recordings;
  const loopIndex = BREATH_LOOPS.findIndex(({ xChannel }) => xChannel === definition.xChannel);
  const { xChannel, yChannel } = BREATH_LOOPS[loopIndex]!;
  const defaultLoop = createBreathLoops([
    { samples: mapBreathChannels(run.readSignal), variant: 'filled' },
    ...(reference ? [createReferenceBreath(mapBreathChannels(reference.readSignal))] : []),
  ])[loopIndex]!;
  const { yAxis } = defaultLoop;
  const loop = { ...defaultLoop, yAxis: { ...yAxis, scale: definition.scales?.[yChannel] ?? yAxis.scale } };
  const { plots, ...scene } = buildLoopScene([loop], { width, height: LOOP_HEIGHT });
  const plot = plots[0]!;

  return {
    scene,
    height: LOOP_HEIGHT,
    anchorPoints: definition.anchors.map((anchor) => {
      const { recording, index } = resolveAnchor(anchor, recordings);
      const { readSignal } = recording;
      return { plot, point: projectPoint(plot, readSignal(xChannel)[index]!, readSignal(yChannel)[index]!) };
    }),
    buildThumbnailShapes: (rect) => {
      const xScale = computeExtent(...loop.series.map(({ xValues }) => xValues));
      const yScale = computeExtent(...loop.series.map(({ yValues }) => yValues));
      return buildLoopShapes([loop], { shapes: [], plots: [{ ...rect, xScale, yScale }] });
    },
  };
}

function resolveAnchor(
  [signal, locate, runName]: CalloutAnchor,
  recordings: Recordings,
): { recording: Recording; index: number } {
  const recording = recordings[runName ?? 'run']!;
  const values = recording.readSignal(signal);
  const index = locate(recording, values);
  if (values[index] === undefined) {
    throw new RangeError(`Anchor index ${index} is outside the ${values.length} samples of signal ${signal}`);
  }
  return { recording, index };
}
