import { convertSecondsToTicks, type BreathFinding, type BreathKind } from '@/engine';
import { readBreathSamples, type BreathSamples } from '@/shared/charts/breath-loops';
import { computeExtent } from '@/shared/charts/scale';

import { isCurrentBreathInterrupted } from '../disconnection';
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
  /** Where the cursor goes to select the breath: the end of inspiration, or else the middle of its visible part. */
  selectionIndex: number;
  samples: BreathSamples;
};

/** Less flow than this draws a flat line. */
const MIN_VISIBLE_FLOW_LPM = 0.5;

/** A longer time without flow is apnoea, and no longer part of the breath before it. */
const MAX_PAUSE_TICKS = convertSecondsToTicks(5);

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
    status: isCurrentBreathInterrupted(snapshot) ? ('disconnected' as const) : ('inProgress' as const),
    startTick: snapshot.currentBreathStartTick,
    endTick: snapshot.tick,
  };

  return [...completedBreaths, currentBreath].flatMap(({ kind, findings, status, startTick, endTick }) => {
    const visibleStartTick = Math.max(startTick, windowStartTick);
    // A long T high has no flow once the lung has filled, but it is not apnoea.
    const isInInspiration = status === 'inProgress' && snapshot.breathPhase === 'insp';
    const lastActiveOffset = buffer
      .readRange('flow', visibleStartTick, endTick)
      .findLastIndex((flowLpm) => isInInspiration || Math.abs(flowLpm) >= MIN_VISIBLE_FLOW_LPM);
    if (lastActiveOffset === -1) return [];

    const bufferedStartTick = Math.max(startTick, buffer.oldestTick + 1);
    const samples = readBreathSamples(buffer, bufferedStartTick, endTick);
    const startIndex = bufferedStartTick - windowStartTick;
    const endIndex = Math.min(endTick, visibleStartTick + lastActiveOffset + MAX_PAUSE_TICKS) - windowStartTick;
    const peakIndex = startIndex + Math.max(0, samples.volume.indexOf(computeExtent(samples.volume).max) - 1);
    const middleIndex = Math.floor((Math.max(0, startIndex) + endIndex) / 2);
    const selectionIndex = peakIndex >= 0 && peakIndex < endIndex ? peakIndex : middleIndex;
    return { kind, findings, status, startIndex, endIndex, selectionIndex, samples };
  });
}

export function findBreathAt(breaths: readonly FrozenBreath[], index: number): FrozenBreath | undefined {
  return breaths.find(({ startIndex, endIndex }) => index >= startIndex && index < endIndex);
}

/** Selects the last breath that is wholly in view, or else the last breath, or else the newest sample. */
export function findInitialCursorIndex(breaths: readonly FrozenBreath[], sampleCount: number): number {
  const breath =
    breaths.findLast(({ status, startIndex }) => status === 'complete' && startIndex >= 0) ?? breaths.at(-1);
  return breath?.selectionIndex ?? sampleCount - 1;
}
