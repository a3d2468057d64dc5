import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MeasuredView } from '@/shared/charts/MeasuredView';
import type { Size } from '@/shared/charts/scene';
import { MIN_TOUCH_TARGET, panelColors, radii, space } from '@/shared/theme';
import { PanelTabs } from '@/shared/ui/PanelTabs';

import { AlarmBanner } from '../alarms/AlarmBanner';
import { useSession, useSessionState } from '../session/SessionProvider';
import { BedsideMonitor } from '../traces/BedsideMonitor';
import { canFitLoopsBesideLanes } from '../traces/frozen/frozen-arrangement';
import { VentilatorTraces } from '../traces/VentilatorTraces';
import { TrendsView } from '../trends/TrendsView';
import { PanelTabRail } from './PanelTabRail';
import { chooseReadoutDensity } from './readout-density';
import { ReadoutGrid } from './ReadoutGrid';
import { getTraceTabs } from './trace-tabs';

const TRENDS_TAB = { value: 'trends', label: 'Trends' } as const;

/** The tabs' touch targets extend beyond this height, over the title of the first trace. */
const TABS_HEIGHT_PT = 36;

type InstrumentPanelProps = { isTablet: boolean; tabsVariant: 'row' | 'rail' | 'none' };

export function InstrumentPanel({ isTablet, tabsVariant }: InstrumentPanelProps): ReactElement {
  const session = useSession();
  const view = useSessionState((state) => state.view);
  const panelTab = useSessionState((state) => state.panelTab);
  const isFrozen = useSessionState((state) => state.isFrozen);
  const { fontScale } = useWindowDimensions();
  const tab = isTablet && panelTab === 'loops' ? 'waveforms' : panelTab;
  const areTracesFrozen = isFrozen && tab !== 'trends';

  function renderInstruments(size: Size): ReactElement {
    const frozenContent = canFitLoopsBesideLanes(size) ? 'wideFrozen' : 'frozen';
    const density = chooseReadoutDensity(areTracesFrozen ? frozenContent : tab, size.height, fontScale);
    return (
      <>
        <View style={styles.chartRow}>
          <View style={styles.charts}>
            {tab === 'trends' ? <TrendsView /> : <VentilatorTraces layout={isTablet ? 'both' : tab} />}
          </View>
          {tabsVariant === 'rail' && !isFrozen && <PanelTabRail value={tab} onChange={session.setPanelTab} />}
        </View>
        {density !== 'hidden' && <ReadoutGrid density={density} />}
      </>
    );
  }

  return (
    <View testID="instrument-panel" style={styles.panel}>
      <AlarmBanner />
      {view === 'bedside' ? (
        <BedsideMonitor />
      ) : (
        <>
          {tabsVariant === 'row' && !isFrozen && (
            <PanelTabs
              options={[...getTraceTabs(isTablet), TRENDS_TAB]}
              value={tab}
              onChange={session.setPanelTab}
              style={styles.tabs}
            />
          )}
          {/* A freeze changes the height. The key defers the content until the new height is known. */}
          <MeasuredView key={String(areTracesFrozen)} style={styles.instruments}>
            {renderInstruments}
          </MeasuredView>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.panel,
    backgroundColor: panelColors.background,
  },
  instruments: { flex: 1, paddingTop: 2, paddingBottom: space.xs },
  chartRow: { flex: 1, flexDirection: 'row' },
  charts: { flex: 1 },
  tabs: { zIndex: 1, marginBottom: TABS_HEIGHT_PT - MIN_TOUCH_TARGET },
});
