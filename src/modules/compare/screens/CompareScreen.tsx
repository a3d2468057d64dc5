import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { CompleteScenario } from '@/engine';
import { useWorkspaceLayout } from '@/modules/simulator';
import { space } from '@/shared/theme';
import { IconButton } from '@/shared/ui/IconButton';
import { Screen } from '@/shared/ui/Screen';
import { StackHeader } from '@/shared/ui/StackHeader';

import { CompareDetails } from '../components/CompareDetails';
import { ComparePanel, type CompareTab } from '../components/ComparePanel';
import { OpenButtons } from '../components/OpenButtons';
import { ReadyComparisonsSheet } from '../components/ReadyComparisonsSheet';
import { SideCard } from '../components/SideCard';
import { useOutcome } from '../outcome/use-outcome';
import { SIDES, type Pair, type Side } from '../sides';
import { useComparedScenarios } from '../use-compared-scenarios';

export function CompareScreen(): ReactElement {
  const layout = useWorkspaceLayout();
  const { width, height } = useWindowDimensions();
  const [scenarios, setScenarios] = useComparedScenarios();
  const [editedSide, setEditedSide] = useState<Side | null>(null);
  const [tab, setTab] = useState<CompareTab>('waveforms');
  const [isReadySheetOpen, setIsReadySheetOpen] = useState(false);
  const [loadCount, setLoadCount] = useState(0);
  const outcomeA = useOutcome(scenarios.A);
  const outcomeB = useOutcome(scenarios.B);

  const outcomes = outcomeA && outcomeB && { A: outcomeA, B: outcomeB };
  const isLandscape = width > height;
  const isTablet = layout === 'tablet';
  // The survey needs the whole height of an upright phone, unless the editor is open beneath it.
  const hasDetails = tab !== 'survey' || editedSide !== null || isLandscape || isTablet;
  const hasPinnedButtons = isTablet || (layout === 'tallPhone' && editedSide === null);

  function loadPair({ A, B }: Pair<CompleteScenario>): void {
    setScenarios({ A, B });
    setEditedSide(null);
    setTab('waveforms');
    setIsReadySheetOpen(false);
    setLoadCount(loadCount + 1);
  }

  const header = (
    <StackHeader
      title="Compare"
      action={
        <IconButton icon="lightbulb-on-outline" label="Ready comparisons" onPress={() => setIsReadySheetOpen(true)} />
      }
    />
  );
  const sideCards = (
    <View style={styles.sideCards}>
      {SIDES.map((side) => (
        <SideCard
          key={side}
          side={side}
          scenario={scenarios[side]}
          isEditing={side === editedSide}
          isCompact={editedSide !== null}
          onPress={() => setEditedSide(side === editedSide ? null : side)}
        />
      ))}
    </View>
  );
  const editorProps = editedSide && {
    side: editedSide,
    scenarios,
    onChange: (scenario: CompleteScenario) => setScenarios({ ...scenarios, [editedSide]: scenario }),
    onClose: () => setEditedSide(null),
  };
  const openButtons = <OpenButtons scenarios={scenarios} />;

  return (
    <Screen isFullWidth header={layout !== 'landscapePhone' && header}>
      <View style={[styles.body, isLandscape && styles.landscapeBody]}>
        {!isLandscape && sideCards}
        <ComparePanel
          tab={tab}
          isTablet={isTablet}
          outcomes={outcomes}
          surveySource={scenarios.A}
          onChangeTab={setTab}
          onSelectSurveyScenario={(B) => loadPair({ A: scenarios.A, B })}
          style={[
            isLandscape ? styles.landscapePanel : styles.portraitPanel,
            isTablet && !isLandscape && tab === 'survey' && styles.tabletSurveyPanel,
          ]}
        />
        {hasDetails && (
          <View style={[styles.details, isLandscape ? styles.landscapeDetails : styles.portraitDetails]}>
            {layout === 'landscapePhone' && header}
            {isLandscape && sideCards}
            {/* The key returns the scroll position to the top, where the editor or the new summary is. */}
            <CompareDetails
              key={`${editedSide}-${loadCount}`}
              outcomes={outcomes}
              editorProps={editorProps}
              hasTwoColumns={isTablet && !isLandscape}
            >
              {!hasPinnedButtons && openButtons}
            </CompareDetails>
            {hasPinnedButtons && openButtons}
          </View>
        )}
      </View>
      <ReadyComparisonsSheet isOpen={isReadySheetOpen} onSelect={loadPair} onClose={() => setIsReadySheetOpen(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: space.sm, padding: space.sm },
  landscapeBody: { flexDirection: 'row' },
  sideCards: { flexDirection: 'row', gap: space.sm },
  // The basis is the minimum height. Yoga would add the flexible share on top of a `minHeight`.
  portraitPanel: { flexGrow: 4, flexBasis: 240 },
  tabletSurveyPanel: { flexGrow: 9, flexBasis: 540 },
  landscapePanel: { flex: 1 },
  details: { gap: space.sm },
  portraitDetails: { flexGrow: 5, flexShrink: 1, flexBasis: 300, maxHeight: 520 },
  landscapeDetails: { width: '46%', minWidth: 344, maxWidth: 400 },
});
