import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { getTopic } from '@/content/topics';
import { computeBestScores, StepResultList } from '@/modules/progress';
import { useRootNavigation } from '@/shared/routes';
import { colors, space } from '@/shared/theme';
import { Button } from '@/shared/ui/Button';
import { GroupHeading } from '@/shared/ui/GroupHeading';
import { Icon } from '@/shared/ui/Icon';
import { IconRow, type IconRowProps } from '@/shared/ui/IconRow';
import { Notice } from '@/shared/ui/Notice';
import { RingHero } from '@/shared/ui/RingHero';
import { RowGroup } from '@/shared/ui/RowGroup';
import { Screen } from '@/shared/ui/Screen';
import { StackHeader } from '@/shared/ui/StackHeader';
import { Touchable } from '@/shared/ui/Touchable';
import { Typography } from '@/shared/ui/Typography';
import { useAnnouncement } from '@/shared/ui/use-announcement';
import { useAttempts } from '@/storage';

import { findNextTutorial } from '../course-order';
import { computeTotalScore, formatTutorialText } from '../rules';
import type { TutorialSession } from './tutorial-session';

export function AttemptSummary({ session, onRetry }: { session: TutorialSession; onRetry: () => void }): ReactElement {
  const navigation = useRootNavigation();
  const { run, saveError } = useStore(session);
  const { tutorial, stepScores, observation } = run;
  const score = computeTotalScore(tutorial, stepScores);
  const scoreText = `You scored ${score} out of 100`;
  // This attempt is missing from the stored ones if its save failed.
  const bestScores = new Map([[tutorial.id, score], ...computeBestScores(useAttempts().items)]);
  const nextTutorial = findNextTutorial(bestScores, tutorial.id);
  useAnnouncement(scoreText);

  const footer = (
    <View style={styles.actions}>
      <Button label="Retry" icon="replay" variant="secondary" onPress={onRetry} style={styles.action} />
      {nextTutorial && (
        <Button
          label="Next tutorial"
          aria-label={`Next tutorial: ${nextTutorial.title}`}
          onPress={() => navigation.replace('TutorialRunner', { tutorialId: nextTutorial.id })}
          style={styles.action}
        />
      )}
    </View>
  );

  return (
    <Screen isScrollable header={<StackHeader title="Tutorial complete" />} footer={footer}>
      <RingHero
        fraction={score / 100}
        ringText={String(score)}
        title={tutorial.title}
        detail={scoreText}
        aria-label={`${tutorial.title}. ${scoreText}`}
      />
      {saveError !== null && (
        <Notice
          tone="error"
          icon="alert-circle-outline"
          message={saveError}
          action={{ label: 'Save again', onPress: session.retrySave }}
        />
      )}
      <StepResultList steps={tutorial.steps} stepScores={stepScores} />
      <GroupHeading title="What to remember" />
      <RowGroup>
        {tutorial.keyPoints.map((keyPoint) => (
          <Typography key={keyPoint} style={styles.keyPoint}>
            {formatTutorialText(keyPoint, observation.co2Unit)}
          </Typography>
        ))}
      </RowGroup>
      <GroupHeading title="Where next" />
      <RowGroup>
        <LinkRow
          icon="book-open-variant"
          title="Read the topic"
          description={getTopic(tutorial.topicId).title}
          onPress={() => navigation.navigate('Article', { topicId: tutorial.topicId })}
        />
        <LinkRow
          icon="school"
          title="All tutorials"
          description={nextTutorial ? `Up next: ${nextTutorial.title}` : 'You have completed the course'}
          onPress={() => navigation.popTo('Home', { screen: 'Tutorials' })}
        />
      </RowGroup>
    </Screen>
  );
}

function LinkRow({ onPress, ...rowProps }: IconRowProps & { onPress: () => void }): ReactElement {
  return (
    <Touchable aria-label={`${rowProps.title}. ${rowProps.description}`} onPress={onPress}>
      <IconRow {...rowProps}>
        <Icon name="chevron-right" size={20} color={colors.textSecondary} />
      </IconRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: space.sm },
  action: { flexGrow: 1, flexShrink: 1 },
  keyPoint: { paddingVertical: space.md },
});
