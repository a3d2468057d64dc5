import { clamp } from '@/engine';
import { fontScaleLimits, textStyles } from '@/shared/theme';

import type { TextSpan } from './scene';

/** Inter's mean advance over a row of chart labels, in ems. */
const MEAN_CHARACTER_WIDTH_EM = 0.56;

/** At a font scale of 1. */
export function estimateTextWidth(spans: readonly TextSpan[], characterWidthEm = MEAN_CHARACTER_WIDTH_EM): number {
  return spans.reduce(
    (sum, { text, variant }) => sum + text.length * textStyles[variant].fontSize * characterWidthEm,
    0,
  );
}

/** Follows the system's `fontScale` up to the lowest of `maxScales`, the largest scales at which the labels fit. */
export function limitLabelScale(fontScale: number, ...maxScales: number[]): number {
  return clamp(Math.min(fontScale, ...maxScales), 1, fontScaleLimits.compact);
}
