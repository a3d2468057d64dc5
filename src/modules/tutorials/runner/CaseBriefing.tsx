import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getPatient } from '@/content/patients';
import { TUTORIAL_GROUP_TITLES, type Tutorial } from '@/content/tutorials';
import { colors, space } from '@/shared/theme';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { GroupHeading } from '@/shared/ui/GroupHeading';
import { IconRow } from '@/shared/ui/IconRow';
import { PageTitle } from '@/shared/ui/PageTitle';
import { RowGroup } from '@/shared/ui/RowGroup';
import { ScenarioBadges } from '@/shared/ui/ScenarioBadges';
import { Screen } from '@/shared/ui/Screen';
import { StackHeader } from '@/shared/ui/StackHeader';
import { Typography } from '@/shared/ui/Typography';
import { usePrefs } from '@/storage';

import { formatTutorialText, REQUIRED_BREATH_COUNT, STEP_TIMEOUT_S } from '../rules';

export function CaseBriefing({ tutorial, onBegin }: { tutorial: Tutorial; onBegin: () => void }): ReactElement {
  const { co2Unit } = usePrefs();

  return (
    <Screen
      isScrollable
      header={<StackHeader title={TUTORIAL_GROUP_TITLES[tutorial.group]} />}
      footer={<Button label="Begin step 1" icon="play" onPress={onBegin} />}
    >
      <PageTitle title={tutorial.title} subtitle={formatTutorialText(tutorial.objective, co2Unit)} />
      <Card variant="highlighted" style={styles.case}>
        <Typography role="heading" variant="overline" color={colors.accent}>
          The case
        </Typography>
        <Typography>{formatTutorialText(tutorial.caseSummary, co2Unit)}</Typography>
        <ScenarioBadges
          patient={getPatient(tutorial.patientId)}
          settings={tutorial.startSettings}
          style={styles.badges}
        />
      </Card>
      <GroupHeading
        title="How it works"
        detail={`${tutorial.steps.length} steps · about ${tutorial.estimatedMinutes} min`}
      />
      <RowGroup>
        <IconRow
          icon="target"
          title="Meet the targets"
          description={`Hold them all for ${REQUIRED_BREATH_COUNT} breaths, then tap Check.`}
        />
        <IconRow
          icon="timer-outline"
          title={`${STEP_TIMEOUT_S / 60} minutes a step`}
          description="Need to think? Freeze stops the clock."
        />
        <IconRow
          icon="lightbulb-on-outline"
          title="A hint halves the points"
          description={`So does a second try at a step${tutorial.group === 'emergencies' ? ', or a wrong treatment' : ''}.`}
        />
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  case: { gap: space.xs },
  badges: { marginTop: space.sm },
});
