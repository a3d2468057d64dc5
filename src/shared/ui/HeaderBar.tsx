import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, MIN_TOUCH_TARGET, space } from '@/shared/theme';

type HeaderBarProps = { leading?: ReactNode; trailing?: ReactNode; children: ReactNode };

/** The frame of StackHeader and TabHeader. Both side slots keep their width, so the children stay centred. */
export function HeaderBar({ leading, trailing, children }: HeaderBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      <View style={styles.side}>{leading}</View>
      <View style={styles.center}>{children}</View>
      <View style={styles.side}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 56,
    paddingHorizontal: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  side: { minWidth: MIN_TOUCH_TARGET },
  center: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
});
