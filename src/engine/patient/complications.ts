import { clamp } from '../numeric';

export const COMPLICATION_TYPES = [
  'disconnection',
  'cuffLeak',
  'tubeObstruction',
  'bronchospasm',
  'endobronchialIntubation',
  'tensionPneumothorax',
] as const;

export const TREATMENT_TYPES = [
  'reconnect',
  'inflateCuff',
  'suction',
  'bronchodilator',
  'withdrawTube',
  'decompress',
] as const;

export type ComplicationType = (typeof COMPLICATION_TYPES)[number];

export type TreatmentType = (typeof TREATMENT_TYPES)[number];

/** From 0 (absent) to 1 (fully developed). */
export type ComplicationSeverities = Record<ComplicationType, number>;

export const BRONCHODILATOR_ACTION_S = 60;

const COURSES: Record<ComplicationType, { treatment: TreatmentType; onsetS: number; recoveryS: number }> = {
  disconnection: { treatment: 'reconnect', onsetS: 0, recoveryS: 0 },
  cuffLeak: { treatment: 'inflateCuff', onsetS: 0, recoveryS: 0 },
  tubeObstruction: { treatment: 'suction', onsetS: 0, recoveryS: 0 },
  bronchospasm: { treatment: 'bronchodilator', onsetS: 0, recoveryS: BRONCHODILATOR_ACTION_S },
  endobronchialIntubation: { treatment: 'withdrawTube', onsetS: 0, recoveryS: 0 },
  tensionPneumothorax: { treatment: 'decompress', onsetS: 20, recoveryS: 0 },
};

export function getTreatment(complication: ComplicationType): TreatmentType {
  return COURSES[complication].treatment;
}

/** The time course of complications. One is untreated at a time; a treated one may still be wearing off. */
export class Complications {
  untreatedType: ComplicationType | null = null;
  readonly severities: ComplicationSeverities = {
    disconnection: 0,
    cuffLeak: 0,
    tubeObstruction: 0,
    bronchospasm: 0,
    endobronchialIntubation: 0,
    tensionPneumothorax: 0,
  };

  private isEvolving = false;

  start(type: ComplicationType): boolean {
    if (this.untreatedType !== null) return false;
    this.untreatedType = type;
    this.isEvolving = true;
    return true;
  }

  treat(treatment: TreatmentType): boolean {
    if (this.untreatedType === null || getTreatment(this.untreatedType) !== treatment) return false;
    this.untreatedType = null;
    this.isEvolving = true;
    return true;
  }

  /** Returns whether any severity changed. */
  step(elapsedS: number): boolean {
    if (!this.isEvolving) return false;

    this.isEvolving = false;
    for (const type of COMPLICATION_TYPES) {
      const isDeveloping = type === this.untreatedType;
      const durationS = isDeveloping ? COURSES[type].onsetS : COURSES[type].recoveryS;
      const change = elapsedS / Math.max(elapsedS, durationS);
      const severity = clamp(this.severities[type] + (isDeveloping ? change : -change), 0, 1);
      if (severity !== this.severities[type]) this.isEvolving = true;
      this.severities[type] = severity;
    }
    return this.isEvolving;
  }
}
