import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, MIN_TOUCH_TARGET, radii, space } from '@/shared/theme';
import { FittedText } from '@/shared/ui/FittedText';
import { Icon, type IconName } from '@/shared/ui/Icon';
import { Touchable, type TouchableProps } from '@/shared/ui/Touchable';

type ToolbarButtonProps = Omit<TouchableProps, 'children' | 'style'> & {
  icon: IconName;
  label: string;
  isFilled?: boolean;
};

export function ToolbarButton({ icon, label, isFilled = false, ...touchableProps }: ToolbarButtonProps): ReactElement {
  const color = isFilled ? colors.textOnAccent : colors.accent;

  return (
    <Touchable aria-label={label} style={[styles.button, isFilled && styles.filled]} {...touchableProps}>
      <Icon name={icon} size={20} color={color} />
      <FittedText variant="tabLabel" color={color}>
        {label}
      </FittedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The width follows the label, because equal shares would not hold the longer ones in large text.
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radii.control,
  },
  filled: { backgroundColor: colors.accent },
});
