import type { ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import { colors, fontScaleLimits, MIN_TOUCH_TARGET, radii, space, toneColors, type TextVariant } from '@/shared/theme';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';
import { Typography } from './Typography';

export type ButtonVariant = 'primary' | 'secondary' | 'text' | 'destructive' | 'destructiveText';
type ButtonSize = 'regular' | 'compact';

/** A button that another component draws on its caller's behalf. */
export type ButtonAction = { label: string; onPress: () => void };

type ButtonProps = Omit<TouchableProps, 'children'> & {
  label: string;
  variant?: ButtonVariant;
  size?: ButtonSize;
  icon?: IconName;
};

const VARIANTS: Record<ButtonVariant, { surface?: ViewStyle; color: string }> = {
  primary: { surface: { backgroundColor: colors.accent }, color: colors.textOnAccent },
  secondary: {
    surface: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.borderStrong },
    color: colors.accent,
  },
  text: { color: colors.accent },
  destructive: { surface: { backgroundColor: toneColors.error.text }, color: colors.textOnAccent },
  destructiveText: { color: toneColors.error.text },
};

const SIZES: Record<ButtonSize, { frame: ViewStyle; textVariant: TextVariant }> = {
  regular: { frame: { minHeight: 50 }, textVariant: 'bodyStrong' },
  compact: { frame: { minHeight: MIN_TOUCH_TARGET }, textVariant: 'detailStrong' },
};

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const { surface, color } = VARIANTS[variant];
  const { frame, textVariant } = SIZES[size];

  return (
    <Touchable aria-label={label} style={[styles.button, frame, surface, style]} {...touchableProps}>
      {icon && <Icon name={icon} size={20} color={color} />}
      <Typography
        variant={textVariant}
        color={color}
        align="center"
        maxFontScale={fontScaleLimits.compact}
        style={styles.label}
      >
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1 },
});
