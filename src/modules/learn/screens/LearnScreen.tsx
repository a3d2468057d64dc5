import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { LearnTopic } from '@/content/topics';
import { formatCount } from '@/shared/format';
import { useRootNavigation } from '@/shared/routes';
import { space } from '@/shared/theme';
import { CardRow, useCardColumnCount } from '@/shared/ui/CardRow';
import { EmptyState } from '@/shared/ui/EmptyState';
import { GroupHeading } from '@/shared/ui/GroupHeading';
import { ListCell } from '@/shared/ui/ListCell';
import { Screen, useScrollContentStyle } from '@/shared/ui/Screen';
import { TabHeader, TabTitle } from '@/shared/ui/TabHeader';
import { useAnnouncement } from '@/shared/ui/use-announcement';
import { useIsFirstFrame } from '@/shared/ui/use-is-first-frame';

import { LinkedTopicCard } from '../components/LinkedTopicCard';
import { SearchField } from '../components/SearchField';
import { TopicCard } from '../components/TopicCard';
import { useLinkedTopic } from '../topic-link';
import { buildTopicList, type TopicListItem } from '../topic-list';

export function LearnScreen(): ReactElement {
  const linkedTopic = useLinkedTopic();
  const isFirstFrame = useIsFirstFrame();

  return (
    <Screen header={<TabHeader title="Learn" />}>
      {/* The key resets the query and the scroll position, so that a newly linked topic's steps are in view. */}
      {!isFirstFrame && <TopicList key={linkedTopic?.id} linkedTopic={linkedTopic} />}
    </Screen>
  );
}

function TopicList({ linkedTopic }: { linkedTopic: LearnTopic | null }): ReactElement {
  const navigation = useRootNavigation();
  const [query, setQuery] = useState('');
  const items = buildTopicList(query, useCardColumnCount());
  const contentStyle = useScrollContentStyle();
  const listRef = useRef<FlashListRef<TopicListItem>>(null);
  const isSearching = query.trim() !== '';
  const topicCount = items.flatMap((item) => (item.type === 'row' ? item.topics : [])).length;
  useScrollToTop(listRef);
  useAnnouncement(isSearching ? `${formatCount(topicCount, 'topic')} found` : null);

  function openTopic(topicId: string): void {
    Keyboard.dismiss();
    navigation.navigate('Article', { topicId });
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      CellRendererComponent={ListCell}
      renderItem={({ item }) =>
        item.type === 'heading' ? (
          <GroupHeading title={item.title} detail={formatCount(item.topicCount, 'topic')} style={styles.heading} />
        ) : (
          <CardRow
            items={item.topics}
            renderCard={(topic) => <TopicCard topic={topic} onPress={() => openTopic(topic.id)} style={styles.card} />}
            style={styles.row}
          />
        )
      }
      ListHeaderComponent={
        <View style={styles.header}>
          <TabTitle title="Learn" subtitle="Read for two minutes, then try it." />
          <SearchField label="Search topics" value={query} onChangeText={setQuery} />
          {linkedTopic && !isSearching && <LinkedTopicCard topic={linkedTopic} />}
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon="text-search"
          title="No topics found"
          message={`Nothing matches “${query.trim()}”. Try one word, such as plateau, leak or PEEP.`}
          action={{ label: 'Show all topics', onPress: () => setQuery('') }}
        />
      }
      // Anchoring the visible rows would scroll the search field away as the results change.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md },
  heading: { paddingTop: space.xl },
  row: { marginTop: space.sm },
  card: { flexGrow: 1 },
});
