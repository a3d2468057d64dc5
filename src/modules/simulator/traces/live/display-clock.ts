import { TICKS_PER_SECOND } from '@/engine';

/**
 * Samples arrive from the JS thread in batches. The display runs this far behind the newest one, so that it can move on
 * every frame, and through a late batch.
 */
export const TARGET_LAG_TICKS = 20;

export const MAX_LAG_TICKS = 38;

/** A lag error of this size would double or stop the display's speed. */
const LAG_CORRECTION_TICKS = 100;

const TICKS_PER_MS = TICKS_PER_SECOND / 1000;

/** Moves `displayTick` on by one frame, slightly faster or slower than real time until its lag is on target. */
export function advanceDisplayTick(displayTick: number, newestTick: number, frameDurationMs: number): number {
  'worklet';
  const speed = 1 + (newestTick - displayTick - TARGET_LAG_TICKS) / LAG_CORRECTION_TICKS;
  const nextTick = displayTick + speed * frameDurationMs * TICKS_PER_MS;
  return Math.min(newestTick, Math.max(newestTick - MAX_LAG_TICKS, nextTick));
}

/** The ticks to play for a change of simulated time. A skip or a reload replaces the traces under a steady sweep. */
export function countPlayedTicks(previousTick: number, tick: number): number {
  const tickCount = tick - previousTick;
  return tickCount >= 0 && tickCount <= MAX_LAG_TICKS ? tickCount : 0;
}
