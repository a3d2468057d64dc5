import { clamp } from '@/engine';
import { panelColors } from '@/shared/theme';

import { projectX, type Plot } from './plot';
import { TRACE_WIDTH, type Point, type Shape, type TextSpan } from './scene';

export type MarkSymbol = 'triangle' | 'cross' | 'diamond';

/** Events of one kind, at sample `indexes` of the time axis. */
export type MarkSet = { name: string; symbol: MarkSymbol; color: string; indexes: readonly number[] };

export const MARK_ROW_HEIGHT = 8;

const MARK_RADIUS = 3.25;

const MARK_GLYPHS: Record<MarkSymbol, string> = { triangle: '▲', cross: '×', diamond: '◆' };

const MARK_CENTER_OFFSET = 5.5;

/** Polylines in multiples of `MARK_RADIUS` from the centre. Two points are a stroke, and more are filled. */
// prettier-ignore
const MARK_OUTLINES: Record<MarkSymbol, [x: number, y: number][][]> = {
  triangle: [[[0, -1], [1.1, 1], [-1.1, 1]]],
  cross: [[[-0.8, -0.8], [0.8, 0.8]], [[-0.8, 0.8], [0.8, -0.8]]],
  diamond: [[[0, -1.1], [1.1, 0], [0, 1.1], [-1.1, 0]]],
};

const EM_SPACE = '\u2003';

/** Only the glyph has the mark's colour: a bright "Missed effort" would read as a finding. */
export function createMarkKeySpans({ name, symbol, color }: MarkSet): TextSpan[] {
  return [
    { text: `${EM_SPACE}${MARK_GLYPHS[symbol]}`, color, variant: 'axis' },
    { text: ` ${name}`, color: panelColors.label, variant: 'axis' },
  ];
}

export function buildMarkShapes({ symbol, color, indexes }: MarkSet, plot: Plot): Shape[] {
  const centerY = plot.y + plot.height + MARK_CENTER_OFFSET;
  return indexes.flatMap((index) =>
    MARK_OUTLINES[symbol].map((outline): Shape => {
      const centerX = clamp(projectX(plot, index), plot.x + MARK_RADIUS, plot.x + plot.width - MARK_RADIUS);
      const points = outline.map(([x, y]): Point => ({ x: centerX + x * MARK_RADIUS, y: centerY + y * MARK_RADIUS }));
      return points.length > 2 ? { kind: 'area', points, color } : { kind: 'line', points, color, width: TRACE_WIDTH };
    }),
  );
}
