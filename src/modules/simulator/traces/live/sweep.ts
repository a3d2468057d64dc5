import type { LaneChannel } from '@/shared/charts/channels';
import type { Lane } from '@/shared/charts/lane';
import type { Shape, Size } from '@/shared/charts/scene';
import type { TimeAxis } from '@/shared/charts/time-axis';
import { layOutWaveforms, type WaveformLayout } from '@/shared/charts/waveform-layout';
import { buildWaveformShapes } from '@/shared/charts/waveform-scene';

import { readLane, type LaneTemplate, type TraceSource } from '../lane-templates';
import { MAX_LAG_TICKS, TARGET_LAG_TICKS } from './display-clock';

const CARDIAC_CHANNELS: readonly LaneChannel[] = ['ecg', 'arterial', 'pleth'];

const CARDIAC_SPEED_FACTOR = 2;

/** Each plot's x scale spans the samples of one sweep of its lane. */
export function layOutSweep(
  templates: readonly LaneTemplate[],
  timeAxis: TimeAxis,
  size: Size,
  fontScale: number,
): WaveformLayout {
  const layout = layOutWaveforms(templates, timeAxis, size, { fontScale });
  const plots = layout.plots.map((plot, laneIndex) =>
    CARDIAC_CHANNELS.includes(templates[laneIndex]!.channel)
      ? { ...plot, xScale: { min: 0, max: plot.xScale.max / CARDIAC_SPEED_FACTOR } }
      : plot,
  );
  return { ...layout, plots };
}

/** The erase bar would cut a mark into fragments, so it ends above the mark row, and marks in its span are omitted. */
export function omitErasedMarks(lane: Lane, sampleCount: number): Lane {
  const isDisplayed = (index: number): boolean =>
    index >= MAX_LAG_TICKS - TARGET_LAG_TICKS && index < sampleCount - TARGET_LAG_TICKS;
  return {
    ...lane,
    markSets: lane.markSets?.map((markSet) => ({ ...markSet, indexes: markSet.indexes.filter(isDisplayed) })),
  };
}

/** Rotates a time-ordered `lane` so that its newest sample lies just before `seamIndex`, where a gap follows. */
export function wrapLane(lane: Lane, sampleCount: number, seamIndex: number): Lane {
  return {
    ...lane,
    series: lane.series.map((series) => {
      const repeated = new Float32Array(2 * sampleCount);
      repeated.set(series.values);
      repeated.set(series.values, sampleCount);
      const values = repeated.subarray(sampleCount - seamIndex, 2 * sampleCount - seamIndex);
      values[seamIndex] = NaN;
      return { ...series, values };
    }),
    markSets: lane.markSets?.map((markSet) => ({
      ...markSet,
      indexes: markSet.indexes.map((index) => (index + seamIndex) % sampleCount),
    })),
  };
}

export function buildSweepShapes(
  templates: readonly LaneTemplate[],
  layout: WaveformLayout,
  source: TraceSource,
  playedTicks: number,
): Shape[] {
  const lanes = templates.map((template, laneIndex) => {
    const sampleCount = layout.plots[laneIndex]!.xScale.max;
    const lane = omitErasedMarks(readLane(template, source, sampleCount), sampleCount);
    return wrapLane(lane, sampleCount, playedTicks % sampleCount);
  });
  return buildWaveformShapes(lanes, layout);
}
