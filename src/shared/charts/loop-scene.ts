import type { SeriesStyle } from './lane';
import { layOutLoops, type LoopAxes, type LoopLayout } from './loop-layout';
import { projectPoint, type Plot } from './plot';
import { buildLoopPoints } from './points';
import { FILL_OPACITY, SECONDARY_TRACE_WIDTH, TRACE_WIDTH, type Point, type Shape, type Size } from './scene';

export type LoopSeries = Omit<SeriesStyle, 'name'> & {
  xValues: ArrayLike<number>;
  yValues: ArrayLike<number>;
  strokeOpacity?: number;
  /** Samples, other than the first, that carry a direction arrow. */
  arrowIndexes: readonly number[];
};

export type Loop = LoopAxes & { series: readonly LoopSeries[] };

const ARROW_LENGTH = 8;
const ARROW_HALF_WIDTH = 3.5;

export function buildLoopScene(loops: readonly Loop[], size: Size, fontScale = 1): LoopLayout {
  const layout = layOutLoops(loops, size, fontScale);
  return { ...layout, shapes: buildLoopShapes(loops, layout) };
}

/** The grid of `layout` with the series of `loops` above it. */
export function buildLoopShapes(loops: readonly Loop[], layout: Pick<LoopLayout, 'shapes' | 'plots'>): Shape[] {
  return [
    ...layout.shapes,
    ...loops.flatMap((loop, loopIndex) =>
      loop.series.flatMap((series) => buildSeriesShapes(series, layout.plots[loopIndex]!)),
    ),
  ];
}

function buildSeriesShapes(series: LoopSeries, plot: Plot): Shape[] {
  const { xValues, yValues, color, variant, strokeOpacity, arrowIndexes } = series;
  const points = buildLoopPoints(xValues, yValues, plot);
  const isDashed = variant === 'dashed';
  const width = isDashed ? SECONDARY_TRACE_WIDTH : TRACE_WIDTH;
  const fill: Shape[] = variant === 'filled' ? [{ kind: 'area', points, color, opacity: FILL_OPACITY }] : [];
  return [
    ...fill,
    { kind: 'line', points, color, opacity: strokeOpacity, width, isDashed },
    ...arrowIndexes.map((index) => buildArrow(series, index, plot)),
  ];
}

/** An arrowhead on the sample at `index`, pointing away from the sample before it. */
function buildArrow({ xValues, yValues, color }: LoopSeries, index: number, plot: Plot): Shape {
  const previous = projectPoint(plot, xValues[index - 1]!, yValues[index - 1]!);
  const center = projectPoint(plot, xValues[index]!, yValues[index]!);
  const angle = Math.atan2(center.y - previous.y, center.x - previous.x);
  const createCorner = (along: number, across: number): Point => ({
    x: center.x + along * Math.cos(angle) - across * Math.sin(angle),
    y: center.y + along * Math.sin(angle) + across * Math.cos(angle),
  });
  const points = [
    createCorner(ARROW_LENGTH / 2, 0),
    createCorner(-ARROW_LENGTH / 2, ARROW_HALF_WIDTH),
    createCorner(-ARROW_LENGTH / 2, -ARROW_HALF_WIDTH),
  ];
  return { kind: 'area', points, color };
}
