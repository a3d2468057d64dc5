import type { ReactElement } from 'react';
import { Text, useWindowDimensions, type TextProps } from 'react-native';

import { colors, fontScaleLimits, textStyles, type TextVariant } from '@/shared/theme';

export type TypographyProps = Omit<TextProps, 'allowFontScaling' | 'maxFontSizeMultiplier'> & {
  variant?: TextVariant;
  color?: string;
  align?: 'left' | 'center' | 'right';
  /** Pass `fontScaleLimits.compact` where the layout cannot reflow. */
  maxFontScale?: number;
};

export function Typography({
  variant = 'body',
  color = colors.text,
  align,
  maxFontScale = fontScaleLimits.reading,
  style,
  ...textProps
}: TypographyProps): ReactElement {
  // On Android `maxFontSizeMultiplier` limits `fontSize` but not `lineHeight`, so above the limit both are set here.
  const isScaleLimited = useWindowDimensions().fontScale > maxFontScale;
  const { fontSize, lineHeight } = textStyles[variant];
  const limitedSize = { fontSize: fontSize * maxFontScale, lineHeight: lineHeight * maxFontScale };

  return (
    <Text
      allowFontScaling={!isScaleLimited}
      style={[textStyles[variant], isScaleLimited && limitedSize, { color, textAlign: align }, style]}
      {...textProps}
    />
  );
}
