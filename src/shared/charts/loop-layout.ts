import { panelColors } from '@/shared/theme';

import { estimateTextWidth, limitLabelScale } from './label-scale';
import {
  AXIS_LABEL_GAP,
  buildValueAxis,
  computeValueAxisWidth,
  createAxisLabel,
  createRule,
  formatTickValue,
  LAST_LABEL_OVERHANG,
  PLOT_RIGHT_MARGIN,
  projectX,
  type Plot,
} from './plot';
import { getScaleTicks, type Scale } from './scale';
import { mergeScenes, type Label, type Rect, type Scene, type Size } from './scene';

export type LoopAxis = { unit: string; scale: Scale };

export type LoopAxes = { title: string; color: string; xAxis: LoopAxis; yAxis: LoopAxis };

/** Titles, grid and axes, with one plot a loop. The labels are spaced for the font scale `labelScale`. */
export type LoopLayout = Scene & { plots: Plot[]; labelScale: number };

const TITLE_ROW_HEIGHT = 24;
const TITLE_OFFSET = 14;
const X_AXIS_HEIGHT = 20;
const X_LABEL_OFFSET = 11;
const MIN_X_LABEL_GAP = 9;
const MAX_HEIGHT_TO_WIDTH_RATIO = 1.45;

/** At a label scale of 1: the width of "Pressure–volume", and the height of the smallest legible loop with its labels. */
const TITLE_WIDTH = 102;
const MIN_CELL_HEIGHT = 96;

/** Sets `loops` side by side, or one above another where that gives squarer plots. */
export function layOutLoops(loops: readonly LoopAxes[], size: Size, fontScale: number): LoopLayout {
  const axisWidth = computeValueAxisWidth(fontScale);
  const { width: cellWidth, height: cellHeight } = computeCell(size, 0, loops.length);
  const labelScale = limitLabelScale(fontScale, (cellWidth - axisWidth) / TITLE_WIDTH, cellHeight / MIN_CELL_HEIGHT);
  const plots = loops.map(({ xAxis, yAxis }, loopIndex): Plot => {
    const cell = computeCell(size, loopIndex, loops.length);
    const width = cell.width - axisWidth - PLOT_RIGHT_MARGIN;
    const availableHeight = cell.height - (TITLE_ROW_HEIGHT + X_AXIS_HEIGHT) * labelScale;
    const height = Math.min(availableHeight, MAX_HEIGHT_TO_WIDTH_RATIO * width);
    return {
      x: cell.x + axisWidth,
      y: cell.y + TITLE_ROW_HEIGHT * labelScale + (availableHeight - height) / 2,
      width,
      height,
      xScale: xAxis.scale,
      yScale: yAxis.scale,
    };
  });
  const scenes = loops.flatMap((loop, loopIndex) => {
    const plot = plots[loopIndex]!;
    return [
      buildHeading(loop, plot, labelScale),
      buildHorizontalAxis(loop.xAxis, plot, labelScale),
      buildValueAxis(plot, labelScale),
    ];
  });
  return { ...mergeScenes(scenes), plots, labelScale };
}

function computeCell({ width, height }: Size, index: number, count: number): Rect {
  return width >= height
    ? { x: (index * width) / count, y: 0, width: width / count, height }
    : { x: 0, y: (index * height) / count, width, height: height / count };
}

function buildHeading({ title, color, yAxis }: LoopAxes, plot: Plot, labelScale: number): Scene {
  const y = plot.y - TITLE_OFFSET * labelScale;
  return {
    shapes: [],
    labels: [
      createAxisLabel(yAxis.unit, { x: plot.x - AXIS_LABEL_GAP, y }, 'right'),
      { x: plot.x, y, align: 'left', spans: [{ text: title, color, variant: 'captionStrong' }] },
    ],
  };
}

function buildHorizontalAxis({ unit, scale }: LoopAxis, plot: Plot, labelScale: number): Scene {
  const bottom = plot.y + plot.height;
  const y = bottom + X_LABEL_OFFSET * labelScale;
  const ticks = getScaleTicks(scale).map((value) => ({ value, x: projectX(plot, value) }));
  const lastX = plot.x + plot.width + LAST_LABEL_OVERHANG;
  const lastLabel = createAxisLabel(`${formatTickValue(scale.max)} ${unit}`, { x: lastX, y }, 'right');
  const isClearOfLastLabel = ({ x, spans }: Label): boolean =>
    lastX - x >= (estimateTextWidth(spans) / 2 + MIN_X_LABEL_GAP + estimateTextWidth(lastLabel.spans)) * labelScale;
  const tickLabels = ticks.map(({ value, x }) => createAxisLabel(formatTickValue(value), { x, y }, 'center'));
  return {
    shapes: ticks.map(({ value, x }) =>
      createRule({ x, y: plot.y }, { x, y: bottom }, value === 0 ? panelColors.zeroLine : panelColors.grid),
    ),
    labels: [lastLabel, ...tickLabels.filter(isClearOfLastLabel)],
  };
}
