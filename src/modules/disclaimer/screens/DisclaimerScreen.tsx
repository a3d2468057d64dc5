import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { colors, gradients, maxWidths, radii, SCREEN_PADDING, space } from '@/shared/theme';
import { BrandMark } from '@/shared/ui/BrandMark';
import { Touchable } from '@/shared/ui/Touchable';
import { Typography } from '@/shared/ui/Typography';

import { DisclaimerStatements } from '../components/DisclaimerStatements';

/** The button scrolls with the statements, so on a short display it is reached only after them. */
export function DisclaimerScreen({ onAccept }: { onAccept: () => void }): ReactElement {
  return (
    <LinearGradient colors={gradients.backdrop} style={styles.fill}>
      <SafeAreaView style={styles.fill}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <View style={styles.body}>
            <View style={styles.brand}>
              <BrandMark size={96} />
              <Typography role="heading" variant="display" style={styles.name}>
                Bellows
              </Typography>
              <Typography color={colors.textSecondary} align="center">
                Learn mechanical ventilation{'\n'}by changing it
              </Typography>
            </View>
            <DisclaimerStatements style={styles.statements} />
          </View>
          <Touchable onPress={onAccept}>
            <LinearGradient
              colors={gradients.accent}
              start={{ x: 0, y: 0.5 }}
              end={{ x: 1, y: 0.5 }}
              style={styles.acceptButton}
            >
              <Typography variant="bodyStrong" color={colors.textOnAccent} align="center">
                I understand
              </Typography>
            </LinearGradient>
          </Touchable>
        </ScrollView>
      </SafeAreaView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: space.xl,
    width: '100%',
    maxWidth: maxWidths.sheet,
    alignSelf: 'center',
    padding: space.xl,
  },
  body: { flexGrow: 1, justifyContent: 'center', gap: space.xl },
  brand: { alignItems: 'center', gap: space.sm },
  name: { marginTop: space.md },
  statements: { paddingHorizontal: SCREEN_PADDING, paddingVertical: space.sm, borderRadius: radii.hero },
  acceptButton: { padding: space.lg, borderRadius: radii.pill },
});
