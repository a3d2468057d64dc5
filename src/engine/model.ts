import { Breathing } from './breathing';
import { Alarms } from './monitoring/alarms';
import type { BreathRecord } from './monitoring/breath-record';
import { BreathWindow, type VentilationAverages } from './monitoring/breath-window';
import { Capnogram } from './monitoring/capnogram';
import { CardiacSignals } from './monitoring/cardiac-signals';
import { History } from './monitoring/history';
import { createReadouts, type Readouts } from './monitoring/readouts';
import { SAMPLE_CAPACITY, SampleBuffer } from './monitoring/sample-buffer';
import { Complications } from './patient/complications';
import { computeCondition, type PatientCondition } from './patient/condition';
import { Physiology, type Vitals } from './patient/physiology';
import type { CompleteScenario } from './scenario';
import { convertSecondsToTicks, TICK_S, TICKS_PER_SECOND } from './units';

const SLOW_STEP_TICKS = 10;
const SLOW_STEP_S = SLOW_STEP_TICKS * TICK_S;
/** Fixed, so that gas exchange does not depend on the apnoea alarm's limit. */
const ZERO_VENTILATION_TICKS = convertSecondsToTicks(20);
const ROOM_AIR_FIO2 = 0.21;

/** Steps every part of the model at its own rate: mechanics at 100 Hz, gases at 10 Hz, their targets at 1 Hz. */
export class Model {
  readonly samples = new SampleBuffer();
  readonly history = new History();
  readonly alarms = new Alarms();
  readonly complications = new Complications();
  readonly breathWindow = new BreathWindow();
  readonly physiology: Physiology;
  readonly breathing: Breathing;
  condition: PatientCondition;
  readouts: Readouts;
  /** Above 1 only in the run-up to steady state. */
  physiologySpeedFactor = 1;

  private vitals: Vitals;
  private bedside: { cardiac: CardiacSignals; capnogram: Capnogram } | null = null;

  constructor(public scenario: CompleteScenario) {
    this.condition = computeCondition(scenario.patient, this.complications.severities);
    this.physiology = new Physiology(scenario.patient);
    this.breathing = new Breathing(scenario, this.condition, this.history, (breath) => this.completeBreath(breath));
    this.vitals = this.physiology.getVitals();
    this.readouts = this.computeReadouts(this.computeAverages());
  }

  setScenario(scenario: CompleteScenario): void {
    this.scenario = scenario;
    this.breathing.ventilator.setScenario(scenario);
    this.readouts = this.computeReadouts(this.computeAverages());
  }

  enableBedsideSignals(): void {
    const { patient } = this.scenario;
    this.bedside = { cardiac: new CardiacSignals(patient, this.samples.channels), capnogram: new Capnogram(patient) };
    this.updateBedsideSignals(this.computeAverages());
  }

  advanceTicks(tickCount: number): void {
    const { breathing, samples, bedside } = this;
    const { circuit } = breathing;
    const { lung } = circuit;
    const { pressure, flow, volume, alveolarPressure, effort, co2 } = samples.channels;
    const gases = this.physiology.current;
    const { highPressureCmH2O } = this.scenario.alarmLimits;
    const endTick = samples.endTick + tickCount;

    for (let tick = samples.endTick; tick < endTick; tick += 1) {
      breathing.step(tick, gases.paco2);
      const { pawCmH2O } = circuit;
      const { muscleCmH2O } = breathing;
      if (pawCmH2O > highPressureCmH2O && breathing.isVentilating && !breathing.meter.isDisturbedByHold) {
        this.alarms.reportHighPressure(tick, pawCmH2O, highPressureCmH2O);
      }

      const index = tick % SAMPLE_CAPACITY;
      const alveolarCmH2O = lung.elasticPressureCmH2O - muscleCmH2O;
      pressure[index] = pawCmH2O;
      flow[index] = circuit.measuredFlowLps * 60;
      volume[index] = breathing.meter.volumeMl;
      alveolarPressure[index] = alveolarCmH2O;
      effort[index] = muscleCmH2O;
      if (bedside !== null) {
        bedside.cardiac.writeSamples(index, alveolarCmH2O);
        co2[index] = bedside.capnogram.step(circuit.measuredFlowLps);
      }

      const nextTick = tick + 1;
      if (nextTick % SLOW_STEP_TICKS === 0) this.stepSlowParts(nextTick);
    }
    samples.endTick = endTick;
  }

