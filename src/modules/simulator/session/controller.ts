import { TICKS_PER_SECOND } from '@/engine';

import type { SimulatorSession } from './session';

export const ADVANCE_INTERVAL_MS = 100;

/** Time lost to a longer stall of the JS thread is dropped, so the traces never jump. */
const MAX_ADVANCE_MS = 300;

const MS_PER_TICK = 1000 / TICKS_PER_SECOND;

/** Advances `session` in real time until the returned function is called. */
export function startController(session: SimulatorSession): () => void {
  let previousTimeMs = performance.now();
  let remainderMs = 0;

  const timer = setInterval(() => {
    const timeMs = performance.now();
    const dueMs = remainderMs + Math.min(timeMs - previousTimeMs, MAX_ADVANCE_MS);
    previousTimeMs = timeMs;
    remainderMs = dueMs % MS_PER_TICK;
    session.advanceTicks(Math.floor(dueMs / MS_PER_TICK));
  }, ADVANCE_INTERVAL_MS);
  session.setRunning(true);

  return () => {
    clearInterval(timer);
    session.setRunning(false);
  };
}
