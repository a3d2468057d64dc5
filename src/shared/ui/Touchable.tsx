import { createContext, use, type ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export type TouchableProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** While true, the controls beneath ignore presses, including one that began earlier. */
export const IsPressSuppressedContext = createContext(false);

/** React Native maps role="tab" to no iOS trait, so VoiceOver would read a tab as plain text. */
const TAB_ACCESSIBILITY_VALUE = Platform.select({ ios: { text: 'tab' } });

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
      accessibilityValue={role === 'tab' ? TAB_ACCESSIBILITY_VALUE : undefined}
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