  private stepSlowParts(tick: number): void {
    if (this.complications.step(SLOW_STEP_S)) this.updateCondition(tick);
    this.physiology.step(SLOW_STEP_S * this.physiologySpeedFactor);
    if (!this.condition.isDisconnected) this.checkApnoea(tick);
    if (tick % TICKS_PER_SECOND === 0) this.updateVitals(tick);
  }

  private updateCondition(tick: number): void {
    const { patient } = this.scenario;
    const wasDisconnected = this.condition.isDisconnected;
    this.condition = computeCondition(patient, this.complications.severities);
    this.breathing.setCondition(tick, this.condition);
    if (this.condition.isDisconnected === wasDisconnected) return;

    if (patient.spontaneous) this.breathWindow.restart(tick);
    else this.breathWindow.stopVentilation(tick);
    this.alarms.setDisconnected(tick, this.condition.isDisconnected);
    const averages = this.computeAverages();
    this.readouts = this.computeReadouts(averages);
    this.updateBedsideSignals(averages);
  }

  private checkApnoea(tick: number): void {
    const { breathElapsedTicks, isBackupActive } = this.breathing.ventilator;
    const { apnoeaS } = this.scenario.alarmLimits;
    if (breathElapsedTicks >= ZERO_VENTILATION_TICKS) this.breathWindow.stopVentilation(tick);
    this.alarms.checkApnoea(tick, isBackupActive || breathElapsedTicks >= apnoeaS * TICKS_PER_SECOND, apnoeaS);
  }

  private updateVitals(tick: number): void {
    const averages = this.computeAverages();
    const { isDisconnected } = this.condition;
    if (this.breathWindow.latestBreath !== null) {
      this.physiology.updateTargets(this.condition, {
        alveolarVentilationLpm: averages.alveolarVentilationLpm,
        fio2: isDisconnected ? ROOM_AIR_FIO2 : this.scenario.settings.fio2,
        totalPeepCmH2O: isDisconnected ? 0 : averages.totalPeepCmH2O,
        autoPeepCmH2O: averages.autoPeepCmH2O,
        // Trapped gas raises alveolar pressure above airway pressure, and it is the former that impedes venous return.
        meanThoracicPressureCmH2O: isDisconnected ? 0 : Math.max(averages.meanPawCmH2O, averages.meanAlveolarCmH2O),
      });
    }
    this.vitals = this.physiology.getVitals();
    this.readouts = this.computeReadouts(averages);
    this.updateBedsideSignals(averages);
    this.alarms.checkVitals(tick, this.readouts, this.scenario);
    this.history.addTrendPoint({ tick, readouts: this.readouts });
  }

  private completeBreath(breath: BreathRecord): void {
    this.history.addBreath(breath);
    this.bedside?.capnogram.beginBreath();
    const hasBackupChanged = (breath.kind === 'backup') !== this.breathing.ventilator.isBackupActive;
    if (breath.durationTicks >= ZERO_VENTILATION_TICKS) this.breathWindow.stopVentilation(breath.endTick);
    else if (hasBackupChanged) this.breathWindow.restart(breath.endTick);
    if (breath.isDisturbedByHold) return;

    this.breathWindow.addBreath(breath);
    this.readouts = this.computeReadouts(this.computeAverages());
    if (!breath.wasDisconnected) this.alarms.checkBreath(breath, this.scenario);
  }

  private updateBedsideSignals(averages: VentilationAverages): void {
    this.bedside?.cardiac.setVitals(this.vitals, this.condition.isDisconnected ? 0 : averages.meanAlveolarCmH2O);
    this.bedside?.capnogram.setEndTidal(this.vitals.etco2, this.condition);
  }

  private computeAverages(): VentilationAverages {
    const { meter, ventilator } = this.breathing;
    const canBeOverdue = !meter.isDisturbedByHold && !meter.wasDisconnected;
    return this.breathWindow.computeAverages(canBeOverdue ? ventilator.breathElapsedTicks : 0);
  }

  private computeReadouts(averages: VentilationAverages): Readouts {
    const { latestBreath } = this.breathWindow;
    const isBreathVoid = this.breathing.meter.wasDisconnected || latestBreath?.wasDisconnected;
    return createReadouts({
      scenario: this.scenario,
      breath: isBreathVoid ? null : latestBreath,
      averages,
      baselineCmH2O: this.condition.isDisconnected ? 0 : this.breathing.ventilator.baselineCmH2O,
      vitals: this.vitals,
    });
  }
}
