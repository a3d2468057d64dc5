import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, fontScaleLimits, space } from '@/shared/theme';
import { BrandMark } from '@/shared/ui/BrandMark';
import { PageTitle } from '@/shared/ui/PageTitle';
import { Typography } from '@/shared/ui/Typography';

const TAGLINE = 'Learn mechanical ventilation\nby changing it';

/** In a shorter window the stacked banner would push the statements out of view. */
const MIN_STACKED_HEIGHT_PT = 800;

export function BrandBanner(): ReactElement {
  const { height } = useWindowDimensions();

  if (height < MIN_STACKED_HEIGHT_PT) {
    return (
      <View style={styles.row}>
        <BrandMark size={64} />
        <View style={styles.rowText}>
          <PageTitle title="Bellows" subtitle={TAGLINE} />
        </View>
      </View>
    );
  }

  return (
    <View style={styles.stack}>
      <BrandMark size={96} />
      <Typography role="heading" variant="display" maxFontScale={fontScaleLimits.compact} style={styles.stackedName}>
        Bellows
      </Typography>
      <Typography color={colors.textSecondary} align="center">
        {TAGLINE}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.lg },
  rowText: { flexShrink: 1 },
  stack: { alignItems: 'center', gap: space.sm, marginBottom: space.sm },
  stackedName: { marginTop: space.md },
});
