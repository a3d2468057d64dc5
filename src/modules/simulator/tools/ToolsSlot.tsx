import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { useSessionState } from '../session/SessionProvider';
import { ToolsCard } from './ToolsCard';

type ToolsSlotProps = {
  isTutorial: boolean;
  /** Called once a page of the card is laid out, so that a scrolling parent can reveal it. */
  onShowPage?: () => void;
  children: ReactNode;
};

/** Shows `children`, or while Tools is open a card of the same height, so that the traces keep their size. */
export function ToolsSlot({ isTutorial, onShowPage, children }: ToolsSlotProps): ReactElement {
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
        <ToolsCard key={page} page={page} isTutorial={isTutorial} height={height} onLayout={onShowPage} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
});
