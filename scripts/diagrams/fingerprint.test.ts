import { computeFingerprint } from './fingerprint';

function computeCircleFingerprint(x) {
  const shapes = [{ kind: 'circle', center: { x, y: 0 }, radius: 2, color: 'white' }];
  return computeFingerprint({ scene: { shapes, labels: [] }, size: { width: 72, height: 56 } });
}

it('changes when a point moves by a fraction of a pixel', () => {
  expect(computeCircleFingerprint(10.1)).not.toBe(computeCircleFingerprint(10));
});

it.each([0, 10, 10.125])('ignores floating-point error around %d', (x) => {
  expect(computeCircleFingerprint(x - 1e-12)).toBe(computeCircleFingerprint(x + 1e-12));
});
