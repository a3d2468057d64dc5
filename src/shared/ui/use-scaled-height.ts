import { useWindowDimensions } from 'react-native';

import { clamp } from '@/engine';
import { fontScaleLimits } from '@/shared/theme';

/** The factor by which large text grows the parts that share a screen with the traces. */
export function useDenseFontScale(): number {
  return clamp(useWindowDimensions().fontScale, 1, fontScaleLimits.dense);
}

/** A height that follows the system font size but not the content, whose fitted text changes size with its length. */
export function useScaledHeight(heightPt: number): number {
  return heightPt * useDenseFontScale();
}
