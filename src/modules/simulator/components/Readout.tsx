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

type ReadoutStyle = { frame: ViewStyle; labelVariant: TextVariant; valueVariant: TextVariant; hitSlop: Insets };

const VARIANTS: Record<ReadoutVariant, ReadoutStyle> = {
  regular: {
    frame: { paddingLeft: 6, paddingTop: 2 },
    labelVariant: 'tabLabel',
    valueVariant: 'readout',
    hitSlop: { top: 2, bottom: 2 },
  },
  dense: {
    frame: { alignItems: 'center', justifyContent: 'flex-end', paddingTop: 2 },
    labelVariant: 'axis',
    valueVariant: 'readoutSmall',
    hitSlop: { top: 5, bottom: 5 },
  },
  inline: {
    frame: { flexDirection: 'row', alignItems: 'baseline', gap: space.xs, paddingLeft: 6, paddingVertical: 2 },
    labelVariant: 'tabLabel',
    valueVariant: 'readoutSmall',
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
  const { frame, labelVariant, valueVariant, hitSlop } = VARIANTS[variant];
  const labelProps = { color: labelColor, maxFontScale: fontScaleLimits[variant === 'dense' ? 'dense' : 'compact'] };

  return (
    <Touchable
      aria-label={accessibilityLabel}
      accessibilityHint="Explains this number"
      hitSlop={hitSlop}
      onPress={() => session.setExplainedMetric(metric)}
      style={[styles.readout, frame, { backgroundColor }, style]}
    >
      <FittedText variant={labelVariant} {...labelProps}>
        {isEstimated ? `${label} est.` : label}
      </FittedText>
      <View style={styles.valueRow}>
        <FittedText variant={valueVariant} color={valueColor} style={styles.value}>
          {text}
        </FittedText>
        <View style={[styles.suffixes, patientRateBpm !== null && styles.stackedSuffixes]}>
          {patientRateBpm !== null && (
            <FittedText variant="axis" {...labelProps} color={traceColors.effort}>
              pt {patientRateBpm}
            </FittedText>
          )}
          {variant === 'regular' && (
            <FittedText variant="axis" {...labelProps}>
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
