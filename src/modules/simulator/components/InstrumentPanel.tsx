import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { MIN_TOUCH_TARGET, panelColors, radii, space } from '@/shared/theme';
import { PanelTabs } from '@/shared/ui/PanelTabs';
import { useDenseFontScale } from '@/shared/ui/use-scaled-height';

import { AlarmBanner } from '../alarms/AlarmBanner';
import { useSession, useSessionState } from '../session/SessionProvider';
import { BedsideMonitor } from '../traces/BedsideMonitor';
import { hasRoomBesideLanes } from '../traces/frozen/frozen-arrangement';
import { VentilatorTraces } from '../traces/VentilatorTraces';
import { TrendsView } from '../trends/TrendsView';
import { chooseReadoutDensity } from './readout-density';
import { ReadoutGrid } from './ReadoutGrid';
import { getTraceTabs } from './trace-tabs';

const TRENDS_TAB = { value: 'trends', label: 'Trends' } as const;

/** The tabs' touch targets extend beyond this height, over the title of the first trace. */
const TABS_HEIGHT_PT = 36;

type InstrumentPanelProps = { isTablet: boolean; hasTabs: boolean };

export function InstrumentPanel({ isTablet, hasTabs }: InstrumentPanelProps): ReactElement {
  const session = useSession();
  const view = useSessionState((state) => state.view);
  const panelTab = useSessionState((state) => state.panelTab);
  const isFrozen = useSessionState((state) => state.isFrozen);
  const [instrumentsSize, setInstrumentsSize] = useState({ width: 0, height: Infinity });
  const tab = isTablet && panelTab === 'loops' ? 'waveforms' : panelTab;
  const frozenContent = hasRoomBesideLanes(instrumentsSize) ? 'wideFrozen' : 'frozen';
  const unscaledHeight = instrumentsSize.height / useDenseFontScale();
  const density = chooseReadoutDensity(isFrozen && tab !== 'trends' ? frozenContent : tab, unscaledHeight);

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
          {hasTabs && !isFrozen && (
            <PanelTabs
              options={[...getTraceTabs(isTablet), TRENDS_TAB]}
              value={tab}
              onChange={session.setPanelTab}
              style={styles.tabs}
            />
          )}
          <View style={styles.instruments} onLayout={measureInstruments}>
            {tab === 'trends' ? <TrendsView /> : <VentilatorTraces layout={isTablet ? 'both' : tab} />}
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
  tabs: { zIndex: 1, marginBottom: TABS_HEIGHT_PT - MIN_TOUCH_TARGET },
});
