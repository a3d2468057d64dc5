import type { SampleBuffer } from '@/engine';
import { traceColors } from '@/shared/theme';

import { getChannelFormat } from './channels';
import type { LoopAxis } from './loop-layout';
import type { Loop, LoopSeries } from './loop-scene';
import { computeExtent, type Scale } from './scale';

export const BREATH_CHANNELS = ['pressure', 'flow', 'volume'] as const;

export type BreathChannel = (typeof BREATH_CHANNELS)[number];

export type BreathSamples = Readonly<Record<BreathChannel, Float32Array>>;

/** Without `color`, a breath takes the colour of each loop. A `filled` breath gets direction arrows. */
export type LoopBreath = Pick<LoopSeries, 'variant' | 'strokeOpacity'> & { samples: BreathSamples; color?: string };

type LoopDefinition = { title: string; color: string; xChannel: BreathChannel; yChannel: BreathChannel };

export const BREATH_LOOPS: readonly LoopDefinition[] = [
  { title: 'Pressure–volume', color: traceColors.pressure, xChannel: 'pressure', yChannel: 'volume' },
  { title: 'Flow–volume', color: traceColors.flow, xChannel: 'volume', yChannel: 'flow' },
];

const MIN_ARROW_VOLUME_ML = 5;

export function mapBreathChannels<Value>(getValue: (channel: BreathChannel) => Value): Record<BreathChannel, Value> {
  return { pressure: getValue('pressure'), flow: getValue('flow'), volume: getValue('volume') };
}

/**
 * The samples of a breath, preceded by the end-expiratory point from which its loops start: the sample of `tick` is at
 * index `tick - startTick + 1`. `startTick` must be later than the buffer's `oldestTick`.
 */
export function readBreathSamples(buffer: SampleBuffer, startTick: number, endTick: number): BreathSamples {
  const samples = mapBreathChannels((channel) => buffer.readRange(channel, startTick - 1, endTick));
  samples.volume[0] = 0;
  return samples;
}

export function createReferenceBreath(samples: BreathSamples): LoopBreath {
  return { samples, color: traceColors.reference, variant: 'dashed' };
}

export function fitBreathScales(breaths: readonly { samples: BreathSamples }[]): Record<BreathChannel, Scale> {
  return mapBreathChannels((channel) =>
    getChannelFormat(channel).fitScale(computeExtent(...breaths.map(({ samples }) => samples[channel]))),
  );
}

/** Where inspiration, and then expiration, pass half of the breath's volume. */
function findArrowIndexes(volumes: Float32Array): number[] {
  const peakMl = computeExtent(volumes).max;
  if (peakMl < MIN_ARROW_VOLUME_ML) return [];
  const peakIndex = volumes.indexOf(peakMl);
  return [
    volumes.findIndex((volumeMl) => volumeMl > peakMl / 2),
    volumes.findIndex((volumeMl, index) => index > peakIndex && volumeMl < (peakMl + volumes.at(-1)!) / 2),
  ].filter((index) => index > 0);
}

/** The pressure–volume and flow–volume loops, each with all of `breaths` in painting order. */
export function createBreathLoops(breaths: readonly LoopBreath[], scales = fitBreathScales(breaths)): Loop[] {
  const createAxis = (channel: BreathChannel): LoopAxis => ({
    unit: getChannelFormat(channel).unit,
    scale: scales[channel],
  });
  return BREATH_LOOPS.map(({ title, color, xChannel, yChannel }) => ({
    title,
    color,
    xAxis: createAxis(xChannel),
    yAxis: createAxis(yChannel),
    series: breaths.map(({ samples, ...style }) => ({
      color,
      ...style,
      xValues: samples[xChannel],
      yValues: samples[yChannel],
      arrowIndexes: style.variant === 'filled' ? findArrowIndexes(samples.volume) : [],
    })),
  }));
}
