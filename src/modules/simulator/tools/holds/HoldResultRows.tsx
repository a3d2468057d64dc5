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
          style={[styles.row, index % 2 === 0 && styles.stripedRow]}
        >
          <View style={styles.names}>
            <CompactText variant="captionStrong">{row.name}</CompactText>
            <CompactText variant="axis" color={colors.textSecondary}>
              {row.definition}
            </CompactText>
          </View>
          {row.arithmetic !== null && <CompactText color={colors.textSecondary}>{row.arithmetic} =</CompactText>}
          <View style={styles.value}>
            <CompactText variant="valueSmall" color={warning ? colors.textSecondary : colors.accent}>
              {row.valueText}
            </CompactText>
            <CompactText variant="axis" color={colors.textSecondary}>
              {row.unit}
            </CompactText>
          </View>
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
  row: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingHorizontal: space.md },
  stripedRow: { backgroundColor: colors.accentTintLight },
  names: { flex: 1 },
  value: { minWidth: 56, alignItems: 'flex-end' },
  warning: { paddingHorizontal: space.md, paddingVertical: space.sm },
});
