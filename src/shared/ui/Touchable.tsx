import { createContext, use, type ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export type TouchableProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** While true, the controls beneath ignore presses, including one that began earlier. */
export const IsPressSuppressedContext = createContext(false);

/** The base of every control: a button by default, with a pressed and a disabled appearance. */
export function Touchable({
  role = 'button',
  disabled,
  onPress,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const isPressSuppressed = use(IsPressSuppressedContext);

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={isPressSuppressed ? undefined : onPress}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
