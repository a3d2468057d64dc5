import { TOPIC_GROUP_TITLES, TOPICS, type LearnTopic } from '@/content/topics';
import { splitIntoRows } from '@/shared/ui/split-into-rows';

import { searchTopics } from './search-topics';

export type TopicListItem = { key: string } & (
  { type: 'heading'; title: string; topicCount: number } | { type: 'row'; topics: LearnTopic[] }
);

/** Every topic by group for a blank `query`, and otherwise the search results. */
export function buildTopicList(query: string, columnCount: number): TopicListItem[] {
  if (query.trim() === '') {
    return Object.entries(TOPIC_GROUP_TITLES).flatMap(([group, title]) =>
      buildGroupItems(
        title,
        TOPICS.filter((topic) => topic.group === group),
        columnCount,
      ),
    );
  }

  const { bestMatches, mentions } = searchTopics(query);
  return [
    ...buildGroupItems('Best matches', bestMatches, columnCount),
    ...buildGroupItems('Mentioned in', mentions, columnCount),
  ];
}

function buildGroupItems(title: string, topics: readonly LearnTopic[], columnCount: number): TopicListItem[] {
  if (topics.length === 0) return [];
  return [
    { key: title, type: 'heading', title, topicCount: topics.length },
    ...splitIntoRows(topics, columnCount).map((row): TopicListItem => ({
      key: row.map(({ id }) => id).join(),
      type: 'row',
      topics: row,
    })),
  ];
}
