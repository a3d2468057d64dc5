import { panelColors, type TextVariant } from '@/shared/theme';

import type { Lane, SeriesStyle } from './lane';
import { createMarkKeySpans, MARK_ROW_HEIGHT } from './marks';
import { buildValueAxis, PLOT_RIGHT_MARGIN, VALUE_AXIS_WIDTH, type Plot } from './plot';
import { mergeScenes, type Scene, type Size, type TextSpan } from './scene';
import { buildTimeAxis, countAxisSamples, TIME_AXIS_HEIGHT, type TimeAxis } from './time-axis';

type TitleStyle = {
  titleRowHeight: number;
  /** From the centre of a title to the top of its plot. */
  titleOffset: number;
  titleVariant: TextVariant;
  unitVariant: TextVariant;
};

/** Titles, grid and axes, with one plot a lane. A plot's x values are sample indexes. */
export type WaveformLayout = Scene & TitleStyle & { plots: Plot[] };

const REGULAR_TITLE: TitleStyle = {
  titleRowHeight: 20,
  titleOffset: 9,
  titleVariant: 'captionStrong',
  unitVariant: 'caption',
};

const COMPACT_TITLE: TitleStyle = { titleRowHeight: 14, titleOffset: 7, titleVariant: 'axis', unitVariant: 'axis' };

const MIN_REGULAR_LANE_HEIGHT = 58;

const MIN_PLOT_SIZE = 1;

/** Stacks `lanes` with plots of equal height. */
export function layOutWaveforms(lanes: readonly Lane<SeriesStyle>[], timeAxis: TimeAxis, size: Size): WaveformLayout {
  const markRowsHeight = lanes.reduce((sum, lane) => sum + getMarkRowHeight(lane), 0);
  const bottomMargin = timeAxis.isHidden ? MARK_ROW_HEIGHT : TIME_AXIS_HEIGHT;
  const laneHeight = (size.height - markRowsHeight - bottomMargin) / lanes.length;
  const titleStyle = laneHeight >= MIN_REGULAR_LANE_HEIGHT ? REGULAR_TITLE : COMPACT_TITLE;
  const width = Math.max(MIN_PLOT_SIZE, size.width - VALUE_AXIS_WIDTH - PLOT_RIGHT_MARGIN);
  const height = Math.max(MIN_PLOT_SIZE, laneHeight - titleStyle.titleRowHeight);
  const xScale = { min: 0, max: countAxisSamples(timeAxis) };

  const plots: Plot[] = [];
  const scenes: Scene[] = [];
  let top = 0;
  for (const [laneIndex, lane] of lanes.entries()) {
    const plot = { x: VALUE_AXIS_WIDTH, y: top + titleStyle.titleRowHeight, width, height, xScale, yScale: lane.scale };
    plots.push(plot);
    const spans = [...createTitleSpans(lane, titleStyle), ...createMarkLegendSpans(lanes, laneIndex)];
    scenes.push({ shapes: [], labels: [{ x: plot.x, y: plot.y - titleStyle.titleOffset, align: 'left', spans }] });
    if (!lane.isValueAxisHidden) scenes.push(buildValueAxis(plot));
    top += laneHeight + getMarkRowHeight(lane);
  }
  if (!timeAxis.isHidden) scenes.push(buildTimeAxis(timeAxis, { x: VALUE_AXIS_WIDTH, y: 0, width, height: top }));
  return { ...mergeScenes(scenes), ...titleStyle, plots };
}

export function getMarkRowHeight({ markSets = [] }: Lane<SeriesStyle>): number {
  return markSets.length > 0 ? MARK_ROW_HEIGHT : 0;
}

function createTitleSpans({ title, unit, color }: Lane<SeriesStyle>, style: TitleStyle): TextSpan[] {
  return [
    { text: title, color, variant: style.titleVariant },
    { text: ` ${unit} `, color: panelColors.label, variant: style.unitVariant },
  ];
}

/** The key to a lane's marks follows the title just beneath them, or for the last lane its own title. */
function createMarkLegendSpans(lanes: readonly Lane<SeriesStyle>[], laneIndex: number): TextSpan[] {
  const markedLanes = [lanes[laneIndex - 1], laneIndex === lanes.length - 1 ? lanes[laneIndex] : undefined];
  return markedLanes.flatMap((lane) => lane?.markSets ?? []).flatMap(createMarkKeySpans);
}
