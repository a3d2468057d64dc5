import type { Model } from './model';
import { validateAlarmLimits, type AlarmLimits, type AlarmLimitsError } from './monitoring/alarm-limits';
import type { ActiveAlarm } from './monitoring/alarms';
import type { BreathRecord } from './monitoring/breath-record';
import type { EffortMark, SimulationEvent, TrendPoint } from './monitoring/history';
import type { Readouts } from './monitoring/readouts';
import type { SampleBuffer } from './monitoring/sample-buffer';
import type { ComplicationType, TreatmentType } from './patient/complications';
import type { Vitals } from './patient/physiology';
import type { CompleteScenario } from './scenario';
import { convertSecondsToTicks } from './units';
import type { BreathKind } from './ventilator/breath-plan';
import type { HoldKind, HoldResults, HoldStatus } from './ventilator/hold';
import { validateSettings, type SettingsError } from './ventilator/setting-limits';
import type { VentSettings } from './ventilator/settings';
import type { BreathPhase } from './ventilator/ventilator';

/** An immutable snapshot. Each field keeps its identity until it is recomputed, so selectors can compare by reference. */
export type SimState = Readonly<{
  /** Ticks since the start of the run-up, and one past the newest sample. */
  tick: number;
  scenario: CompleteScenario;
  /** Replaced when a breath completes, once a second, and on a change of settings. */
  readouts: Readouts;
  /** Highest priority first. */
  activeAlarms: readonly ActiveAlarm[];
  /** Whole seconds; 0 when the alarms are not silenced. */
  silenceRemainingS: number;
  breathPhase: BreathPhase;
  currentBreathKind: BreathKind;
  currentBreathStartTick: number;
  isDisconnected: boolean;
  /** PSV is delivering backup breaths after apnoea. */
  isBackupActive: boolean;
  /** PRVC is at its pressure ceiling and falls short of the target volume. */
  isPressureLimited: boolean;
  holdStatus: HoldStatus | null;
  holdResults: HoldResults;
  untreatedComplication: ComplicationType | null;
  /** Completed breaths, oldest first. The oldest may have left the sample buffer. */
  breaths: readonly BreathRecord[];
  effortMarks: readonly EffortMark[];
  trend: readonly TrendPoint[];
  events: readonly SimulationEvent[];
}>;

function hasChangedValue<Values extends object>(current: Values, changes: Partial<Values>): boolean {
  return (Object.keys(changes) as (keyof Values)[]).some((key) => changes[key] !== current[key]);
}

/** One patient on one ventilator: the commands that go in and the state that comes out. See `loadSimulation`. */
export class Simulation {
  constructor(private readonly model: Model) {}

  get samples(): SampleBuffer {
    return this.model.samples;
  }

  get tick(): number {
    return this.model.samples.endTick;
  }

  getState(): SimState {
    const { scenario, readouts, alarms, breathing, complications, history } = this.model;
    const { ventilator, meter, hold } = breathing;
    const { isDisconnected } = this.model.condition;
    return {
      tick: this.tick,
      scenario,
      readouts,
      activeAlarms: alarms.active,
      silenceRemainingS: alarms.getSilenceRemainingS(this.tick),
      breathPhase: ventilator.phase,
      currentBreathKind: meter.kind,
      currentBreathStartTick: meter.startTick,
      isDisconnected,
      isBackupActive: ventilator.isBackupActive && !isDisconnected,
      isPressureLimited: ventilator.isPressureLimited && !isDisconnected,
      holdStatus: hold.status,
      holdResults: hold.results,
      untreatedComplication: complications.untreatedType,
      breaths: history.breaths,
      effortMarks: history.effortMarks,
      trend: history.trend,
      events: history.events,
    };
  }

  /** Where the gases and the circulation settle if the present ventilation continues. */
  getTargetVitals(): Vitals {
    return this.model.physiology.getTargetVitals();
  }

  advanceTicks(tickCount: number): void {
    if (!Number.isInteger(tickCount) || tickCount < 0) {
      throw new RangeError(`tickCount must be a non-negative integer, received ${tickCount}`);
    }
    this.model.advanceTicks(tickCount);
  }

  advanceSeconds(seconds: number): void {
    this.advanceTicks(convertSecondsToTicks(seconds));
  }

  /** Merges `changes`, which may include the mode, into the settings. On an error nothing changes. */
  applySettings(changes: Partial<VentSettings>): SettingsError | null {
    const { scenario, history, breathWindow } = this.model;
    const settings = { ...scenario.settings, ...changes };
    const error = validateSettings(settings, scenario.patient);
    if (error !== null) return error;

    if (hasChangedValue(scenario.settings, changes)) {
      history.addEvent({ type: 'settings', tick: this.tick, previous: scenario.settings, current: settings });
      breathWindow.restart(this.tick);
      this.changeScenario({ ...scenario, settings });
    }
    return null;
  }

  /** Merges `changes` into the alarm limits. On an error nothing changes. */
  applyAlarmLimits(changes: Partial<AlarmLimits>): AlarmLimitsError | null {
    const { scenario } = this.model;
    const alarmLimits = { ...scenario.alarmLimits, ...changes };
    const error = validateAlarmLimits(alarmLimits);
    if (error === null && hasChangedValue(scenario.alarmLimits, changes)) {
      this.changeScenario({ ...scenario, alarmLimits });
    }
    return error;
  }

  silenceAlarms(): void {
    this.model.alarms.silence(this.tick);
  }

  /** Closes the valves at the next end of inspiration or expiration. Returns false while the circuit is open. */
  requestHold(kind: HoldKind): boolean {
    if (this.model.condition.isDisconnected) return false;
    this.model.breathing.hold.request(kind);
    return true;
  }

  /** Returns false, and changes nothing, while another complication is untreated. */
  startComplication(complication: ComplicationType): boolean {
    const hasStarted = this.model.complications.start(complication);
    if (hasStarted) this.model.history.addEvent({ type: 'complication', tick: this.tick, complication });
    return hasStarted;
  }

  /** Returns whether `treatment` was right for the untreated complication. A wrong one changes nothing. */
  applyTreatment(treatment: TreatmentType): boolean {
    if (!this.model.complications.treat(treatment)) return false;
    this.model.history.addEvent({ type: 'treatment', tick: this.tick, treatment });
    this.model.breathWindow.restart(this.tick);
    this.model.alarms.releaseLatches();
    return true;
  }

  private changeScenario(scenario: CompleteScenario): void {
    this.model.setScenario(scenario);
    this.model.alarms.releaseLatches();
  }
}
