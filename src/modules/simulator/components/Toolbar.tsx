import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/shared/theme';

import { useSession, useSessionState } from '../session/SessionProvider';
import { ToolbarButton } from './ToolbarButton';

type ToolbarProps = {
  isVertical: boolean;
  /** For a panel that has no tabs. */
  hasLoopsButton: boolean;
  /** Further ToolbarButtons, placed last. */
  children?: ReactNode;
};

export function Toolbar({ isVertical, hasLoopsButton, children }: ToolbarProps): ReactElement {
  const session = useSession();
  const isFrozen = useSessionState((state) => state.isFrozen);
  const isBedside = useSessionState((state) => state.view === 'bedside');
  const areLoopsShown = useSessionState((state) => state.view === 'ventilator' && state.panelTab === 'loops');
  const isToolsOpen = useSessionState((state) => state.toolsPage !== null);

  function toggleLoops(): void {
    session.setView('ventilator');
    session.setPanelTab(areLoopsShown ? 'waveforms' : 'loops');
  }

  return (
    <View style={isVertical ? styles.vertical : styles.horizontal}>
      <ToolbarButton
        icon={isFrozen ? 'play' : 'snowflake'}
        label={isFrozen ? 'Unfreeze' : 'Freeze'}
        isFilled={isFrozen}
        onPress={() => session.setFrozen(!isFrozen)}
      />
      {hasLoopsButton && (
        <ToolbarButton
          icon={areLoopsShown ? 'sine-wave' : 'vector-curve'}
          label={areLoopsShown ? 'Waveforms' : 'Loops'}
          // The frozen display shows waveforms and loops together.
          disabled={isFrozen}
          onPress={toggleLoops}
        />
      )}
      <ToolbarButton
        icon={isBedside ? 'lungs' : 'heart-pulse'}
        label="Swap view"
        accessibilityHint={isBedside ? 'Shows the ventilator' : 'Shows the bedside monitor'}
        onPress={() => session.setView(isBedside ? 'ventilator' : 'bedside')}
      />
      <ToolbarButton
        icon="stethoscope"
        label="Tools"
        isFilled={isToolsOpen}
        aria-expanded={isToolsOpen}
        accessibilityHint={isToolsOpen ? 'Returns to the settings' : 'Shows the bedside tools'}
        onPress={() => session.setToolsPage(isToolsOpen ? null : 'menu')}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  horizontal: { flexDirection: 'row', paddingVertical: 2 },
  vertical: { gap: space.md },
});
