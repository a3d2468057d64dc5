import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, space, textStyles } from '@/shared/theme';
import { IconRow } from '@/shared/ui/IconRow';
import { useIsWindowWide } from '@/shared/ui/use-window-size-class';

import { ChoicePicker, type ChoiceRowProps } from './ChoicePicker';

/** Android's picker is a dropdown without a frame of its own, so it sits in an outlined field. */
export function ChoiceRow<Value extends string>({
  icon,
  title,
  description,
  ...selection
}: ChoiceRowProps<Value>): ReactElement {
  const isInline = useIsWindowWide();
  const field = (
    <View style={[styles.field, isInline ? styles.inlineField : styles.stackedField]}>
      <ChoicePicker label={title} style={styles.picker} {...selection} />
    </View>
  );

  return (
    <View>
      <IconRow icon={icon} title={title} description={description}>
        {isInline && field}
      </IconRow>
      {!isInline && field}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    paddingHorizontal: space.sm,
    borderWidth: 1,
    borderColor: colors.controlOutline,
    borderRadius: radii.control,
  },
  inlineField: { width: 240 },
  stackedField: { marginBottom: space.lg },
  picker: { ...textStyles.body, minHeight: 48, borderWidth: 0, backgroundColor: colors.card, color: colors.text },
});
