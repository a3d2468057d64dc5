import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BREATH_CHANNELS } from '@/shared/charts/breath-loops';
import { MeasuredView } from '@/shared/charts/MeasuredView';
import { space } from '@/shared/theme';

import { useSessionState } from '../session/SessionProvider';
import { FrozenTraces } from './frozen/FrozenTraces';
import { LiveLoops } from './live/LiveLoops';
import { ReferenceLoopControl } from './live/ReferenceLoopControl';
import { SweepChart } from './live/SweepChart';
import { useLaneTemplates } from './use-lane-templates';

const LIVE_LAYOUTS = { waveforms: Waveforms, loops: Loops, both: WaveformsWithLoops };

/** Fills its parent. While frozen it shows waveforms and loops, whatever `layout` is. */
export function VentilatorTraces({ layout }: { layout: keyof typeof LIVE_LAYOUTS }): ReactElement {
  const isFrozen = useSessionState((state) => state.isFrozen);
  const LiveLayout = LIVE_LAYOUTS[layout];

  return isFrozen ? <FrozenTraces kind="waveforms" channels={BREATH_CHANNELS} /> : <LiveLayout />;
}

function Waveforms(): ReactElement {
  const lanes = useLaneTemplates(BREATH_CHANNELS);

  return <SweepChart kind="waveforms" lanes={lanes} hasTimeAxis />;
}

function Loops(): ReactElement {
  return (
    <View style={styles.loops}>
      <LiveLoops />
      <ReferenceLoopControl />
    </View>
  );
}

function WaveformsWithLoops(): ReactElement {
  return (
    <MeasuredView>
      {({ width, height }) => (
        <View style={[styles.both, width > height && styles.sideBySide]}>
          <View style={styles.waveforms}>
            <Waveforms />
          </View>
          <Loops />
        </View>
      )}
    </MeasuredView>
  );
}

const styles = StyleSheet.create({
  both: { flex: 1, gap: space.xs, paddingTop: space.sm },
  sideBySide: { flexDirection: 'row' },
  waveforms: { flex: 2 },
  loops: { flex: 1 },
});
