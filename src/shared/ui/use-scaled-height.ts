import { useWindowDimensions } from 'react-native';

import { clamp } from '@/engine';
import { fontScaleLimits } from '@/shared/theme';

/** A height that follows the system font size but not the content, whose fitted text changes size with its length. */
export function useScaledHeight(heightPt: number): number {
  return heightPt * clamp(useWindowDimensions().fontScale, 1, fontScaleLimits.compact);
}
