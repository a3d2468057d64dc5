import { COMPLICATION_TYPES, getTreatment, type ComplicationType, type SimState, type TreatmentType } from '@/engine';

export type IncidentSnapshot = Pick<SimState, 'tick' | 'scenario' | 'readouts' | 'isBackupActive'>;

/** The course of one complication, for its debrief. */
export type Incident = Readonly<{
  type: ComplicationType;
  /** The learner chose it by name, so its name may be shown before it is treated. */
  isNamed: boolean;
  /** The state just before it began. */
  onset: IncidentSnapshot;
  /** The state just before the right treatment. Null until then. */
  treatment: IncidentSnapshot | null;
  wrongTreatmentCount: number;
}>;

export function captureIncidentSnapshot({ tick, scenario, readouts, isBackupActive }: SimState): IncidentSnapshot {
  return { tick, scenario, readouts, isBackupActive };
}

/** `snapshot` is the state before `treatment` acts. A treated incident no longer changes. */
export function recordTreatment(incident: Incident, treatment: TreatmentType, snapshot: SimState): Incident {
  if (incident.treatment !== null) return incident;
  return treatment === getTreatment(incident.type)
    ? { ...incident, treatment: captureIncidentSnapshot(snapshot) }
    : { ...incident, wrongTreatmentCount: incident.wrongTreatmentCount + 1 };
}

export function isCauseHidden({ isNamed, treatment }: Incident): boolean {
  return !isNamed && treatment === null;
}

export function pickRandomComplication(excludedType: ComplicationType | undefined): ComplicationType {
  const candidates = COMPLICATION_TYPES.filter((type) => type !== excludedType);
  return candidates[Math.floor(Math.random() * candidates.length)]!;
}
