import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, space, textStyles } from '@/shared/theme';
import { IconRow } from '@/shared/ui/IconRow';

import { ChoicePicker, type ChoiceRowProps } from './ChoicePicker';

/** Android's picker is a dropdown without a frame of its own, so it sits in an outlined field below the row. */
export function ChoiceRow<Value extends string>({
  icon,
  title,
  description,
  ...selection
}: ChoiceRowProps<Value>): ReactElement {
  return (
    <View>
      <IconRow icon={icon} title={title} description={description} />
      <View style={styles.field}>
        <ChoicePicker label={title} style={styles.picker} {...selection} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    marginBottom: space.lg,
    paddingHorizontal: space.sm,
    borderWidth: 1,
    borderColor: colors.controlOutline,
    borderRadius: radii.control,
  },
  picker: { ...textStyles.body, minHeight: 48, borderWidth: 0, backgroundColor: colors.card, color: colors.text },
});
