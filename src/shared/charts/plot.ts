import { clamp } from '@/engine';
import { formatNumber } from '@/shared/format';
import { panelColors } from '@/shared/theme';

import { limitLabelScale } from './label-scale';
import { getScaleTicks, type Scale } from './scale';
import type { Label, Point, Rect, Scene, Shape } from './scene';

/** A rectangle and the data ranges that span it. */
export type Plot = Rect & { xScale: Scale; yScale: Scale };

export type GridLine = { value: number; y: number; color: string };

/** At a font scale of 1. */
export const VALUE_AXIS_WIDTH = 38;

/** The part of `VALUE_AXIS_WIDTH` that a four-character value takes. */
const VALUE_LABEL_WIDTH = 26;

export const PLOT_RIGHT_MARGIN = 10;

export const AXIS_LABEL_GAP = 5;

/** How far the last label of a horizontal axis, which carries the unit, extends past its tick. */
export const LAST_LABEL_OVERHANG = 4;

const MIN_GRID_SPACING = 12;

const BAND_LABEL_HEIGHT = 10;

/** Follows `fontScale` and not a chart's own label scale, so that stacked charts keep one left edge. */
export function computeValueAxisWidth(fontScale: number): number {
  return VALUE_AXIS_WIDTH + VALUE_LABEL_WIDTH * (limitLabelScale(fontScale) - 1);
}

export function projectX({ x, width, xScale }: Plot, value: number): number {
  return x + width * clamp((value - xScale.min) / (xScale.max - xScale.min), 0, 1);
}

export function projectY({ y, height, yScale }: Plot, value: number): number {
  return y + height * clamp((yScale.max - value) / (yScale.max - yScale.min), 0, 1);
}

/** Values beyond a scale are drawn at its edge. */
export function projectPoint(plot: Plot, xValue: number, yValue: number): Point {
  return { x: projectX(plot, xValue), y: projectY(plot, yValue) };
}

/** Omits a line whose label would collide with that of a more important one. */
export function getGridLines(plot: Plot, labelScale: number): GridLine[] {
  const lines: GridLine[] = [];
  for (const value of getScaleTicks(plot.yScale)) {
    const y = projectY(plot, value);
    if (lines.every((line) => Math.abs(line.y - y) >= MIN_GRID_SPACING * labelScale)) {
      lines.push({ value, y, color: value === 0 ? panelColors.zeroLine : panelColors.grid });
    }
  }
  return lines;
}

export function createRule(start: Point, end: Point, color: string, isDashed = false): Shape {
  return { kind: 'line', points: [start, end], color, width: 1, isDashed };
}

export function createHorizontalRule({ x, width }: Rect, y: number, color: string, isDashed = false): Shape {
  return createRule({ x, y }, { x: x + width, y }, color, isDashed);
}

export function createAxisLabel(text: string, position: Point, align: Label['align']): Label {
  return { ...position, align, spans: [{ text, color: panelColors.label, variant: 'axis' }] };
}

export function formatTickValue(value: number): string {
  return formatNumber(value, Number.isInteger(value) ? 0 : 1);
}

export function buildValueAxis(plot: Plot, labelScale: number): Scene {
  const lines = getGridLines(plot, labelScale);
  const x = plot.x - AXIS_LABEL_GAP;
  return {
    shapes: lines.map(({ y, color }) => createHorizontalRule(plot, y, color)),
    labels: lines.map(({ value, y }) => createAxisLabel(formatTickValue(value), { x, y }, 'right')),
  };
}

/** For closely stacked plots: a band in place of the grid, with the ends of the scale labelled within its height. */
export function buildBandAxis({ x, y, width, height, yScale }: Plot, labelScale: number): Scene {
  const points = [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
  ];
  const labelHeight = BAND_LABEL_HEIGHT * labelScale;
  const labelX = x - AXIS_LABEL_GAP;
  const labels = [
    createAxisLabel(formatTickValue(yScale.max), { x: labelX, y: y + labelHeight / 2 }, 'right'),
    createAxisLabel(formatTickValue(yScale.min), { x: labelX, y: y + height - labelHeight / 2 }, 'right'),
  ];
  return {
    shapes: [{ kind: 'area', points, color: panelColors.raised }],
    labels: height >= 2 * labelHeight ? labels : [],
  };
}
