import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';

import { MIN_TOUCH_TARGET, panelColors, radii, space } from '@/shared/theme';
import { PanelTabs } from '@/shared/ui/PanelTabs';

import { AlarmBanner } from '../alarms/AlarmBanner';
import { useSession, useSessionState } from '../session/SessionProvider';
import { BedsideMonitor } from '../traces/BedsideMonitor';
import { hasRoomBesideLanes } from '../traces/frozen/frozen-arrangement';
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
  const [instrumentsSize, setInstrumentsSize] = useState({ width: 0, height: Infinity });
  const { fontScale } = useWindowDimensions();
  const tab = isTablet && panelTab === 'loops' ? 'waveforms' : panelTab;
  const frozenContent = hasRoomBesideLanes(instrumentsSize) ? 'wideFrozen' : 'frozen';
  const content = isFrozen && tab !== 'trends' ? frozenContent : tab;
  const density = chooseReadoutDensity(content, instrumentsSize.height, fontScale);

  function measureInstruments({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that the navigator hides measures zero.
    if (layout.height > 0) setInstrumentsSize(layout);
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
          <View style={styles.instruments} onLayout={measureInstruments}>
            <View style={styles.chartRow}>
              <View style={styles.charts}>
                {tab === 'trends' ? <TrendsView /> : <VentilatorTraces layout={isTablet ? 'both' : tab} />}
              </View>
              {tabsVariant === 'rail' && !isFrozen && <PanelTabRail value={tab} onChange={session.setPanelTab} />}
            </View>
            {density !== 'hidden' && <ReadoutGrid isDense={density === 'dense'} />}
          </View>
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
