import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { appendUnit } from '@/shared/format';
import { colors, space, toneColors } from '@/shared/theme';
import { useAnnouncement } from '@/shared/ui/use-announcement';

import { CompactText } from '../CompactText';
import { buildHoldRows, type HoldResult, type HoldRow } from './hold-rows';
import { UNRELIABLE_TEXTS } from './hold-texts';

function describeValue({ name, valueText, unit }: HoldRow): string {
  return `${name} ${appendUnit(valueText, unit)}`;
}

export function HoldResultRows({ result }: { result: HoldResult }): ReactElement {
  const rows = buildHoldRows(result);
  const warning = result.unreliableReason && UNRELIABLE_TEXTS[result.unreliableReason];
  useAnnouncement(warning?.title ?? describeValue(rows[0]!));

  return (
    <>
      {rows.map((row, index) => (
        <View
          key={row.name}
          accessible
          role="group"
          aria-label={[describeValue(row), row.definition, row.arithmetic].filter(Boolean).join('. ')}
          style={[styles.row, index % 2 === 0 && styles.stripedRow, index === rows.length - 1 && styles.lastRow]}
        >
          <View style={styles.line}>
            <CompactText variant="captionStrong" style={styles.name}>
              {row.name}
            </CompactText>
            <CompactText variant="valueSmall" color={warning ? colors.textSecondary : colors.accent}>
              {row.valueText}
            </CompactText>
            <CompactText variant="axis" color={colors.textSecondary} style={styles.unit}>
              {row.unit}
            </CompactText>
          </View>
          <CompactText variant="axis" color={colors.textSecondary}>
            {row.arithmetic === null ? row.definition : `${row.definition} = ${row.arithmetic}`}
          </CompactText>
        </View>
      ))}
      {warning && (
        <CompactText color={toneColors.warning.text} style={styles.warning}>
          {warning.detail}
        </CompactText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.lg, paddingBottom: 2 },
  lastRow: { paddingBottom: 6 },
  stripedRow: { backgroundColor: colors.accentTintLight },
  line: { flexDirection: 'row', alignItems: 'baseline', gap: space.xs },
  name: { flex: 1 },
  // A common width aligns the values.
  unit: { width: '23%' },
  warning: { paddingHorizontal: space.md, paddingVertical: space.sm },
});
