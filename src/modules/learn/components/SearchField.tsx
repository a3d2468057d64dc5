import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { colors, fontScaleLimits, MIN_TOUCH_TARGET, radii, space, textStyles } from '@/shared/theme';
import { Icon } from '@/shared/ui/Icon';
import { IconButton } from '@/shared/ui/IconButton';

type SearchFieldProps = { label: string; value: string; onChangeText: (text: string) => void };

const MAX_QUERY_LENGTH = 80;

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.field}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        disableFullscreenUI
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={fontScaleLimits.reading}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accentBar}
        style={[styles.input, isFocused && styles.focusedInput]}
      />
      <View style={styles.icon}>
        <Icon name="magnify" color={colors.textSecondary} />
      </View>
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          variant="plain"
          color={colors.textSecondary}
          onPress={() => onChangeText('')}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  input: {
    minHeight: MIN_TOUCH_TARGET + space.xs,
    paddingHorizontal: MIN_TOUCH_TARGET,
    borderWidth: 1,
    borderColor: colors.controlOutline,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    color: colors.text,
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
  },
  focusedInput: { borderColor: colors.accent, outlineColor: colors.accent, outlineStyle: 'solid', outlineWidth: 1 },
  icon: { position: 'absolute', left: space.md, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
});
