import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, fontScaleLimits, space } from '@/shared/theme';
import { BrandMark } from '@/shared/ui/BrandMark';
import { Typography } from '@/shared/ui/Typography';

const VARIANTS = {
  large: { flexDirection: 'column', markSize: 96, nameVariant: 'display', align: 'center' },
  stacked: { flexDirection: 'column', markSize: 64, nameVariant: 'title', align: 'center' },
  inline: { flexDirection: 'row', markSize: 64, nameVariant: 'title', align: 'left' },
} as const;

export function BrandBanner({ variant }: { variant: keyof typeof VARIANTS }): ReactElement {
  const { flexDirection, markSize, nameVariant, align } = VARIANTS[variant];
  const textProps = { align, maxFontScale: fontScaleLimits.compact };

  return (
    <View style={[styles.banner, { flexDirection }]}>
      <BrandMark size={markSize} />
      <View style={styles.text}>
        <Typography role="heading" variant={nameVariant} {...textProps}>
          Bellows
        </Typography>
        <Typography color={colors.textSecondary} {...textProps}>
          {'Learn mechanical ventilation\nby changing it'}
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { alignItems: 'center', justifyContent: 'center', gap: space.lg, marginBottom: space.xs },
  text: { flexShrink: 1, gap: space.xs },
});
