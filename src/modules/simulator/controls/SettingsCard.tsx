import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getModeSettingKeys, VENT_MODES, type SettingKey } from '@/engine';
import { MODE_NAMES } from '@/shared/format';
import { colors, space } from '@/shared/theme';
import { Card } from '@/shared/ui/Card';

import { ChipGroup } from './ChipGroup';
import type { ControlProps } from './control-props';
import { MandatoryTypeEditor } from './MandatoryTypeEditor';
import { SettingEditor } from './SettingEditor';
import { SettingTiles } from './SettingTiles';

const MODE_OPTIONS = VENT_MODES.map((mode) => ({ value: mode, label: mode, hint: MODE_NAMES[mode] }));

type SettingsCardProps = ControlProps & {
  /** `tiles` edits the selected setting. `rows` gives each setting its own editor. */
  layout?: 'tiles' | 'rows';
  /** Called after a tile is pressed, so that a scrolling parent can reveal the editor. */
  onSelectSetting?: () => void;
};

export function SettingsCard({ layout = 'tiles', onSelectSetting, ...controlProps }: SettingsCardProps): ReactElement {
  const { settings, onChange } = controlProps;
  const [pressedKey, setPressedKey] = useState<SettingKey | null>(null);
  const keys = getModeSettingKeys(settings);
  const selectedKey = keys.find((key) => key === pressedKey) ?? keys[0];
  const editedKeys = keys.filter((key) => layout === 'rows' || key === selectedKey);

  function selectSetting(key: SettingKey): void {
    setPressedKey(key);
    onSelectSetting?.();
  }

  return (
    <Card style={styles.card}>
      <ChipGroup label="Mode" options={MODE_OPTIONS} value={settings.mode} onChange={(mode) => onChange({ mode })} />
      {layout === 'tiles' && <SettingTiles settings={settings} selectedKey={selectedKey} onSelect={selectSetting} />}
      {editedKeys.map((key) => (
        <View key={key} style={styles[layout]}>
          {key === 'simvMandatoryType' ? (
            <MandatoryTypeEditor {...controlProps} />
          ) : (
            <SettingEditor settingKey={key} {...controlProps} />
          )}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.sm, paddingTop: 2, paddingBottom: 0 },
  tiles: { paddingVertical: 6 },
  rows: {
    marginTop: space.xs,
    paddingTop: space.lg,
    paddingBottom: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
