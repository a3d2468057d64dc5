import {
  BREATH_LOOPS,
  mapBreathChannels,
  readBreathSamples,
  type BreathSamples,
  type LoopBreath,
} from '@/shared/charts/breath-loops';
import { projectPoint, type Plot } from '@/shared/charts/plot';
import type { Point } from '@/shared/charts/scene';

import { isCurrentBreathInterrupted } from '../disconnection';
import type { TraceSource } from '../lane-templates';
import { MAX_LAG_TICKS } from './display-clock';

/** `startTick` is the display tick of each tail's first point. */
export type LoopTails = { startTick: number; pointsByLoop: Point[][] };

const PREVIOUS_BREATH_OPACITY = 0.5;

/** The display lags the engine, so it can still be within an interrupted breath that has ended. */
function wasDisconnectedSince(snapshot: TraceSource['snapshot'], tick: number): boolean {
  return (
    isCurrentBreathInterrupted(snapshot) ||
    snapshot.breaths.some(({ wasDisconnected, endTick }) => wasDisconnected && endTick >= tick)
  );
}

/** The last breath completed before `tick`, or null if its measurements are void or no longer buffered. */
export function readLastWholeBreath({ simulation, snapshot }: TraceSource, tick: number): BreathSamples | null {
  const breath = snapshot.breaths.findLast(({ endTick }) => endTick < tick);
  if (
    !breath ||
    breath.wasDisconnected ||
    wasDisconnectedSince(snapshot, tick) ||
    breath.startTick <= simulation.samples.oldestTick
  ) {
    return null;
  }
  return readBreathSamples(simulation.samples, breath.startTick, breath.endTick);
}

/** The last whole breath, and the current one up to the first point of `buildLoopTails`. */
export function readLiveBreaths(source: TraceSource): LoopBreath[] {
  const { simulation, snapshot } = source;
  const endTick = snapshot.tick - MAX_LAG_TICKS;
  const startTick = snapshot.breaths.findLast((breath) => breath.endTick < endTick)?.endTick ?? 0;
  const wholeBreath = readLastWholeBreath(source, endTick);

  const breaths: LoopBreath[] = [];
  if (wholeBreath) breaths.push({ samples: wholeBreath, variant: 'filled', strokeOpacity: PREVIOUS_BREATH_OPACITY });
  if (!wasDisconnectedSince(snapshot, endTick) && startTick > simulation.samples.oldestTick) {
    breaths.push({ samples: readBreathSamples(simulation.samples, startTick, endTick), variant: 'line' });
  }
  return breaths;
}

/** For each loop, one point a tick for the newest samples, which the UI thread reveals frame by frame. */
export function buildLoopTails({ simulation, snapshot: { tick } }: TraceSource, plots: readonly Plot[]): Point[][] {
  const samples = mapBreathChannels((channel) => simulation.samples.readRange(channel, tick - MAX_LAG_TICKS - 1, tick));
  return BREATH_LOOPS.map(({ xChannel, yChannel }, loopIndex) =>
    Array.from(samples[xChannel], (xValue, index) =>
      projectPoint(plots[loopIndex]!, xValue, samples[yChannel][index]!),
    ),
  );
}

export function sliceVisibleTail(
  { startTick, pointsByLoop }: LoopTails,
  loopIndex: number,
  displayTick: number,
): Point[] {
  'worklet';
  return pointsByLoop[loopIndex]?.slice(0, 1 + Math.max(0, Math.round(displayTick - startTick))) ?? [];
}
