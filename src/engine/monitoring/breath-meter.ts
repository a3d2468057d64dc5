import { computeDeadSpaceMl, type PatientProfile } from '../patient/profile';
import { ML_PER_LPS_TICK } from '../units';
import type { BreathDelivery, BreathKind } from '../ventilator/breath-plan';
import type { Circuit } from '../ventilator/circuit';
import { BREATH_FINDINGS, type BreathFinding, type BreathRecord } from './breath-record';

/** An effort of this size scoops the pressure trace if it supplies this share of the inflating pressure. */
const FLOW_STARVATION_EFFORT_CMH2O = 4;
const FLOW_STARVATION_PATIENT_SHARE = 0.75;
/** Auto-PEEP that displays as 2 or more. */
const AIR_TRAPPING_CMH2O = 1.5;
/** Pressure above the upper inflection point at which compliance has fallen by a fifth and the loop shows a beak. */
const OVERDISTENSION_MARGIN_CMH2O = 4;

/** Accumulates the measurements of one breath, tick by tick. */
export class BreathMeter {
  /** Measured volume since the start of the breath: the volume trace. */
  volumeMl = 0;
  readonly startElasticPressureCmH2O: number;
  spontaneousBreathCount = 0;
  hasMissedEffort = false;
  isDoubleTriggered = false;
  wasDisconnected = false;
  isDisturbedByHold = false;

  private cycleTick: number;
  private inspTicks = 0;
  private durationTicks = 0;
  private pawSumCmH2O = 0;
  private alveolarSumCmH2O = 0;
  private pipCmH2O = 0;
  private pplatCmH2O = 0;
  private minElasticCmH2O = Infinity;
  private minAboveBaselineCmH2O = Infinity;
  private maxFlowLps = 0;
  private minFlowLps = 0;
  private vtiMl = 0;
  private exhaledMl = 0;
  private exhaledInInspirationMl = 0;
  private lungOutflowSumLps = 0;
  private baselineCmH2O = 0;
  private hasInspiratoryEffort = false;
  private isEffortDominant = false;

  /** `control` is null for a breath that the ventilator does not deliver. */
  constructor(
    private readonly circuit: Circuit,
    readonly startTick: number,
    readonly kind: BreathKind,
    private readonly control: BreathDelivery['control'] | null,
  ) {
    this.cycleTick = startTick;
    this.startElasticPressureCmH2O = circuit.lung.elasticPressureCmH2O;
  }

  measureInspiration(muscleCmH2O: number): void {
    const { pawCmH2O } = this.circuit;
    this.inspTicks += 1;
    if (pawCmH2O > this.pipCmH2O) this.pipCmH2O = pawCmH2O;
    if (muscleCmH2O > 0) {
      this.hasInspiratoryEffort = true;
      const inflatingCmH2O = muscleCmH2O + pawCmH2O - this.startElasticPressureCmH2O;
      this.isEffortDominant ||=
        muscleCmH2O > FLOW_STARVATION_EFFORT_CMH2O && muscleCmH2O > FLOW_STARVATION_PATIENT_SHARE * inflatingCmH2O;
    }
    this.accumulateSample(muscleCmH2O);
  }

  endInspiration(tick: number): void {
    this.cycleTick = tick;
    this.pplatCmH2O = this.circuit.lung.elasticPressureCmH2O;
    this.vtiMl = Math.max(0, this.volumeMl + this.exhaledMl);
    this.exhaledInInspirationMl = this.exhaledMl;
  }

  measureExpiration(muscleCmH2O: number, baselineCmH2O: number): void {
    const elasticCmH2O = this.circuit.lung.elasticPressureCmH2O;
    this.baselineCmH2O = baselineCmH2O;
    // Compared tick by tick, so that lowering PEEP late in expiration does not read as auto-PEEP.
    const aboveBaselineCmH2O = elasticCmH2O - baselineCmH2O;
    if (elasticCmH2O < this.minElasticCmH2O) this.minElasticCmH2O = elasticCmH2O;
    if (aboveBaselineCmH2O < this.minAboveBaselineCmH2O) this.minAboveBaselineCmH2O = aboveBaselineCmH2O;
    this.accumulateSample(muscleCmH2O);
  }

