import { buildLaneShapes, type Lane } from './lane';
import { buildLegendLabels } from './legend';
import type { Plot } from './plot';
import type { Scene, Shape, Size } from './scene';
import type { TimeAxis } from './time-axis';
import { layOutWaveforms, type WaveformLayout } from './waveform-layout';

export type Waveforms = { lanes: readonly Lane[]; timeAxis: TimeAxis };

/** The grid of `layout` with the traces of `lanes` above it. */
export function buildWaveformShapes(lanes: readonly Lane[], layout: WaveformLayout): Shape[] {
  return [...layout.shapes, ...lanes.flatMap((lane, laneIndex) => buildLaneShapes(lane, layout.plots[laneIndex]!))];
}

/** The whole chart, with one plot a lane. A plot's x values are sample indexes. */
export function buildWaveformScene({ lanes, timeAxis }: Waveforms, size: Size): Scene & { plots: Plot[] } {
  const layout = layOutWaveforms(lanes, timeAxis, size);
  return {
    shapes: buildWaveformShapes(lanes, layout),
    labels: [...layout.labels, ...buildLegendLabels(lanes, layout)],
    plots: layout.plots,
  };
}
