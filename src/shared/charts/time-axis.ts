import { panelColors } from '@/shared/theme';

import { createAxisLabel, createRule, formatTickValue, LAST_LABEL_OVERHANG } from './plot';
import type { Rect, Scene } from './scene';

/** The sample at `index` lies at `startS + index / samplesPerSecond`. Use negative times for the past. */
export type TimeAxis = { startS: number; endS: number; samplesPerSecond: number; isHidden?: boolean };

export const TIME_AXIS_HEIGHT = 18;

const TICK_OFFSET = 2;
const TICK_LENGTH = 3;
const LABEL_OFFSET = 11.5;
const MIN_LABEL_SPACING = 44;
const TICKS_PER_LABEL_OPTIONS = [1, 2, 5, 10, 20, 30];
const MAX_TICKS_PER_LABEL = 60;

const SECONDS = { durationS: 1, symbol: 's' };
const MINUTES = { durationS: 60, symbol: 'min' };
const MINUTE_AXIS_THRESHOLD_S = 120;

export function countAxisSamples({ startS, endS, samplesPerSecond }: TimeAxis): number {
  return Math.round((endS - startS) * samplesPerSecond);
}

/** A tick for each second, or each minute of a long axis, beneath `rect`. */
export function buildTimeAxis({ startS, endS }: TimeAxis, rect: Rect, labelScale: number): Scene {
  const unit = endS - startS > MINUTE_AXIS_THRESHOLD_S ? MINUTES : SECONDS;
  const start = startS / unit.durationS;
  const end = endS / unit.durationS;
  const tickSpacing = rect.width / (end - start);
  const minLabelSpacing = MIN_LABEL_SPACING * labelScale;
  const ticksPerLabel =
    TICKS_PER_LABEL_OPTIONS.find((count) => count * tickSpacing >= minLabelSpacing) ?? MAX_TICKS_PER_LABEL;
  const tickTop = rect.y + rect.height + TICK_OFFSET;
  const y = rect.y + rect.height + LABEL_OFFSET * labelScale;

  const scene: Scene = { shapes: [], labels: [] };
  for (let time = Math.ceil(start); time <= end; time += 1) {
    const x = rect.x + (time - start) * tickSpacing;
    scene.shapes.push(createRule({ x, y: tickTop }, { x, y: tickTop + TICK_LENGTH }, panelColors.zeroLine));
    if (time % ticksPerLabel !== 0) continue;
    const text = formatTickValue(time);
    const isLast = time + ticksPerLabel > end;
    const isAtEdge = (end - time) * tickSpacing < minLabelSpacing / 4;
    scene.labels.push(
      createAxisLabel(
        isLast ? `${text} ${unit.symbol}` : text,
        { x: isAtEdge ? x + LAST_LABEL_OVERHANG : x, y },
        isAtEdge ? 'right' : 'center',
      ),
    );
  }
  return scene;
}
