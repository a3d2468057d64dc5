import { panelColors } from '@/shared/theme';

import {
  AXIS_LABEL_GAP,
  buildValueAxis,
  createAxisLabel,
  createRule,
  formatTickValue,
  LAST_LABEL_OVERHANG,
  PLOT_RIGHT_MARGIN,
  projectX,
  VALUE_AXIS_WIDTH,
  type Plot,
} from './plot';
import { getScaleTicks, type Scale } from './scale';
import { mergeScenes, type Label, type Rect, type Scene, type Size } from './scene';

export type LoopAxis = { unit: string; scale: Scale };

export type LoopAxes = { title: string; color: string; xAxis: LoopAxis; yAxis: LoopAxis };

/** Titles, grid and axes, with one plot a loop. */
export type LoopLayout = Scene & { plots: Plot[] };

const TITLE_ROW_HEIGHT = 24;
const TITLE_OFFSET = 14;
const X_AXIS_HEIGHT = 20;
const X_LABEL_OFFSET = 11;
const MAX_HEIGHT_TO_WIDTH_RATIO = 1.45;

/** Sets `loops` side by side, or one above another where that gives squarer plots. */
export function layOutLoops(loops: readonly LoopAxes[], size: Size): LoopLayout {
  const plots = loops.map(({ xAxis, yAxis }, loopIndex): Plot => {
    const cell = computeCell(size, loopIndex, loops.length);
    const width = cell.width - VALUE_AXIS_WIDTH - PLOT_RIGHT_MARGIN;
    const availableHeight = cell.height - TITLE_ROW_HEIGHT - X_AXIS_HEIGHT;
    const height = Math.min(availableHeight, MAX_HEIGHT_TO_WIDTH_RATIO * width);
    return {
      x: cell.x + VALUE_AXIS_WIDTH,
      y: cell.y + TITLE_ROW_HEIGHT + (availableHeight - height) / 2,
      width,
      height,
      xScale: xAxis.scale,
      yScale: yAxis.scale,
    };
  });
  const scenes = loops.flatMap((loop, loopIndex) => {
    const plot = plots[loopIndex]!;
    return [buildHeading(loop, plot), buildHorizontalAxis(loop.xAxis, plot), buildValueAxis(plot)];
  });
  return { ...mergeScenes(scenes), plots };
}

function computeCell({ width, height }: Size, index: number, count: number): Rect {
  return width >= height
    ? { x: (index * width) / count, y: 0, width: width / count, height }
    : { x: 0, y: (index * height) / count, width, height: height / count };
}

function buildHeading({ title, color, yAxis }: LoopAxes, plot: Plot): Scene {
  const y = plot.y - TITLE_OFFSET;
  return {
    shapes: [],
    labels: [
      createAxisLabel(yAxis.unit, { x: plot.x - AXIS_LABEL_GAP, y }, 'right'),
      { x: plot.x, y, align: 'left', spans: [{ text: title, color, variant: 'captionStrong' }] },
    ],
  };
}

function buildHorizontalAxis({ unit, scale }: LoopAxis, plot: Plot): Scene {
  const bottom = plot.y + plot.height;
  const y = bottom + X_LABEL_OFFSET;
  const ticks = getScaleTicks(scale).map((value) => ({ value, x: projectX(plot, value) }));
  return {
    shapes: ticks.map(({ value, x }) =>
      createRule({ x, y: plot.y }, { x, y: bottom }, value === 0 ? panelColors.zeroLine : panelColors.grid),
    ),
    labels: ticks.map(({ value, x }): Label =>
      value === scale.max
        ? createAxisLabel(`${formatTickValue(value)} ${unit}`, { x: x + LAST_LABEL_OVERHANG, y }, 'right')
        : createAxisLabel(formatTickValue(value), { x, y }, 'center'),
    ),
  };
}
