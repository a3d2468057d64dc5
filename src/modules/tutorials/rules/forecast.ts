import { loadSimulation, type Readouts, type Scenario } from '@/engine';

/** Covers the alternation of mandatory and supported breaths at SIMV's lowest rate. */
const SAMPLED_DURATION_S = 15;

const forecastsByScenario = new WeakMap<Scenario, readonly Readouts[]>();

/**
 * The readouts, one a second, once `scenario` is at steady state without a complication. A trend cannot predict them:
 * after a change of support or a bronchodilator, a value may first move away from where it settles.
 */
export function forecastReadouts(scenario: Scenario): readonly Readouts[] {
  const cachedForecast = forecastsByScenario.get(scenario);
  if (cachedForecast !== undefined) return cachedForecast;

  const simulation = loadSimulation(scenario);
  simulation.advanceSeconds(SAMPLED_DURATION_S);
  const forecast = simulation.getState().trend.map(({ readouts }) => readouts);
  forecastsByScenario.set(scenario, forecast);
  return forecast;
}
