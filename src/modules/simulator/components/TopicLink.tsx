import type { ReactElement } from 'react';

import { getTopic } from '@/content/topics';
import { Button } from '@/shared/ui/Button';

import { useOpenTopic } from './use-open-topic';

export function TopicLink({ topicId }: { topicId: string }): ReactElement {
  const openTopic = useOpenTopic();

  return (
    <Button
      role="link"
      variant="secondary"
      size="compact"
      icon="book-open-variant"
      label={`Read: ${getTopic(topicId).title}`}
      onPress={() => openTopic(topicId)}
    />
  );
}
