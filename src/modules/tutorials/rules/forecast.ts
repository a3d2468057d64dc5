import { runToCompletion, settleSimulation, type Readouts, type Scenario } from '@/engine';

/** Covers the alternation of mandatory and supported breaths at SIMV's lowest rate. */
const SAMPLED_DURATION_S = 15;
/**
 * A patient with effort outlasts the run-up. Its accelerated gases exaggerate irregular breaths, and missed efforts can
 * cease once PaCO2 has risen enough.
 */
const EFFORT_SETTLING_S = 90;

/** `readouts` is empty until `steps` is exhausted. */
type Forecast = Readonly<{ steps: Iterator<void, void>; readouts: readonly Readouts[] }>;

const forecastsByScenario = new WeakMap<Scenario, Forecast>();

function* collectReadouts(scenario: Scenario, output: Readouts[]): Generator<void, void> {
  const simulation = yield* settleSimulation(scenario);
  const settlingS = scenario.patient.spontaneous ? EFFORT_SETTLING_S : 0;
  for (let elapsedS = 0; elapsedS < settlingS + SAMPLED_DURATION_S; elapsedS += 1) {
    simulation.advanceSeconds(1);
    yield;
  }
  const settledTrend = simulation.getState().trend.slice(settlingS);
  output.push(...settledTrend.map(({ readouts }) => readouts));
}

function getOrCreateForecast(scenario: Scenario): Forecast {
  const cachedForecast = forecastsByScenario.get(scenario);
  if (cachedForecast !== undefined) return cachedForecast;

  const readouts: Readouts[] = [];
  const forecast = { steps: collectReadouts(scenario, readouts), readouts };
  forecastsByScenario.set(scenario, forecast);
  return forecast;
}

/** The work that `forecastReadouts(scenario)` has left, one simulated second a step, for a caller to run in advance. */
export function getForecastSteps(scenario: Scenario): Iterator<void, void> {
  return getOrCreateForecast(scenario).steps;
}

/**
 * The readouts, one a second, once `scenario` is at steady state without a complication. A trend cannot predict them:
 * after a change of support or a bronchodilator, a value may first move away from where it settles.
 */
export function forecastReadouts(scenario: Scenario): readonly Readouts[] {
  const { steps, readouts } = getOrCreateForecast(scenario);
  runToCompletion(steps);
  return readouts;
}
