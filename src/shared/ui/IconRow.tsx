import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, space } from '@/shared/theme';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Typography } from './Typography';
import { useIsTextLarge } from './use-is-text-large';

export type IconRowProps = { icon: IconName; title: string; description: string };

/**
 * A row of a card: an icon tile, a title over a description, and `children` at the trailing edge. Large text takes the
 * full width, above `children`.
 */
export function IconRow({ icon, title, description, children }: IconRowProps & { children?: ReactNode }): ReactElement {
  const isTextLarge = useIsTextLarge();

  return (
    <View style={[styles.row, isTextLarge && styles.wrappedRow]}>
      {!isTextLarge && <IconTile icon={icon} />}
      <View style={isTextLarge ? styles.fullWidthText : styles.text}>
        <Typography variant="bodyStrong">{title}</Typography>
        <Typography variant="detail" color={colors.textSecondary}>
          {description}
        </Typography>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  wrappedRow: { flexWrap: 'wrap' },
  text: { flex: 1 },
  fullWidthText: { width: '100%' },
});
