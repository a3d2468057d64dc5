import type { TextVariant } from '@/shared/theme';

export type Point = { x: number; y: number };

export type Size = { width: number; height: number };

export type Rect = Point & Size;

export type Shape = { color: string; opacity?: number } & (
  | { kind: 'line'; points: Point[]; width: number; isDashed?: boolean }
  | { kind: 'area'; points: Point[] }
  | { kind: 'circle'; center: Point; radius: number }
);

export type TextSpan = { text: string; color: string; variant: TextVariant };

/** One line of text. `x` is the edge or centre that `align` names, and `y` is its vertical centre. */
export type Label = Point & { align: 'left' | 'center' | 'right'; spans: TextSpan[] };

/**
 * A drawing as plain data, in points from the top left, with `shapes` in painting order. The app paints the shapes with
 * Skia and sets the labels as native text; a Node script can paint both.
 */
export type Scene = { shapes: Shape[]; labels: Label[] };

export const TRACE_WIDTH = 1.6;

export const SECONDARY_TRACE_WIDTH = 1.3;

export const FILL_OPACITY = 0.16;

export function mergeScenes(scenes: readonly Scene[]): Scene {
  return { shapes: scenes.flatMap((scene) => scene.shapes), labels: scenes.flatMap((scene) => scene.labels) };
}
