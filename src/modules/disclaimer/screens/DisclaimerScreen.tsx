import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { colors, fontScaleLimits, gradients, maxWidths, radii, SCREEN_PADDING, space } from '@/shared/theme';
import { Touchable } from '@/shared/ui/Touchable';
import { Typography } from '@/shared/ui/Typography';

import { BrandBanner } from '../components/BrandBanner';
import { DisclaimerStatements } from '../components/DisclaimerStatements';

export function DisclaimerScreen({ onAccept }: { onAccept: () => void }): ReactElement {
  return (
    <LinearGradient colors={gradients.backdrop} style={styles.fill}>
      <SafeAreaView style={styles.fill}>
        <ScrollView tabIndex={0} alwaysBounceVertical={false} contentContainerStyle={[styles.column, styles.body]}>
          <BrandBanner />
          <DisclaimerStatements style={styles.statements} />
        </ScrollView>
        <View style={styles.column}>
          <Touchable onPress={onAccept}>
            <LinearGradient
              colors={gradients.accent}
              start={{ x: 0, y: 0.5 }}
              end={{ x: 1, y: 0.5 }}
              style={styles.acceptButton}
            >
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
        </View>
      </SafeAreaView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: maxWidths.sheet,
    alignSelf: 'center',
    paddingHorizontal: space.xl,
    paddingVertical: space.lg,
  },
  body: { flexGrow: 1, justifyContent: 'center', gap: space.lg },
  statements: { paddingHorizontal: SCREEN_PADDING, paddingVertical: space.sm, borderRadius: radii.hero },
  acceptButton: { padding: space.lg, borderRadius: radii.pill },
});
