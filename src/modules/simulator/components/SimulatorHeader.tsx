import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRootNavigation } from '@/shared/routes';
import { colors, MIN_TOUCH_TARGET, space } from '@/shared/theme';
import { FittedText } from '@/shared/ui/FittedText';
import { Icon } from '@/shared/ui/Icon';
import { IconButton } from '@/shared/ui/IconButton';
import { IconTile } from '@/shared/ui/IconTile';
import { SettingsButton } from '@/shared/ui/SettingsButton';
import { Touchable } from '@/shared/ui/Touchable';

import { useSessionState } from '../session/SessionProvider';

export function SimulatorHeader({ onOpenPresets }: { onOpenPresets: () => void }): ReactElement {
  const navigation = useRootNavigation();
  const { shortName, idealWeightKg, spontaneous } = useSessionState((state) => state.snapshot.scenario.patient);
  const subtitle = `Ideal weight ${idealWeightKg} kg · ${spontaneous ? 'own effort' : 'no effort'}`;

  return (
    <View style={styles.header}>
      <Touchable
        aria-label={`Change patient: ${shortName}. ${subtitle}`}
        onPress={() => navigation.navigate('PatientPicker')}
        style={styles.patient}
      >
        <IconTile icon="lungs" />
        <View style={styles.titles}>
          <View style={styles.nameRow}>
            <FittedText variant="heading">{shortName}</FittedText>
            <Icon name="chevron-down" size={20} color={colors.text} />
          </View>
          <FittedText variant="caption" color={colors.textSecondary}>
            {subtitle}
          </FittedText>
        </View>
      </Touchable>
      <IconButton icon="bookmark-multiple-outline" label="Presets" onPress={onOpenPresets} />
      <SettingsButton />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: space.xs, paddingHorizontal: space.sm, paddingVertical: 2 },
  patient: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: MIN_TOUCH_TARGET },
  titles: { flex: 1, paddingBottom: 2 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
