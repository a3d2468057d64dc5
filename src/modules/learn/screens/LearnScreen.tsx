import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { LearnTopic } from '@/content/topics';
import { formatCount } from '@/shared/format';
import { useRootNavigation } from '@/shared/routes';
import { SCREEN_PADDING, space } from '@/shared/theme';
import { EmptyState } from '@/shared/ui/EmptyState';
import { GroupHeading } from '@/shared/ui/GroupHeading';
import { ListCell } from '@/shared/ui/ListCell';
import { PageTitle } from '@/shared/ui/PageTitle';
import { Screen } from '@/shared/ui/Screen';
import { TabHeader } from '@/shared/ui/TabHeader';
import { useAnnouncement } from '@/shared/ui/use-announcement';

import { LinkedTopicCard } from '../components/LinkedTopicCard';
import { SearchField } from '../components/SearchField';
import { TopicCard } from '../components/TopicCard';
import { useLinkedTopic } from '../topic-link';
import { buildTopicList, type TopicListItem } from '../topic-list';

export function LearnScreen(): ReactElement {
  const linkedTopic = useLinkedTopic();

  return (
    <Screen header={<TabHeader />}>
      {/* The key resets the query and the scroll position, so that a newly linked topic's steps are in view. */}
      <TopicList key={linkedTopic?.id} linkedTopic={linkedTopic} />
    </Screen>
  );
}

function TopicList({ linkedTopic }: { linkedTopic: LearnTopic | null }): ReactElement {
  const navigation = useRootNavigation();
  const [query, setQuery] = useState('');
  const items = buildTopicList(query);
  const listRef = useRef<FlashListRef<TopicListItem>>(null);
  const isSearching = query.trim() !== '';
  const topicCount = items.filter((item) => item.type === 'topic').length;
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
          <TopicCard topic={item.topic} onPress={() => openTopic(item.topic.id)} style={styles.card} />
        )
      }
      ListHeaderComponent={
        <View style={styles.header}>
          <PageTitle title="Learn" subtitle="Read for two minutes, then try it." />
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
      contentContainerStyle={styles.listContent}
    />
  );
}

const styles = StyleSheet.create({
  listContent: { paddingHorizontal: SCREEN_PADDING, paddingBottom: space.xl },
  header: { gap: space.md, paddingTop: space.lg },
  heading: { paddingTop: space.xl },
  card: { marginTop: space.sm },
});
