import { clamp } from '@/engine';
import { panelColors, type TextVariant } from '@/shared/theme';

import type { Lane, SeriesStyle } from './lane';
import { createMarkKeySpans } from './marks';
import type { TextSpan } from './scene';

export type TitleStyle = {
  titleRowHeight: number;
  /** From the centre of a title to the top of its plot. */
  titleOffset: number;
  titleVariant: TextVariant;
  unitVariant: TextVariant;
};

const MIN_REGULAR_LANE_HEIGHT = 58;

/** A compact title row takes this share of its lane, which separates the title from the trace above it. */
const COMPACT_ROW = { laneFraction: 0.38, minHeight: 14, maxHeight: 18 };

export function chooseTitleStyle(laneHeight: number, labelScale: number): TitleStyle {
  if (laneHeight >= MIN_REGULAR_LANE_HEIGHT * labelScale) {
    return {
      titleRowHeight: 20 * labelScale,
      titleOffset: 9 * labelScale,
      titleVariant: 'captionStrong',
      unitVariant: 'caption',
    };
  }
  const { laneFraction, minHeight, maxHeight } = COMPACT_ROW;
  const titleRowHeight = clamp(laneFraction * laneHeight, minHeight * labelScale, maxHeight * labelScale);
  const titleOffset = Math.min(titleRowHeight / 2, 8 * labelScale);
  return { titleRowHeight, titleOffset, titleVariant: 'axis', unitVariant: 'axis' };
}

/** The key to a lane's marks follows the title just beneath them, or for the last lane its own title. */
export function createTitleSpans(
  lanes: readonly Lane<SeriesStyle>[],
  laneIndex: number,
  style: TitleStyle,
): TextSpan[] {
  const { title, unit, color } = lanes[laneIndex]!;
  const markedLanes = [lanes[laneIndex - 1], laneIndex === lanes.length - 1 ? lanes[laneIndex] : undefined];
  return [
    { text: title, color, variant: style.titleVariant },
    { text: ` ${unit} `, color: panelColors.label, variant: style.unitVariant },
    ...markedLanes.flatMap((lane) => lane?.markSets ?? []).flatMap(createMarkKeySpans),
  ];
}
