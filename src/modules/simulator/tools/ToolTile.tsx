import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, MIN_TOUCH_TARGET, radii, space, toneColors } from '@/shared/theme';
import { FittedText } from '@/shared/ui/FittedText';
import { Icon, type IconName } from '@/shared/ui/Icon';
import { Touchable, type TouchableProps } from '@/shared/ui/Touchable';

type ToolTileVariant = 'plain' | 'active' | 'warning';

type ToolTileProps = Omit<TouchableProps, 'children' | 'style'> & {
  icon: IconName;
  label: string;
  /** The tool's latest result or state, beside the icon. */
  status?: string;
  variant?: ToolTileVariant;
};

const VARIANTS: Record<ToolTileVariant, { color: string; backgroundColor: string; borderColor: string }> = {
  plain: { color: colors.accent, backgroundColor: colors.card, borderColor: colors.border },
  active: { color: colors.accent, backgroundColor: colors.accentTintLight, borderColor: colors.accent },
  warning: {
    color: toneColors.warning.text,
    backgroundColor: toneColors.warning.fill,
    borderColor: toneColors.warning.fill,
  },
};

export function ToolTile({ icon, label, status, variant = 'plain', ...touchableProps }: ToolTileProps): ReactElement {
  const { color, ...surface } = VARIANTS[variant];

  return (
    <Touchable aria-label={status ? `${label}, ${status}` : label} style={[styles.tile, surface]} {...touchableProps}>
      <View style={styles.statusRow}>
        <Icon name={icon} size={20} color={color} />
        {status ? (
          <FittedText variant="tabLabel" color={color}>
            {status}
          </FittedText>
        ) : null}
      </View>
      <FittedText variant="captionStrong">{label}</FittedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    paddingHorizontal: space.xs,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  statusRow: { flexDirection: 'row', alignItems: 'center', gap: space.xs, maxWidth: '100%' },
});
