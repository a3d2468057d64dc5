import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { space } from '@/shared/theme';

import type { WorkspaceLayout } from '../components/use-workspace-layout';
import { useSessionState } from '../session/SessionProvider';
import { ToolsCard } from './ToolsCard';

const TABLET_CARD_HEIGHT_PT = 232;

type ToolsSlotProps = {
  isTutorial: boolean;
  layout: WorkspaceLayout;
  children: ReactNode;
};

/**
 * While Tools is open, its card replaces `children` at the same height, so that the traces keep their size.
 * A tablet shows the card above them.
 */
export function ToolsSlot({ isTutorial, layout, children }: ToolsSlotProps): ReactElement {
  const page = useSessionState((state) => state.toolsPage);
  const [measurement, setMeasurement] = useState({ layout, height: 0 });
  const isTablet = layout === 'tablet';
  // Hidden children are not measured again after a rotation or a resize.
  const height = measurement.layout === layout ? measurement.height : 0;

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    if (nativeEvent.layout.height > 0) setMeasurement({ layout, height: nativeEvent.layout.height });
  }

  return (
    <>
      {page !== null && (
        <View style={isTablet && styles.aboveChildren}>
          <ToolsCard page={page} isTutorial={isTutorial} height={isTablet ? TABLET_CARD_HEIGHT_PT : height} />
        </View>
      )}
      <View style={page !== null && !isTablet && styles.hidden} onLayout={handleLayout}>
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  aboveChildren: { marginBottom: space.sm },
  hidden: { display: 'none' },
});
