import fc from 'fast-check';

import { projectPoint } from './plot';
import { buildLoopPoints, buildTraceSegments, TRACE_TOLERANCE } from './points';

const PLOT = { x: 0, y: 0, width: 128, height: 128, xScale: { min: 0, max: 128 }, yScale: { min: 0, max: 128 } };

function readCorners(values) {
  return buildTraceSegments(values, PLOT).map((points) => points.map(({ x, y }) => [x, PLOT.height - y]));
}

it('reduces a square wave to its corners', () => {
  expect(readCorners([0, 0, 0, 8, 8, 8, 8, 0, 0, 0])[0].map(([index]) => index)).toEqual([0, 2, 3, 6, 7, 9]);
});

it('keeps a peak of one sample', () => {
  expect(readCorners([0, 0, 0, 100, 0, 0, 0])[0]).toContainEqual([3, 100]);
});

it('splits the trace at each gap', () => {
  const segments = readCorners([NaN, 1, 1, NaN, NaN, 2, 2, NaN]);

  expect(segments.map((corners) => corners.map(([index]) => index))).toEqual([
    [1, 2],
    [5, 6],
  ]);
});

it('draws a value beyond the scale at its edge', () => {
  expect(readCorners([-50, 500])[0].map(([, value]) => value)).toEqual([0, 128]);
});

it('passes within the tolerance of every sample', () => {
  const steps = fc.array(fc.integer({ min: -20, max: 20 }), { minLength: 2, maxLength: 128, size: 'max' });
  fc.assert(
    fc.property(steps, (hundredths) => {
      let level = 64;
      const values = hundredths.map((step) => (level += step / 100));
      const [points] = buildTraceSegments(values, PLOT);

      const errors = values.map((value, index) => {
        const endIndex = Math.max(
          1,
          points.findIndex(({ x }) => x >= index),
        );
        const [start, end] = points.slice(endIndex - 1);
        const drawnY = start.y + ((end.y - start.y) * (index - start.x)) / (end.x - start.x);
        return Math.abs(drawnY - projectPoint(PLOT, index, value).y);
      });
      expect(Math.max(...errors)).toBeLessThan(TRACE_TOLERANCE + 1e-9);
    }),
    { seed: 1 },
  );
});

it('drops the points of a loop that stands still, but not its last', () => {
  const points = buildLoopPoints([0, 8, 8.125, 8.25, 8.5], [0, 0, 0, 0, 0], PLOT);

  expect(points.map(({ x }) => x)).toEqual([0, 8, 8.5]);
});
