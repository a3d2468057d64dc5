import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { space } from '@/shared/theme';

import { AlarmSheet } from '../alarms/AlarmSheet';
import { SettingsCard } from '../controls/SettingsCard';
import { useSession, useSessionState } from '../session/SessionProvider';
import { useController } from '../session/use-controller';
import { ToolSheets } from '../tools/ToolSheets';
import { ToolsSlot } from '../tools/ToolsSlot';
import { FirstVisitTip } from './FirstVisitTip';
import { InstrumentPanel } from './InstrumentPanel';
import { KeepAwake } from './KeepAwake';
import { ReadoutSheet } from './ReadoutSheet';
import { Toolbar } from './Toolbar';
import { useWorkspaceLayout } from './use-workspace-layout';

type SimulatorWorkspaceProps = {
  /** `tutorial` has a Loops button in place of the panel's tabs, and no first-visit tip. */
  variant?: 'simulator' | 'tutorial';
  /** Stops simulated time without freezing the display. */
  isPaused?: boolean;
  /** Above everything, or above the controls on a phone in landscape. It remounts when it moves. */
  header?: ReactNode;
  /** Above the panel, or above the controls where those are beside the panel. It remounts when it moves. */
  stepCard?: ReactNode;
  /** Further ToolbarButtons. */
  toolbarButtons?: ReactNode;
};

/** The panel, toolbar and settings of the nearest session, which it runs while it is on screen. */
export function SimulatorWorkspace({
  variant = 'simulator',
  isPaused = false,
  header,
  stepCard,
  toolbarButtons,
}: SimulatorWorkspaceProps): ReactElement {
  const session = useSession();
  const { patient, settings } = useSessionState((state) => state.snapshot.scenario);
  const isFrozen = useSessionState((state) => state.isFrozen);
  const isToolsOpen = useSessionState((state) => state.toolsPage !== null);
  const layout = useWorkspaceLayout();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  useController(isPaused);

  const isTablet = layout === 'tablet';
  const isLandscapePhone = layout === 'landscapePhone';
  const isSideBySide = isTablet || isLandscapePhone;
  // Without the settings, a side column that holds only the toolbar gives its width to the frozen traces.
  const isToolbarOnly = isSideBySide && isFrozen && !isToolsOpen && !stepCard;
  const sideStyle = isToolbarOnly ? styles.toolbarColumn : styles.sideControls;
  const stackedStyle = isToolsOpen
    ? [styles.stackedControls, styles.stackedTools]
    : !isFrozen && styles.stackedControls;

  return (
    <View style={styles.workspace}>
      {!isLandscapePhone && header}
      <View style={[styles.body, isSideBySide && styles.sideBySide, isLandscapePhone && styles.headerless]}>
        {!isSideBySide && stepCard ? <View style={styles.stackedStepCard}>{stepCard}</View> : null}
        <InstrumentPanel layout={layout} hasTabs={variant === 'simulator'} />
        <View style={isSideBySide ? sideStyle : stackedStyle}>
          {isLandscapePhone && !isToolbarOnly && header}
          {isSideBySide && stepCard}
          <ScrollView
            ref={scrollViewRef}
            testID="simulator-controls"
            alwaysBounceVertical={false}
            persistentScrollbar
            contentContainerStyle={!isSideBySide && styles.stackedContent}
          >
            <Toolbar isVertical={isToolbarOnly} hasLoopsButton={variant === 'tutorial' && !isTablet}>
              {toolbarButtons}
            </Toolbar>
            <ToolsSlot isTutorial={variant === 'tutorial'}>
              {/* Hidden and not unmounted, so that the selected setting survives a freeze. */}
              <View style={isFrozen && styles.hidden}>
                {variant === 'simulator' && <FirstVisitTip />}
                <SettingsCard
                  patient={patient}
                  settings={settings}
                  layout={isTablet ? 'rows' : 'tiles'}
                  onChange={session.applySettings}
                  onSelectSetting={() => scrollViewRef.current?.scrollToEnd({ animated: !isMotionReduced })}
                />
              </View>
            </ToolsSlot>
          </ScrollView>
        </View>
      </View>
      <AlarmSheet />
      <ReadoutSheet />
      <ToolSheets isTutorial={variant === 'tutorial'} />
      <KeepAwake />
    </View>
  );
}

const styles = StyleSheet.create({
  workspace: { flex: 1 },
  body: { flex: 1, paddingHorizontal: space.sm },
  sideBySide: { flexDirection: 'row', gap: space.sm, paddingBottom: 6 },
  headerless: { paddingTop: 6 },
  stackedStepCard: { marginBottom: 6 },
  // The controls give up height before the panel does, down to one row of tiles and the editor.
  stackedControls: { flexShrink: 1000, minHeight: 128 },
  // The toolbar and the whole Tools card, so that a hold's result and the button that closes it stay in view.
  stackedTools: { minHeight: 221 },
  stackedContent: { paddingBottom: 6 },
  sideControls: { width: '44%', minWidth: 304, maxWidth: 380 },
  toolbarColumn: { width: 76 },
  hidden: { display: 'none' },
});
