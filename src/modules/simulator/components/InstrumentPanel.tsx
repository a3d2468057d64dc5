import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET, panelColors, radii } from '@/shared/theme';
import { PanelTabs } from '@/shared/ui/PanelTabs';

import { AlarmBanner } from '../alarms/AlarmBanner';
import type { PanelTab } from '../session/session';
import { useSession, useSessionState } from '../session/SessionProvider';
import { BedsideMonitor } from '../traces/BedsideMonitor';
import { VentilatorTraces } from '../traces/VentilatorTraces';
import { TrendsView } from '../trends/TrendsView';
import { ReadoutGrid } from './ReadoutGrid';
import type { WorkspaceLayout } from './use-workspace-layout';

type TabOption = { value: PanelTab; label: string };

const TRENDS_TAB: TabOption = { value: 'trends', label: 'Trends' };

const PHONE_TABS: TabOption[] = [
  { value: 'waveforms', label: 'Waveforms' },
  { value: 'loops', label: 'Loops' },
  TRENDS_TAB,
];

const TABLET_TABS: TabOption[] = [{ value: 'waveforms', label: 'Waveforms and loops' }, TRENDS_TAB];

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
  const isTablet = layout === 'tablet';
  const tab = isTablet && panelTab === 'loops' ? 'waveforms' : panelTab;

  return (
    <View testID="instrument-panel" style={[styles.panel, { flexBasis: legibleHeightPt }]}>
      <AlarmBanner />
      {view === 'bedside' ? (
        <BedsideMonitor />
      ) : (
        <>
          {hasTabs && !isFrozen && (
            <PanelTabs
              options={isTablet ? TABLET_TABS : PHONE_TABS}
              value={tab}
              onChange={session.setPanelTab}
              style={styles.tabs}
            />
          )}
          {tab === 'trends' ? <TrendsView /> : <VentilatorTraces layout={isTablet ? 'both' : tab} />}
          {/* On a phone, five trend lanes need the readouts' height, and show their own values. */}
          {(isTablet || tab !== 'trends') && <ReadoutGrid isDense={isDense} />}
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
