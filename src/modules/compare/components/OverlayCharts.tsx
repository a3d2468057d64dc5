import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LoopChart } from '@/shared/charts/LoopChart';
import { WaveformChart } from '@/shared/charts/WaveformChart';

import type { Outcome } from '../outcome/outcome';
import { createOverlayLoops, createOverlayWaveforms, describeOverlay } from '../overlay';
import type { Pair } from '../sides';
import { OverlayLegend } from './OverlayLegend';

type OverlayChartsProps = { outcomes: Pair<Outcome>; hasWaveforms: boolean; hasLoops: boolean };

export function OverlayCharts({ outcomes, hasWaveforms, hasLoops }: OverlayChartsProps): ReactElement {
  return (
    <>
      <View style={styles.charts}>
        {hasWaveforms && (
          <View style={styles.waveforms}>
            <WaveformChart {...createOverlayWaveforms(outcomes)} summary={describeOverlay('Waveforms', outcomes)} />
          </View>
        )}
        {hasLoops && <LoopChart loops={createOverlayLoops(outcomes)} summary={describeOverlay('Loops', outcomes)} />}
      </View>
      <OverlayLegend outcomes={outcomes} />
    </>
  );
}

const styles = StyleSheet.create({
  charts: { flex: 1, flexDirection: 'row' },
  waveforms: { flex: 2 },
});
