import type { TextStyle } from 'react-native';

/** Each weight is its own family. Setting `fontWeight` as well makes Android fall back to the system font. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const textStyles = {
  display: { fontFamily: fontFamilies.bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.5 },
  title: { fontFamily: fontFamilies.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.4 },
  brand: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 23 },
  bodyStrong: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 23 },
  detail: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  detailMedium: { fontFamily: fontFamilies.medium, fontSize: 14, lineHeight: 20 },
  detailStrong: { fontFamily: fontFamilies.bold, fontSize: 14, lineHeight: 20 },
  instruction: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 17 },
  label: { fontFamily: fontFamilies.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fontFamilies.medium, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: fontFamilies.semiBold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fontFamilies.bold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  tabLabel: { fontFamily: fontFamilies.semiBold, fontSize: 11, lineHeight: 14 },
  axis: { fontFamily: fontFamilies.medium, fontSize: 10, lineHeight: 12 },
  settingValue: { fontFamily: fontFamilies.bold, fontSize: 17, lineHeight: 20, fontVariant: ['tabular-nums'] },
  valueSmall: { fontFamily: fontFamilies.bold, fontSize: 14, lineHeight: 17, fontVariant: ['tabular-nums'] },
  readoutSmall: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 20, fontVariant: ['tabular-nums'] },
  readout: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 24, fontVariant: ['tabular-nums'] },
  readoutMedium: { fontFamily: fontFamilies.bold, fontSize: 23, lineHeight: 28, fontVariant: ['tabular-nums'] },
  readoutLarge: { fontFamily: fontFamilies.bold, fontSize: 34, lineHeight: 38, fontVariant: ['tabular-nums'] },
  readoutExtraLarge: { fontFamily: fontFamilies.bold, fontSize: 56, lineHeight: 62, fontVariant: ['tabular-nums'] },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;

/** The largest system font scale that each kind of text follows. */
export const fontScaleLimits = {
  /** Rows of seven tiles or six readout labels, which are full at this scale on a phone. */
  dense: 1.15,
  /** Controls and instruments. */
  compact: 1.3,
  /** Page titles, whose longest words fill a 360 pt phone at this scale. */
  title: 1.5,
  /** Flowing text. */
  reading: 2,
} as const;
