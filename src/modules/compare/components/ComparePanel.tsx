import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { CompleteScenario } from '@/engine';
import { getTraceTabs } from '@/modules/simulator';
import { panelColors, radii } from '@/shared/theme';
import { DelayedSpinner } from '@/shared/ui/DelayedSpinner';
import { PanelTabs } from '@/shared/ui/PanelTabs';

import type { Outcome } from '../outcome/outcome';
import type { Pair } from '../sides';
import type { SurveyMetric } from '../survey/survey';
import { SurveyView } from '../survey/SurveyView';
import { useSurvey } from '../survey/use-survey';
import { OverlayCharts } from './OverlayCharts';

export type CompareTab = 'waveforms' | 'loops' | 'survey';

const SURVEY_TAB = { value: 'survey', label: 'All patients' } as const;

type ComparePanelProps = {
  tab: CompareTab;
  /** Shows waveforms and loops together. */
  isTablet: boolean;
  /** Null until both sides have been measured once. */
  outcomes: Pair<Outcome> | null;
  surveySource: CompleteScenario;
  onChangeTab: (tab: CompareTab) => void;
  onSelectSurveyScenario: (scenario: CompleteScenario) => void;
  style: StyleProp<ViewStyle>;
};

export function ComparePanel({
  tab,
  isTablet,
  outcomes,
  surveySource,
  onChangeTab,
  onSelectSurveyScenario,
  style,
}: ComparePanelProps): ReactElement {
  const isSurvey = tab === 'survey';
  const surveyRows = useSurvey(surveySource, isSurvey);
  const [surveyMetric, setSurveyMetric] = useState<SurveyMetric>('pip');
  const charts = outcomes ? (
    <OverlayCharts
      outcomes={outcomes}
      hasWaveforms={isTablet || tab === 'waveforms'}
      hasLoops={isTablet || tab === 'loops'}
    />
  ) : (
    <View style={styles.loading}>
      <DelayedSpinner />
    </View>
  );

  return (
    <View testID="compare-panel" style={[styles.panel, style]}>
      <PanelTabs
        options={[...getTraceTabs(isTablet), SURVEY_TAB]}
        value={isTablet && !isSurvey ? 'waveforms' : tab}
        onChange={onChangeTab}
        style={!isSurvey && styles.overlappingTabs}
      />
      {isSurvey ? (
        <SurveyView
          rows={surveyRows}
          metric={surveyMetric}
          onChangeMetric={setSurveyMetric}
          onSelect={onSelectSurveyScenario}
        />
      ) : (
        charts
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { overflow: 'hidden', borderRadius: radii.panel, backgroundColor: panelColors.background },
  // The tabs' touch targets extend over the title of the first chart.
  overlappingTabs: { zIndex: 1, marginBottom: -8 },
  loading: { flex: 1, justifyContent: 'center' },
});
