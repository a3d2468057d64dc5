import type { Effort } from '../patient/effort';
import type { Ventilator } from '../ventilator/ventilator';
import type { BreathMeter } from './breath-meter';
import type { History } from './history';

/** What the effort in progress has still to achieve: a trigger, or in APRV a spontaneous breath at P high. */
type PendingOutcome = 'trigger' | 'spontaneousBreath' | null;

/** Matches each of the patient's efforts with the ventilator's response. */
export class SynchronyMonitor {
  private pendingOutcome: PendingOutcome = null;
  private hasTriggered = false;
  private peakTick = 0;

  constructor(
    private readonly effort: Effort,
    private readonly ventilator: Ventilator,
    private readonly history: History,
  ) {}

  /** Call on every tick, after the mechanics. The ventilator cannot sense an effort in a hold or a disconnection. */
  observeEffort(tick: number, meter: BreathMeter, canVentilatorSense: boolean): void {
    const { phase } = this.effort;
    if (phase === 'onset') {
      this.hasTriggered = false;
      this.pendingOutcome = this.getExpectedOutcome();
    }
    if (!canVentilatorSense) this.pendingOutcome = null;
    if (this.pendingOutcome === null) return;

    if (phase === 'contraction') this.peakTick = tick;
    if (phase === 'rest') {
      this.closeEffort(meter);
    } else if (this.pendingOutcome === 'spontaneousBreath' && this.isInhalingAtPHigh()) {
      meter.spontaneousBreathCount += 1;
      this.pendingOutcome = null;
    }
  }

  /** Call before a timed breath replaces `endingMeter`. One that arrives before the effort's peak has answered it. */
  observeTimedBreath(endingMeter: BreathMeter): void {
    if (this.effort.phase === 'contraction') this.pendingOutcome = null;
    this.closeEffort(endingMeter);
  }

  observeTriggeredBreath(meter: BreathMeter): void {
    meter.isDoubleTriggered = this.hasTriggered;
    this.hasTriggered = true;
    this.pendingOutcome = null;
    this.history.addEffortMark({ tick: meter.startTick, outcome: 'triggered' });
  }

  private getExpectedOutcome(): PendingOutcome {
    const { isAprvBreath, phase } = this.ventilator;
    if (isAprvBreath) return phase === 'insp' ? 'spontaneousBreath' : null;
    return phase === 'exp' ? 'trigger' : null;
  }

  private isInhalingAtPHigh(): boolean {
    return this.ventilator.phase === 'insp' && this.ventilator.isTriggerFlowExceeded();
  }

  private closeEffort(meter: BreathMeter): void {
    if (this.pendingOutcome === 'trigger' && !this.ventilator.isTriggerPending) {
      meter.hasMissedEffort = true;
      this.history.addEffortMark({ tick: this.peakTick, outcome: 'missed' });
    }
    this.pendingOutcome = null;
  }
}
