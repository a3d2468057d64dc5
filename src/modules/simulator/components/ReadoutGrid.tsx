import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ExplainedMetricKey } from '@/content/readouts';
import { panelColors, space } from '@/shared/theme';

import { Readout, type ReadoutVariant } from './Readout';

type ReadoutRow = { variant: ReadoutVariant; hasDivider: boolean; metrics: ExplainedMetricKey[] };

const REGULAR_ROWS: ReadoutRow[] = [
  { variant: 'regular', hasDivider: true, metrics: ['pip', 'pplat', 'meanPaw', 'peep'] },
  { variant: 'regular', hasDivider: false, metrics: ['vte', 'minuteVol', 'totalRate', 'fio2'] },
  { variant: 'inline', hasDivider: true, metrics: ['spo2', 'etco2', 'meanBp', 'autoPeep'] },
];

const DENSE_ROWS: ReadoutRow[] = [
  { variant: 'dense', hasDivider: true, metrics: ['pip', 'pplat', 'meanPaw', 'peep', 'autoPeep', 'meanBp'] },
  { variant: 'dense', hasDivider: false, metrics: ['vte', 'minuteVol', 'totalRate', 'fio2', 'spo2', 'etco2'] },
];

/** `isDense` shows the same numbers in two rows without units, which leaves a short screen room for its traces. */
export function ReadoutGrid({ isDense }: { isDense: boolean }): ReactElement {
  return (
    <View style={styles.grid}>
      {(isDense ? DENSE_ROWS : REGULAR_ROWS).map(({ variant, hasDivider, metrics }) => (
        <View key={metrics[0]} style={[styles.row, hasDivider && styles.dividedRow]}>
          {metrics.map((metric, index) => (
            <Readout
              key={metric}
              metric={metric}
              variant={variant}
              style={!isDense && index === metrics.length - 1 && styles.lastColumn}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 1, paddingHorizontal: space.xs, paddingBottom: 2 },
  row: { flexDirection: 'row', gap: 1 },
  // Fits "Auto-PEEP" and two digits on one line. Yoga would add the flexible share on top of a `minWidth`.
  lastColumn: { flex: 1.24 },
  dividedRow: { marginTop: 1, paddingTop: 2, borderTopWidth: 1, borderTopColor: panelColors.grid },
});
