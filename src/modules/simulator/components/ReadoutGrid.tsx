import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ExplainedMetricKey } from '@/content/readouts';
import { panelColors, space } from '@/shared/theme';

import { Readout, type ReadoutVariant } from './Readout';
import type { ReadoutDensity } from './readout-density';

type ReadoutRow = { variant: ReadoutVariant; hasDivider: boolean; metrics: ExplainedMetricKey[] };

const VITALS_ROW: ReadoutRow = {
  variant: 'inline',
  hasDivider: true,
  metrics: ['spo2', 'etco2', 'meanBp', 'autoPeep'],
};

const REGULAR_ROWS: ReadoutRow[] = [
  { variant: 'regular', hasDivider: true, metrics: ['pip', 'pplat', 'meanPaw', 'peep'] },
  { variant: 'regular', hasDivider: false, metrics: ['vte', 'minuteVol', 'totalRate', 'fio2'] },
  VITALS_ROW,
];

/** The same numbers in two rows without units, which leaves more height for the traces. */
const DENSE_ROWS: ReadoutRow[] = [
  { variant: 'dense', hasDivider: true, metrics: ['pip', 'pplat', 'meanPaw', 'peep', 'autoPeep', 'meanBp'] },
  { variant: 'dense', hasDivider: false, metrics: ['vte', 'minuteVol', 'totalRate', 'fio2', 'spo2', 'etco2'] },
];

const ROWS = { regular: REGULAR_ROWS, dense: DENSE_ROWS, vitalsOnly: [VITALS_ROW] };

export function ReadoutGrid({ density }: { density: Exclude<ReadoutDensity, 'hidden'> }): ReactElement {
  const { fontScale } = useWindowDimensions();
  // The regular rows align with the inline row, unless large text needs that width for their units.
  const hasWideLastColumn = { inline: true, regular: fontScale <= 1, dense: false };

  return (
    <View style={styles.grid}>
      {ROWS[density].map(({ variant, hasDivider, metrics }) => (
        <View key={metrics[0]} style={[styles.row, hasDivider && styles.dividedRow]}>
          {metrics.map((metric, index) => (
            <Readout
              key={metric}
              metric={metric}
              variant={variant}
              style={hasWideLastColumn[variant] && index === metrics.length - 1 && styles.lastColumn}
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
