import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, fontScaleLimits, space } from '@/shared/theme';
import { ProgressBar } from '@/shared/ui/ProgressBar';
import { Typography } from '@/shared/ui/Typography';

type MechanicsBarProps = { label: string; unit: string; value: number; fullScale: number };

export function MechanicsBar({ label, unit, value, fullScale }: MechanicsBarProps): ReactElement {
  return (
    <View style={styles.column}>
      <Typography variant="caption" color={colors.textSecondary} maxFontScale={fontScaleLimits.compact}>
        {label}
      </Typography>
      <View style={styles.quantity}>
        <Typography variant="detailStrong" maxFontScale={fontScaleLimits.compact}>
          {value}
        </Typography>
        <Typography variant="caption" color={colors.textSecondary} maxFontScale={fontScaleLimits.compact}>
          {unit}
        </Typography>
      </View>
      <ProgressBar fraction={value / fullScale} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  quantity: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.xs, marginBottom: 2 },
});
