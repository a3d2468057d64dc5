import { useWindowDimensions } from 'react-native';

import { fontScaleLimits } from '@/shared/theme';

/** The system font is so large that long words would break in a narrow column. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale > fontScaleLimits.compact;
}
