import type { CompleteScenario } from '../scenario';
import { convertRateToPeriodTicks, convertSecondsToTicks } from '../units';
import type { BreathPlan } from './breath-plan';
import type { Circuit } from './circuit';
import { MODE_RULES, type BreathTiming } from './modes';

const TRIGGER_DELAY_TICKS = convertSecondsToTicks(0.05);
const TRIGGER_REFRACTORY_TICKS = convertSecondsToTicks(0.2);
const MIN_SUPPORTED_INSP_TICKS = convertSecondsToTicks(0.1);
const CYCLING_FRACTION_OF_PEAK_FLOW = 0.25;

export type BreathPhase = 'insp' | 'exp';

/** The breath state machine. Its clock counts calls to `step`, so it stands still in a hold or a disconnection. */
export class Ventilator {
  phase: BreathPhase = 'insp';
  plan: BreathPlan;
  /** PEEP, or P low in APRV. */
  baselineCmH2O = 0;

  private tick = 0;
  private startTick = 0;
  private cycleTick = 0;
  private phaseEndTick = 0;
  private triggerTick: number | null = null;
  private peakFlowLps = 0;

  constructor(
    private scenario: CompleteScenario,
    private readonly circuit: Circuit,
  ) {
    // The first breath is planned as if the previous one began a whole period ago.
    const startTick = -convertRateToPeriodTicks(scenario.settings.rateBpm);
    this.plan = this.planBreath({ plan: null, startTick, cycleTick: startTick }, 0);
    this.phaseEndTick = this.plan.maxInspTicks;
    this.updateBaseline();
  }

  get isBackupActive(): boolean {
    return this.plan.kind === 'backup' && this.scenario.settings.mode === 'PSV';
  }

  get isPressureLimited(): boolean {
    return this.plan.prvc?.isPressureLimited === true && this.scenario.settings.mode === 'PRVC';
  }

  get isAprvBreath(): boolean {
    return this.plan.delivery.control === 'absolutePressure';
  }

  get isTriggerPending(): boolean {
    return this.triggerTick !== null;
  }

  get breathElapsedTicks(): number {
    return this.tick - this.startTick;
  }

  isPhaseComplete(): boolean {
    return this.tick >= this.phaseEndTick;
  }

  /** Reads the lung's own flow, so a leak does not trigger. */
  isTriggerFlowExceeded(): boolean {
    return this.circuit.lung.flowLps * 60 > this.scenario.settings.triggerFlowLpm;
  }

  setScenario(scenario: CompleteScenario): void {
    this.scenario = scenario;
    this.updateBaseline();
    if (scenario.settings.mode === 'APRV') this.triggerTick = null;
    if (this.phase === 'exp') this.scheduleNextBreath();
  }

  beginInspiration(previousInspiredMl: number | null): void {
    this.plan = this.planBreath(this.getTiming(), previousInspiredMl);
    this.phase = 'insp';
    this.startTick = this.tick;
    this.phaseEndTick = this.tick + this.plan.maxInspTicks;
    this.triggerTick = null;
    this.peakFlowLps = 0;
    this.updateBaseline();
  }

  beginExpiration(): void {
    this.phase = 'exp';
    this.cycleTick = this.tick;
    this.circuit.beginExpiration();
    this.scheduleNextBreath();
  }

  cancelTrigger(): void {
    if (this.triggerTick === null) return;
    this.triggerTick = null;
    this.scheduleNextBreath();
  }

  step(muscleCmH2O: number): void {
    if (this.phase === 'insp') {
      this.stepInspiration(muscleCmH2O);
    } else {
      this.circuit.stepExpiration(this.baselineCmH2O, muscleCmH2O);
      // Inflow without effort, as after a rise in PEEP, is no trigger.
      if (muscleCmH2O > 0) this.detectTrigger();
    }
    this.tick += 1;
  }

  private stepInspiration(muscleCmH2O: number): void {
    const { delivery, kind } = this.plan;
    if (delivery.control === 'volume') {
      this.circuit.stepVolumeBreath(delivery.flowLps, muscleCmH2O);
    } else if (delivery.control === 'pressure') {
      this.circuit.stepPressureBreath(this.baselineCmH2O + delivery.abovePeepCmH2O, muscleCmH2O);
    } else {
      this.circuit.stepPressureBreath(delivery.pressureCmH2O, muscleCmH2O);
    }
    if (kind === 'supported') this.detectFlowCycling();
  }

  private detectFlowCycling(): void {
    const flowLps = this.circuit.measuredFlowLps;
    if (flowLps > this.peakFlowLps) this.peakFlowLps = flowLps;
    const nextTick = this.tick + 1;
    const canCycle = nextTick - this.startTick >= MIN_SUPPORTED_INSP_TICKS;
    if (canCycle && flowLps <= CYCLING_FRACTION_OF_PEAK_FLOW * this.peakFlowLps) this.phaseEndTick = nextTick;
  }

  private detectTrigger(): void {
    const isArmed = this.triggerTick === null && this.tick - this.cycleTick >= TRIGGER_REFRACTORY_TICKS;
    if (isArmed && this.scenario.settings.mode !== 'APRV' && this.isTriggerFlowExceeded()) {
      this.triggerTick = this.tick + TRIGGER_DELAY_TICKS;
      this.scheduleNextBreath();
    }
  }

  private planBreath(previous: BreathTiming, previousInspiredMl: number | null): BreathPlan {
    const request = { tick: this.tick, isTriggered: this.isTriggerPending, previous, previousInspiredMl };
    return MODE_RULES[this.scenario.settings.mode].planBreath(this.scenario, request);
  }

  private scheduleNextBreath(): void {
    const dueTick = MODE_RULES[this.scenario.settings.mode].getDueTick(this.scenario, this.getTiming());
    this.phaseEndTick = Math.min(dueTick, this.triggerTick ?? dueTick);
  }

  /** The breath that spans a switch into or out of APRV exhales to PEEP, so the switch does not empty the lung. */
  private updateBaseline(): void {
    const { mode, pLowCmH2O, peepCmH2O } = this.scenario.settings;
    this.baselineCmH2O = mode === 'APRV' && this.isAprvBreath ? pLowCmH2O : peepCmH2O;
  }

  private getTiming(): BreathTiming {
    return { plan: this.plan, startTick: this.startTick, cycleTick: this.cycleTick };
  }
}
