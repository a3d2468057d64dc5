import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { colors, radii, shadows, space } from '@/shared/theme';

import { Touchable } from './Touchable';

type CardVariant = 'plain' | 'highlighted' | 'tinted';

type CardProps = ViewProps & { variant?: CardVariant; onPress?: () => void };

const VARIANTS: Record<CardVariant, ViewStyle> = {
  plain: { backgroundColor: colors.card, borderColor: colors.border, boxShadow: shadows.card },
  // A spread shadow thickens the border without moving the content.
  highlighted: {
    backgroundColor: colors.card,
    borderColor: colors.accentBorder,
    boxShadow: `0 0 0 1px ${colors.accentBorder}`,
  },
  tinted: { backgroundColor: colors.accentTintLight, borderColor: colors.accentTint, boxShadow: shadows.card },
};

export function Card({ variant = 'plain', onPress, style, ...viewProps }: CardProps): ReactElement {
  const cardStyle = [styles.card, VARIANTS[variant], style];

  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...viewProps} />
  ) : (
    <View style={cardStyle} {...viewProps} />
  );
}

const styles = StyleSheet.create({
  card: { padding: space.lg, borderWidth: 1, borderRadius: radii.card },
});
