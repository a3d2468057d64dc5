import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getPatient } from '@/content/patients';
import { formatSettingsSummary } from '@/shared/format';
import { colors, radii, space } from '@/shared/theme';
import { IconButton } from '@/shared/ui/IconButton';
import { SwipeToDeleteRow } from '@/shared/ui/SwipeToDeleteRow';
import { Touchable } from '@/shared/ui/Touchable';
import { Typography } from '@/shared/ui/Typography';
import { useIsTextLarge } from '@/shared/ui/use-is-text-large';
import type { Preset } from '@/storage';

export type PresetActions = Record<'onLoad' | 'onRename' | 'onDelete', (preset: Preset) => void>;

export function PresetRow({ preset, onLoad, onRename, onDelete }: PresetActions & { preset: Preset }): ReactElement {
  const patientName = getPatient(preset.patientId).name;
  const settingsSummary = formatSettingsSummary(preset.settings);
  const isTextLarge = useIsTextLarge();

  return (
    <SwipeToDeleteRow onDelete={() => onDelete(preset)} style={styles.card}>
      <View style={[styles.row, isTextLarge && styles.wrappedRow]}>
        <Touchable
          aria-label={`Load ${preset.name}. ${patientName}, ${settingsSummary}`}
          onPress={() => onLoad(preset)}
          style={[styles.summary, isTextLarge ? styles.fullWidth : styles.fill]}
        >
          <Typography variant="bodyStrong" align="left">
            {preset.name}
          </Typography>
          <Typography variant="detail" color={colors.textSecondary}>
            {patientName}
          </Typography>
          <Typography variant="captionStrong" color={colors.accent}>
            {settingsSummary}
          </Typography>
        </Touchable>
        <IconButton
          icon="pencil-outline"
          label={`Rename ${preset.name}`}
          variant="plain"
          color={colors.textSecondary}
          onPress={() => onRename(preset)}
        />
        <IconButton
          icon="trash-can-outline"
          label={`Delete ${preset.name}`}
          variant="plain"
          color={colors.textSecondary}
          onPress={() => onDelete(preset)}
        />
      </View>
    </SwipeToDeleteRow>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: space.sm, borderWidth: 1, borderColor: colors.border, borderRadius: radii.card },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
  wrappedRow: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  summary: { gap: 2, paddingLeft: space.lg, paddingVertical: space.md },
  fill: { flex: 1 },
  fullWidth: { width: '100%' },
});
