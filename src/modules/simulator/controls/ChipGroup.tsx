import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, MIN_TOUCH_TARGET, radii, space, toneColors } from '@/shared/theme';
import { FittedText } from '@/shared/ui/FittedText';
import { Touchable } from '@/shared/ui/Touchable';

type ChipGroupProps<Value extends string> = {
  label: string;
  options: readonly { value: Value; label: string; hint?: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function ChipGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChipGroupProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          accessibilityHint={option.hint}
          onPress={() => onChange(option.value)}
          style={styles.target}
        >
          <View style={[styles.chip, option.value === value && styles.checkedChip]}>
            <FittedText variant="label" color={option.value === value ? colors.textOnAccent : toneColors.neutral.text}>
              {option.label}
            </FittedText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: space.xs },
  target: { flex: 1, height: MIN_TOUCH_TARGET, paddingVertical: 6 },
  chip: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: toneColors.neutral.fill,
  },
  checkedChip: { backgroundColor: colors.accent },
});
