import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getModeSettingKeys } from '@/engine';
import { colors, space } from '@/shared/theme';
import { Card } from '@/shared/ui/Card';

import { MandatoryTypeEditor, ModeChips, ModeEditor } from './ChoiceEditors';
import type { ControlKey, ControlProps } from './control-props';
import { SettingEditor } from './SettingEditor';
import { SettingTiles } from './SettingTiles';

/**
 * From the tallest to the shortest. `rows` gives each setting its own editor. The others edit the selected tile:
 * `tiles` wraps onto a second row where `tileRow` scrolls, and `tileRowWithMode` also turns the mode chips into a tile.
 */
export type SettingsLayout = 'rows' | 'tiles' | 'tileRow' | 'tileRowWithMode';

type SettingsCardProps = ControlProps & {
  layout?: SettingsLayout;
  /** Called after a tile is pressed, so that a scrolling parent can reveal the editor. */
  onSelectSetting?: () => void;
};

export function SettingsCard({ layout = 'tiles', onSelectSetting, ...controlProps }: SettingsCardProps): ReactElement {
  const { settings } = controlProps;
  const [pressedKey, setPressedKey] = useState<ControlKey | null>(null);
  const hasModeTile = layout === 'tileRowWithMode';
  const settingKeys = getModeSettingKeys(settings);
  const keys: readonly ControlKey[] = hasModeTile ? ['mode', ...settingKeys] : settingKeys;
  const selectedKey = keys.find((key) => key === pressedKey) ?? settingKeys[0];
  const editedKeys = keys.filter((key) => layout === 'rows' || key === selectedKey);

  function selectSetting(key: ControlKey): void {
    setPressedKey(key);
    onSelectSetting?.();
  }

  return (
    <Card style={[styles.card, hasModeTile && styles.cardWithModeTile]}>
      {!hasModeTile && <ModeChips {...controlProps} />}
      {layout !== 'rows' && (
        <SettingTiles
          keys={keys}
          settings={settings}
          selectedKey={selectedKey}
          canWrap={layout === 'tiles'}
          onSelect={selectSetting}
        />
      )}
      {editedKeys.map((key) => (
        <View key={key} style={layout === 'rows' ? styles.rowEditor : styles.tileEditor}>
          <ControlEditor controlKey={key} {...controlProps} />
        </View>
      ))}
    </Card>
  );
}

function ControlEditor({ controlKey, ...controlProps }: ControlProps & { controlKey: ControlKey }): ReactElement {
  if (controlKey === 'mode') return <ModeEditor {...controlProps} />;
  if (controlKey === 'simvMandatoryType') return <MandatoryTypeEditor {...controlProps} />;
  return <SettingEditor settingKey={controlKey} {...controlProps} />;
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.sm, paddingTop: 2, paddingBottom: 3 },
  // Seven tiles are then exactly a touch target wide on a 360 pt phone.
  cardWithModeTile: { paddingHorizontal: 7, paddingTop: 5, paddingBottom: 0 },
  tileEditor: { paddingVertical: space.xs },
  rowEditor: {
    marginTop: space.xs,
    paddingTop: space.lg,
    paddingBottom: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
