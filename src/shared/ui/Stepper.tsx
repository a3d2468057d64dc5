import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { space } from '@/shared/theme';

import { StepperButton } from './StepperButton';

export type StepDirection = -1 | 1;

type StepperProps = {
  /** Completes the buttons' labels, "Decrease …" and "Increase …". */
  label: string;
  /** The buttons' accessibility value, which screen readers speak after each step. */
  valueText: string;
  /** Called once for a tap, and repeatedly while a button is held. */
  onStep: (direction: StepDirection) => void;
  canDecrease?: boolean;
  canIncrease?: boolean;
  /** Fills the space between the buttons: a slider or the value. */
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
};

export function Stepper({
  label,
  valueText,
  onStep,
  canDecrease = true,
  canIncrease = true,
  children,
  style,
}: StepperProps): ReactElement {
  return (
    <View style={[styles.row, style]}>
      <StepperButton
        icon="minus"
        label={`Decrease ${label}`}
        valueText={valueText}
        disabled={!canDecrease}
        onStep={() => onStep(-1)}
      />
      <View style={styles.content}>{children}</View>
      <StepperButton
        icon="plus"
        label={`Increase ${label}`}
        valueText={valueText}
        disabled={!canIncrease}
        onStep={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  content: { flex: 1 },
});
