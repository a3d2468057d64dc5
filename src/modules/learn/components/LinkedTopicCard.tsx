import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LearnTopic } from '@/content/topics';
import { useRootNavigation } from '@/shared/routes';
import { colors, space } from '@/shared/theme';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { IconButton } from '@/shared/ui/IconButton';
import { Typography } from '@/shared/ui/Typography';

import { clearLinkedTopic } from '../topic-link';
import { TrySteps } from './TrySteps';

/** Keeps a topic's steps one tab away, because opening the simulator closes the article. */
export function LinkedTopicCard({ topic }: { topic: LearnTopic }): ReactElement {
  const navigation = useRootNavigation();

  return (
    <Card variant="highlighted" style={styles.card}>
      <View style={styles.header}>
        <View style={styles.title}>
          <Typography variant="overline" color={colors.accent}>
            In the simulator now
          </Typography>
          <Typography role="heading" variant="heading">
            {topic.title}
          </Typography>
        </View>
        <IconButton icon="close" label="Hide these steps" variant="plain" onPress={clearLinkedTopic} />
      </View>
      <TrySteps topic={topic} />
      <Button
        label="Back to the article"
        variant="secondary"
        size="compact"
        onPress={() => navigation.navigate('Article', { topicId: topic.id })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  header: { flexDirection: 'row', marginRight: -space.sm },
  title: { flex: 1 },
});
