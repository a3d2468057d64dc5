import { BreathMeter } from './monitoring/breath-meter';
import type { BreathRecord } from './monitoring/breath-record';
import type { History } from './monitoring/history';
import { SynchronyMonitor } from './monitoring/synchrony';
import type { PatientCondition } from './patient/condition';
import { Effort } from './patient/effort';
import { Lung } from './patient/lung';
import type { PatientProfile } from './patient/profile';
import type { CompleteScenario } from './scenario';
import type { BreathPlan } from './ventilator/breath-plan';
import { Circuit } from './ventilator/circuit';
import { Hold } from './ventilator/hold';
import { Ventilator } from './ventilator/ventilator';

/** The 100 Hz mechanics: couples effort, ventilator, circuit and lung, and divides the result into breaths. */
export class Breathing {
  readonly circuit: Circuit;
  readonly ventilator: Ventilator;
  readonly hold: Hold;
  meter: BreathMeter;
  muscleCmH2O = 0;
  /** Whether the ventilator drove the last tick, as opposed to a hold or a disconnection. */
  isVentilating = true;

  private readonly patient: PatientProfile;
  private readonly drive: { effort: Effort; synchrony: SynchronyMonitor } | null = null;
  private isDisconnected = false;
  private isNextBreathDisturbed = false;

  constructor(
    scenario: CompleteScenario,
    condition: PatientCondition,
    history: History,
    private readonly onBreathCompleted: (breath: BreathRecord) => void,
  ) {
    this.patient = scenario.patient;
    this.circuit = new Circuit(new Lung(condition.mechanics, scenario.settings.peepCmH2O));
    this.ventilator = new Ventilator(scenario, this.circuit);
    this.hold = new Hold(this.ventilator, this.circuit);
    this.meter = this.createMeter(0, this.ventilator.plan);
    if (this.patient.spontaneous && this.patient.spontRateBpm > 0) {
      const effort = new Effort(this.patient);
      this.drive = { effort, synchrony: new SynchronyMonitor(effort, this.ventilator, history) };
    }
  }

  setCondition(tick: number, { mechanics, leakLpsPerCmH2O, isDisconnected }: PatientCondition): void {
    this.circuit.lung.setMechanics(mechanics);
    this.circuit.leakLpsPerCmH2O = leakLpsPerCmH2O;
    this.isDisconnected = isDisconnected;
    if (!isDisconnected) return;

    this.meter.wasDisconnected = true;
    this.hold.cancel();
    this.ventilator.cancelTrigger();
    if (this.ventilator.phase === 'insp') this.beginExpiration(tick);
    this.meter.volumeMl = 0;
  }

  step(tick: number, paco2MmHg: number): void {
    const { ventilator, hold, drive } = this;
    const muscleCmH2O = drive === null ? 0 : drive.effort.step(paco2MmHg);
    this.muscleCmH2O = muscleCmH2O;
    if (ventilator.isPhaseComplete() && hold.remainingTicks === 0 && !this.isDisconnected) this.endPhase(tick);

    this.isVentilating = hold.remainingTicks === 0 && !this.isDisconnected;
    if (this.isVentilating) {
      ventilator.step(muscleCmH2O);
      if (ventilator.phase === 'insp') this.meter.measureInspiration(muscleCmH2O);
      else this.meter.measureExpiration(muscleCmH2O, ventilator.baselineCmH2O);
    } else if (this.isDisconnected) {
      this.stepDisconnected(tick);
    } else {
      hold.step(tick, muscleCmH2O, this.meter);
    }
    drive?.synchrony.observeEffort(tick, this.meter, this.isVentilating);
  }

  private stepDisconnected(tick: number): void {
    if (this.drive?.effort.phase === 'onset') {
      const breath = this.meter.createRecord(tick, this.patient);
      this.meter = this.createMeter(tick, null);
      this.onBreathCompleted(breath);
    }
    this.circuit.stepDisconnected(this.muscleCmH2O);
    this.meter.measureExpiration(this.muscleCmH2O, 0);
  }

  private endPhase(tick: number): void {
    if (this.hold.beginIfRequested()) {
      // A sealed, passive lung leaves a hold exactly as it entered it.
      this.isNextBreathDisturbed = this.drive !== null || this.circuit.leakLpsPerCmH2O > 0;
      this.meter.isDisturbedByHold ||= this.isNextBreathDisturbed;
    } else if (this.ventilator.phase === 'insp') {
      this.beginExpiration(tick);
    } else {
      this.beginInspiration(tick);
    }
  }

  private beginExpiration(tick: number): void {
    this.meter.endInspiration(tick);
    this.ventilator.beginExpiration();
  }

  private beginInspiration(tick: number): void {
    const isTriggered = this.ventilator.isTriggerPending;
    if (!isTriggered) this.drive?.synchrony.observeTimedBreath(this.meter);
    const breath = this.meter.createRecord(tick, this.patient);

    this.ventilator.beginInspiration(breath.wasDisconnected ? null : breath.vtiMl);
    this.meter = this.createMeter(tick, this.ventilator.plan);
    if (isTriggered) this.drive?.synchrony.observeTriggeredBreath(this.meter);
    this.onBreathCompleted(breath);
  }

  /** `plan` is null for a breath that the patient takes while disconnected. */
  private createMeter(tick: number, plan: BreathPlan | null): BreathMeter {
    const meter = new BreathMeter(this.circuit, tick, plan?.kind ?? 'unassisted', plan?.delivery.control ?? null);
    meter.wasDisconnected = plan === null;
    meter.isDisturbedByHold = this.isNextBreathDisturbed;
    this.isNextBreathDisturbed = false;
    return meter;
  }
}
