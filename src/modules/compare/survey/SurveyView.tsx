import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { CompleteScenario } from '@/engine';
import { formatMetric, formatMetricWithUnit } from '@/shared/format';
import { fontScaleLimits, panelColors, space } from '@/shared/theme';
import { FittedText } from '@/shared/ui/FittedText';
import { Typography } from '@/shared/ui/Typography';
import { usePrefs } from '@/storage';

import { MetricChips } from './MetricChips';
import { fitSurveyScale, sortSurveyRows, type SurveyMetric, type SurveyRow } from './survey';
import { RANGE_COLOR, SurveyBar } from './SurveyBar';

type SurveyViewProps = {
  rows: readonly SurveyRow[];
  metric: SurveyMetric;
  onChangeMetric: (metric: SurveyMetric) => void;
  onSelect: (scenario: CompleteScenario) => void;
};

export function SurveyView({ rows, metric, onChangeMetric, onSelect }: SurveyViewProps): ReactElement {
  const { co2Unit } = usePrefs();
  const scale = fitSurveyScale(rows, metric);

  return (
    <>
      <ScrollView testID="survey-rows" indicatorStyle="white" persistentScrollbar contentContainerStyle={styles.rows}>
        <MetricChips value={metric} onChange={onChangeMetric} />
        <Typography
          variant="caption"
          color={panelColors.label}
          maxFontScale={fontScaleLimits.compact}
          style={styles.caption}
        >
          A’s settings on every patient. Tap one to make it B.
        </Typography>
        {sortSurveyRows(rows, metric).map((row) => (
          <SurveyBar
            key={row.scenario.patient.id}
            row={row}
            metric={metric}
            scale={scale}
            onPress={() => onSelect(row.scenario)}
          />
        ))}
      </ScrollView>
      <View aria-hidden style={styles.axis}>
        <FittedText variant="caption" color={panelColors.label} style={styles.axisEnd}>
          {formatMetric(metric, scale.min, co2Unit)}
        </FittedText>
        <View style={styles.swatch} />
        <FittedText variant="caption" color={panelColors.label}>
          Teaching range
        </FittedText>
        <FittedText variant="caption" color={panelColors.label} align="right" style={styles.axisEnd}>
          {formatMetricWithUnit(metric, scale.max, co2Unit)}
        </FittedText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  rows: { paddingHorizontal: space.md, paddingBottom: space.sm },
  caption: { paddingVertical: space.xs },
  axis: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: panelColors.grid,
  },
  axisEnd: { flex: 1 },
  swatch: { width: 18, height: 12, borderRadius: 3, backgroundColor: RANGE_COLOR },
});
