import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Scenario } from '@/engine';
import { formatSettingsSummary } from '@/shared/format';
import { space } from '@/shared/theme';

import { Badge } from './Badge';

type ScenarioBadgesProps = Pick<Scenario, 'patient' | 'settings'> & { style?: StyleProp<ViewStyle> };

export function ScenarioBadges({ patient, settings, style }: ScenarioBadgesProps): ReactElement {
  return (
    <View style={[styles.badges, style]}>
      <Badge label={patient.shortName} tone="accent" />
      <Badge label={formatSettingsSummary(settings)} />
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
