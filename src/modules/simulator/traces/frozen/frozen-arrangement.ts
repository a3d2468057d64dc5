import type { Size } from '@/shared/charts/scene';

/** Where the loops go. In `switched` they replace all lanes but pressure, and in `exclusive` every lane, on request. */
export type FrozenArrangement = 'below' | 'beside' | 'switched' | 'exclusive';

/** The header, the time axis, the breath selector and the smallest legible loops. */
const FIXED_HEIGHT = 210;
const MIN_LANE_HEIGHT = 44;
const MIN_SIDE_BY_SIDE_WIDTH = 560;

export function canFitLoopsBesideLanes({ width, height }: Size): boolean {
  return width >= MIN_SIDE_BY_SIDE_WIDTH && width > height;
}

export function chooseArrangement({ width, height }: Size, laneCount: number): FrozenArrangement {
  if (canFitLoopsBesideLanes({ width, height })) return 'beside';
  if (height >= FIXED_HEIGHT + laneCount * MIN_LANE_HEIGHT) return 'below';
  return height >= FIXED_HEIGHT + MIN_LANE_HEIGHT ? 'switched' : 'exclusive';
}
