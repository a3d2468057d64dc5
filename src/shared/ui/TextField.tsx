import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { colors, fontScaleLimits, MOTION_DURATION_MS, radii, space, textStyles, toneColors } from '@/shared/theme';

import { Typography } from './Typography';
import { useAnnouncement } from './use-announcement';

type TextFieldProps = Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> & { label: string; error?: string | null };

export function TextField({ label, error, autoFocus, ...inputProps }: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<TextInput>(null);
  useAnnouncement(error);

  // The native `autoFocus` ignores `selectTextOnFocus` on iOS. On Android it runs while a Modal's window is not yet
  // focusable, so no keyboard opens.
  useEffect(() => {
    if (!autoFocus) return;
    const timer = setTimeout(() => inputRef.current?.focus(), MOTION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [autoFocus]);

  return (
    <View style={styles.field}>
      <Typography variant="label" color={colors.textSecondary}>
        {label}
      </Typography>
      <TextInput
        ref={inputRef}
        aria-label={label}
        maxFontSizeMultiplier={fontScaleLimits.reading}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accentBar}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, isFocused && styles.focusedInput, error ? styles.invalidInput : null]}
        {...inputProps}
      />
      {error ? (
        <Typography role="alert" variant="detail" color={toneColors.error.text}>
          {error}
        </Typography>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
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
  invalidInput: { borderColor: toneColors.error.text, outlineColor: toneColors.error.text },
});
