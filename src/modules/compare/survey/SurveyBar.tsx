import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { Scale } from '@/shared/charts/scale';
import { describeSettingsError, formatTeachingRange, getTeachingRange, roundMetric } from '@/shared/format';
import { alarmColors, fontScaleLimits, MIN_TOUCH_TARGET, panelColors, radii, space, traceColors } from '@/shared/theme';
import { FittedText } from '@/shared/ui/FittedText';
import { Touchable } from '@/shared/ui/Touchable';
import { Typography } from '@/shared/ui/Typography';
import { usePrefs } from '@/storage';

import { getValueDisplay } from '../outcome/value-display';
import { listOutcomeNotes } from '../summary/notes';
import type { SurveyMetric, SurveyRow } from './survey';

type SurveyBarProps = { row: SurveyRow; metric: SurveyMetric; scale: Scale; onPress: () => void };

/** Why a patient has no teaching range for the metric. */
const MISSING_RANGE_TEXTS: Partial<Record<SurveyMetric, string>> = {
  paco2: 'judge by pH',
  autoPeep: 'intended in APRV',
};

export const RANGE_COLOR = panelColors.zeroLine;

export function SurveyBar({ row, metric, scale, onPress }: SurveyBarProps): ReactElement {
  const { co2Unit } = usePrefs();
  const { scenario, outcome, error, isPending } = row;
  const { shortName } = scenario.patient;
  const name = (
    <FittedText variant="label" color={panelColors.text}>
      {shortName}
    </FittedText>
  );
  if (error !== null) {
    return (
      <View accessible style={styles.row}>
        {name}
        <Typography variant="caption" color={panelColors.label} maxFontScale={fontScaleLimits.compact}>
          Outside this patient’s limits. {describeSettingsError(error)}
        </Typography>
      </View>
    );
  }

  const range = getTeachingRange(metric, scenario);
  const rangeText = range === null ? MISSING_RANGE_TEXTS[metric] : `aim ${formatTeachingRange(metric, range, co2Unit)}`;
  const currentOutcome = isPending ? null : outcome;
  const display = currentOutcome && getValueDisplay(currentOutcome, metric, co2Unit);
  const tags = currentOutcome ? listOutcomeNotes(currentOutcome, 'A').map(({ tag }) => tag) : [];
  // Green means in range, so a value without a range is neutral.
  const unflaggedColor = range === null ? panelColors.text : traceColors.flow;
  const valueColor = display?.isOutOfRange ? alarmColors.medium.fill : unflaggedColor;
  const color = display ? valueColor : panelColors.label;

  // Drawn from the displayed numbers, so that a value that reads as in range does not overshoot its range.
  function computeSpanStyle(from: number | undefined, to: number | undefined): ViewStyle {
    const computeOffset = (value: number): number =>
      roundMetric(metric, value, co2Unit) - roundMetric(metric, scale.min, co2Unit);
    const computePercent = (value: number): number => (100 * computeOffset(value)) / computeOffset(scale.max);
    return { left: `${computePercent(from ?? scale.min)}%`, right: `${100 - computePercent(to ?? scale.max)}%` };
  }

  return (
    <Touchable
      aria-label={[`${shortName}: ${display?.accessibilityLabel ?? 'calculating'}`, ...tags, rangeText].join(', ')}
      accessibilityHint="Makes this patient side B"
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.heading}>
        <View style={styles.labels}>
          {name}
          <FittedText variant="caption" color={panelColors.label}>
            {[rangeText, ...tags].join(' · ')}
          </FittedText>
        </View>
        <Typography variant="readoutSmall" color={color} maxFontScale={fontScaleLimits.compact}>
          {display?.text ?? '…'}
        </Typography>
      </View>
      <View style={styles.track}>
        {range && <View style={[styles.range, computeSpanStyle(range.min, range.max)]} />}
        {outcome && (
          <View style={[styles.bar, computeSpanStyle(scale.min, outcome.values[metric]), { backgroundColor: color }]} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center', gap: 2, paddingVertical: space.xs },
  heading: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  labels: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  track: { height: 12, borderRadius: 3, overflow: 'hidden', backgroundColor: panelColors.raised },
  range: { position: 'absolute', top: 0, bottom: 0, backgroundColor: RANGE_COLOR },
  bar: {
    position: 'absolute',
    top: 3,
    bottom: 3,
    minWidth: 3,
    borderTopRightRadius: radii.pill,
    borderBottomRightRadius: radii.pill,
  },
});
