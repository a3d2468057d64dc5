import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { panelColors, space, traceColors } from '@/shared/theme';
import { FittedText } from '@/shared/ui/FittedText';

import type { Outcome } from '../outcome/outcome';
import { describeDistinction, OPPOSITE_SIDES, SIDES, type Pair } from '../sides';

const LINE_STYLES: Pair<{ name: string; color: string; dashCount: number }> = {
  A: { name: 'Solid', color: panelColors.text, dashCount: 1 },
  B: { name: 'Dashed', color: traceColors.reference, dashCount: 3 },
};

export function OverlayLegend({ outcomes }: { outcomes: Pair<Outcome> }): ReactElement {
  return (
    <View style={styles.legend}>
      {SIDES.map((side) => {
        const { name, color, dashCount } = LINE_STYLES[side];
        const label = `${side} · ${describeDistinction(outcomes[side].scenario, outcomes[OPPOSITE_SIDES[side]].scenario)}`;
        return (
          <View key={side} style={styles.entry}>
            <View style={styles.line}>
              {Array.from({ length: dashCount }, (_, index) => (
                <View key={index} style={[styles.dash, { backgroundColor: color }]} />
              ))}
            </View>
            <FittedText variant="captionStrong" color={color} accessibilityHint={`${name} line`}>
              {label}
            </FittedText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: space.lg,
    paddingHorizontal: space.sm,
    paddingTop: 2,
    paddingBottom: space.sm,
  },
  entry: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  line: { width: 18, height: 2, flexDirection: 'row', gap: 3 },
  dash: { flex: 1 },
});
