import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { appendUnit, listSettingChanges } from '@/shared/format';
import { colors, space } from '@/shared/theme';
import { Card } from '@/shared/ui/Card';
import { Typography } from '@/shared/ui/Typography';

import { formatTutorialText, type TutorialRun } from '../rules';

export function StepSolution({ run }: { run: TutorialRun }): ReactElement {
  const { step, observation } = run;
  const changes = listSettingChanges(observation.state.scenario.settings, step.solutionSettings);

  return (
    <>
      <Card variant="tinted" style={styles.card}>
        <Typography variant="detailMedium">{formatTutorialText(step.hint, observation.co2Unit)}</Typography>
        {changes.map(({ name, unit, previousText, currentText }) => (
          <View key={name} accessible style={styles.change}>
            <Typography variant="detailStrong" color={colors.accent}>
              {name} {appendUnit(currentText, unit)}
            </Typography>
            {previousText !== null && (
              <Typography variant="detail" color={colors.textSecondary}>
                was {appendUnit(previousText, unit)}
              </Typography>
            )}
          </View>
        ))}
        <Typography variant="caption" color={colors.textSecondary}>
          Done for you. The traces show the patient a minute later.
        </Typography>
      </Card>
      <Typography>{formatTutorialText(step.feedbackPass, observation.co2Unit)}</Typography>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingVertical: space.md },
  change: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.md },
});
