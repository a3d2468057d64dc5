import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { space } from '@/shared/theme';

import { useSessionState } from '../session/SessionProvider';
import { ToolsCard } from './ToolsCard';

const UNCONSTRAINED_HEIGHT_PT = 232;

type ToolsSlotProps = {
  isTutorial: boolean;
  /** Opens Tools above `children`, which stay in view. */
  hasRoomForBoth: boolean;
  children: ReactNode;
};

/** Shows `children`, or while Tools is open a card of the same height, so that the traces keep their size. */
export function ToolsSlot({ isTutorial, hasRoomForBoth, children }: ToolsSlotProps): ReactElement {
  const page = useSessionState((state) => state.toolsPage);
  const [height, setHeight] = useState(0);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.height > 0) setHeight(layout.height);
  }

  return (
    <>
      {page !== null && (
        <View style={hasRoomForBoth && styles.aboveChildren}>
          <ToolsCard page={page} isTutorial={isTutorial} height={hasRoomForBoth ? UNCONSTRAINED_HEIGHT_PT : height} />
        </View>
      )}
      <View style={page !== null && !hasRoomForBoth && styles.hidden} onLayout={handleLayout}>
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  aboveChildren: { marginBottom: space.sm },
  hidden: { display: 'none' },
});
