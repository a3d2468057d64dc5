import { TOPIC_GROUP_TITLES, TOPICS, type LearnTopic } from '@/content/topics';

import { searchTopics } from './search-topics';

export type TopicListItem = { key: string } & (
  { type: 'heading'; title: string; topicCount: number } | { type: 'topic'; topic: LearnTopic }
);

/** Every topic by group for a blank `query`, and otherwise the search results. */
export function buildTopicList(query: string): TopicListItem[] {
  if (query.trim() === '') {
    return Object.entries(TOPIC_GROUP_TITLES).flatMap(([group, title]) =>
      buildGroupItems(
        title,
        TOPICS.filter((topic) => topic.group === group),
      ),
    );
  }

  const { bestMatches, mentions } = searchTopics(query);
  return [...buildGroupItems('Best matches', bestMatches), ...buildGroupItems('Mentioned in', mentions)];
}

function buildGroupItems(title: string, topics: readonly LearnTopic[]): TopicListItem[] {
  if (topics.length === 0) return [];
  return [
    { key: title, type: 'heading', title, topicCount: topics.length },
    ...topics.map((topic): TopicListItem => ({ key: topic.id, type: 'topic', topic })),
  ];
}
