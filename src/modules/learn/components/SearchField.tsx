import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, MIN_TOUCH_TARGET, radii, space } from '@/shared/theme';
import { Icon } from '@/shared/ui/Icon';
import { IconButton } from '@/shared/ui/IconButton';
import { OutlinedInput } from '@/shared/ui/OutlinedInput';

type SearchFieldProps = { label: string; value: string; onChangeText: (text: string) => void };

const MAX_QUERY_LENGTH = 80;

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <OutlinedInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        style={styles.input}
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
  input: { paddingHorizontal: MIN_TOUCH_TARGET, borderRadius: radii.pill },
  icon: { position: 'absolute', left: space.md, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
});
