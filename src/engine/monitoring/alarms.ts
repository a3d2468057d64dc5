import type { CompleteScenario } from '../scenario';
import { convertSecondsToTicks, TICKS_PER_SECOND } from '../units';
import type { BreathRecord } from './breath-record';
import type { Readouts } from './readouts';

const SILENCE_DURATION_S = 120;

/** Irregular breathing would make an alarm flap if one value in range cleared it. */
const CLEARING_TICKS = convertSecondsToTicks(30);

/** Highest priority first. */
export const ALARM_TYPES = [
  'disconnect',
  'apnoea',
  'highPressure',
  'lowSpo2',
  'autoPeep',
  'lowVt',
  'highVt',
  'highEtco2',
] as const;

export type AlarmType = (typeof ALARM_TYPES)[number];

export type AlarmPriority = 'high' | 'medium';

export type ActiveAlarm = {
  type: AlarmType;
  priority: AlarmPriority;
  /** The latest value beyond the limit, in the unit of its readout. Null for `disconnect` and `apnoea`. */
  value: number | null;
  /** The limit that `value` violated, in the same unit. Seconds for `apnoea`; null for `disconnect`. */
  limit: number | null;
};

/** `violationCount` consecutive violations raise the alarm. A latching alarm outlasts its last violation. */
const ALARM_RULES: Record<AlarmType, { priority: AlarmPriority; violationCount: number; isLatching: boolean }> = {
  disconnect: { priority: 'high', violationCount: 1, isLatching: false },
  apnoea: { priority: 'high', violationCount: 1, isLatching: false },
  highPressure: { priority: 'high', violationCount: 1, isLatching: true },
  lowSpo2: { priority: 'high', violationCount: 1, isLatching: true },
  autoPeep: { priority: 'medium', violationCount: 2, isLatching: true },
  lowVt: { priority: 'medium', violationCount: 3, isLatching: true },
  highVt: { priority: 'medium', violationCount: 3, isLatching: true },
  highEtco2: { priority: 'medium', violationCount: 1, isLatching: true },
};

type AlarmState = { alarm: ActiveAlarm | null; violationCount: number; latchEndTick: number };

export class Alarms {
  /** Highest priority first. Replaced, never mutated. */
  active: readonly ActiveAlarm[] = [];

  private readonly states = Object.fromEntries(
    ALARM_TYPES.map((type) => [type, { alarm: null, violationCount: 0, latchEndTick: 0 }]),
  ) as Record<AlarmType, AlarmState>;
  private silenceEndTick = 0;
  private silencedTypes: AlarmType[] = [];

  silence(tick: number): void {
    if (this.active.length === 0) return;
    this.silenceEndTick = tick + convertSecondsToTicks(SILENCE_DURATION_S);
    this.silencedTypes = this.active.map((alarm) => alarm.type);
  }

  getSilenceRemainingS(tick: number): number {
    return Math.max(0, Math.ceil((this.silenceEndTick - tick) / TICKS_PER_SECOND));
  }

  /** After an intervention, each active alarm clears on its first value in range. */
  releaseLatches(): void {
    for (const { type } of this.active) this.states[type].latchEndTick = 0;
  }

  /** Raises the high-pressure alarm within the breath, without waiting for its record. */
  reportHighPressure(tick: number, pawCmH2O: number, limitCmH2O: number): void {
    const peakCmH2O = Math.max(pawCmH2O, this.states.highPressure.alarm?.value ?? 0);
    this.updateAlarm('highPressure', tick, true, peakCmH2O, limitCmH2O);
  }

  checkBreath(breath: BreathRecord, { patient, settings, alarmLimits }: CompleteScenario): void {
    const { endTick, pipCmH2O, autoPeepCmH2O } = breath;
    const { highPressureCmH2O, autoPeepCmH2O: autoPeepLimitCmH2O } = alarmLimits;
    const vteMl = Math.round(breath.vteMl);
    const lowVtMl = Math.round(alarmLimits.lowVtMlPerKg * patient.idealWeightKg);
    const highVtMl = Math.round(alarmLimits.highVtMlPerKg * patient.idealWeightKg);
    // APRV traps gas by design.
    const isTrappingGas = autoPeepCmH2O > autoPeepLimitCmH2O && settings.mode !== 'APRV';

    this.updateAlarm('highPressure', endTick, pipCmH2O > highPressureCmH2O, pipCmH2O, highPressureCmH2O);
    this.updateAlarm('autoPeep', endTick, isTrappingGas, autoPeepCmH2O, autoPeepLimitCmH2O);
    this.updateAlarm('lowVt', endTick, vteMl < lowVtMl, vteMl, lowVtMl);
    this.updateAlarm('highVt', endTick, vteMl > highVtMl, vteMl, highVtMl);
  }

  /** Compares the values as displayed, in whole numbers. */
  checkVitals(tick: number, readouts: Readouts, { alarmLimits }: CompleteScenario): void {
    const spo2 = Math.round(readouts.spo2);
    const etco2 = readouts.etco2 ?? 0;
    this.updateAlarm('lowSpo2', tick, spo2 < alarmLimits.lowSpo2Percent, spo2, alarmLimits.lowSpo2Percent);
    this.updateAlarm(
      'highEtco2',
      tick,
      Math.round(etco2) > alarmLimits.highEtco2MmHg,
      etco2,
      alarmLimits.highEtco2MmHg,
    );
  }

  checkApnoea(tick: number, isApnoeic: boolean, limitS: number): void {
    this.updateAlarm('apnoea', tick, isApnoeic, null, limitS);
  }

  /** An open circuit measures nothing, so it ends every alarm that depends on the airway sensors. */
  setDisconnected(tick: number, isDisconnected: boolean): void {
    this.updateAlarm('disconnect', tick, isDisconnected, null, null);
    if (!isDisconnected) return;
    for (const type of ALARM_TYPES) {
      if (type === 'disconnect' || type === 'lowSpo2') continue;
      this.states[type].latchEndTick = 0;
      this.updateAlarm(type, tick, false, null, null);
    }
  }

  private updateAlarm(
    type: AlarmType,
    tick: number,
    isViolated: boolean,
    value: number | null,
    limit: number | null,
  ): void {
    const state = this.states[type];
    if (!isViolated) {
      state.violationCount = 0;
      if (state.alarm !== null && tick >= state.latchEndTick) this.setAlarm(state, null);
      return;
    }

    const { priority, violationCount, isLatching } = ALARM_RULES[type];
    state.violationCount += 1;
    if (state.alarm === null && state.violationCount < violationCount) return;

    const isLatchReleased = state.alarm !== null && state.latchEndTick === 0;
    if (isLatching && !isLatchReleased) state.latchEndTick = tick + CLEARING_TICKS;
    if (!this.silencedTypes.includes(type)) this.silenceEndTick = 0;
    if (state.alarm?.value !== value || state.alarm.limit !== limit) {
      this.setAlarm(state, { type, priority, value, limit });
    }
  }

  private setAlarm(state: AlarmState, alarm: ActiveAlarm | null): void {
    state.alarm = alarm;
    this.active = ALARM_TYPES.flatMap((type) => this.states[type].alarm ?? []);
  }
}
