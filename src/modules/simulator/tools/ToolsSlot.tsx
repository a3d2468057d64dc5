import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { useSessionState } from '../session/SessionProvider';
import { ToolsCard } from './ToolsCard';

type ToolsSlotProps = { isTutorial: boolean; children: ReactNode };

/** Shows `children`, or while Tools is open a card in a slot of the same height, so that the traces keep their size. */
export function ToolsSlot({ isTutorial, children }: ToolsSlotProps): ReactElement {
  const page = useSessionState((state) => state.toolsPage);
  const [height, setHeight] = useState(0);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.height > 0) setHeight(layout.height);
  }

  return (
    <>
      <View style={page !== null && styles.hidden} onLayout={handleLayout}>
        {children}
      </View>
      {page !== null && (
        <View style={{ minHeight: height }}>
          <ToolsCard page={page} isTutorial={isTutorial} height={height} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
});
