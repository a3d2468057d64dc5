import type { AccessibilityProps } from 'react-native';

import type { StepDirection } from './Stepper';

/** Makes a view one accessible element, whose screen-reader adjustment gesture calls `onStep`. */
export function createAdjustableProps(onStep: (direction: StepDirection) => void): AccessibilityProps {
  return {
    accessible: true,
    // role="slider" does not set the trait that VoiceOver needs for its adjustment gesture.
    accessibilityRole: 'adjustable',
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) => onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
