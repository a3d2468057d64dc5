import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { colors, MOTION_DURATION_MS, space, toneColors } from '@/shared/theme';

import { OutlinedInput, type OutlinedInputProps } from './OutlinedInput';
import { Typography } from './Typography';
import { useAnnouncement } from './use-announcement';

type TextFieldProps = Omit<OutlinedInputProps, 'style'> & { label: string; error?: string | null };

export function TextField({ label, error, autoFocus, ...inputProps }: TextFieldProps): ReactElement {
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
      <OutlinedInput ref={inputRef} aria-label={label} style={error ? styles.invalidInput : null} {...inputProps} />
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
  invalidInput: { borderColor: toneColors.error.text, outlineColor: toneColors.error.text },
});
