import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, MIN_TOUCH_TARGET, radii } from '@/shared/theme';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type IconButtonProps = Omit<TouchableProps, 'children'> & {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  /** `plain` has no disc, for rows and the instrument panel. */
  variant?: 'outlined' | 'plain';
  color?: string;
};

export function IconButton({
  icon,
  label,
  variant = 'outlined',
  color,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, variant === 'outlined' && styles.outlined, style]}
      {...touchableProps}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
});
