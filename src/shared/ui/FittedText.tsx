import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { colors, fontScaleLimits, textStyles } from '@/shared/theme';

import type { TypographyProps } from './Typography';

/** Text in a slot that cannot reflow, one line by default. At large system sizes it shrinks instead of truncating. */
export function FittedText({
  variant = 'body',
  color = colors.text,
  align,
  maxFontScale = fontScaleLimits.compact,
  style,
  ...textProps
}: TypographyProps): ReactElement {
  // Fitting does not scale `lineHeight`. In a frame that is rounded below it, the font would shrink to 4 pt.
  const { lineHeight, ...fontStyle } = textStyles[variant];

  return (
    <Text
      adjustsFontSizeToFit
      numberOfLines={1}
      maxFontSizeMultiplier={maxFontScale}
      style={[fontStyle, styles.text, { color, textAlign: align }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, includeFontPadding: false },
});
