import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MeasuredView } from '@/shared/charts/MeasuredView';
import type { Size } from '@/shared/charts/scene';
import { space } from '@/shared/theme';

import { useSessionState } from '../session/SessionProvider';
import { VentilatorStrip } from './bedside/VentilatorStrip';
import { VitalSigns, type VitalSignsVariant } from './bedside/VitalSigns';
import { FrozenTraces } from './frozen/FrozenTraces';
import { SweepChart } from './live/SweepChart';
import { useLaneTemplates } from './use-lane-templates';

const MONITOR_CHANNELS = ['ecg', 'arterial', 'pleth', 'co2'] as const;

const FROZEN_CHANNELS = [...MONITOR_CHANNELS, 'pressure'] as const;

const MIN_REGULAR_HEIGHT = 380;

const MIN_LARGE_SIZE: Size = { width: 560, height: 520 };

/** Fills its parent. */
export function BedsideMonitor(): ReactElement {
  const isFrozen = useSessionState((state) => state.isFrozen);
  if (!isFrozen) return <MeasuredView>{(size) => <LiveMonitor variant={chooseVariant(size)} />}</MeasuredView>;

  return (
    <>
      <FrozenTraces kind="bedside" channels={FROZEN_CHANNELS} />
      <VitalSigns variant="row" />
    </>
  );
}

function chooseVariant({ width, height }: Size): VitalSignsVariant {
  if (height < MIN_REGULAR_HEIGHT) return 'compactColumn';
  return width >= MIN_LARGE_SIZE.width && height >= MIN_LARGE_SIZE.height ? 'largeColumn' : 'column';
}

function LiveMonitor({ variant }: { variant: VitalSignsVariant }): ReactElement {
  const lanes = useLaneTemplates(MONITOR_CHANNELS);

  return (
    <>
      <View style={styles.monitor}>
        <SweepChart kind="bedside" lanes={lanes} />
        <VitalSigns variant={variant} />
      </View>
      <VentilatorStrip isCompact={variant === 'compactColumn'} />
    </>
  );
}

const styles = StyleSheet.create({
  monitor: { flex: 1, flexDirection: 'row', paddingTop: space.xs },
});
