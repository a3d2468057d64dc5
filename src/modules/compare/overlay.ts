import { clamp, TICKS_PER_SECOND } from '@/engine';
import { BREATH_CHANNELS, createBreathLoops, createReferenceBreath } from '@/shared/charts/breath-loops';
import { createChannelLane, createReferenceSeries } from '@/shared/charts/channels';
import type { Loop } from '@/shared/charts/loop-scene';
import { countAxisSamples } from '@/shared/charts/time-axis';
import type { Waveforms } from '@/shared/charts/waveform-scene';
import { formatMetricWithUnit, METRICS } from '@/shared/format';

import { TRACE_DURATION_S, TRACE_LEAD_IN_S, type ComparedMetric, type Outcome } from './outcome/outcome';
import { SIDES, type Pair } from './sides';

const VISIBLE_BREATH_COUNT = 2;
const MIN_AXIS_END_S = 4;
const DESCRIBED_METRICS: ComparedMetric[] = ['pip', 'vte', 'totalRate'];

/** Time zero is the start of a breath on both sides, and the axis fits two of the longest breaths. */
export function createOverlayWaveforms({ A, B }: Pair<Outcome>): Waveforms {
  const longestBreathS =
    Math.max(...[...A.breaths, ...B.breaths].map((breath) => breath.durationTicks)) / TICKS_PER_SECOND;
  const timeAxis = {
    startS: -TRACE_LEAD_IN_S,
    endS: clamp(VISIBLE_BREATH_COUNT * longestBreathS, MIN_AXIS_END_S, TRACE_DURATION_S),
    samplesPerSecond: TICKS_PER_SECOND,
  };
  const sampleCount = countAxisSamples(timeAxis);
  const lanes = BREATH_CHANNELS.map((channel) =>
    createChannelLane(channel, A.traces[channel].subarray(0, sampleCount), [
      createReferenceSeries(B.traces[channel].subarray(0, sampleCount)),
    ]),
  );
  return { lanes, timeAxis };
}

export function createOverlayLoops({ A, B }: Pair<Outcome>): Loop[] {
  return createBreathLoops([{ samples: A.loop, variant: 'filled' }, createReferenceBreath(B.loop)]);
}

/** For screen readers. */
export function describeOverlay(chartName: string, outcomes: Pair<Outcome>): string {
  const sideTexts = SIDES.map((side) => {
    const readings = DESCRIBED_METRICS.map(
      (metric) => `${METRICS[metric].label} ${formatMetricWithUnit(metric, outcomes[side].values[metric], 'mmHg')}`,
    );
    return `${side}: ${readings.join(', ')}.`;
  });
  return [`${chartName} of A and B, overlaid.`, ...sideTexts].join(' ');
}
