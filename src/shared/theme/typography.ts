import type { TextStyle } from 'react-native';

/** Each weight is its own family. Setting `fontWeight` as well makes Android fall back to the system font. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const textStyles = {
  title: { fontFamily: fontFamilies.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.4 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 23 },
  bodyStrong: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 23 },
  detail: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  detailStrong: { fontFamily: fontFamilies.bold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.medium, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: fontFamilies.semiBold, fontSize: 12, lineHeight: 16 },
  axis: { fontFamily: fontFamilies.medium, fontSize: 10, lineHeight: 12 },
  readout: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 24, fontVariant: ['tabular-nums'] },
  readoutLarge: { fontFamily: fontFamilies.bold, fontSize: 34, lineHeight: 38, fontVariant: ['tabular-nums'] },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;
