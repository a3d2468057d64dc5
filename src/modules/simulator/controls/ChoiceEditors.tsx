import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { modeSettingsSchema, VENT_MODES } from '@/engine';
import { MANDATORY_TYPE_NAMES, MODE_NAMES, SETTINGS } from '@/shared/format';
import { FittedText } from '@/shared/ui/FittedText';

import { ChipGroup } from './ChipGroup';
import type { ControlProps } from './control-props';

const MODE_OPTIONS = VENT_MODES.map((mode) => ({ value: mode, label: mode, hint: MODE_NAMES[mode] }));

const MANDATORY_TYPE_OPTIONS = modeSettingsSchema.shape.simvMandatoryType.options.map((value) => ({
  value,
  label: `${MANDATORY_TYPE_NAMES[value]} control`,
}));

export function ModeChips({ settings, onChange }: ControlProps): ReactElement {
  return (
    <ChipGroup label="Mode" options={MODE_OPTIONS} value={settings.mode} onChange={(mode) => onChange({ mode })} />
  );
}

export function ModeEditor(controlProps: ControlProps): ReactElement {
  return (
    <ChoiceEditor caption={MODE_NAMES[controlProps.settings.mode]}>
      <ModeChips {...controlProps} />
    </ChoiceEditor>
  );
}

export function MandatoryTypeEditor({ settings, onChange }: ControlProps): ReactElement {
  const { name } = SETTINGS.simvMandatoryType;

  return (
    <ChoiceEditor caption={name}>
      <ChipGroup
        label={name}
        options={MANDATORY_TYPE_OPTIONS}
        value={settings.simvMandatoryType}
        onChange={(simvMandatoryType) => onChange({ simvMandatoryType })}
      />
    </ChoiceEditor>
  );
}

function ChoiceEditor({ caption, children }: { caption: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.editor}>
      <FittedText variant="captionStrong" align="center">
        {caption}
      </FittedText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // The height of a SettingEditor, so that selecting its tile moves nothing.
  editor: { minHeight: 58 },
});
