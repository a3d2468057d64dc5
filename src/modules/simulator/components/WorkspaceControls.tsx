import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { SettingsCard, type SettingsLayout } from '../controls/SettingsCard';
import { useSession, useSessionState } from '../session/SessionProvider';
import { ToolsSlot } from '../tools/ToolsSlot';
import { FirstVisitTip } from './FirstVisitTip';
import type { WorkspaceLayout } from './use-workspace-layout';

const SETTINGS_LAYOUTS: Record<WorkspaceLayout, Record<'simulator' | 'tutorial', SettingsLayout>> = {
  tallPhone: { simulator: 'tiles', tutorial: 'tileRow' },
  shortPhone: { simulator: 'tileRowWithMode', tutorial: 'tileRowWithMode' },
  landscapePhone: { simulator: 'tileRow', tutorial: 'tileRowWithMode' },
  tablet: { simulator: 'rows', tutorial: 'rows' },
};

type WorkspaceControlsProps = { layout: WorkspaceLayout; isTutorial: boolean };

/** The settings of the nearest session, and Tools while that is open. */
export function WorkspaceControls({ layout, isTutorial }: WorkspaceControlsProps): ReactElement {
  const session = useSession();
  const { patient, settings } = useSessionState((state) => state.snapshot.scenario);
  const isFrozen = useSessionState((state) => state.isFrozen);
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);

  return (
    <ScrollView
      ref={scrollViewRef}
      testID="simulator-controls"
      alwaysBounceVertical={false}
      persistentScrollbar
      contentContainerStyle={styles.content}
    >
      <ToolsSlot isTutorial={isTutorial} layout={layout}>
        {/* Hidden and not unmounted, so that the selected setting survives a freeze. */}
        <View style={isFrozen && styles.hidden}>
          {!isTutorial && layout !== 'shortPhone' && <FirstVisitTip placement="inline" />}
          <SettingsCard
            patient={patient}
            settings={settings}
            layout={SETTINGS_LAYOUTS[layout][isTutorial ? 'tutorial' : 'simulator']}
            onChange={session.applySettings}
            onSelectSetting={() => scrollViewRef.current?.scrollToEnd({ animated: !isMotionReduced })}
          />
        </View>
      </ToolsSlot>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The slider's touch target overhangs the card, and must not count as scrollable content.
  content: { overflow: 'hidden' },
  hidden: { display: 'none' },
});
