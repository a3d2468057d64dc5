import { convertSecondsToTicks, type Readouts, type Simulation } from '@/engine';
import type { TeachingRange } from '@/shared/format';

/** Laboratory ranges, in report order and engine units. A ventilated patient's aims may lie outside them. */
export const REFERENCE_RANGES = {
  ph: { min: 7.35, max: 7.45 },
  paco2: { min: 35, max: 45 },
  pao2: { min: 80, max: 100 },
  hco3: { min: 22, max: 26 },
  spo2: { min: 95, max: 100 },
} satisfies Record<string, TeachingRange>;

export type BloodGasMetric = keyof typeof REFERENCE_RANGES;

/** The model has one saturation, so `spo2` is also SaO2. */
export type BloodGas = Pick<Readouts, BloodGasMetric | 'fio2'> & {
  tick: number;
  /** The gases had not reached the values that the ventilation at `tick` leads to. */
  isSettling: boolean;
};

/** Above the breath-to-breath variation of the targets in a patient who breathes irregularly. */
const SETTLED_TOLERANCE_FRACTION = 0.08;

/** The targets follow a change only once a whole breath has been measured. */
const TARGET_DELAY_TICKS = convertSecondsToTicks(15);

export function sampleBloodGas(simulation: Simulation): BloodGas {
  const { tick, readouts, events } = simulation.getState();
  const { ph, paco2, pao2, hco3, spo2, fio2 } = readouts;
  const target = simulation.getTargetVitals();
  const hasRecentEvent = events.some((event) => tick - event.tick < TARGET_DELAY_TICKS);
  const isOffTarget = [target.paco2 / paco2, target.pao2 / pao2].some(
    (ratio) => Math.abs(ratio - 1) > SETTLED_TOLERANCE_FRACTION,
  );
  return { tick, ph, paco2, pao2, hco3, spo2, fio2, isSettling: hasRecentEvent || isOffTarget };
}
