import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { ExplainedMetricKey } from '@/content/readouts';
import { BREATH_CHANNELS, type BreathChannel } from '@/shared/charts/breath-loops';
import { panelColors, space } from '@/shared/theme';

import { Readout, type ReadoutVariant } from '../../components/Readout';
import { useSessionState } from '../../session/SessionProvider';
import { SweepChart } from '../live/SweepChart';
import { useLaneTemplates } from '../use-lane-templates';

export type VentilatorStripVariant = 'compact' | 'regular' | 'tall';

type StripLayout = {
  frame: ViewStyle;
  title: string;
  channels: readonly BreathChannel[];
  metricRows: ExplainedMetricKey[][];
  readoutVariant: ReadoutVariant;
  readoutsWidth: number;
};

const VARIANTS: Record<VentilatorStripVariant, StripLayout> = {
  compact: {
    frame: { minHeight: 54 },
    title: 'Paw',
    channels: ['pressure'],
    metricRows: [['pip', 'autoPeep', 'vte', 'totalRate']],
    readoutVariant: 'dense',
    readoutsWidth: 236,
  },
  regular: {
    frame: { flexGrow: 0.15 },
    title: 'Ventilator',
    channels: ['pressure'],
    metricRows: [
      ['pip', 'autoPeep'],
      ['vte', 'totalRate'],
    ],
    readoutVariant: 'regular',
    readoutsWidth: 184,
  },
  tall: {
    frame: { flex: 2.2 },
    title: 'Ventilator',
    channels: BREATH_CHANNELS,
    metricRows: [['pip'], ['autoPeep'], ['totalRate'], ['vte']],
    readoutVariant: 'regular',
    readoutsWidth: 112,
  },
};

/** The ventilator as the bedside view shows it. Its first lane names the mode. */
export function VentilatorStrip({ variant }: { variant: VentilatorStripVariant }): ReactElement {
  const { frame, title, channels, metricRows, readoutVariant, readoutsWidth } = VARIANTS[variant];
  const mode = useSessionState((state) => state.snapshot.scenario.settings.mode);
  const lanes = useLaneTemplates(channels).map((lane, index) => (index === 0 ? { ...lane, title, unit: mode } : lane));

  return (
    <View style={[styles.strip, frame]}>
      <SweepChart kind="ventilatorStrip" lanes={lanes} />
      <View style={[styles.readouts, { width: readoutsWidth }]}>
        {metricRows.map((metrics) => (
          <View key={metrics[0]} style={styles.row}>
            {metrics.map((metric) => (
              <Readout key={metric} metric={metric} variant={readoutVariant} />
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', paddingTop: 2, borderTopWidth: 1, borderTopColor: panelColors.grid },
  readouts: { justifyContent: 'space-evenly', gap: 1, paddingRight: 6, paddingBottom: space.xs },
  row: { flexDirection: 'row', gap: 2 },
});
