import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { panelColors, space } from '@/shared/theme';

import { Readout } from '../../components/Readout';
import { useSessionState } from '../../session/SessionProvider';
import { SweepChart } from '../live/SweepChart';
import { useLaneTemplates } from '../use-lane-templates';

const CHANNELS = ['pressure'] as const;

const METRIC_ROWS = [
  ['pip', 'autoPeep'],
  ['vte', 'totalRate'],
] as const;

/** The airway pressure trace and four readouts. `isCompact` sets the readouts in one row. */
export function VentilatorStrip({ isCompact }: { isCompact: boolean }): ReactElement {
  const mode = useSessionState((state) => state.snapshot.scenario.settings.mode);
  const lanes = useLaneTemplates(CHANNELS).map((lane) => ({ ...lane, title: 'Ventilator', unit: mode }));

  return (
    <View style={styles.strip}>
      <SweepChart kind="ventilatorStrip" lanes={lanes} />
      <View style={[styles.readouts, isCompact && styles.compactReadouts]}>
        {(isCompact ? [METRIC_ROWS.flat()] : METRIC_ROWS).map((metrics) => (
          <View key={metrics[0]} style={styles.row}>
            {metrics.map((metric) => (
              <Readout key={metric} metric={metric} variant={isCompact ? 'dense' : 'regular'} />
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', minHeight: 54, paddingTop: 2, borderTopWidth: 1, borderTopColor: panelColors.grid },
  readouts: { width: 192, justifyContent: 'center', gap: 1, paddingRight: 6, paddingBottom: space.xs },
  compactReadouts: { width: 226 },
  row: { flexDirection: 'row' },
});
