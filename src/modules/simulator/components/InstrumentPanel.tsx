import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET, panelColors, radii } from '@/shared/theme';
import { PanelTabs } from '@/shared/ui/PanelTabs';

import { AlarmBanner } from '../alarms/AlarmBanner';
import type { PanelTab } from '../session/session';
import { useSession, useSessionState } from '../session/SessionProvider';
import { BedsideMonitor } from '../traces/BedsideMonitor';
import { VentilatorTraces } from '../traces/VentilatorTraces';
import { ReadoutGrid } from './ReadoutGrid';
import type { WorkspaceLayout } from './use-workspace-layout';

const TABS: { value: PanelTab; label: string }[] = [
  { value: 'waveforms', label: 'Waveforms' },
  { value: 'loops', label: 'Loops' },
];

/** The tabs' touch targets extend beyond this height, over the title of the first trace. */
const TABS_HEIGHT_PT = 36;

/** `legibleHeightPt` is the height that the panel keeps above the controls. Beside them it takes the full height. */
const LAYOUTS: Record<WorkspaceLayout, { isDense: boolean; legibleHeightPt: number }> = {
  tallPhone: { isDense: false, legibleHeightPt: 350 },
  shortPhone: { isDense: true, legibleHeightPt: 286 },
  landscapePhone: { isDense: true, legibleHeightPt: 0 },
  tablet: { isDense: false, legibleHeightPt: 0 },
};

type InstrumentPanelProps = { layout: WorkspaceLayout; hasTabs: boolean };

export function InstrumentPanel({ layout, hasTabs }: InstrumentPanelProps): ReactElement {
  const session = useSession();
  const view = useSessionState((state) => state.view);
  const panelTab = useSessionState((state) => state.panelTab);
  const isFrozen = useSessionState((state) => state.isFrozen);
  const { isDense, legibleHeightPt } = LAYOUTS[layout];

  return (
    <View testID="instrument-panel" style={[styles.panel, { flexBasis: legibleHeightPt }]}>
      <AlarmBanner />
      {view === 'bedside' ? (
        <BedsideMonitor />
      ) : (
        <>
          {hasTabs && !isFrozen && (
            <PanelTabs options={TABS} value={panelTab} onChange={session.setPanelTab} style={styles.tabs} />
          )}
          <VentilatorTraces layout={layout === 'tablet' ? 'both' : panelTab} />
          <ReadoutGrid isDense={isDense} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: radii.panel,
    backgroundColor: panelColors.background,
  },
  tabs: { zIndex: 1, marginBottom: TABS_HEIGHT_PT - MIN_TOUCH_TARGET },
});
