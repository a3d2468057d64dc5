export const TICKS_PER_SECOND = 100;
export const TICKS_PER_MINUTE = 60 * TICKS_PER_SECOND;
export const TICK_S = 1 / TICKS_PER_SECOND;

/** Volume that a flow of 1 L/s moves in one tick. */
export const ML_PER_LPS_TICK = 1000 * TICK_S;

export function convertSecondsToTicks(seconds: number): number {
  return Math.round(seconds * TICKS_PER_SECOND);
}

export function convertRateToPeriodTicks(ratePerMinute: number): number {
  return Math.round(TICKS_PER_MINUTE / ratePerMinute);
}