  createRecord(endTick: number, patient: PatientProfile): BreathRecord {
    const { durationTicks, pplatCmH2O, exhaledMl } = this;
    const expTicks = durationTicks - this.inspTicks;
    const isAprvBreath = this.control === 'absolutePressure';
    const breathCount = 1 + this.spontaneousBreathCount;
    // A disconnection can end a breath before its first tick of expiration.
    const autoPeepCmH2O = expTicks > 0 ? Math.max(0, this.minAboveBaselineCmH2O) : 0;
    const ventilatingMl = this.lungOutflowSumLps * ML_PER_LPS_TICK + this.computePeepFillingMl();
    const isPresent: Record<BreathFinding, boolean> = {
      missedEffort: this.hasMissedEffort,
      doubleTrigger: this.isDoubleTriggered,
      flowStarvation: this.control === 'volume' && this.isEffortDominant,
      airTrapping: !isAprvBreath && autoPeepCmH2O >= AIR_TRAPPING_CMH2O,
      overdistension: pplatCmH2O > this.circuit.lung.mechanics.upperInflectionCmH2O + OVERDISTENSION_MARGIN_CMH2O,
    };

    return {
      kind: this.kind,
      findings: this.wasDisconnected ? [] : BREATH_FINDINGS.filter((finding) => isPresent[finding]),
      startTick: this.startTick,
      cycleTick: this.cycleTick,
      endTick,
      durationTicks,
      ieRatio: expTicks > 0 ? this.inspTicks / expTicks : 0,
      pipCmH2O: this.pipCmH2O,
      pplatCmH2O,
      totalPeepCmH2O: expTicks > 0 ? this.minElasticCmH2O : 0,
      autoPeepCmH2O,
      meanPawCmH2O: this.pawSumCmH2O / durationTicks,
      meanAlveolarCmH2O: this.alveolarSumCmH2O / durationTicks,
      peakInspFlowLpm: this.maxFlowLps * 60,
      peakExpFlowLpm: Math.abs(this.minFlowLps) * 60,
      vtiMl: this.vtiMl,
      vteMl: isAprvBreath ? exhaledMl - this.exhaledInInspirationMl : exhaledMl,
      exhaledMl,
      alveolarVolumeMl: Math.max(0, ventilatingMl - breathCount * computeDeadSpaceMl(patient)),
      breathCount,
      hasInspiratoryEffort: this.hasInspiratoryEffort,
      wasDisconnected: this.wasDisconnected,
      isDisturbedByHold: this.isDisturbedByHold,
    };
  }

  /** Fresh gas that stayed in the lung to fill it to a higher PEEP. It reached the alveoli although it was not exhaled. */
  private computePeepFillingMl(): number {
    const { elasticPressureCmH2O, mechanics } = this.circuit.lung;
    const filledCmH2O = Math.min(this.baselineCmH2O, elasticPressureCmH2O) - this.startElasticPressureCmH2O;
    return Math.max(0, filledCmH2O) * mechanics.complianceMlPerCmH2O;
  }

  private accumulateSample(muscleCmH2O: number): void {
    const { lung, pawCmH2O, measuredFlowLps } = this.circuit;
    const tickVolumeMl = measuredFlowLps * ML_PER_LPS_TICK;
    this.durationTicks += 1;
    this.pawSumCmH2O += pawCmH2O;
    this.alveolarSumCmH2O += lung.elasticPressureCmH2O - muscleCmH2O;
    this.volumeMl += tickVolumeMl;
    if (lung.flowLps < 0) this.lungOutflowSumLps -= lung.flowLps;

    if (measuredFlowLps < 0) {
      this.exhaledMl -= tickVolumeMl;
      if (measuredFlowLps < this.minFlowLps) this.minFlowLps = measuredFlowLps;
    } else if (measuredFlowLps > this.maxFlowLps) {
      this.maxFlowLps = measuredFlowLps;
    }
  }
}
