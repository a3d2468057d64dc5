import type { SimState, Simulation, Vitals } from '@/engine';
import type { Co2Unit } from '@/storage';

/** Everything the rules read from outside. `co2Unit` sets the rounding with which values are compared. */
export type Observation = Readonly<{ state: SimState; targetVitals: Vitals; co2Unit: Co2Unit }>;

export function createObservation(
  simulation: Pick<Simulation, 'getState' | 'getTargetVitals'>,
  co2Unit: Co2Unit,
): Observation {
  return { state: simulation.getState(), targetVitals: simulation.getTargetVitals(), co2Unit };
}
