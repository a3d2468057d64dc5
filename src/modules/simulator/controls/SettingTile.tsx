import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { CompleteSettings } from '@/engine';
import { appendUnit, formatSettingValue, MODE_FORMAT, SETTINGS } from '@/shared/format';
import { colors, radii, space, toneColors, type TextVariant } from '@/shared/theme';
import { FittedText } from '@/shared/ui/FittedText';
import { Icon } from '@/shared/ui/Icon';
import { Touchable } from '@/shared/ui/Touchable';

import type { ControlKey } from './control-props';
import { hasInverseRatioWarning } from './setting-meaning';

/** A longer unit does not fit beside the label. The editor shows it. */
const MAX_UNIT_LENGTH = 2;

const CONTROLS = { ...SETTINGS, mode: MODE_FORMAT };

type SettingTileProps = {
  controlKey: ControlKey;
  settings: CompleteSettings;
  isSelected: boolean;
  maxFontScale: number;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
};

type TileValue = { text: string; variant: TextVariant; hasWarning?: boolean };

function describeValue(key: ControlKey, settings: CompleteSettings): TileValue {
  if (key === 'mode') return { text: settings.mode, variant: 'valueSmall' };
  const text = formatSettingValue(key, settings);
  if (key === 'simvMandatoryType') return { text, variant: 'valueSmall' };
  return { text, variant: 'settingValue', hasWarning: hasInverseRatioWarning(key, settings) };
}

export function SettingTile({
  controlKey,
  settings,
  isSelected,
  maxFontScale,
  onPress,
  style,
}: SettingTileProps): ReactElement {
  const { label, name, unit } = CONTROLS[controlKey];
  const { text, variant, hasWarning } = describeValue(controlKey, settings);

  return (
    <Touchable
      role="tab"
      aria-label={`${name} ${appendUnit(text, unit)}${hasWarning ? ', inverse ratio' : ''}`}
      aria-selected={isSelected}
      hitSlop={space.xs / 2}
      onPress={onPress}
      style={[styles.tile, style, isSelected && styles.selectedTile, hasWarning && styles.warningTile]}
    >
      <View style={styles.value}>
        <FittedText variant={variant} maxFontScale={maxFontScale} color={isSelected ? colors.accent : colors.text}>
          {text}
        </FittedText>
      </View>
      <View style={styles.labelRow}>
        {hasWarning && <Icon name="alert" size={12} color={toneColors.warning.text} />}
        <FittedText
          variant="tabLabel"
          maxFontScale={maxFontScale}
          color={hasWarning ? toneColors.warning.text : colors.textSecondary}
        >
          {unit !== '' && unit.length <= MAX_UNIT_LENGTH ? `${label} ${unit}` : label}
        </FittedText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    padding: 1,
    paddingBottom: 3,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
  },
  // A spread shadow thickens the border without resizing the tile.
  selectedTile: {
    borderColor: colors.accent,
    boxShadow: `0 0 0 1px ${colors.accent}`,
    backgroundColor: colors.accentTintLight,
  },
  warningTile: { backgroundColor: toneColors.warning.fill },
  // Keeps the label of a worded value level with those of the numbers.
  value: { flexGrow: 1, maxWidth: '100%', justifyContent: 'center' },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: 2, maxWidth: '100%' },
});
