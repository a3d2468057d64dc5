import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { colors, fontScaleLimits, textStyles, type TextVariant } from '@/shared/theme';

export type TypographyProps = Omit<TextProps, 'maxFontSizeMultiplier'> & {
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
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      style={[textStyles[variant], { color, textAlign: align }, style]}
      {...textProps}
    />
  );
}
