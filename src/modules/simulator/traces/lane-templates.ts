import type { EffortMark, SampleChannel } from '@/engine';
import { getChannelFormat, OVERLAY_STYLES, type LaneChannel, type OverlayChannel } from '@/shared/charts/channels';
import type { Lane, SeriesStyle } from '@/shared/charts/lane';
import type { MarkSet } from '@/shared/charts/marks';
import type { Scale } from '@/shared/charts/scale';
import { panelColors, traceColors } from '@/shared/theme';
import type { Co2Unit } from '@/storage';

import type { SessionState } from '../session/session';

/** The sample buffer, and the snapshot that was taken when it was last written. */
export type TraceSource = Pick<SessionState, 'simulation' | 'snapshot'>;

export type LaneOptions = {
  co2Unit: Co2Unit;
  highPressureLimitCmH2O: number;
  hasEffortOverlay: boolean;
  hasEffortMarks: boolean;
};

type EffortMarkSet = MarkSet & { outcome: EffortMark['outcome'] };

/** A lane without samples. It changes rarely, so React holds it. */
export type LaneTemplate = Omit<Lane<SeriesStyle & { channel: SampleChannel }>, 'markSets'> & {
  channel: LaneChannel;
  unitFactor: number;
  markSets: readonly EffortMarkSet[];
};

const EFFORT_MARK_SETS: readonly EffortMarkSet[] = [
  { outcome: 'triggered', name: 'Triggered', symbol: 'triangle', color: traceColors.effort, indexes: [] },
  { outcome: 'missed', name: 'Missed effort', symbol: 'cross', color: panelColors.text, indexes: [] },
];

export function getOverlayChannels(channel: LaneChannel, { hasEffortOverlay }: LaneOptions): OverlayChannel[] {
  return channel === 'pressure' && hasEffortOverlay ? ['effort', 'alveolarPressure'] : [];
}

export function createLaneTemplate(channel: LaneChannel, scale: Scale, options: LaneOptions): LaneTemplate {
  const format = getChannelFormat(channel, options.co2Unit);
  const isPressure = channel === 'pressure';
  const overlays = getOverlayChannels(channel, options).map((overlayChannel) => ({
    ...OVERLAY_STYLES[overlayChannel],
    channel: overlayChannel,
  }));
  return {
    ...format,
    channel,
    scale,
    series: [...overlays, { channel, color: format.color, variant: format.variant }],
    limit: isPressure ? options.highPressureLimitCmH2O : undefined,
    markSets: isPressure && options.hasEffortMarks ? EFFORT_MARK_SETS : [],
  };
}

/** Fills `template` with the newest `sampleCount` samples, in time order. */
export function readLane(template: LaneTemplate, { simulation, snapshot }: TraceSource, sampleCount: number): Lane {
  const { series, markSets, unitFactor } = template;
  const startTick = snapshot.tick - sampleCount;
  return {
    ...template,
    series: series.map((style) => {
      const samples = simulation.samples.readRange(style.channel, startTick, snapshot.tick);
      return { ...style, values: unitFactor === 1 ? samples : samples.map((sample) => sample * unitFactor) };
    }),
    markSets: markSets.map((markSet) => ({
      ...markSet,
      indexes: snapshot.effortMarks
        .filter(({ tick, outcome }) => tick >= startTick && outcome === markSet.outcome)
        .map(({ tick }) => tick - startTick),
    })),
  };
}
