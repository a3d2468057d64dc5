import { convertSecondsToTicks } from '../units';
import type { Circuit } from './circuit';
import type { BreathPhase, Ventilator } from './ventilator';

export const HOLD_DURATION_S = 2;

const HOLD_TICKS = convertSecondsToTicks(HOLD_DURATION_S);

export type HoldKind = 'inspiratory' | 'expiratory';

export type HoldStatus = { kind: HoldKind; stage: 'waiting' | 'holding' };

type HoldOutcome = { endTick: number; unreliableReason: 'effort' | 'leak' | null };

export type InspiratoryHoldResult = HoldOutcome & {
  /** Airway pressure just before the valves closed: PIP in a passive volume breath. */
  endInspPressureCmH2O: number;
  pplatCmH2O: number;
  /** Elastic pressure when this breath began: what an expiratory hold would have read. */
  totalPeepCmH2O: number;
  volumeMl: number;
  /** Null in a pressure breath, whose flow is not constant. */
  flowLps: number | null;
};

export type ExpiratoryHoldResult = HoldOutcome & {
  totalPeepCmH2O: number;
  setPeepCmH2O: number;
};

export type HoldResults = { inspiratory: InspiratoryHoldResult | null; expiratory: ExpiratoryHoldResult | null };

/** The breath in progress, as the monitor has measured it. */
type PartialBreath = { volumeMl: number; startElasticPressureCmH2O: number };

const PHASE_BEFORE_HOLD: Record<HoldKind, BreathPhase> = { inspiratory: 'insp', expiratory: 'exp' };

/** Closes both valves at the end of a breath phase and reads the airway pressure when they reopen. */
export class Hold {
  status: HoldStatus | null = null;
  results: HoldResults = { inspiratory: null, expiratory: null };
  remainingTicks = 0;

  private unreliableReason: HoldOutcome['unreliableReason'] = null;
  private closingPawCmH2O = 0;
  private closingFlowLps = 0;
  private closingBaselineCmH2O = 0;

  constructor(
    private readonly ventilator: Ventilator,
    private readonly circuit: Circuit,
  ) {}

  request(kind: HoldKind): void {
    if (this.remainingTicks === 0) this.status = { kind, stage: 'waiting' };
  }

  cancel(): void {
    this.status = null;
    this.remainingTicks = 0;
  }

  /** Call when the ventilator's phase is complete. Returns whether the valves closed. */
  beginIfRequested(): boolean {
    if (this.status === null || PHASE_BEFORE_HOLD[this.status.kind] !== this.ventilator.phase) return false;
    this.status = { kind: this.status.kind, stage: 'holding' };
    this.remainingTicks = HOLD_TICKS;
    this.unreliableReason = null;
    this.closingPawCmH2O = this.circuit.pawCmH2O;
    this.closingFlowLps = this.circuit.measuredFlowLps;
    this.closingBaselineCmH2O = this.ventilator.baselineCmH2O;
    this.ventilator.cancelTrigger();
    return true;
  }

  step(tick: number, muscleCmH2O: number, breath: PartialBreath): void {
    this.circuit.stepOccluded(muscleCmH2O);
    if (this.circuit.leakLpsPerCmH2O > 0) this.unreliableReason = 'leak';
    else if (muscleCmH2O > 0) this.unreliableReason ??= 'effort';

    this.remainingTicks -= 1;
    if (this.remainingTicks > 0) return;

    const outcome = { endTick: tick + 1, unreliableReason: this.unreliableReason };
    this.results =
      this.status?.kind === 'inspiratory'
        ? { ...this.results, inspiratory: this.measurePlateau(outcome, breath) }
        : { ...this.results, expiratory: this.measureTotalPeep(outcome) };
    this.status = null;
  }

  private measurePlateau(outcome: HoldOutcome, breath: PartialBreath): InspiratoryHoldResult {
    const hasConstantFlow = this.ventilator.plan.delivery.control === 'volume' && this.closingFlowLps > 0;
    return {
      ...outcome,
      endInspPressureCmH2O: this.closingPawCmH2O,
      pplatCmH2O: this.circuit.pawCmH2O,
      totalPeepCmH2O: breath.startElasticPressureCmH2O,
      volumeMl: breath.volumeMl,
      flowLps: hasConstantFlow ? this.closingFlowLps : null,
    };
  }

  private measureTotalPeep(outcome: HoldOutcome): ExpiratoryHoldResult {
    return { ...outcome, totalPeepCmH2O: this.circuit.pawCmH2O, setPeepCmH2O: this.closingBaselineCmH2O };
  }
}
