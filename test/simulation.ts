import { getPatient } from '@/content/patients';
import { createScenario, loadSimulation, TICKS_PER_SECOND } from '@/engine';

/** Loads a patient at steady state, with bedside signals. */
export function loadPatient(patientId, settings = {}, alarmLimits = {}) {
  return loadSimulation(createScenario(getPatient(patientId), settings, alarmLimits), { hasBedsideSignals: true });
}

/** Advances tick by tick until `predicate(state)` holds, and returns the elapsed seconds. */
export function advanceUntil(simulation, predicate, timeoutS = 180) {
  const startTick = simulation.tick;
  while (!predicate(simulation.getState())) {
    if (simulation.tick - startTick >= timeoutS * TICKS_PER_SECOND) {
      throw new Error(`predicate did not hold within timeoutS ${timeoutS}`);
    }
    simulation.advanceTicks(1);
  }
  return (simulation.tick - startTick) / TICKS_PER_SECOND;
}

/** Advances until `breathCount` breaths that start from now on have completed, and returns their records. */
export function collectBreaths(simulation, breathCount) {
  const startTick = simulation.tick;
  advanceUntil(simulation, ({ breaths }) => breaths.at(-breathCount)?.startTick >= startTick, 600);
  return simulation.getState().breaths.slice(-breathCount);
}

export function getAlarmTypes(simulation) {
  return simulation.getState().activeAlarms.map((alarm) => alarm.type);
}

export function getReadouts(simulation) {
  return simulation.getState().readouts;
}

export function readLastSeconds(simulation, channel, seconds) {
  return [...simulation.samples.readRange(channel, simulation.tick - seconds * TICKS_PER_SECOND, simulation.tick)];
}

/** The samples of the last completed breath, split by phase. */
export function readLastBreath(simulation, channel) {
  const { startTick, cycleTick, endTick } = simulation.getState().breaths.at(-1);
  return {
    inspiration: [...simulation.samples.readRange(channel, startTick, cycleTick)],
    expiration: [...simulation.samples.readRange(channel, cycleTick, endTick)],
  };
}
