import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getSettingRange, validateSettings, type CompleteSettings, type NumericSettingKey } from '@/engine';
import { describeSettingsError, formatSettingWithUnit, SETTINGS, snapToStep } from '@/shared/format';
import { colors, fontScaleLimits, space, toneColors } from '@/shared/theme';
import { FittedText } from '@/shared/ui/FittedText';
import { Stepper, type StepDirection } from '@/shared/ui/Stepper';
import { useAnnouncement } from '@/shared/ui/use-announcement';

import type { ControlProps } from './control-props';
import { describeSettingMeaning, hasInverseRatioWarning } from './setting-meaning';
import { SettingSlider } from './SettingSlider';

/** Two lines at the default font size. */
const CAPTION_TEXT_HEIGHT_PT = 29;
const CAPTION_SPACING_PT = 3;

type SettingEditorProps = ControlProps & { settingKey: NumericSettingKey };

/** The message applies for as long as `retainedSettings` are in force. */
type Rejection = { message: string; retainedSettings: CompleteSettings };

export function SettingEditor({ settingKey, patient, settings, onChange }: SettingEditorProps): ReactElement {
  // Local, so that a drag renders nothing outside the editor.
  const [previewValue, setPreviewValue] = useState<number | null>(null);
  const [rejection, setRejection] = useState<Rejection | null>(null);
  const { fontScale } = useWindowDimensions();

  const { name } = SETTINGS[settingKey];
  const range = getSettingRange(settingKey, patient);
  const value = settings[settingKey];
  const previewSettings = { ...settings, [settingKey]: previewValue ?? value };
  const valueText = formatSettingWithUnit(settingKey, previewSettings[settingKey]);
  const meaning = describeSettingMeaning(settingKey, previewSettings, patient);
  const hasWarning =
    hasInverseRatioWarning(settingKey, previewSettings) || validateSettings(previewSettings, patient) !== null;
  const errorMessage = previewValue === null && rejection?.retainedSettings === settings ? rejection.message : null;
  useAnnouncement(errorMessage);
  // Fitted text changes height with its length, which would resize the traces during a drag.
  const captionHeight = CAPTION_TEXT_HEIGHT_PT * Math.min(fontScale, fontScaleLimits.compact) + CAPTION_SPACING_PT;

  function commitValue(nextValue: number): boolean {
    const error = onChange({ [settingKey]: nextValue });
    setPreviewValue(null);
    setRejection(error && { message: describeSettingsError(error), retainedSettings: settings });
    return error === null;
  }

  function stepValue(direction: StepDirection): void {
    commitValue(snapToStep(value + direction * range.step, range));
  }

  return (
    <Stepper
      label={name}
      valueText={valueText}
      onStep={stepValue}
      canDecrease={value > range.min}
      canIncrease={value < range.max}
    >
      <View style={[styles.caption, { minHeight: captionHeight }, errorMessage !== null && styles.errorCaption]}>
        {errorMessage === null ? (
          <>
            <FittedText variant="captionStrong" align="center">
              {name} {valueText}
            </FittedText>
            <FittedText
              variant={hasWarning ? 'captionStrong' : 'caption'}
              color={hasWarning ? toneColors.warning.text : colors.textSecondary}
              align="center"
            >
              {meaning}
            </FittedText>
          </>
        ) : (
          <FittedText
            role="alert"
            variant="captionStrong"
            color={toneColors.error.text}
            align="center"
            numberOfLines={2}
          >
            {errorMessage}
          </FittedText>
        )}
      </View>
      <View style={styles.slider}>
        <SettingSlider
          label={name}
          range={range}
          value={value}
          valueText={`${valueText}, ${meaning}`}
          onPreview={setPreviewValue}
          onCommit={commitValue}
          onStep={stepValue}
        />
      </View>
    </Stepper>
  );
}

const styles = StyleSheet.create({
  caption: { justifyContent: 'center', gap: 1 },
  // When a flattened view gains a background, Android creates it with only the props that changed.
  errorCaption: { paddingHorizontal: space.xs, borderRadius: space.sm, backgroundColor: toneColors.error.fill },
  // The touch target is taller than the thumb, and overlaps the caption and the card's padding.
  slider: { marginTop: -8, marginBottom: -10 },
});
