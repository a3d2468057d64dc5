import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, fontScaleLimits, space } from '@/shared/theme';
import { Typography } from '@/shared/ui/Typography';

import { SIDES, type Side } from '../sides';

type TableRowProps = {
  label: string;
  unit?: string;
  isHeader?: boolean;
  /** Screen readers take the row as one element. */
  accessibilityLabel: string;
  renderCell: (side: Side) => ReactNode;
};

export function TableRow({
  label,
  unit,
  isHeader = false,
  accessibilityLabel,
  renderCell,
}: TableRowProps): ReactElement {
  return (
    <View accessible role={isHeader ? 'heading' : 'group'} aria-label={accessibilityLabel} style={styles.row}>
      <Typography
        variant={isHeader ? 'overline' : 'detail'}
        color={isHeader ? colors.textSecondary : colors.text}
        maxFontScale={fontScaleLimits.compact}
        style={styles.label}
      >
        {label}
        {unit ? (
          <Typography variant="caption" color={colors.textSecondary} maxFontScale={fontScaleLimits.compact}>
            {` ${unit}`}
          </Typography>
        ) : null}
      </Typography>
      {SIDES.map((side) => (
        <View key={side} style={styles.cell}>
          {renderCell(side)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingVertical: 5 },
  label: { flex: 1 },
  cell: { width: '28%', alignItems: 'flex-end', gap: 2 },
});
