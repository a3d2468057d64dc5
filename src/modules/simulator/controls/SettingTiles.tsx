import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getModeSettingKeys, type CompleteSettings, type SettingKey } from '@/engine';
import { appendUnit, formatSetting, MANDATORY_TYPE_NAMES, SETTINGS } from '@/shared/format';
import { colors, MIN_TOUCH_TARGET, radii, space, toneColors } from '@/shared/theme';
import { FittedText } from '@/shared/ui/FittedText';
import { Icon } from '@/shared/ui/Icon';
import { Touchable } from '@/shared/ui/Touchable';

import { hasInverseRatioWarning } from './setting-meaning';

/** More tiles in one row would be narrower than a touch target on a small phone. */
const MAX_TILES_PER_ROW = 6;
/** A longer unit does not fit beside the label. The editor shows it. */
const MAX_UNIT_LENGTH = 2;

type SettingTilesProps = {
  settings: CompleteSettings;
  selectedKey: SettingKey | undefined;
  onSelect: (key: SettingKey) => void;
};

export function SettingTiles({ settings, selectedKey, onSelect }: SettingTilesProps): ReactElement {
  const keys = getModeSettingKeys(settings);
  const sizeStyle = keys.length > MAX_TILES_PER_ROW ? styles.twoRowTile : styles.oneRowTile;

  return (
    <View role="tablist" aria-label="Ventilator settings" style={styles.tiles}>
      {keys.map((key) => {
        const { label, name, unit } = SETTINGS[key];
        const isNumeric = key !== 'simvMandatoryType';
        const valueText = isNumeric ? formatSetting(key, settings[key]) : MANDATORY_TYPE_NAMES[settings[key]];
        const hasWarning = isNumeric && hasInverseRatioWarning(key, settings);
        const isSelected = key === selectedKey;
        return (
          <Touchable
            key={key}
            role="tab"
            aria-label={`${name} ${appendUnit(valueText, unit)}${hasWarning ? ', inverse ratio' : ''}`}
            aria-selected={isSelected}
            hitSlop={space.xs / 2}
            onPress={() => onSelect(key)}
            style={[styles.tile, sizeStyle, isSelected && styles.selectedTile, hasWarning && styles.warningTile]}
          >
            <FittedText
              variant={isNumeric ? 'settingValue' : 'detailStrong'}
              color={isSelected ? colors.accent : colors.text}
            >
              {valueText}
            </FittedText>
            <View style={styles.labelRow}>
              {hasWarning && <Icon name="alert" size={12} color={toneColors.warning.text} />}
              <FittedText variant="tabLabel" color={hasWarning ? toneColors.warning.text : colors.textSecondary}>
                {unit !== '' && unit.length <= MAX_UNIT_LENGTH ? `${label} ${unit}` : label}
              </FittedText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
  },
  oneRowTile: { flexBasis: 0, minHeight: 48 },
  twoRowTile: { flexBasis: '22%', minHeight: MIN_TOUCH_TARGET - space.xs },
  // A spread shadow thickens the border without resizing the tile.
  selectedTile: {
    borderColor: colors.accent,
    boxShadow: `0 0 0 1px ${colors.accent}`,
    backgroundColor: colors.accentTintLight,
  },
  warningTile: { backgroundColor: toneColors.warning.fill },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: 2, maxWidth: '100%' },
});
