import type { PatientProfile } from '../patient/profile';
import { convertSecondsToTicks, ML_PER_LPS_TICK } from '../units';
import type { ModeSettings } from './settings';

/**
 * `mandatory` is started by the timer, `assisted` is a mandatory breath started by the patient, `supported` is started
 * and ended by the patient, `backup` follows apnoea in PSV, and `unassisted` is taken while disconnected.
 */
export type BreathKind = 'mandatory' | 'assisted' | 'supported' | 'backup' | 'unassisted';

export type BreathDelivery =
  | { control: 'volume'; flowLps: number }
  | { control: 'pressure'; abovePeepCmH2O: number }
  | { control: 'absolutePressure'; pressureCmH2O: number };

/** One inspiration, fixed at its start. It also carries the state that its mode needs to plan the next one. */
export type BreathPlan = {
  kind: BreathKind;
  delivery: BreathDelivery;
  /** A supported breath cycles earlier, on flow. */
  maxInspTicks: number;
  prvc?: { abovePeepCmH2O: number; isPressureLimited: boolean };
  simv?: { nextDueTick: number; periodTicks: number };
};

const MAX_SUPPORTED_INSP_TIME_S: Record<PatientProfile['ageGroup'], number> = { adult: 3, child: 1.5 };

export function planVolumeBreath(kind: BreathKind, { tidalVolumeMl, inspTimeS }: ModeSettings): BreathPlan {
  const maxInspTicks = convertSecondsToTicks(inspTimeS);
  const flowLps = tidalVolumeMl / (maxInspTicks * ML_PER_LPS_TICK);
  return { kind, delivery: { control: 'volume', flowLps }, maxInspTicks };
}

export function planPressureBreath(kind: BreathKind, abovePeepCmH2O: number, inspTimeS: number): BreathPlan {
  return { kind, delivery: { control: 'pressure', abovePeepCmH2O }, maxInspTicks: convertSecondsToTicks(inspTimeS) };
}

export function planSupportedBreath(settings: ModeSettings, patient: PatientProfile): BreathPlan {
  return planPressureBreath('supported', settings.pressureSupportCmH2O, MAX_SUPPORTED_INSP_TIME_S[patient.ageGroup]);
}
