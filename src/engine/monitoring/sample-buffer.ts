/** About 82 s: the slowest sweep plus the longest apnoea limit. */
export const SAMPLE_CAPACITY = 8192;

/**
 * `pressure`, `alveolarPressure` and `effort` (muscle pressure, positive when inhaling) are in cmH2O, `flow` in L/min,
 * `volume` in mL, `ecg` in mV with an R wave of 1, `arterial` and `co2` in mmHg, and `pleth` runs from 0 to 1.
 */
export const SAMPLE_CHANNELS = [
  'pressure',
  'flow',
  'volume',
  'alveolarPressure',
  'effort',
  'ecg',
  'arterial',
  'pleth',
  'co2',
] as const;

export type SampleChannel = (typeof SAMPLE_CHANNELS)[number];

/** Ring buffers with one sample a tick. The sample of `tick` is at index `tick % SAMPLE_CAPACITY`. */
export class SampleBuffer {
  /** One past the newest sample. */
  endTick = 0;
  readonly channels = Object.fromEntries(
    SAMPLE_CHANNELS.map((channel) => [channel, new Float32Array(SAMPLE_CAPACITY)]),
  ) as Record<SampleChannel, Float32Array>;

  get oldestTick(): number {
    return Math.max(0, this.endTick - SAMPLE_CAPACITY);
  }

  /** Copies the samples from `startTick` up to, but excluding, `endTick`, in time order. */
  readRange(channel: SampleChannel, startTick: number, endTick: number): Float32Array {
    if (startTick < this.oldestTick || endTick > this.endTick || startTick > endTick) {
      throw new RangeError(
        `startTick ${startTick} to endTick ${endTick} is outside the buffered ticks ${this.oldestTick} to ${this.endTick}`,
      );
    }
    const ring = this.channels[channel];
    const samples = new Float32Array(endTick - startTick);
    const startIndex = startTick % SAMPLE_CAPACITY;
    const beforeWrap = ring.subarray(startIndex, startIndex + samples.length);
    samples.set(beforeWrap);
    samples.set(ring.subarray(0, samples.length - beforeWrap.length), beforeWrap.length);
    return samples;
  }
}
