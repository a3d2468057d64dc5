import { TICK_S } from '../units';

/** One heartbeat from the onset of its P wave, one sample a tick. The two pulses run from 0 to 1. */
export type BeatTemplate = { ecg: number[]; arterial: number[]; pleth: number[] };

/** Time from the R wave to the foot of the pulse at the radial artery, and at the finger. */
const ARTERIAL_DELAY_S = 0.14;
const PLETH_DELAY_S = 0.22;

const templatesByTickCount = new Map<number, BeatTemplate>();

export function getBeatTemplate(tickCount: number): BeatTemplate {
  let template = templatesByTickCount.get(tickCount);
  if (template === undefined) {
    template = createBeatTemplate(tickCount);
    templatesByTickCount.set(tickCount, template);
  }
  return template;
}

function createBeatTemplate(tickCount: number): BeatTemplate {
  const periodS = tickCount * TICK_S;
  // PR, QT and ejection time shorten with the square root of the period (Bazett). QRS width does not.
  const intervalScale = Math.sqrt(periodS);
  // The R wave falls exactly on a sample, or its drawn height would vary from beat to beat.
  const rWaveIndex = Math.round((0.2 * intervalScale) / TICK_S);
  const timesFromRWaveS = Array.from({ length: tickCount }, (_, index) => (index - rWaveIndex) * TICK_S);

  const samplePulse = (delayS: number, computeShape: (ejectionTimes: number) => number): number[] => {
    const ejectionS = 0.32 * intervalScale;
    const endValue = computeShape(periodS / ejectionS);
    return normalizeRange(
      timesFromRWaveS.map((timeS) => {
        const sinceFootS = (timeS - delayS + 2 * periodS) % periodS;
        // Subtracting a ramp makes the pulse end where the next one starts.
        return computeShape(sinceFootS / ejectionS) - (endValue * sinceFootS) / periodS;
      }),
    );
  };

  return {
    // In tachycardia the previous beat's T wave runs into this beat's P wave.
    ecg: timesFromRWaveS.map((timeS) => computeEcg(timeS, intervalScale) + computeEcg(timeS + periodS, intervalScale)),
    arterial: samplePulse(ARTERIAL_DELAY_S, computeArterialShape),
    pleth: samplePulse(PLETH_DELAY_S, computePlethShape),
  };
}

/** Lead II in mV at `timeS` from the R wave. */
function computeEcg(timeS: number, intervalScale: number): number {
  const pWave = 0.13 * computeGaussian(timeS, -0.15 * intervalScale, 0.02 * intervalScale);
  const qWave = -0.12 * computeGaussian(timeS, -0.025, 0.007);
  const rWave = computeGaussian(timeS, 0, 0.009);
  const sWave = -0.24 * computeGaussian(timeS, 0.028, 0.008);
  const tWave = 0.26 * computeGaussian(timeS, 0.27 * intervalScale, 0.045 * intervalScale);
  return pWave + qWave + rWave + sWave + tWave;
}

/** Time is in multiples of the ejection time, so the aortic valve closes, and the notch falls, at 1. */
function computeArterialShape(time: number): number {
  const systolicWave = (time / 0.36) ** 2 * Math.exp(2 * (1 - time / 0.36));
  const runOff = 0.62 * (1 - Math.exp(-((time / 0.7) ** 2))) * Math.exp(-time / 2.6);
  const dicroticNotch = -0.11 * computeGaussian(time, 1, 0.08);
  const dicroticWave = 0.08 * computeGaussian(time, 1.28, 0.18);
  return systolicWave + runOff + dicroticNotch + dicroticWave;
}

/** The finger pulse is the arterial pulse damped: a rounder peak and a shallower notch. */
function computePlethShape(time: number): number {
  const systolicWave = (time / 0.48) ** 3 * Math.exp(3 * (1 - time / 0.48));
  const runOff = 0.3 * (1 - Math.exp(-(time ** 2))) * Math.exp(-time / 2.6);
  return systolicWave + runOff + 0.22 * computeGaussian(time, 1.45, 0.26);
}

function computeGaussian(value: number, mean: number, standardDeviation: number): number {
  return Math.exp(-0.5 * ((value - mean) / standardDeviation) ** 2);
}

function normalizeRange(values: number[]): number[] {
  const min = Math.min(...values);
  const span = Math.max(...values) - min;
  return values.map((value) => (value - min) / span);
}
