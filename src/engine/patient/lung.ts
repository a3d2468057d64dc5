import { computeDecayFactor } from '../numeric';
import { ML_PER_LPS_TICK, TICK_S } from '../units';

export type LungMechanics = {
  complianceMlPerCmH2O: number;
  resistanceCmH2OPerLps: number;
  expiratoryResistanceCmH2OPerLps: number;
  upperInflectionCmH2O: number;
  closingPressureCmH2O: number;
};

/** Coefficient of the quadratic term above the upper inflection point. */
const OVERDISTENSION_PER_CMH2O = 0.04;
const AIRWAY_NARROWING_TIME_CONSTANT_S = 0.08;
const NARROWING_TICK_DECAY = computeDecayFactor(TICK_S, AIRWAY_NARROWING_TIME_CONSTANT_S);
const NARROWING_HALF_TICK_DECAY = computeDecayFactor(TICK_S / 2, AIRWAY_NARROWING_TIME_CONSTANT_S);

/** One compartment: Paw = Pel(V) + R·flow − Pmus. Each `step` method advances one tick. */
export class Lung {
  /** Volume above the relaxed volume at zero airway pressure, so it includes PEEP and trapped gas. */
  volumeMl: number;
  elasticPressureCmH2O = 0;
  /** Mean over the last tick, positive into the lung. */
  flowLps = 0;
  mechanics: LungMechanics;

  /** Slope of the pressure–volume curve at `volumeMl`. */
  private tangentComplianceMlPerCmH2O = 0;
  /** Weight of the inspiratory resistance in the outflow resistance: 1 at cycling, then decaying to 0. */
  private openAirwayWeight = 0;

  constructor(mechanics: LungMechanics, initialPressureCmH2O: number) {
    this.mechanics = mechanics;
    this.volumeMl = mechanics.complianceMlPerCmH2O * initialPressureCmH2O;
    this.updateElasticPressure();
  }

  setMechanics(mechanics: LungMechanics): void {
    this.mechanics = mechanics;
    this.updateElasticPressure();
  }

  beginExpiration(): void {
    this.openAirwayWeight = NARROWING_HALF_TICK_DECAY;
  }

  stepWithFlow(flowLps: number): void {
    this.flowLps = flowLps;
    this.volumeMl += flowLps * ML_PER_LPS_TICK;
    this.openAirwayWeight *= NARROWING_TICK_DECAY;
    this.updateElasticPressure();
  }

  /** Exact exponential step towards `sourceCmH2O`. The two resistances (cmH2O/L/s) are in series with the airways. */
  stepWithPressure(
    sourceCmH2O: number,
    muscleCmH2O: number,
    inflowResistance: number,
    outflowResistance: number,
  ): void {
    const { mechanics } = this;
    const alveolarCmH2O = this.elasticPressureCmH2O - muscleCmH2O;
    let gradientCmH2O = sourceCmH2O - alveolarCmH2O;
    let resistance = mechanics.resistanceCmH2OPerLps;

    if (gradientCmH2O > 0) {
      resistance += inflowResistance;
    } else {
      const narrowedResistance = mechanics.expiratoryResistanceCmH2OPerLps;
      resistance = narrowedResistance + (resistance - narrowedResistance) * this.openAirwayWeight + outflowResistance;
      if (mechanics.closingPressureCmH2O > sourceCmH2O) {
        gradientCmH2O = Math.min(0, mechanics.closingPressureCmH2O - alveolarCmH2O);
      }
    }

    const equilibratingLpsPerCmH2O = this.tangentComplianceMlPerCmH2O / ML_PER_LPS_TICK;
    const timeConstantTicks = resistance * equilibratingLpsPerCmH2O;
    this.stepWithFlow(gradientCmH2O * equilibratingLpsPerCmH2O * (1 - Math.exp(-1 / timeConstantTicks)));
  }

  private updateElasticPressure(): void {
    const { complianceMlPerCmH2O, upperInflectionCmH2O } = this.mechanics;
    const linearCmH2O = this.volumeMl / complianceMlPerCmH2O;
    this.elasticPressureCmH2O = linearCmH2O;
    this.tangentComplianceMlPerCmH2O = complianceMlPerCmH2O;

    if (linearCmH2O > upperInflectionCmH2O) {
      const excessCmH2O = linearCmH2O - upperInflectionCmH2O;
      this.elasticPressureCmH2O += OVERDISTENSION_PER_CMH2O * excessCmH2O * excessCmH2O;
      this.tangentComplianceMlPerCmH2O /= 1 + 2 * OVERDISTENSION_PER_CMH2O * excessCmH2O;
    }
  }
}
