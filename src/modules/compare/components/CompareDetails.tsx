import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useSessionState } from '@/modules/simulator';
import { space } from '@/shared/theme';
import { Notice } from '@/shared/ui/Notice';

import type { Outcome } from '../outcome/outcome';
import type { Pair } from '../sides';
import { Footnotes } from './Footnotes';
import { OutcomeTable, SettingsTable } from './OutcomeTable';
import { SideEditor, type SideEditorProps } from './SideEditor';
import { SummaryCard } from './SummaryCard';

type CompareDetailsProps = {
  outcomes: Pair<Outcome> | null;
  /** Null while no side is being edited. */
  editorProps: SideEditorProps | null;
  hasTwoColumns: boolean;
  /** Shown beneath the table. */
  children: ReactNode;
};

/** Everything that scrolls beneath or beside the panel. */
export function CompareDetails({ outcomes, editorProps, hasTwoColumns, children }: CompareDetailsProps): ReactElement {
  const hasComplication = useSessionState(({ snapshot }) => snapshot.untreatedComplication !== null);
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [editorHeight, setEditorHeight] = useState(0);

  function revealStepper(): void {
    if (editorHeight > viewportHeight)
      scrollViewRef.current?.scrollTo({ y: editorHeight - viewportHeight, animated: !isMotionReduced });
  }

  const columnStyle = [styles.column, hasTwoColumns && styles.halfWidth];
  const supplements = outcomes && (
    <>
      <SettingsTable outcomes={outcomes} />
      <Footnotes outcomes={outcomes} />
    </>
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      testID="compare-details"
      tabIndex={0}
      persistentScrollbar
      // The editor's sheets are React descendants, so this view would capture their first tap while the keyboard is up.
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={[styles.content, hasTwoColumns && styles.twoColumns]}
    >
      <View style={columnStyle}>
        {editorProps && (
          <View onLayout={({ nativeEvent }) => setEditorHeight(nativeEvent.layout.height)}>
            <SideEditor {...editorProps} onSelectSetting={revealStepper} />
          </View>
        )}
        {hasComplication && <Notice message="Compare leaves out the complication that is running in the simulator." />}
        {outcomes && <SummaryCard outcomes={outcomes} />}
        {hasTwoColumns && supplements}
      </View>
      <View style={columnStyle}>
        {outcomes && <OutcomeTable outcomes={outcomes} />}
        {children}
        {!hasTwoColumns && supplements}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { gap: space.sm },
  twoColumns: { flexDirection: 'row' },
  column: { gap: space.sm },
  halfWidth: { flex: 1 },
});
