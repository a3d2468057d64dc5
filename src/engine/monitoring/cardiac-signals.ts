import { clamp, computeDecayFactor } from '../numeric';
import type { Vitals } from '../patient/physiology';
import type { PatientProfile } from '../patient/profile';
import { TICK_S, TICKS_PER_MINUTE } from '../units';
import { getBeatTemplate, type BeatTemplate } from './beat-template';
import type { SampleBuffer } from './sample-buffer';

const TRANSMISSION_GAIN = 1 - computeDecayFactor(TICK_S, 0.4);
/** Gives a pulse pressure variation of about 7% in a normovolaemic adult with a driving pressure of 10 cmH2O. */
const SWING_PER_CMH2O = 0.009;
const MAX_SWING = 0.3;
/** The swing doubles for this many mmHg of mean arterial pressure below `PRELOAD_DEPENDENCE_MMHG`. */
const SWING_DOUBLING_MMHG = 20;
const PRELOAD_DEPENDENCE_MMHG = 75;
const DIASTOLIC_FRACTION_OF_SWING = 0.3;
const PLETH_AMPLITUDE = 1 / (1 + MAX_SWING);

/** ECG, arterial pressure and pleth from one beat clock. The pulses grow in a positive-pressure inspiration. */
export class CardiacSignals {
  private template: BeatTemplate = { ecg: [], arterial: [], pleth: [] };
  private beatIndex = 0;
  /** Rounding error carried to the next beat, so that whole-tick beats average to the exact rate. */
  private remainderTicks = 0;
  private beatPeriodTicks = 0;
  private diastolicMmHg = 0;
  private pulsePressureMmHg = 0;
  private swingPerCmH2O = 0;
  private meanAlveolarCmH2O = 0;
  /** Alveolar pressure relative to its mean, low-pass filtered. */
  private transmittedCmH2O = 0;

  constructor(
    private readonly patient: PatientProfile,
    private readonly channels: SampleBuffer['channels'],
  ) {}

  setVitals({ hr, sys, dia, meanBp }: Vitals, meanAlveolarCmH2O: number): void {
    const hypotensionFactor = 1 + Math.max(0, PRELOAD_DEPENDENCE_MMHG - meanBp) / SWING_DOUBLING_MMHG;
    this.beatPeriodTicks = TICKS_PER_MINUTE / hr;
    this.diastolicMmHg = dia;
    this.pulsePressureMmHg = sys - dia;
    this.swingPerCmH2O = SWING_PER_CMH2O * (this.patient.mapDropPerCmH2O ?? 1) * hypotensionFactor;
    this.meanAlveolarCmH2O = meanAlveolarCmH2O;
  }

  writeSamples(sampleIndex: number, alveolarCmH2O: number): void {
    if (this.beatIndex === this.template.ecg.length) this.beginBeat();
    const { channels, template, beatIndex } = this;
    this.beatIndex = beatIndex + 1;

    this.transmittedCmH2O += (alveolarCmH2O - this.meanAlveolarCmH2O - this.transmittedCmH2O) * TRANSMISSION_GAIN;
    const swing = clamp(this.transmittedCmH2O * this.swingPerCmH2O, -MAX_SWING, MAX_SWING);
    const amplitude = 1 + swing;
    const pulse = (template.arterial[beatIndex] ?? 0) * amplitude + DIASTOLIC_FRACTION_OF_SWING * swing;

    channels.ecg[sampleIndex] = template.ecg[beatIndex] ?? 0;
    channels.arterial[sampleIndex] = this.diastolicMmHg + this.pulsePressureMmHg * pulse;
    channels.pleth[sampleIndex] = (template.pleth[beatIndex] ?? 0) * amplitude * PLETH_AMPLITUDE;
  }

  private beginBeat(): void {
    const exactTicks = this.beatPeriodTicks + this.remainderTicks;
    const tickCount = Math.round(exactTicks);
    this.remainderTicks = exactTicks - tickCount;
    this.template = getBeatTemplate(tickCount);
    this.beatIndex = 0;
  }
}
