import type { ReactElement } from 'react';
import { StyleSheet, View, type Insets, type StyleProp, type ViewStyle } from 'react-native';

import type { ExplainedMetricKey } from '@/content/readouts';
import { fontScaleLimits, space, traceColors, type TextVariant } from '@/shared/theme';
import { FittedText } from '@/shared/ui/FittedText';
import { Touchable } from '@/shared/ui/Touchable';

import { useSession } from '../session/SessionProvider';
import { useReadout } from './use-readout';

export type ReadoutVariant = 'regular' | 'dense' | 'inline';

type ReadoutProps = { metric: ExplainedMetricKey; variant?: ReadoutVariant; style?: StyleProp<ViewStyle> };

type ReadoutStyle = {
  frame: ViewStyle;
  labelVariant: TextVariant;
  valueVariant: TextVariant;
  maxLabelScale: number;
  maxValueScale: number;
  hitSlop: Insets;
};

const VARIANTS: Record<ReadoutVariant, ReadoutStyle> = {
  regular: {
    frame: { paddingLeft: 6, paddingTop: 2 },
    labelVariant: 'tabLabel',
    valueVariant: 'readout',
    maxLabelScale: fontScaleLimits.compact,
    maxValueScale: fontScaleLimits.compact,
    hitSlop: { top: 2, bottom: 2 },
  },
  dense: {
    frame: { alignItems: 'center', justifyContent: 'flex-end', paddingTop: 2 },
    labelVariant: 'axis',
    valueVariant: 'readoutSmall',
    maxLabelScale: fontScaleLimits.dense,
    maxValueScale: fontScaleLimits.compact,
    hitSlop: { top: 5, bottom: 5 },
  },
  inline: {
    frame: { flexDirection: 'row', alignItems: 'baseline', gap: space.xs, paddingLeft: 6, paddingVertical: 2 },
    labelVariant: 'tabLabel',
    valueVariant: 'readoutSmall',
    maxLabelScale: fontScaleLimits.dense,
    maxValueScale: fontScaleLimits.dense,
    hitSlop: { top: 10, bottom: 10 },
  },
};

/** A live number on the panel, which takes an equal share of its row. A tap explains it. */
export function Readout({ metric, variant = 'regular', style }: ReadoutProps): ReactElement {
  const session = useSession();
  const {
    label,
    text,
    unit,
    isEstimated,
    patientRateBpm,
    valueColor,
    labelColor,
    backgroundColor,
    accessibilityLabel,
  } = useReadout(metric);
  const { frame, labelVariant, valueVariant, maxLabelScale, maxValueScale, hitSlop } = VARIANTS[variant];
  const suffixProps = { color: labelColor, maxFontScale: fontScaleLimits.dense };

  return (
    <Touchable
      aria-label={accessibilityLabel}
      accessibilityHint="Explains this number"
      hitSlop={hitSlop}
      onPress={() => session.setExplainedMetric(metric)}
      style={[styles.readout, frame, { backgroundColor }, style]}
    >
      <FittedText variant={labelVariant} color={labelColor} maxFontScale={maxLabelScale}>
        {isEstimated ? `${label} est.` : label}
      </FittedText>
      <View style={styles.valueRow}>
        <FittedText variant={valueVariant} color={valueColor} maxFontScale={maxValueScale} style={styles.value}>
          {text}
        </FittedText>
        <View style={[styles.suffixes, patientRateBpm !== null && styles.stackedSuffixes]}>
          {patientRateBpm !== null && (
            <FittedText variant="axis" {...suffixProps} color={traceColors.effort}>
              pt {patientRateBpm}
            </FittedText>
          )}
          {variant === 'regular' && (
            <FittedText variant="axis" {...suffixProps}>
              {unit}
            </FittedText>
          )}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  readout: { flex: 1, borderRadius: space.sm },
  valueRow: { flexDirection: 'row', alignItems: 'baseline', gap: 2 },
  value: { flexShrink: 0 },
  suffixes: { flexShrink: 1 },
  stackedSuffixes: { alignSelf: 'center' },
});
