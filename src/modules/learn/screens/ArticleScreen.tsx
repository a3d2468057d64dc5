import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTopic, TOPIC_GROUP_TITLES } from '@/content/topics';
import { useSession } from '@/modules/simulator';
import type { RootScreenProps } from '@/shared/routes';
import { colors, space } from '@/shared/theme';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { PageTitle } from '@/shared/ui/PageTitle';
import { Screen } from '@/shared/ui/Screen';
import { StackHeader } from '@/shared/ui/StackHeader';
import { Typography } from '@/shared/ui/Typography';
import { useIsFirstFrame } from '@/shared/ui/use-is-first-frame';
import { useIsWindowShort } from '@/shared/ui/use-window-size-class';

import { ArticleSection } from '../components/ArticleSection';
import { DiagramFigure } from '../components/DiagramFigure';
import { TitledSection } from '../components/TitledSection';
import { TopicCard } from '../components/TopicCard';
import { TrySteps } from '../components/TrySteps';
import { preventNumberBreaks } from '../prevent-number-breaks';
import { loadTopicLink } from '../topic-link';
import { findAbbreviations } from '../topic-text';

export function ArticleScreen({ navigation, route }: RootScreenProps<'Article'>): ReactElement {
  const { topicId, isFromTutorial } = route.params;
  const topic = getTopic(topicId);
  const session = useSession();
  // In a short window a footer would take a quarter of the reading height.
  const isActionInHeader = useIsWindowShort();
  const isFirstFrame = useIsFirstFrame();

  function openSimulator(): void {
    loadTopicLink(session, topic);
    navigation.popTo('Home', { screen: 'Simulator' });
  }

  const action = !isFromTutorial && (
    <Button
      label="Open in simulator"
      icon="play"
      size={isActionInHeader ? 'compact' : 'regular'}
      onPress={openSimulator}
    />
  );

  return (
    <Screen
      isScrollable
      header={<StackHeader title={TOPIC_GROUP_TITLES[topic.group]} action={isActionInHeader && action} />}
      footer={!isActionInHeader && action}
    >
      <PageTitle title={topic.title} subtitle={topic.summary} />
      <Typography>{preventNumberBreaks(topic.body)}</Typography>
      <DiagramFigure diagram={topic.diagram} />
      {!isFirstFrame && <ArticleDetails navigation={navigation} route={route} />}
    </Screen>
  );
}

/** Everything after the lead and its diagram, which fill a phone's screen. */
function ArticleDetails({ navigation, route }: RootScreenProps<'Article'>): ReactElement {
  const { topicId, isFromTutorial } = route.params;
  const topic = getTopic(topicId);

  function openRelatedTopic(relatedId: string): void {
    // A second tap that is queued while the next article renders would push it twice.
    if (navigation.isFocused()) navigation.push('Article', { topicId: relatedId, isFromTutorial });
  }

  return (
    <>
      {topic.sections.map((section) => (
        <ArticleSection key={section.heading} section={section} />
      ))}

      <TitledSection title="Try this">
        <Card variant="highlighted" style={styles.tryCard}>
          <TrySteps topic={topic} />
          <Typography variant="detail" color={colors.textSecondary}>
            {isFromTutorial
              ? 'To try it, open this topic from the Learn tab after your tutorial.'
              : '“Open in simulator” sets this up, and keeps these steps at the top of the Learn tab.'}
          </Typography>
        </Card>
      </TitledSection>

      <TitledSection title="Simpler than real life">
        <Typography>{preventNumberBreaks(topic.modelNote)}</Typography>
      </TitledSection>

      <TitledSection title="Abbreviations">
        <View>
          {findAbbreviations(topic).map(({ term, text }) => (
            <Typography key={term} variant="detail" color={colors.textSecondary}>
              <Typography variant="detailStrong">{term}</Typography> {text}
            </Typography>
          ))}
        </View>
      </TitledSection>

      <TitledSection title="Read next">
        {topic.relatedTopicIds.map((relatedId) => (
          <TopicCard key={relatedId} topic={getTopic(relatedId)} onPress={() => openRelatedTopic(relatedId)} />
        ))}
      </TitledSection>
    </>
  );
}

const styles = StyleSheet.create({
  tryCard: { gap: space.md },
});
