import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MeasuredView } from '@/shared/charts/MeasuredView';
import type { Size } from '@/shared/charts/scene';
import { space } from '@/shared/theme';

import { useSessionState } from '../session/SessionProvider';
import { VentilatorStrip, type VentilatorStripVariant } from './bedside/VentilatorStrip';
import { VitalSigns, type VitalSignsVariant } from './bedside/VitalSigns';
import { canFitLoopsBesideLanes } from './frozen/frozen-arrangement';
import { FrozenTraces } from './frozen/FrozenTraces';
import { SweepChart } from './live/SweepChart';
import { useLaneTemplates } from './use-lane-templates';

const MONITOR_CHANNELS = ['ecg', 'arterial', 'pleth', 'co2'] as const;

const FROZEN_CHANNELS = [...MONITOR_CHANNELS, 'pressure'] as const;

/** Four vital signs of a whole touch target each. */
const MIN_COMPACT_HEIGHT = 190;

const MIN_HEIGHT_WITH_STRIP = 236;

const MIN_FROZEN_HEIGHT_WITH_VITAL_SIGNS = 300;

const MIN_REGULAR_HEIGHT = 380;

const MIN_LARGE_SIZE: Size = { width: 560, height: 520 };

/** Above this ratio of height to width, four lanes alone would be stretched out of shape. */
const TALL_ASPECT_RATIO = 1.7;

/** Fills its parent. */
export function BedsideMonitor(): ReactElement {
  const isFrozen = useSessionState((state) => state.isFrozen);
  const Monitor = isFrozen ? FrozenMonitor : LiveMonitor;

  // Freezing hides the settings and so changes the size. The key measures it before either monitor is laid out.
  return <MeasuredView key={String(isFrozen)}>{(size) => <Monitor size={size} />}</MeasuredView>;
}

function FrozenMonitor({ size }: { size: Size }): ReactElement {
  const isWide = canFitLoopsBesideLanes(size);
  const vitalSigns = <VitalSigns variant="row" />;

  return (
    <>
      <FrozenTraces kind="bedside" channels={FROZEN_CHANNELS} loopsFooter={isWide && vitalSigns} />
      {!isWide && size.height >= MIN_FROZEN_HEIGHT_WITH_VITAL_SIGNS && vitalSigns}
    </>
  );
}

function chooseVariants({ width, height }: Size): { vitalSigns: VitalSignsVariant; strip?: VentilatorStripVariant } {
  if (height < MIN_COMPACT_HEIGHT) return { vitalSigns: 'grid' };
  if (height < MIN_HEIGHT_WITH_STRIP) return { vitalSigns: 'compactColumn' };
  if (height < MIN_REGULAR_HEIGHT) return { vitalSigns: 'compactColumn', strip: 'compact' };
  if (height > TALL_ASPECT_RATIO * width) return { vitalSigns: 'column', strip: 'tall' };
  const isLarge = width >= MIN_LARGE_SIZE.width && height >= MIN_LARGE_SIZE.height;
  return { vitalSigns: isLarge ? 'largeColumn' : 'column', strip: 'regular' };
}

function LiveMonitor({ size }: { size: Size }): ReactElement {
  const lanes = useLaneTemplates(MONITOR_CHANNELS);
  const variants = chooseVariants(size);

  return (
    <>
      <View style={styles.monitor}>
        <SweepChart kind="bedside" lanes={lanes} />
        <VitalSigns variant={variants.vitalSigns} />
      </View>
      {variants.strip && <VentilatorStrip variant={variants.strip} />}
    </>
  );
}

const styles = StyleSheet.create({
  monitor: { flex: 3, flexDirection: 'row', paddingTop: space.xs },
});
