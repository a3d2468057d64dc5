import { clamp } from '../numeric';
import { convertRateToPeriodTicks, convertSecondsToTicks } from '../units';
import type { PatientProfile } from './profile';

const MAX_CONTRACTION_TICKS = convertSecondsToTicks(0.9);
const CONTRACTION_FRACTION_OF_PERIOD = 0.27;
const RELAXATION_FRACTION_OF_CONTRACTION = 0.4;
const MIN_DRIVE_FACTOR = 0.5;
const MAX_DRIVE_FACTOR = 1.6;
const QUARTER_TURN = Math.PI / 2;

export type EffortPhase = 'onset' | 'contraction' | 'relaxation' | 'rest';

/** Inspiratory muscle pressure: a quarter sine up, a quarter cosine down, then rest. */
export class Effort {
  /** `onset` is the first tick of the contraction. */
  phase: EffortPhase = 'rest';

  private readonly periodTicks: number;
  private readonly contractionTicks: number;
  private readonly relaxationTicks: number;
  private cycleTick = 0;
  private amplitudeCmH2O = 0;

  constructor(private readonly patient: PatientProfile) {
    this.periodTicks = convertRateToPeriodTicks(patient.spontRateBpm);
    this.contractionTicks = Math.min(MAX_CONTRACTION_TICKS, CONTRACTION_FRACTION_OF_PERIOD * this.periodTicks);
    this.relaxationTicks = RELAXATION_FRACTION_OF_CONTRACTION * this.contractionTicks;
  }

  /** Advances one tick and returns the muscle pressure at its midpoint, in cmH2O. */
  step(paco2MmHg: number): number {
    const isOnset = this.cycleTick === 0;
    const elapsedTicks = this.cycleTick + 0.5;
    this.cycleTick = (this.cycleTick + 1) % this.periodTicks;
    if (isOnset) this.amplitudeCmH2O = this.computeAmplitude(paco2MmHg);

    const ticksSincePeak = elapsedTicks - this.contractionTicks;
    if (ticksSincePeak < 0) {
      this.phase = isOnset ? 'onset' : 'contraction';
      return this.amplitudeCmH2O * Math.sin((QUARTER_TURN * elapsedTicks) / this.contractionTicks);
    }
    if (ticksSincePeak < this.relaxationTicks) {
      this.phase = 'relaxation';
      return this.amplitudeCmH2O * Math.cos((QUARTER_TURN * ticksSincePeak) / this.relaxationTicks);
    }
    this.phase = 'rest';
    return 0;
  }

  private computeAmplitude(paco2MmHg: number): number {
    const { muscleEffortCmH2O, restingPaco2MmHg } = this.patient;
    if (restingPaco2MmHg === undefined) return muscleEffortCmH2O;
    return muscleEffortCmH2O * clamp(paco2MmHg / restingPaco2MmHg, MIN_DRIVE_FACTOR, MAX_DRIVE_FACTOR);
  }
}
