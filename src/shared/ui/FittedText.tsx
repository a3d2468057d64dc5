import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { fontScaleLimits } from '@/shared/theme';

import { Typography, type TypographyProps } from './Typography';

/** Text in a slot that cannot reflow, one line by default. At large system sizes it shrinks instead of truncating. */
export function FittedText({ style, ...typographyProps }: TypographyProps): ReactElement {
  return (
    <Typography
      adjustsFontSizeToFit
      numberOfLines={1}
      maxFontScale={fontScaleLimits.compact}
      style={[styles.text, style]}
      {...typographyProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
});
