import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET, space } from '@/shared/theme';

type HeaderBarProps = { leading?: ReactNode; trailing?: ReactNode; children: ReactNode };

/** The frame of StackHeader and TabHeader. The side slots share the spare width, so the children stay centred. */
export function HeaderBar({ leading, trailing, children }: HeaderBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      <View style={styles.side}>{leading}</View>
      <View style={styles.center}>{children}</View>
      <View style={[styles.side, styles.trailing]}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 55,
    paddingHorizontal: space.md,
  },
  side: { flexGrow: 1, flexBasis: MIN_TOUCH_TARGET },
  trailing: { alignItems: 'flex-end' },
  center: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
});
