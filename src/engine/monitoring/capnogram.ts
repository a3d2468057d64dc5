import { computeDecayFactor } from '../numeric';
import type { PatientCondition } from '../patient/condition';
import { computeDeadSpaceMl, type PatientProfile } from '../patient/profile';
import { convertSecondsToTicks, ML_PER_LPS_TICK, TICK_S } from '../units';

/** The upstroke (phase II) spans these fractions of the breath's volume. */
const UPSTROKE_START_FRACTION = 0.03;
const UPSTROKE_END_FRACTION = 0.28;
/** Rise of the plateau (phase III) over the breath's volume, as a fraction of EtCO2. */
const NORMAL_PLATEAU_SLOPE = 0.12;
const OBSTRUCTED_PLATEAU_SLOPE = 0.65;
const SENSOR_GAIN = 1 - computeDecayFactor(TICK_S, 0.04);
const SENSOR_FRACTION_OF_DEAD_SPACE = 0.1;
/** Flow of less than this fraction of the dead space a second leaves the gas at the sensor unchanged. */
const STILL_FLOW_FRACTION_PER_S = 0.03;
/**
 * After this long without flow the circuit's fresh gas clears the sensor, so apnoea reads zero. It exceeds the
 * expiratory pause at a rate of 8, where the plateau must last until the next inspiration.
 */
const STILL_WASHOUT_TICKS = convertSecondsToTicks(3.6);
const STILL_WASHOUT_DECAY = computeDecayFactor(TICK_S, 0.12);

/** CO2 at the airway, driven by the flow that passes the sensor. */
export class Capnogram {
  private readonly sensorVolumeMl: number;
  private readonly stillTickVolumeMl: number;
  private endTidalMmHg = 0;
  private plateauSlope = NORMAL_PLATEAU_SLOPE;
  private co2MmHg = 0;
  private retainedMl = 0;
  private peakRetainedMl = 0;
  private stillTicks = 0;

  constructor(patient: PatientProfile) {
    const deadSpaceMl = computeDeadSpaceMl(patient);
    this.sensorVolumeMl = SENSOR_FRACTION_OF_DEAD_SPACE * deadSpaceMl;
    this.stillTickVolumeMl = STILL_FLOW_FRACTION_PER_S * deadSpaceMl * TICK_S;
  }

  setEndTidal(endTidalMmHg: number, { isDisconnected, obstructionSeverity }: PatientCondition): void {
    this.endTidalMmHg = isDisconnected ? 0 : endTidalMmHg;
    if (isDisconnected) this.co2MmHg = 0;
    this.plateauSlope = NORMAL_PLATEAU_SLOPE + (OBSTRUCTED_PLATEAU_SLOPE - NORMAL_PLATEAU_SLOPE) * obstructionSeverity;
  }

  beginBreath(): void {
    this.retainedMl = 0;
    this.peakRetainedMl = 0;
  }

  /** Advances one tick and returns the CO2 in mmHg. */
  step(measuredFlowLps: number): number {
    const tickVolumeMl = measuredFlowLps * ML_PER_LPS_TICK;
    this.retainedMl += tickVolumeMl;
    if (this.retainedMl > this.peakRetainedMl) this.peakRetainedMl = this.retainedMl;

    if (tickVolumeMl > this.stillTickVolumeMl) {
      this.stillTicks = 0;
      this.co2MmHg *= this.sensorVolumeMl / (this.sensorVolumeMl + tickVolumeMl);
    } else if (tickVolumeMl < -this.stillTickVolumeMl) {
      this.stillTicks = 0;
      this.co2MmHg += (this.computeExhaledCo2() - this.co2MmHg) * SENSOR_GAIN;
    } else {
      this.stillTicks += 1;
      if (this.stillTicks > STILL_WASHOUT_TICKS) this.co2MmHg *= STILL_WASHOUT_DECAY;
    }
    return this.co2MmHg;
  }

  private computeExhaledCo2(): number {
    const retainedFraction = this.retainedMl > 0 ? this.retainedMl / this.peakRetainedMl : 0;
    const plateauMmHg = this.endTidalMmHg * (1 - this.plateauSlope * retainedFraction);
    const exhaledFraction = 1 - retainedFraction;
    if (exhaledFraction >= UPSTROKE_END_FRACTION) return plateauMmHg;
    if (exhaledFraction <= UPSTROKE_START_FRACTION) return 0;

    const progress = (exhaledFraction - UPSTROKE_START_FRACTION) / (UPSTROKE_END_FRACTION - UPSTROKE_START_FRACTION);
    return plateauMmHg * progress * (2 - progress);
  }
}
