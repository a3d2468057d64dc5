import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Scenario } from '@/engine';
import { formatSettingsSummary } from '@/shared/format';
import { colors, space } from '@/shared/theme';
import { Card } from '@/shared/ui/Card';
import { IconTile } from '@/shared/ui/IconTile';
import { Typography } from '@/shared/ui/Typography';
import { useIsTextLarge } from '@/shared/ui/use-is-text-large';

export function ScenarioSummary({ scenario }: { scenario: Scenario }): ReactElement {
  const isTextLarge = useIsTextLarge();

  return (
    <Card style={styles.card}>
      {!isTextLarge && <IconTile icon="lungs" />}
      <View style={styles.text}>
        <Typography variant="detailStrong">{scenario.patient.name}</Typography>
        <Typography variant="caption" color={colors.textSecondary}>
          {formatSettingsSummary(scenario.settings)}
        </Typography>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  text: { flex: 1, gap: 2 },
});
