import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { modeSettingsSchema } from '@/engine';
import { MANDATORY_TYPE_NAMES, SETTINGS } from '@/shared/format';
import { FittedText } from '@/shared/ui/FittedText';

import { ChipGroup } from './ChipGroup';
import type { ControlProps } from './control-props';

const OPTIONS = modeSettingsSchema.shape.simvMandatoryType.options.map((value) => ({
  value,
  label: `${MANDATORY_TYPE_NAMES[value]} control`,
}));

export function MandatoryTypeEditor({ settings, onChange }: ControlProps): ReactElement {
  const { name } = SETTINGS.simvMandatoryType;

  return (
    <View style={styles.editor}>
      <FittedText variant="captionStrong" align="center">
        {name}
      </FittedText>
      <ChipGroup
        label={name}
        options={OPTIONS}
        value={settings.simvMandatoryType}
        onChange={(simvMandatoryType) => onChange({ simvMandatoryType })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The height of a SettingEditor, so that selecting its tile moves nothing.
  editor: { minHeight: 58 },
});
