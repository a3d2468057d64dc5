import { useWindowDimensions } from 'react-native';

import { maxWidths } from '@/shared/theme';

import { useIsTextLarge } from './use-is-text-large';

const MIN_REGULAR_HEIGHT_PT = 500;

/** A phone in landscape, where bars and titles would leave little height for the content. */
export function useIsWindowShort(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT_PT;
}

/** Two columns of text fit side by side, at the current system font size. */
export function useIsWindowWide(): boolean {
  const isTextLarge = useIsTextLarge();
  return useWindowDimensions().width >= maxWidths.content && !isTextLarge;
}
