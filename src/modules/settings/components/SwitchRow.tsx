import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Switch } from 'react-native';

import { colors } from '@/shared/theme';
import { IconRow, type IconRowProps } from '@/shared/ui/IconRow';

type SwitchRowProps = IconRowProps & { value: boolean; onChange: (value: boolean) => void };

/** A native switch is under 44 pt tall, so the whole row is its touch target. Screen readers use the switch itself. */
export function SwitchRow({ value, onChange, ...row }: SwitchRowProps): ReactElement {
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => onChange(!value)}>
      <IconRow {...row}>
        <Switch
          accessibilityLabel={row.title}
          value={value}
          onValueChange={onChange}
          trackColor={{ false: colors.controlOutline, true: colors.accentBar }}
          thumbColor={colors.card}
          style={styles.switch}
        />
      </IconRow>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  // On iOS a Switch defaults to `alignSelf: 'flex-start'`.
  switch: { alignSelf: 'center' },
});
