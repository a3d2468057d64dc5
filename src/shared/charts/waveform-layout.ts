import { formatNumber } from '@/shared/format';

import { estimateTextWidth, limitLabelScale } from './label-scale';
import type { Lane, SeriesStyle } from './lane';
import { chooseTitleStyle, createTitleSpans, type TitleStyle } from './lane-titles';
import { createLegendSpans, createReadingSpans } from './legend';
import { MARK_ROW_HEIGHT } from './marks';
import { buildBandAxis, buildValueAxis, computeValueAxisWidth, PLOT_RIGHT_MARGIN, type Plot } from './plot';
import { mergeScenes, type Scene, type Size } from './scene';
import { buildTimeAxis, countAxisSamples, TIME_AXIS_HEIGHT, type TimeAxis } from './time-axis';

type Lanes = readonly Lane<SeriesStyle>[];

/** Where a chart with a cursor shows its values. A column names each series, so a short lane needs no title row. */
export type ReadingsPosition = 'titleRow' | 'column';

type LayoutOptions = { fontScale?: number; readingsPosition?: ReadingsPosition };

/** Titles, grid and axes, with one plot a lane. A plot's x values are sample indexes. */
export type WaveformLayout = Scene &
  TitleStyle & {
    plots: Plot[];
    /** The font scale for which the labels are spaced. */
    labelScale: number;
    /** The right edge of the legend and the readings. */
    labelsRight: number;
  };

/** With the screen's padding, keeps every sample outside Android's back gesture zone, which is up to 40 dp wide. */
export const CURSOR_RIGHT_MARGIN = 32;

/** Fits "EtCO₂ 100" and the cursor's marker. */
const READINGS_COLUMN_WIDTH = 70;

/** At a label scale of 1. */
const MIN_TITLED_LANE_HEIGHT = 36;
const MIN_UNTITLED_LANE_HEIGHT = 26;

const UNTITLED_LANE_GAP = 5;

const MIN_PLOT_SIZE = 1;

/** Stacks `lanes` with plots of equal height. */
export function layOutWaveforms(
  lanes: Lanes,
  timeAxis: TimeAxis,
  size: Size,
  { fontScale = 1, readingsPosition }: LayoutOptions = {},
): WaveformLayout {
  const hasColumn = readingsPosition === 'column';
  const x = computeValueAxisWidth(fontScale);
  const labelsRight = size.width - PLOT_RIGHT_MARGIN;
  const unscaledLaneHeight = computeLaneHeight(lanes, timeAxis, size, 1);
  const labelScale = limitLabelScale(
    fontScale,
    unscaledLaneHeight / (hasColumn ? MIN_UNTITLED_LANE_HEIGHT : MIN_TITLED_LANE_HEIGHT),
    (labelsRight - x) / estimateTitleRowWidth(lanes, chooseTitleStyle(unscaledLaneHeight, 1), readingsPosition),
  );
  const laneHeight = computeLaneHeight(lanes, timeAxis, size, labelScale);
  const titleStyle = chooseTitleStyle(laneHeight, labelScale);
  const hasTitles = !hasColumn || laneHeight >= MIN_TITLED_LANE_HEIGHT * labelScale;
  const topMargin = hasTitles ? titleStyle.titleRowHeight : UNTITLED_LANE_GAP;
  const width = Math.max(MIN_PLOT_SIZE, size.width - x - computeRightMargin(labelScale, readingsPosition));
  const height = Math.max(MIN_PLOT_SIZE, laneHeight - topMargin);
  const xScale = { min: 0, max: countAxisSamples(timeAxis) };

  const plots: Plot[] = [];
  const scenes: Scene[] = [];
  let top = 0;
  for (const [laneIndex, lane] of lanes.entries()) {
    const plot = { x, y: top + topMargin, width, height, xScale, yScale: lane.scale };
    plots.push(plot);
    if (hasTitles) {
      const spans = createTitleSpans(lanes, laneIndex, titleStyle);
      scenes.push({ shapes: [], labels: [{ x, y: plot.y - titleStyle.titleOffset, align: 'left', spans }] });
    }
    if (!lane.isValueAxisHidden) scenes.push((hasTitles ? buildValueAxis : buildBandAxis)(plot, labelScale));
    top += laneHeight + getMarkRowHeight(lane);
  }
  if (!timeAxis.isHidden) scenes.push(buildTimeAxis(timeAxis, { x, y: 0, width, height: top }, labelScale));
  return { ...mergeScenes(scenes), ...titleStyle, plots, labelScale, labelsRight };
}

function getMarkRowHeight({ markSets = [] }: Lane<SeriesStyle>): number {
  return markSets.length > 0 ? MARK_ROW_HEIGHT : 0;
}

function computeLaneHeight(lanes: Lanes, timeAxis: TimeAxis, size: Size, labelScale: number): number {
  const markRowsHeight = lanes.reduce((sum, lane) => sum + getMarkRowHeight(lane), 0);
  const bottomMargin = timeAxis.isHidden ? MARK_ROW_HEIGHT : TIME_AXIS_HEIGHT * labelScale;
  return (size.height - markRowsHeight - bottomMargin) / lanes.length;
}

function computeRightMargin(labelScale: number, readingsPosition?: ReadingsPosition): number {
  if (readingsPosition === 'column') return PLOT_RIGHT_MARGIN + READINGS_COLUMN_WIDTH * labelScale;
  return readingsPosition === 'titleRow' ? CURSOR_RIGHT_MARGIN : PLOT_RIGHT_MARGIN;
}

/** The widest title together with the legend or the longest readings that share its row. */
function estimateTitleRowWidth(lanes: Lanes, style: TitleStyle, readingsPosition?: ReadingsPosition): number {
  const widths = lanes.map((lane, laneIndex) => {
    const spans = createTitleSpans(lanes, laneIndex, style);
    if (readingsPosition === undefined) spans.push(...createLegendSpans(lane));
    if (readingsPosition === 'titleRow') {
      const longestText = formatNumber(-lane.scale.max, lane.precision);
      spans.push(...lane.series.flatMap((series) => createReadingSpans(series, longestText, style.titleVariant)));
    }
    return estimateTextWidth(spans);
  });
  return Math.max(...widths);
}
