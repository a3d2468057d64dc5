import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, fontScaleLimits, gradients, radii, space } from '@/shared/theme';

import { ProgressRing } from './ProgressRing';
import { Typography } from './Typography';

const RING_SIZE = 80;
const TEXT_PROPS = { color: colors.textOnAccent, maxFontScale: fontScaleLimits.compact };

type RingHeroProps = {
  /** From 0 to 1. */
  fraction: number;
  ringText: string;
  title: string;
  detail: string;
  /** Read in place of the three texts. */
  'aria-label': string;
};

/** A headline figure in a ring, on the accent gradient. */
export function RingHero({ fraction, ringText, title, detail, 'aria-label': label }: RingHeroProps): ReactElement {
  const ringSize = RING_SIZE * Math.min(useWindowDimensions().fontScale, fontScaleLimits.compact);

  return (
    <LinearGradient
      accessible
      role="group"
      // The native gradient view ignores aria-label.
      accessibilityLabel={label}
      colors={gradients.accent}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.hero}
    >
      <ProgressRing fraction={fraction} size={ringSize} color={colors.textOnAccent}>
        <Typography variant="heading" {...TEXT_PROPS}>
          {ringText}
        </Typography>
      </ProgressRing>
      <View style={styles.text}>
        <Typography variant="heading" {...TEXT_PROPS}>
          {title}
        </Typography>
        <Typography variant="detail" {...TEXT_PROPS}>
          {detail}
        </Typography>
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: { flexDirection: 'row', alignItems: 'center', gap: space.lg, padding: 18, borderRadius: radii.hero },
  text: { flex: 1, gap: 2 },
});
