import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { colors, fontScaleLimits, radii, space, textStyles } from '@/shared/theme';

export type OutlinedInputProps = Omit<TextInputProps, 'onFocus' | 'onBlur'>;

export function OutlinedInput({ style, ...inputProps }: OutlinedInputProps & { ref?: Ref<TextInput> }): ReactElement {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <TextInput
      disableFullscreenUI
      maxFontSizeMultiplier={fontScaleLimits.reading}
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.accentBar}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[styles.input, isFocused && styles.focusedInput, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  // No lineHeight: it offsets the text of a single-line input on iOS.
  input: {
    minHeight: 50,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.controlOutline,
    borderRadius: radii.control,
    backgroundColor: colors.card,
    color: colors.text,
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
  },
  focusedInput: { borderColor: colors.accent, outlineColor: colors.accent, outlineStyle: 'solid', outlineWidth: 1 },
});
