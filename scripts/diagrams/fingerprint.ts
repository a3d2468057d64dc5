import { createHash } from 'node:crypto';

import type { Drawing } from './build-diagram';

/** Coarse enough to hide the last bits of `Math.exp` and its like, which differ between machines. */
const STEPS_PER_POINT = 100;

/** Changes when the shapes, labels or size of `drawings` change. */
export function computeFingerprint(...drawings: Drawing[]): string {
  const json = JSON.stringify(drawings, (_, value: unknown) =>
    typeof value === 'number' ? Math.round(Math.fround(value) * STEPS_PER_POINT) : value,
  );
  return createHash('sha256').update(json).digest('hex').slice(0, 12);
}
