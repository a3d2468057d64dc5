import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { fontScaleLimits, radii, space, toneColors, type Tone } from '@/shared/theme';

import { Typography } from './Typography';

type BadgeProps = { label: string; tone?: Tone; style?: StyleProp<ViewStyle> };

export function Badge({ label, tone = 'neutral', style }: BadgeProps): ReactElement {
  const { text, fill } = toneColors[tone];

  return (
    <View style={[styles.badge, { backgroundColor: fill }, style]}>
      <Typography variant="captionStrong" color={text} align="center" maxFontScale={fontScaleLimits.compact}>
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 10, paddingVertical: space.xs, borderRadius: radii.pill },
});
