import type { SampleChannel } from '@/engine';
import { convertMetric, getMetricPrecision } from '@/shared/format';
import { traceColors } from '@/shared/theme';
import type { Co2Unit } from '@/storage';

import type { Lane, Series, SeriesStyle } from './lane';
import { computeExtent, fitSteppedScale, fitSymmetricScale, fitZeroBasedScale, type Scale } from './scale';

/** Channels that share the pressure lane. */
export type OverlayChannel = Extract<SampleChannel, 'effort' | 'alveolarPressure'>;

export type LaneChannel = Exclude<SampleChannel, OverlayChannel>;

export type ChannelFormat = Pick<Lane, 'title' | 'unit' | 'precision' | 'isValueAxisHidden'> &
  Pick<SeriesStyle, 'color' | 'variant'> & {
    /** Multiplies a sample to give `unit`. */
    unitFactor: number;
    /** `extent` and the result are in `unit`. */
    fitScale: (extent: Scale) => Scale;
  };

/** Fixed, so that the R wave has one height. */
const ECG_SCALE_MV: Scale = { min: -0.4, max: 1.15 };

const PLETH_SCALE: Scale = { min: -0.12, max: 1 };

const CO2_AXES: Record<Co2Unit, { lowestMax: number; step: number }> = {
  mmHg: { lowestMax: 50, step: 10 },
  kPa: { lowestMax: 6, step: 2 },
};

const CHANNEL_FORMATS: Record<Exclude<LaneChannel, 'co2'>, Omit<ChannelFormat, 'color' | 'unitFactor'>> = {
  pressure: {
    title: 'Pressure',
    unit: 'cmH₂O',
    precision: 1,
    variant: 'filled',
    fitScale: (extent) => fitZeroBasedScale(extent, 20),
  },
  flow: {
    title: 'Flow',
    unit: 'L/min',
    precision: 1,
    variant: 'filled',
    fitScale: (extent) => fitSymmetricScale(extent, 10),
  },
  volume: {
    title: 'Volume',
    unit: 'mL',
    precision: 0,
    variant: 'filled',
    fitScale: (extent) => fitZeroBasedScale(extent, 30),
  },
  ecg: {
    title: 'ECG II',
    unit: 'mV',
    precision: 2,
    variant: 'line',
    isValueAxisHidden: true,
    fitScale: () => ECG_SCALE_MV,
  },
  arterial: {
    title: 'Arterial',
    unit: 'mmHg',
    precision: 0,
    variant: 'line',
    fitScale: (extent) => fitSteppedScale(extent, 20),
  },
  pleth: {
    title: 'Pleth',
    unit: '',
    precision: 2,
    variant: 'line',
    isValueAxisHidden: true,
    fitScale: () => PLETH_SCALE,
  },
};

export const OVERLAY_STYLES: Record<OverlayChannel, SeriesStyle> = {
  alveolarPressure: { name: 'Alveolar', color: traceColors.alveolar, variant: 'dashed' },
  effort: { name: 'Effort', color: traceColors.effort, variant: 'line' },
};

export function getChannelFormat(channel: LaneChannel, co2Unit: Co2Unit = 'mmHg'): ChannelFormat {
  const color = traceColors[channel];
  if (channel !== 'co2') return { ...CHANNEL_FORMATS[channel], color, unitFactor: 1 };

  const { lowestMax, step } = CO2_AXES[co2Unit];
  return {
    title: 'CO₂',
    unit: co2Unit,
    precision: getMetricPrecision('etco2', co2Unit),
    variant: 'filled',
    color,
    unitFactor: convertMetric('etco2', 1, co2Unit),
    fitScale: ({ max }) => fitSteppedScale({ min: 0, max: Math.max(lowestMax, max) }, step),
  };
}

/** The standard lane for the engine's `values` of `channel`, scaled to fit them and `otherSeries`. */
export function createChannelLane(
  channel: LaneChannel,
  values: ArrayLike<number>,
  otherSeries: readonly Series[] = [],
): Lane {
  const format = getChannelFormat(channel);
  const series = [{ values, color: format.color, variant: format.variant }, ...otherSeries];
  return { ...format, series, scale: format.fitScale(computeExtent(...series.map((oneSeries) => oneSeries.values))) };
}

export function createReferenceSeries(values: ArrayLike<number>): Series {
  return { values, color: traceColors.reference, variant: 'dashed' };
}
