import { Picker, type PickerProps } from '@react-native-picker/picker';
import type { ReactElement } from 'react';

import type { IconRowProps } from '@/shared/ui/IconRow';

export type Choice<Value extends string> = { value: Value; label: string };

type Selection<Value extends string> = {
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

/** Shared by the platform variants of ChoiceRow. */
export type ChoiceRowProps<Value extends string> = IconRowProps & Selection<Value>;

type ChoicePickerProps<Value extends string> = Selection<Value> &
  Pick<PickerProps, 'style' | 'itemStyle'> & { label: string };

export function ChoicePicker<Value extends string>({
  label,
  choices,
  value,
  onChange,
  ...styleProps
}: ChoicePickerProps<Value>): ReactElement {
  return (
    // The native pickers forward accessibilityLabel and ignore aria-label.
    <Picker
      accessibilityLabel={label}
      mode="dropdown"
      selectedValue={value}
      onValueChange={(nextValue) => onChange(nextValue)}
      {...styleProps}
    >
      {choices.map((choice) => (
        <Picker.Item key={choice.value} {...choice} />
      ))}
    </Picker>
  );
}
