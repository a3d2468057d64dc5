import { useScrollToTop } from '@react-navigation/native';
import { Fragment, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import {
  TUTORIAL_GROUP_TITLES,
  TUTORIAL_GROUPS,
  TUTORIALS,
  type Tutorial,
  type TutorialGroup,
} from '@/content/tutorials';
import { computeBestScores } from '@/modules/progress';
import { useRootNavigation } from '@/shared/routes';
import { space } from '@/shared/theme';
import { CardRow, useCardColumnCount } from '@/shared/ui/CardRow';
import { GroupHeading } from '@/shared/ui/GroupHeading';
import { ListPlaceholder } from '@/shared/ui/ListPlaceholder';
import { Screen, useScrollContentStyle } from '@/shared/ui/Screen';
import { splitIntoRows } from '@/shared/ui/split-into-rows';
import { TabHeader, TabTitle } from '@/shared/ui/TabHeader';
import { useIsFirstFrame } from '@/shared/ui/use-is-first-frame';
import { useAttempts } from '@/storage';

import { TutorialCard, type TutorialStatus } from '../list/TutorialCard';
import { UpNextCard } from '../list/UpNextCard';

export function TutorialsScreen(): ReactElement {
  const navigation = useRootNavigation();
  const contentStyle = useScrollContentStyle();
  const columnCount = useCardColumnCount();
  const groups = useIsFirstFrame() ? TUTORIAL_GROUPS.slice(0, 1) : TUTORIAL_GROUPS;
  const { items: attempts, status: listStatus, retry } = useAttempts();
  const bestScores = computeBestScores(attempts);
  const attemptedIds = new Set(attempts.map(({ tutorialId }) => tutorialId));
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);

  function openTutorial({ id }: Tutorial): void {
    navigation.navigate('TutorialRunner', { tutorialId: id });
  }

  function getStatus({ id }: Tutorial): TutorialStatus {
    if (listStatus === 'failed') return 'unknown';
    if (bestScores.has(id)) return 'completed';
    return attemptedIds.has(id) ? 'unfinished' : 'notStarted';
  }

  function renderCard(tutorial: Tutorial): ReactElement {
    return (
      <TutorialCard
        tutorial={tutorial}
        status={getStatus(tutorial)}
        bestScore={bestScores.get(tutorial.id)}
        onOpen={openTutorial}
      />
    );
  }

  function renderGroup(group: TutorialGroup): ReactElement {
    const tutorials = TUTORIALS.filter((tutorial) => tutorial.group === group);
    const completedCount = tutorials.filter(({ id }) => bestScores.has(id)).length;
    return (
      <Fragment key={group}>
        <GroupHeading
          title={TUTORIAL_GROUP_TITLES[group]}
          detail={listStatus === 'ready' ? `${completedCount} of ${tutorials.length} completed` : undefined}
          style={styles.heading}
        />
        {splitIntoRows(tutorials, columnCount).map((row, rowIndex) => (
          <CardRow key={rowIndex} items={row} renderCard={renderCard} />
        ))}
      </Fragment>
    );
  }

  return (
    <Screen header={<TabHeader title="Tutorials" />}>
      <ScrollView ref={scrollViewRef} contentContainerStyle={[contentStyle, styles.content]}>
        <TabTitle title="Tutorials" subtitle="Meet the targets on a simulated patient." />
        <ListPlaceholder status={listStatus} failureMessage="Could not load your scores." onRetry={retry}>
          <UpNextCard bestScores={bestScores} latestTutorialId={attempts[0]?.tutorialId} onOpen={openTutorial} />
        </ListPlaceholder>
        {listStatus !== 'loading' && groups.map(renderGroup)}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md },
  heading: { marginTop: space.xs },
});
