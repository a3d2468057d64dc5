import Slider from '@react-native-community/slider';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { NumericRange } from '@/engine';
import { snapToStep } from '@/shared/format';
import { colors, MIN_TOUCH_TARGET } from '@/shared/theme';
import { createAdjustableProps } from '@/shared/ui/adjustable-props';
import type { StepDirection } from '@/shared/ui/Stepper';

/** The slider treats a `value` of 0 as absent and holds 32-bit floats on iOS, so it counts whole steps from 1. */
const FIRST_POSITION = 1;

type SettingSliderProps = {
  label: string;
  range: NumericRange;
  value: number;
  valueText: string;
  onPreview: (value: number) => void;
  /** Called on release. Returns whether `value` was accepted. */
  onCommit: (value: number) => boolean;
  /** Called by a screen reader's adjustment gesture. */
  onStep: (direction: StepDirection) => void;
};

export function SettingSlider({
  label,
  range,
  value,
  valueText,
  onPreview,
  onCommit,
  onStep,
}: SettingSliderProps): ReactElement {
  // The native thumb moves only when `value` changes, which a rejection prevents. A new key remounts it at `value`.
  const [rejectionCount, setRejectionCount] = useState(0);

  const convertToPosition = (settingValue: number): number =>
    FIRST_POSITION + Math.round((settingValue - range.min) / range.step);
  const convertToValue = (position: number): number =>
    snapToStep(range.min + (position - FIRST_POSITION) * range.step, range);

  function commitPosition(position: number): void {
    if (!onCommit(convertToValue(position))) setRejectionCount(rejectionCount + 1);
  }

  // The wrapper is the accessible element: an adjustment of the native slider does not end in onSlidingComplete.
  return (
    <View
      {...createAdjustableProps(onStep)}
      aria-label={label}
      // No minimum or maximum: TalkBack would add the thumb's position as a percentage, which resembles an FiO₂.
      aria-valuenow={convertToPosition(value)}
      aria-valuetext={valueText}
    >
      <View aria-hidden>
        <Slider
          key={rejectionCount}
          testID="setting-slider"
          tapToSeek
          minimumValue={FIRST_POSITION}
          maximumValue={convertToPosition(range.max)}
          step={1}
          value={convertToPosition(value)}
          onValueChange={(position) => onPreview(convertToValue(position))}
          onSlidingComplete={commitPosition}
          minimumTrackTintColor={colors.accentBar}
          maximumTrackTintColor={colors.borderStrong}
          thumbTintColor={colors.accent}
          thumbSize={22}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // `style` reaches only the library's wrapper. As a row, the wrapper stretches the native view to its height.
  slider: { flexDirection: 'row', height: MIN_TOUCH_TARGET },
});
