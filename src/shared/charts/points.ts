import { projectPoint, type Plot } from './plot';
import type { Point } from './scene';

/** Largest vertical distance, in points, between a sample and the drawn trace. */
export const TRACE_TOLERANCE = 0.08;

const MIN_LOOP_POINT_SPACING = 0.75;

/**
 * The polylines through `values`, whose indexes are the x values. NaN leaves a gap. A sample is dropped only if the line
 * passes within `TRACE_TOLERANCE` of it (the fan algorithm), so peaks and square edges survive at any width.
 */
export function buildTraceSegments(values: ArrayLike<number>, plot: Plot): Point[][] {
  const tolerance = (TRACE_TOLERANCE * (plot.yScale.max - plot.yScale.min)) / plot.height;
  const segments: Point[][] = [];
  let startIndex = 0;
  while (startIndex < values.length) {
    if (Number.isNaN(values[startIndex])) {
      startIndex += 1;
    } else {
      const indexes = findCornerIndexes(values, startIndex, tolerance);
      segments.push(indexes.map((index) => projectPoint(plot, index, values[index]!)));
      startIndex = indexes.at(-1)! + 1;
    }
  }
  return segments;
}

/** Covers the run of numbers from `startIndex` up to the next NaN, and includes both of its ends. */
function findCornerIndexes(values: ArrayLike<number>, startIndex: number, tolerance: number): number[] {
  const indexes = [startIndex];
  let anchorIndex = startIndex;
  let minSlope = -Infinity;
  let maxSlope = Infinity;
  let index = startIndex + 1;
  while (index < values.length) {
    const distance = index - anchorIndex;
    const slope = (values[index]! - values[anchorIndex]!) / distance;
    if (slope >= minSlope && slope <= maxSlope) {
      const slopeTolerance = tolerance / distance;
      if (slope - slopeTolerance > minSlope) minSlope = slope - slopeTolerance;
      if (slope + slopeTolerance < maxSlope) maxSlope = slope + slopeTolerance;
      index += 1;
    } else if (Number.isNaN(slope)) {
      break;
    } else {
      anchorIndex = index - 1;
      indexes.push(anchorIndex);
      minSlope = -Infinity;
      maxSlope = Infinity;
    }
  }
  indexes.push(index - 1);
  return indexes;
}

/** The polyline through the pairs of `xValues` and `yValues`, without points too close together to be seen. */
export function buildLoopPoints(xValues: ArrayLike<number>, yValues: ArrayLike<number>, plot: Plot): Point[] {
  const points: Point[] = [];
  for (let index = 0; index < xValues.length; index += 1) {
    const point = projectPoint(plot, xValues[index]!, yValues[index]!);
    const previous = points[points.length - 1];
    const isLast = index === xValues.length - 1;
    if (!previous || isLast || computeDistance(previous, point) >= MIN_LOOP_POINT_SPACING) points.push(point);
  }
  return points;
}

export function computeDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}
