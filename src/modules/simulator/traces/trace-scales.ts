import { convertSecondsToTicks, type SampleChannel } from '@/engine';
import type { BreathChannel, BreathSamples } from '@/shared/charts/breath-loops';
import { getChannelFormat, type LaneChannel } from '@/shared/charts/channels';
import { computeExtent, fitZeroBasedScale, type Scale } from '@/shared/charts/scale';

import { getOverlayChannels, type LaneOptions, type TraceSource } from './lane-templates';
import { SWEEP_DURATIONS_S } from './sweep-durations';

/** A scale fits every sample of this period, so it grows at once and shrinks only after a few breaths. */
const LOOKBACK_TICKS = convertSecondsToTicks(SWEEP_DURATIONS_S.slow);

/** The pressure scale extends to the alarm limit once the trace would still fill this fraction of the lane. */
const LIMIT_VISIBILITY_FRACTION = 0.45;

function readRecentSamples(
  { simulation, snapshot }: TraceSource,
  channel: SampleChannel,
  tickCount: number,
): Float32Array {
  const { samples } = simulation;
  return samples.readRange(channel, Math.max(samples.oldestTick, snapshot.tick - tickCount), snapshot.tick);
}

export function fitLaneScale(source: TraceSource, channel: LaneChannel, options: LaneOptions): Scale {
  const { fitScale, unitFactor } = getChannelFormat(channel, options.co2Unit);
  const channels = [channel, ...getOverlayChannels(channel, options)];
  const extent = computeExtent(
    ...channels.map((sampleChannel) => readRecentSamples(source, sampleChannel, LOOKBACK_TICKS)),
  );
  const scale = fitScale({ min: extent.min * unitFactor, max: extent.max * unitFactor });

  const limit = options.highPressureLimitCmH2O;
  const isNearLimit = channel === 'pressure' && extent.max >= LIMIT_VISIBILITY_FRACTION * limit;
  // The overlay's three traces need the whole height of the lane.
  return isNearLimit && !options.hasEffortOverlay && limit > scale.max ? fitZeroBasedScale(extent, limit) : scale;
}

/** Also fits `referenceLoop`, and the last whole breath however long ago it began. */
export function fitLoopScale(source: TraceSource, channel: BreathChannel, referenceLoop: BreathSamples | null): Scale {
  const { tick, breaths } = source.snapshot;
  const tickCount = Math.max(LOOKBACK_TICKS, tick - (breaths.at(-1)?.startTick ?? tick));
  const extent = computeExtent(readRecentSamples(source, channel, tickCount), referenceLoop?.[channel] ?? []);
  return getChannelFormat(channel).fitScale(extent);
}
