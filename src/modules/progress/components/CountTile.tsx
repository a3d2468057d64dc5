import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, space } from '@/shared/theme';
import { Card } from '@/shared/ui/Card';
import { Typography } from '@/shared/ui/Typography';

type CountTileProps = { count: number; singularLabel: string; pluralLabel: string };

export function CountTile({ count, singularLabel, pluralLabel }: CountTileProps): ReactElement {
  const label = count === 1 ? singularLabel : pluralLabel;

  return (
    <Card accessible role="group" aria-label={`${count} ${label}`} variant="tinted" style={styles.tile}>
      <Typography variant="readout" color={colors.accent}>
        {count}
      </Typography>
      <Typography variant="caption" color={colors.textSecondary}>
        {label}
      </Typography>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, justifyContent: 'center', gap: space.xs, paddingVertical: space.md },
});
