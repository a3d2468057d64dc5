import { Model } from './model';
import { validateAlarmLimits } from './monitoring/alarm-limits';
import { runToCompletion } from './run-to-completion';
import type { Scenario } from './scenario';
import { Simulation } from './simulation';
import { TICKS_PER_SECOND } from './units';
import { validateSettings } from './ventilator/setting-limits';
import { completeSettings } from './ventilator/settings';

const RUN_UP_S = 90;
/** Until this time the averaging window restarts at each interval, to discard the breaths that filled the lung. */
const MECHANICS_SETTLING_S = 40;
const WINDOW_RESTART_INTERVAL_S = 10;
/** The rest of the run-up is at normal speed, because it fills the slowest sweep. */
const ACCELERATED_S = 68;
const PHYSIOLOGY_SPEED_FACTOR = 4;

export type LoadOptions = {
  /** Also generate the ECG, arterial, pleth and CO2 samples. */
  hasBedsideSignals?: boolean;
};

/** Runs `scenario` up to steady state. Yields after each simulated second, so a caller can spread the work out. */
export function* settleSimulation(scenario: Scenario, options: LoadOptions = {}): Generator<void, Simulation> {
  const { patient, settings, alarmLimits } = scenario;
  const error = validateSettings(settings, patient) ?? validateAlarmLimits(alarmLimits);
  if (error !== null) throw new RangeError(`Invalid scenario for patient ${patient.id}: ${JSON.stringify(error)}`);

  const model = new Model({ patient, settings: completeSettings(settings, patient), alarmLimits });
  model.physiologySpeedFactor = PHYSIOLOGY_SPEED_FACTOR;
  for (let elapsedS = 0; elapsedS < RUN_UP_S; elapsedS += 1) {
    if (elapsedS <= MECHANICS_SETTLING_S && elapsedS % WINDOW_RESTART_INTERVAL_S === 0) {
      model.breathWindow.restart(model.breathing.meter.startTick);
    }
    if (elapsedS === ACCELERATED_S) {
      model.physiologySpeedFactor = 1;
      if (options.hasBedsideSignals) model.enableBedsideSignals();
    }
    // Latches are released only in the accelerated part: an alarm raised later belongs to the steady state.
    if (elapsedS <= ACCELERATED_S) model.alarms.releaseLatches();
    model.advanceTicks(TICKS_PER_SECOND);
    yield;
  }
  model.history.trend = model.history.trend.slice(-1);
  return new Simulation(model);
}

/** Returns the patient at steady state, with full traces and readouts. Throws a RangeError on an invalid scenario. */
export function loadSimulation(scenario: Scenario, options: LoadOptions = {}): Simulation {
  return runToCompletion(settleSimulation(scenario, options));
}
