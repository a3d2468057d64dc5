import type { SimState } from '@/engine';

/** The simulation's inputs (settings, alarm limits and complication), and the tick since which they have applied. */
export type LastChange = Readonly<Pick<SimState, 'scenario' | 'untreatedComplication' | 'tick'>>;

/** For a patient who has just loaded at steady state. */
export function createInitialChange({ scenario, untreatedComplication }: SimState): LastChange {
  return { scenario, untreatedComplication, tick: -Infinity };
}

/** Returns `lastChange` itself while the inputs are the same. */
export function detectChange(lastChange: LastChange, { scenario, untreatedComplication, tick }: SimState): LastChange {
  const isSame = scenario === lastChange.scenario && untreatedComplication === lastChange.untreatedComplication;
  return isSame ? lastChange : { scenario, untreatedComplication, tick };
}

/**
 * Returns the breaths from `fromTick` on that the rules may evaluate. The engine solves the gas targets once a second,
 * when it adds a trend point, so a breath that ended after that point is not yet reflected in them.
 */
export function getMeasuredBreaths(state: SimState, fromTick: number): SimState['breaths'] {
  const solvedTick = state.trend.at(-1)?.tick ?? 0;
  return state.breaths.filter(
    (breath) => breath.startTick >= fromTick && breath.endTick < solvedTick && !breath.isDisturbedByHold,
  );
}
