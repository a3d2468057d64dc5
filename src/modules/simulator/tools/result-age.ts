import { TICKS_PER_SECOND, type SimState } from '@/engine';

/** Coarse steps keep the text still enough to read. */
const AGE_STEP_S = 10;

/** "Just now", "30 s ago", "2 min ago", in simulated time. */
export function formatResultAge(resultTick: number, { tick }: SimState): string {
  const ageS = (tick - resultTick) / TICKS_PER_SECOND;
  if (ageS < AGE_STEP_S) return 'Just now';
  return ageS < 60 ? `${Math.floor(ageS / AGE_STEP_S) * AGE_STEP_S} s ago` : `${Math.floor(ageS / 60)} min ago`;
}

/** The age, and whether the result still belongs to the settings in force. */
export function describeResultAge(resultTick: number, snapshot: SimState): string {
  const isOutdated = snapshot.events.some(({ type, tick }) => type === 'settings' && tick > resultTick);
  return `${formatResultAge(resultTick, snapshot)}${isOutdated ? ', on earlier settings' : ''}`;
}
