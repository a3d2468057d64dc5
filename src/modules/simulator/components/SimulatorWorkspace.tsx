import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/shared/theme';

import { AlarmSheet } from '../alarms/AlarmSheet';
import { useSessionState } from '../session/SessionProvider';
import { useController } from '../session/use-controller';
import { ToolSheets } from '../tools/ToolSheets';
import { FirstVisitTip } from './FirstVisitTip';
import { InstrumentPanel } from './InstrumentPanel';
import { KeepAwake } from './KeepAwake';
import { ReadoutSheet } from './ReadoutSheet';
import { Toolbar } from './Toolbar';
import { useWorkspaceLayout } from './use-workspace-layout';
import { WorkspaceControls } from './WorkspaceControls';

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
  const isFrozen = useSessionState((state) => state.isFrozen);
  const isToolsOpen = useSessionState((state) => state.toolsPage !== null);
  const layout = useWorkspaceLayout();
  useController(isPaused);

  const isTutorial = variant === 'tutorial';
  const isShortPhone = layout === 'shortPhone';
  const isLandscapePhone = layout === 'landscapePhone';
  const isSideBySide = layout === 'tablet' || isLandscapePhone;
  // A step card takes the toolbar's height in the side column.
  const isToolbarBesidePanel = isSideBySide && !stepCard;
  // A side column that holds only the toolbar gives its width to the frozen traces.
  const isToolbarOnly = isToolbarBesidePanel && isFrozen && !isToolsOpen;
  // Tools is taller than the settings of a short phone, and leaves too little height for the tab rail.
  const hasPanelTabs = !isTutorial && !(isShortPhone && isToolsOpen);
  const tabsVariant = isShortPhone ? 'rail' : 'row';
  const sideStyle = isToolbarOnly ? styles.toolbarColumn : styles.sideControls;

  const toolbar = (
    <Toolbar isVertical={isToolbarOnly} hasLoopsButton={isTutorial && layout !== 'tablet'}>
      {toolbarButtons}
    </Toolbar>
  );
  const spacedStepCard = stepCard ? <View style={styles.stepCard}>{stepCard}</View> : null;

  return (
    <View style={styles.workspace}>
      {!isLandscapePhone && header}
      <View style={[styles.body, isSideBySide && styles.sideBySide, isLandscapePhone && styles.headerless]}>
        {!isSideBySide && spacedStepCard}
        <View style={styles.panelColumn}>
          <InstrumentPanel isTablet={layout === 'tablet'} tabsVariant={hasPanelTabs ? tabsVariant : 'none'} />
          {isShortPhone && !isTutorial && <FirstVisitTip placement="overBanner" />}
          {!isToolbarBesidePanel && toolbar}
        </View>
        <View style={isSideBySide ? sideStyle : styles.stackedControls}>
          {isLandscapePhone && !isToolbarOnly && header}
          {isSideBySide && spacedStepCard}
          {isToolbarBesidePanel && toolbar}
          <WorkspaceControls layout={layout} isTutorial={isTutorial} />
        </View>
      </View>
      <AlarmSheet />
      <ReadoutSheet />
      <ToolSheets isTutorial={isTutorial} />
      <KeepAwake />
    </View>
  );
}

const styles = StyleSheet.create({
  workspace: { flex: 1 },
  body: { flex: 1, paddingHorizontal: space.sm, paddingBottom: space.xs },
  sideBySide: { flexDirection: 'row', gap: space.sm },
  headerless: { paddingTop: space.xs },
  stepCard: { marginBottom: space.xs },
  // The panel takes the height that the controls leave. Only at this minimum, as with large text, do they scroll.
  panelColumn: { flex: 1, minHeight: 196 },
  stackedControls: { flexShrink: 1 },
  sideControls: { width: '49%', minWidth: 328, maxWidth: 360 },
  toolbarColumn: { width: 76 },
});
