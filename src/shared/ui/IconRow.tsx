import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, space } from '@/shared/theme';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Typography } from './Typography';

export type IconRowProps = { icon: IconName; title: string; description: string };

/** A row of a card: an icon tile, a title over a description, and `children` at the trailing edge. */
export function IconRow({ icon, title, description, children }: IconRowProps & { children?: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      <IconTile icon={icon} />
      <View style={styles.text}>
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
  text: { flex: 1 },
});
