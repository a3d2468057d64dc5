import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RangeStatus } from '@/shared/format';
import { colors, radii, space, toneColors } from '@/shared/theme';
import { FittedText } from '@/shared/ui/FittedText';
import { Icon } from '@/shared/ui/Icon';
import { RowGroup } from '@/shared/ui/RowGroup';

import { CompactText } from './CompactText';

type Cell = { text: string; status?: RangeStatus };

type Column = { title: string; isPrimary?: boolean };

export type ValueRow = { name: string; detail: string; cells: readonly Cell[] };

type ValueTableProps = { title: string; columns: readonly Column[]; rows: readonly ValueRow[] };

const STATUS_ICONS = { low: 'arrow-down', high: 'arrow-up' } as const;

function describeRow({ name, detail, cells }: ValueRow, columns: readonly Column[]): string {
  const readings = cells.map(
    ({ text, status = 'inRange' }, index) =>
      `${columns[index]!.title} ${text}${status === 'inRange' ? '' : `, ${status}`}`,
  );
  return [name, ...readings, detail].join('. ');
}

/** Named rows of numbers. A screen reader gets each row as one sentence, with its column titles. */
export function ValueTable({ title, columns, rows }: ValueTableProps): ReactElement {
  return (
    <RowGroup>
      <View aria-hidden style={styles.row}>
        <CompactText color={colors.textSecondary} style={styles.names}>
          {title}
        </CompactText>
        {columns.map((column) => (
          <View key={column.title} style={styles.column}>
            <FittedText variant="captionStrong" color={column.isPrimary ? colors.text : colors.textSecondary}>
              {column.title}
            </FittedText>
          </View>
        ))}
      </View>
      {rows.map((row) => (
        <View key={row.name} accessible role="group" aria-label={describeRow(row, columns)} style={styles.row}>
          <View style={styles.names}>
            <CompactText variant="label">{row.name}</CompactText>
            <CompactText color={colors.textSecondary}>{row.detail}</CompactText>
          </View>
          {columns.map((column, index) => (
            <ValueCell key={column.title} {...row.cells[index]!} isPrimary={column.isPrimary} />
          ))}
        </View>
      ))}
    </RowGroup>
  );
}

function ValueCell({ text, status = 'inRange', isPrimary }: Cell & Pick<Column, 'isPrimary'>): ReactElement {
  const isFlagged = status !== 'inRange';
  const plainColor = isPrimary ? colors.text : colors.textSecondary;

  return (
    <View style={[styles.column, isFlagged && styles.flagged]}>
      {isFlagged && <Icon name={STATUS_ICONS[status]} size={14} color={toneColors.warning.text} />}
      <FittedText
        variant={isPrimary ? 'readoutSmall' : 'detailMedium'}
        color={isFlagged ? toneColors.warning.text : plainColor}
      >
        {text}
      </FittedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.xs, marginRight: -space.sm },
  names: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  column: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', width: 64, minHeight: 26 },
  flagged: { borderRadius: radii.pill, backgroundColor: toneColors.warning.fill },
});
