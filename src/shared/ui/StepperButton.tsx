import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { colors, radii } from '@/shared/theme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

const REPEAT_DELAY_MS = 400;
const REPEAT_INTERVAL_MS = 120;

type StepperButtonProps = {
  icon: 'minus' | 'plus';
  label: string;
  valueText: string;
  disabled: boolean;
  onStep: () => void;
};

export function StepperButton({ icon, label, valueText, disabled, onStep }: StepperButtonProps): ReactElement {
  const [isRepeating, setIsRepeating] = useState(false);
  // A button that becomes disabled during a press may not report the release.
  if (disabled && isRepeating) setIsRepeating(false);

  function applyStep(): void {
    // On Android `selectionAsync` runs the vibration motor for 50 ms, which needs the VIBRATE permission.
    void (Platform.OS === 'android' ? performAndroidHapticsAsync(AndroidHaptics.Clock_Tick) : selectionAsync());
    onStep();
  }

  const repeatStep = useEffectEvent(applyStep);
  useEffect(() => {
    if (!isRepeating) return;
    const timer = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isRepeating]);

  function startRepeating(): void {
    applyStep();
    setIsRepeating(true);
  }

  return (
    <Touchable
      aria-label={label}
      accessibilityValue={{ text: valueText }}
      disabled={disabled}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={applyStep}
      onLongPress={startRepeating}
      onPressOut={() => setIsRepeating(false)}
      style={styles.button}
    >
      <Icon name={icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: 48,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.accentTint,
  },
});
