import {
  ALARM_TYPES,
  convertSecondsToTicks,
  settleSimulation,
  type BreathRecord,
  type CompleteScenario,
  type SimState,
  type Simulation,
} from '@/engine';
import { mapBreathChannels, readBreathSamples } from '@/shared/charts/breath-loops';

import { areBreathsUniform, computeAverageValues } from './averages';
import { AVERAGING_DURATION_S, TRACE_DURATION_S, TRACE_LEAD_IN_S, type Outcome } from './outcome';

/** Longer than a trace, so that the first breath of the window already has all of its samples. */
const STEADY_WINDOW_TICKS = convertSecondsToTicks(30);
/** PRVC at the lowest rates adjusts its pressure too seldom to converge within the engine's run-up. */
const MAX_CONVERGENCE_S = 300;
const PACO2_TOLERANCE_MMHG = 0.5;
const SPO2_TOLERANCE_PERCENT = 0.5;

type Measurement = Pick<Outcome, 'values' | 'breaths' | 'isAveraged' | 'isPressureLimited' | 'alarms'> & {
  typicalBreath: BreathRecord;
};

/** Runs `scenario` until its outcome is known. Yields after each simulated second. */
export function* measureScenario(scenario: CompleteScenario): Generator<void, Outcome> {
  const simulation = yield* settleSimulation(scenario);
  if (!scenario.patient.spontaneous) {
    const deadlineTick = simulation.tick + convertSecondsToTicks(MAX_CONVERGENCE_S);
    yield* advanceUntil(simulation, () => isSteady(simulation) || simulation.tick >= deadlineTick);
  }
  const { typicalBreath, ...measurement } = isSteady(simulation)
    ? readSteadyState(simulation.getState())
    : yield* measureAverages(simulation);

  const { samples } = simulation;
  const startTick = getTraceStartTick(typicalBreath);
  const endTick = typicalBreath.startTick + convertSecondsToTicks(TRACE_DURATION_S);
  yield* advanceUntil(simulation, () => simulation.tick >= endTick);
  return {
    ...measurement,
    scenario,
    traces: mapBreathChannels((channel) => samples.readRange(channel, startTick, endTick)),
    loop: readBreathSamples(samples, typicalBreath.startTick, typicalBreath.endTick),
  };
}

function* advanceUntil(simulation: Simulation, predicate: () => boolean): Generator<void, void> {
  while (!predicate()) {
    simulation.advanceSeconds(1);
    yield;
  }
}

function getTraceStartTick(breath: BreathRecord): number {
  return breath.startTick - convertSecondsToTicks(TRACE_LEAD_IN_S);
}

function listRecentBreaths({ breaths, tick }: SimState): BreathRecord[] {
  return breaths.filter(({ endTick }) => endTick > tick - STEADY_WINDOW_TICKS || endTick === breaths.at(-1)?.startTick);
}

function isSteady(simulation: Simulation): boolean {
  const state = simulation.getState();
  const { readouts, scenario } = state;
  const breaths = listRecentBreaths(state);
  const target = simulation.getTargetVitals();
  // Efforts drift through timed breaths, and can do so too slowly to show within the window.
  const canDrift =
    scenario.patient.spontaneous && breaths.some(({ kind }) => kind === 'mandatory' || kind === 'backup');
  return (
    !canDrift &&
    areBreathsUniform(breaths) &&
    Math.abs(target.paco2 - readouts.paco2) <= PACO2_TOLERANCE_MMHG &&
    Math.abs(target.spo2 - readouts.spo2) <= SPO2_TOLERANCE_PERCENT
  );
}

function readSteadyState(state: SimState): Measurement {
  const { readouts, activeAlarms, isPressureLimited } = state;
  const breaths = listRecentBreaths(state);
  return {
    values: readouts,
    breaths,
    isAveraged: false,
    isPressureLimited,
    alarms: activeAlarms,
    typicalBreath: breaths[0]!,
  };
}

function* measureAverages(simulation: Simulation): Generator<void, Measurement> {
  const { currentBreathStartTick: startTick, scenario } = simulation.getState();
  const states: SimState[] = [];
  const breaths: BreathRecord[] = [];
  let measuredTick = startTick;
  // Whole breaths only, which also leaves the last of them in the sample buffer.
  while (measuredTick - startTick < convertSecondsToTicks(AVERAGING_DURATION_S)) {
    simulation.advanceSeconds(1);
    const state = simulation.getState();
    states.push(state);
    breaths.push(...state.breaths.filter((breath) => breath.startTick >= measuredTick));
    measuredTick = state.currentBreathStartTick;
    yield;
  }

  const values = computeAverageValues(
    breaths,
    states.map(({ readouts }) => readouts),
    scenario.patient,
  );
  const alarms = states.flatMap(({ activeAlarms }) => activeAlarms);
  const getDeviationMl = (breath: BreathRecord): number =>
    Math.abs(breath.vteMl - values.vte) + Math.abs(breath.vtiMl - values.vte);
  return {
    values,
    breaths,
    isAveraged: !areBreathsUniform(breaths),
    isPressureLimited: states.every((state) => state.isPressureLimited),
    alarms: ALARM_TYPES.flatMap((type) => alarms.find((alarm) => alarm.type === type) ?? []),
    typicalBreath: breaths
      .filter((breath) => getTraceStartTick(breath) >= simulation.samples.oldestTick)
      .reduce((best, breath) => (getDeviationMl(breath) < getDeviationMl(best) ? breath : best)),
  };
}
