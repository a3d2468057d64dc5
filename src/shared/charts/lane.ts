import { traceColors } from '@/shared/theme';

import { buildMarkShapes, type MarkSet } from './marks';
import { createHorizontalRule, projectY, type Plot } from './plot';
import { buildTraceSegments } from './points';
import type { Scale } from './scale';
import { FILL_OPACITY, SECONDARY_TRACE_WIDTH, TRACE_WIDTH, type Shape } from './scene';

export type SeriesStyle = {
  color: string;
  variant: 'filled' | 'line' | 'dashed';
  /** Puts the series in the lane's legend. */
  name?: string;
};

/** One value for each sample of the time axis, from its start. NaN leaves a gap. */
export type Series = SeriesStyle & { values: ArrayLike<number> };

/** `LaneSeries` is a bare `SeriesStyle` where only the layout is needed. */
export type Lane<LaneSeries extends SeriesStyle = Series> = {
  title: string;
  unit: string;
  color: string;
  scale: Scale;
  /** Decimal places of a cursor reading. */
  precision: number;
  /** In painting order. */
  series: readonly LaneSeries[];
  /** A dashed line, drawn while it lies within `scale`. */
  limit?: number;
  /** Drawn in a row beneath the lane. */
  markSets?: readonly MarkSet[];
  isValueAxisHidden?: boolean;
};

export function buildLaneShapes({ series, limit, scale, markSets = [] }: Lane, plot: Plot): Shape[] {
  const isLimitVisible = limit !== undefined && limit >= scale.min && limit <= scale.max;
  return [
    ...(isLimitVisible ? [createHorizontalRule(plot, projectY(plot, limit), traceColors.limit, true)] : []),
    ...series.flatMap((oneSeries) => buildSeriesShapes(oneSeries, plot)),
    ...markSets.flatMap((markSet) => buildMarkShapes(markSet, plot)),
  ];
}

function buildSeriesShapes({ values, color, variant }: Series, plot: Plot): Shape[] {
  const isDashed = variant === 'dashed';
  const width = isDashed ? SECONDARY_TRACE_WIDTH : TRACE_WIDTH;
  const y = projectY(plot, 0);
  return buildTraceSegments(values, plot).flatMap((points): Shape[] => {
    const line: Shape = { kind: 'line', points, color, width, isDashed };
    if (variant !== 'filled') return [line];
    const outline = [{ x: points[0]!.x, y }, ...points, { x: points.at(-1)!.x, y }];
    return [{ kind: 'area', points: outline, color, opacity: FILL_OPACITY }, line];
  });
}
