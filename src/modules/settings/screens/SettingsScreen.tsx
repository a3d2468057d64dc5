import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DisclaimerStatements } from '@/modules/disclaimer';
import { useAppVersion } from '@/shared/app-version';
import { colors, fontScaleLimits, space } from '@/shared/theme';
import { BrandMark } from '@/shared/ui/BrandMark';
import { GroupHeading } from '@/shared/ui/GroupHeading';
import { Notice } from '@/shared/ui/Notice';
import { Screen } from '@/shared/ui/Screen';
import { StackHeader } from '@/shared/ui/StackHeader';
import { Typography } from '@/shared/ui/Typography';
import { describeWriteError, usePrefs, useUpdatePrefs, type AppPrefs } from '@/storage';

import { DisplayPrefs } from '../components/DisplayPrefs';
import { ModelLimitations } from '../components/ModelLimitations';

type FailedSave = { changes: Partial<AppPrefs>; message: string };

export function SettingsScreen(): ReactElement {
  const appVersion = useAppVersion();
  const prefs = usePrefs();
  const updatePrefs = useUpdatePrefs();
  const [failedSave, setFailedSave] = useState<FailedSave | null>(null);

  /** Includes the changes of a failed save, so that the message clears only once every change is stored. */
  function saveChanges(newChanges: Partial<AppPrefs>): void {
    const changes = { ...failedSave?.changes, ...newChanges };
    updatePrefs(changes).then(
      () => setFailedSave(null),
      (error: unknown) => setFailedSave({ changes, message: describeWriteError(error) }),
    );
  }

  const failureNotice = failedSave && (
    <Notice
      tone="error"
      icon="alert-circle"
      message={failedSave.message}
      maxFontScale={fontScaleLimits.compact}
      action={{ label: 'Retry', onPress: () => saveChanges({}) }}
    />
  );

  return (
    <Screen isScrollable header={<StackHeader title="Settings" />} footer={failureNotice}>
      <GroupHeading title="Units and display" />
      <DisplayPrefs prefs={prefs} onChange={saveChanges} />
      <GroupHeading title="How the model differs" style={styles.laterHeading} />
      <ModelLimitations />
      <GroupHeading title="Disclaimer" style={styles.laterHeading} />
      <DisclaimerStatements />
      <View style={styles.version}>
        <BrandMark size={32} />
        <Typography variant="detail" color={colors.textSecondary} align="center">
          Bellows version {appVersion}
        </Typography>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  laterHeading: { marginTop: space.md },
  version: { alignItems: 'center', gap: space.sm, marginTop: space.md },
});
