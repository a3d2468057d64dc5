import { convertSecondsToTicks, type MetricKey, type SimState } from '@/engine';

import type { Observation } from './observation';

/**
 * The duration of the slowest transient, a bronchodilator. Linear extrapolation over it also overshoots the end point
 * of every exponential in the model, so it never underestimates how far a value has still to move.
 */
const PROJECTION_TICKS = convertSecondsToTicks(60);
const SAMPLE_COUNT = 2;

type MetricValues = Readonly<Record<MetricKey, number>>;

type BreathSample = Readonly<{ endTick: number; values: MetricValues }>;

/** The patient's response to the latest change of settings, alarm limits or complication. */
export type PatientResponse = Readonly<
  Pick<SimState, 'scenario' | 'untreatedComplication'> & {
    changeTick: number;
    /** The latest breaths that began after the change, oldest first. */
    samples: readonly BreathSample[];
  }
>;

/** The readouts, with the gases and the circulation at the values they are approaching. */
export function getSettledValues({ state, targetVitals }: Observation): MetricValues {
  return { ...state.readouts, ...targetVitals };
}

export function startResponse({ scenario, untreatedComplication, tick }: SimState): PatientResponse {
  return { scenario, untreatedComplication, changeTick: tick, samples: [] };
}

/** For a patient who has just loaded, and whose response is therefore complete. */
export function createSteadyResponse(observation: Observation): PatientResponse {
  const values = getSettledValues(observation);
  const samples = observation.state.breaths.slice(-SAMPLE_COUNT).map(({ endTick }) => ({ endTick, values }));
  return { ...startResponse(observation.state), samples };
}

export function hasInputChanged(response: PatientResponse, state: SimState): boolean {
  return state.scenario !== response.scenario || state.untreatedComplication !== response.untreatedComplication;
}

/**
 * Returns the breaths from `fromTick` on that the rules may judge. The engine solves the gas targets once a second,
 * when it adds a trend point, so a breath that ended after that point is not yet reflected in them.
 */
export function getMeasuredBreaths(state: SimState, fromTick: number): SimState['breaths'] {
  const solvedTick = state.trend.at(-1)?.tick ?? 0;
  return state.breaths.filter(
    (breath) => breath.startTick >= fromTick && breath.endTick < solvedTick && !breath.isDisturbedByHold,
  );
}

export function updateResponse(response: PatientResponse, observation: Observation): PatientResponse {
  if (hasInputChanged(response, observation.state)) return startResponse(observation.state);

  const breath = getMeasuredBreaths(observation.state, response.changeTick).at(-1);
  if (breath === undefined || breath.endTick === response.samples.at(-1)?.endTick) return response;
  const sample = { endTick: breath.endTick, values: getSettledValues(observation) };
  return { ...response, samples: [...response.samples, sample].slice(-SAMPLE_COUNT) };
}

export function isResponseMeasured({ samples }: PatientResponse): boolean {
  return samples.length === SAMPLE_COUNT;
}

/** How much further the settled value of `metric` can move, extrapolated from its breath-to-breath change. */
export function projectChange({ samples }: PatientResponse, metric: MetricKey): number {
  const [previous, latest] = samples.slice(-2);
  if (previous === undefined || latest === undefined) return 0;
  return ((latest.values[metric] - previous.values[metric]) * PROJECTION_TICKS) / (latest.endTick - previous.endTick);
}
