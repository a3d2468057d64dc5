import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { colors, fontScaleLimits, gradients, maxWidths, radii, SCREEN_PADDING, space } from '@/shared/theme';
import { Touchable } from '@/shared/ui/Touchable';
import { Typography } from '@/shared/ui/Typography';
import { useIsWindowShort } from '@/shared/ui/use-window-size-class';

import { BrandBanner } from '../components/BrandBanner';
import { DisclaimerStatements } from '../components/DisclaimerStatements';

/** In a shorter window the large banner would push the statements out of view. */
const MIN_LARGE_BANNER_HEIGHT_PT = 800;

export function DisclaimerScreen({ onAccept }: { onAccept: () => void }): ReactElement {
  const { width, height } = useWindowDimensions();
  const hasTwoColumns = useIsWindowShort() && width > maxWidths.sheet;

  return (
    <LinearGradient colors={gradients.backdrop} style={styles.fill}>
      <SafeAreaView style={[styles.fill, hasTwoColumns ? styles.row : styles.stack]}>
        <ScrollView
          tabIndex={0}
          alwaysBounceVertical={false}
          style={styles.scrollView}
          contentContainerStyle={[styles.column, styles.body]}
        >
          {!hasTwoColumns && <BrandBanner variant={height >= MIN_LARGE_BANNER_HEIGHT_PT ? 'large' : 'inline'} />}
          <DisclaimerStatements style={styles.statements} />
        </ScrollView>
        <View style={[styles.column, hasTwoColumns && styles.sideColumn]}>
          {hasTwoColumns && <BrandBanner variant="stacked" />}
          <AcceptButton onPress={onAccept} />
        </View>
      </SafeAreaView>
    </LinearGradient>
  );
}

function AcceptButton({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <Touchable onPress={onPress}>
      <LinearGradient colors={gradients.accent} start={{ x: 0, y: 0.5 }} end={{ x: 1, y: 0.5 }} style={styles.button}>
        <Typography
          variant="bodyStrong"
          color={colors.textOnAccent}
          align="center"
          maxFontScale={fontScaleLimits.compact}
        >
          I understand
        </Typography>
      </LinearGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  stack: { justifyContent: 'center' },
  // On a tablet the limit keeps the button near the statements.
  scrollView: { flex: 1, maxHeight: 720 },
  column: {
    width: '100%',
    maxWidth: maxWidths.sheet,
    alignSelf: 'center',
    gap: space.lg,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: space.md,
  },
  sideColumn: { width: '40%', paddingLeft: 0 },
  body: { flexGrow: 1, justifyContent: 'center' },
  statements: { borderRadius: radii.hero },
  button: { padding: space.lg, borderRadius: radii.pill },
});
