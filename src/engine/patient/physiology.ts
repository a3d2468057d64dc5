import { computeDecayFactor } from '../numeric';
import { computeBloodPressure, computeTargetHeartRate, computeTargetMeanBp } from './circulation';
import type { PatientCondition } from './condition';
import {
  computeBicarbonate,
  computeEndTidalCo2,
  computeGasTargets,
  computeOxygenSaturation,
  computePh,
  type GasExchangeInput,
} from './gas-exchange';
import type { PatientProfile } from './profile';

const GAS_TIME_CONSTANT_S = 30;
const CIRCULATION_TIME_CONSTANT_S = 5;
const MAX_PACO2_RISE_MMHG_PER_S = 1;

/** Gases and blood pressures in mmHg, `spo2` in percent, `hco3` in mmol/L, `hr` per minute. */
export type Vitals = {
  paco2: number;
  etco2: number;
  pao2: number;
  spo2: number;
  ph: number;
  hco3: number;
  hr: number;
  sys: number;
  dia: number;
  meanBp: number;
};

export type PhysiologyInput = GasExchangeInput & { meanThoracicPressureCmH2O: number };

type PhysiologyState = Pick<Vitals, 'paco2' | 'pao2' | 'meanBp' | 'hr'> & { shuntFraction: number };

/** Blood gases and circulation: first-order responses towards targets that ventilation sets. */
export class Physiology {
  readonly current: PhysiologyState;

  private target: PhysiologyState;
  private sensedCo2Fraction = 1;

  constructor(private readonly patient: PatientProfile) {
    this.current = {
      paco2: patient.restingPaco2MmHg ?? 40,
      pao2: 95,
      meanBp: patient.baseMap,
      hr: patient.baseHr,
      shuntFraction: patient.shuntFraction,
    };
    this.target = { ...this.current };
  }

  updateTargets(condition: PatientCondition, input: PhysiologyInput): void {
    const gases = computeGasTargets(this.patient, condition, input);
    this.sensedCo2Fraction = condition.sensedCo2Fraction;
    this.target = {
      paco2: gases.paco2MmHg,
      pao2: gases.pao2MmHg,
      shuntFraction: gases.shuntFraction,
      meanBp: computeTargetMeanBp(this.patient, condition, input.meanThoracicPressureCmH2O),
      hr: this.computeReflexHeartRate(this.current),
    };
  }

  step(elapsedS: number): void {
    const { current, target } = this;
    const gasGain = 1 - computeDecayFactor(elapsedS, GAS_TIME_CONSTANT_S);
    const circulationGain = 1 - computeDecayFactor(elapsedS, CIRCULATION_TIME_CONSTANT_S);
    current.paco2 += Math.min((target.paco2 - current.paco2) * gasGain, MAX_PACO2_RISE_MMHG_PER_S * elapsedS);
    current.pao2 += (target.pao2 - current.pao2) * gasGain;
    current.shuntFraction += (target.shuntFraction - current.shuntFraction) * gasGain;
    current.meanBp += (target.meanBp - current.meanBp) * circulationGain;
    current.hr += (target.hr - current.hr) * circulationGain;
  }

  getVitals(): Vitals {
    return this.deriveVitals(this.current);
  }

  getTargetVitals(): Vitals {
    return this.deriveVitals({ ...this.target, hr: this.computeReflexHeartRate(this.target) });
  }

  private computeReflexHeartRate({ pao2, meanBp }: PhysiologyState): number {
    return computeTargetHeartRate(this.patient, 100 * computeOxygenSaturation(pao2), meanBp);
  }

  private deriveVitals({ paco2, pao2, meanBp, hr, shuntFraction }: PhysiologyState): Vitals {
    const etco2 = this.sensedCo2Fraction * computeEndTidalCo2(paco2, shuntFraction);
    const spo2 = 100 * computeOxygenSaturation(pao2);
    const hco3 = computeBicarbonate(this.patient, paco2);
    const { sys, dia } = computeBloodPressure(meanBp);
    return { paco2, etco2, pao2, spo2, ph: computePh(hco3, paco2), hco3, hr, sys, dia, meanBp };
  }
}
