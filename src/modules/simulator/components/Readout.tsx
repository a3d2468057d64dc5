import type { ReactElement } from 'react';
import { StyleSheet, View, type Insets, type ViewStyle } from 'react-native';

import type { ExplainedMetricKey } from '@/content/readouts';
import { space, type TextVariant } from '@/shared/theme';
import { FittedText } from '@/shared/ui/FittedText';
import { Touchable } from '@/shared/ui/Touchable';

import { useSession } from '../session/SessionProvider';
import { useReadout } from './use-readout';

export type ReadoutVariant = 'regular' | 'dense' | 'inline';

type ReadoutProps = { metric: ExplainedMetricKey; variant?: ReadoutVariant };

type ReadoutStyle = { frame: ViewStyle; labelVariant: TextVariant; valueVariant: TextVariant; hitSlop: Insets };

const VARIANTS: Record<ReadoutVariant, ReadoutStyle> = {
  regular: {
    frame: { paddingLeft: 6, paddingRight: 2, paddingTop: 2 },
    labelVariant: 'tabLabel',
    valueVariant: 'readout',
    hitSlop: { top: 2, bottom: 2 },
  },
  dense: {
    frame: { alignItems: 'center', paddingTop: 2 },
    labelVariant: 'axis',
    valueVariant: 'readoutSmall',
    hitSlop: { top: 5, bottom: 5 },
  },
  inline: {
    frame: { flexDirection: 'row', alignItems: 'baseline', gap: space.xs, paddingHorizontal: 6, paddingVertical: 2 },
    labelVariant: 'tabLabel',
    valueVariant: 'readoutSmall',
    hitSlop: { top: 10, bottom: 10 },
  },
};

/** A live number on the panel, which takes an equal share of its row. A tap explains it. */
export function Readout({ metric, variant = 'regular' }: ReadoutProps): ReactElement {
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
  const suffixes = [variant === 'regular' && unit, patientRateBpm !== null && `pt ${patientRateBpm}`].filter(Boolean);

  return (
    <Touchable
      aria-label={accessibilityLabel}
      accessibilityHint="Explains this number"
      hitSlop={hitSlop}
      onPress={() => session.setExplainedMetric(metric)}
      style={[styles.readout, frame, { backgroundColor }]}
    >
      <FittedText variant={labelVariant} color={labelColor}>
        {isEstimated ? `${label} est.` : label}
      </FittedText>
      <View style={styles.valueRow}>
        <FittedText variant={valueVariant} color={valueColor} style={styles.value}>
          {text}
        </FittedText>
        {suffixes.length > 0 && (
          <FittedText variant="axis" color={labelColor}>
            {suffixes.join(' ')}
          </FittedText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  readout: { flex: 1, borderRadius: space.sm },
  valueRow: { flexDirection: 'row', alignItems: 'baseline', gap: 3 },
  value: { flexShrink: 0 },
});
