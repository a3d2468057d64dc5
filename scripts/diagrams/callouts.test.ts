import { traceColors } from '@/shared/theme';

import { buildCallouts, CALLOUT_RADIUS } from './callouts';

const PLOT = { x: 0, y: 0, width: 200, height: 100 };
const ANCHOR = { point: { x: 100, y: 50 }, plot: PLOT };

function createTrace(y) {
  return {
    kind: 'line',
    color: traceColors.flow,
    width: 1,
    points: [
      { x: 0, y },
      { x: 200, y },
    ],
  };
}

function findCenters(scene, anchors) {
  return buildCallouts({ shapes: [], labels: [], ...scene }, anchors).labels;
}

it('keeps a callout clear of every trace', () => {
  const [center] = findCenters({ shapes: [10, 30, 50].map(createTrace) }, [ANCHOR]);

  expect(center.y - CALLOUT_RADIUS).toBeGreaterThan(50);
});

it('keeps a callout clear of a label', () => {
  const label = { x: 100, y: 26, align: 'center', spans: [{ text: 'x'.repeat(30), variant: 'caption' }] };

  const [center] = findCenters({ shapes: [createTrace(50)], labels: [label] }, [ANCHOR]);

  expect(center.y - CALLOUT_RADIUS).toBeGreaterThan(50);
});

it('keeps two callouts of one point apart', () => {
  const [first, second] = findCenters({}, [ANCHOR, ANCHOR]);

  expect(Math.hypot(first.x - second.x, first.y - second.y)).toBeGreaterThan(2 * CALLOUT_RADIUS);
});

it('throws when the traces leave no free position', () => {
  const shapes = Array.from({ length: 11 }, (_, index) => createTrace(10 * index));

  expect(() => findCenters({ shapes }, [ANCHOR])).toThrow('No free position for callout 1');
});
