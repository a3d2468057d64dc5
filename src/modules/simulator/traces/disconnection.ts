import { getTreatment, type SimState } from '@/engine';

/** Whether the circuit is open, or was reconnected during the current breath. Such a breath has no meaningful loop. */
export function isCurrentBreathInterrupted({ isDisconnected, events, currentBreathStartTick }: SimState): boolean {
  return (
    isDisconnected ||
    events.some(
      (event) =>
        event.tick > currentBreathStartTick &&
        event.type === 'treatment' &&
        event.treatment === getTreatment('disconnection'),
    )
  );
}
