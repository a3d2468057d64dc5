import type { BreathFinding, BreathKind } from '@/engine';
import { readBreathSamples, type BreathSamples } from '@/shared/charts/breath-loops';
import { computeExtent } from '@/shared/charts/scale';

import type { TraceSource } from '../lane-templates';

/** Indexes count samples from the start of the frozen window. */
export type FrozenBreath = {
  kind: BreathKind;
  findings: readonly BreathFinding[];
  /** `inProgress` was cut short by the freeze, and `disconnected` by an open circuit. */
  status: 'complete' | 'inProgress' | 'disconnected';
  /** Negative for a breath that began before the window. */
  startIndex: number;
  endIndex: number;
  /** The largest volume within the window, which is the end of inspiration. */
  peakIndex: number;
  samples: BreathSamples;
};

/** Less flow than this draws a flat line. */
const MIN_VISIBLE_FLOW_LPM = 0.5;

/** The breaths that move gas within the newest `sampleCount` samples. Apnoea and disconnection leave none. */
export function readFrozenBreaths({ simulation, snapshot }: TraceSource, sampleCount: number): FrozenBreath[] {
  const buffer = simulation.samples;
  const windowStartTick = snapshot.tick - sampleCount;
  const completedBreaths = snapshot.breaths
    .filter(({ endTick }) => endTick > windowStartTick)
    .map((breath) => ({
      ...breath,
      status: breath.wasDisconnected ? ('disconnected' as const) : ('complete' as const),
    }));
  const currentBreath = {
    kind: snapshot.currentBreathKind,
    findings: [],
    status: 'inProgress' as const,
    startTick: snapshot.currentBreathStartTick,
    endTick: snapshot.tick,
  };

  return [...completedBreaths, currentBreath].flatMap(({ kind, findings, status, startTick, endTick }) => {
    const visibleStartTick = Math.max(startTick, windowStartTick);
    const flowsLpm = buffer.readRange('flow', visibleStartTick, endTick);
    if (flowsLpm.every((flowLpm) => Math.abs(flowLpm) < MIN_VISIBLE_FLOW_LPM)) return [];

    const volumesMl = buffer.readRange('volume', visibleStartTick, endTick);
    const bufferedStartTick = Math.max(startTick, buffer.oldestTick + 1);
    return {
      kind,
      findings,
      status,
      startIndex: bufferedStartTick - windowStartTick,
      endIndex: endTick - windowStartTick,
      peakIndex: visibleStartTick - windowStartTick + volumesMl.indexOf(computeExtent(volumesMl).max),
      samples: readBreathSamples(buffer, bufferedStartTick, endTick),
    };
  });
}

export function findBreathAt(breaths: readonly FrozenBreath[], index: number): FrozenBreath | undefined {
  return breaths.find(({ startIndex, endIndex }) => index >= startIndex && index < endIndex);
}

/** The end of inspiration in the last whole breath, or else in the last breath, or else the newest sample. */
export function findInitialCursorIndex(breaths: readonly FrozenBreath[], sampleCount: number): number {
  const breath = breaths.findLast(({ status, peakIndex }) => status === 'complete' && peakIndex > 0) ?? breaths.at(-1);
  return breath?.peakIndex ?? sampleCount - 1;
}
