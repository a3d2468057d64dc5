import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TUTORIALS } from '@/content/tutorials';
import { useRootNavigation } from '@/shared/routes';
import { space, toneColors } from '@/shared/theme';
import { Card } from '@/shared/ui/Card';
import { ConfirmDialog } from '@/shared/ui/ConfirmDialog';
import { EmptyState } from '@/shared/ui/EmptyState';
import { GroupHeading } from '@/shared/ui/GroupHeading';
import { InlineAction } from '@/shared/ui/InlineAction';
import { ListCell } from '@/shared/ui/ListCell';
import { ListPlaceholder } from '@/shared/ui/ListPlaceholder';
import { Screen, useScrollContentStyle } from '@/shared/ui/Screen';
import { Snackbar } from '@/shared/ui/Snackbar';
import { TabHeader, TabTitle } from '@/shared/ui/TabHeader';
import { useIsFirstFrame } from '@/shared/ui/use-is-first-frame';
import { describeDeleteError, useAttempts, useStorage, useUndoableDelete, type Attempt } from '@/storage';

import { AttemptRow } from '../components/AttemptRow';
import { AttemptSheet } from '../components/AttemptSheet';
import { ProgressOverview } from '../components/ProgressOverview';
import { useCurrentDate } from '../use-current-date';

const [FIRST_TUTORIAL] = TUTORIALS;

export function ProgressScreen(): ReactElement {
  const navigation = useRootNavigation();
  const contentStyle = useScrollContentStyle();
  const store = useStorage();
  const now = useCurrentDate();
  const { items: attempts, status, retry } = useAttempts();
  const isFirstFrame = useIsFirstFrame();
  const [selectedAttempt, setSelectedAttempt] = useState<Attempt | null>(null);
  const [isClearDialogOpen, setIsClearDialogOpen] = useState(false);
  const [clearError, setClearError] = useState<string | null>(null);
  const { deleteWithUndo, feedback } = useUndoableDelete({
    deleteItem: store.deleteAttempt,
    restoreItem: store.saveAttempt,
    describeDeletion: (count) => (count === 1 ? 'Attempt deleted' : `${count} attempts deleted`),
  });

  const listRef = useRef<FlashListRef<Attempt>>(null);
  useScrollToTop(listRef);

  function startTutorial(tutorialId: string): void {
    setSelectedAttempt(null);
    navigation.navigate('TutorialRunner', { tutorialId });
  }

  function deleteAttempt(attempt: Attempt): void {
    setSelectedAttempt(null);
    setClearError(null);
    deleteWithUndo(attempt);
  }

  function clearAttempts(): void {
    setIsClearDialogOpen(false);
    setClearError(null);
    feedback?.onDismiss();
    store.clearAttempts().catch((error: unknown) => setClearError(describeDeleteError(error)));
  }

  const title = <TabTitle title="Progress" subtitle="Your scores, kept on this device." style={styles.title} />;
  const header = (
    <>
      {title}
      {attempts.length > 0 && (
        <>
          <ProgressOverview attempts={attempts} />
          <GroupHeading
            title="History"
            action={
              <InlineAction
                label="Clear all"
                color={toneColors.error.text}
                onPress={() => setIsClearDialogOpen(true)}
              />
            }
            style={styles.historyHeading}
          />
        </>
      )}
    </>
  );

  const placeholder = (
    <ListPlaceholder status={status} failureMessage="Could not load your progress." onRetry={retry}>
      <Card>
        <EmptyState
          icon="chart-line"
          title="No attempts yet"
          message="Each tutorial you try is listed here, with your score for every step."
          action={
            FIRST_TUTORIAL && { label: 'Start the first tutorial', onPress: () => startTutorial(FIRST_TUTORIAL.id) }
          }
        />
      </Card>
    </ListPlaceholder>
  );

  return (
    <Screen header={<TabHeader title="Progress" />}>
      {/* FlashList mutates its layout during render, so an interruptible render may mount it but not change its data. */}
      {isFirstFrame ? (
        <View style={contentStyle}>{title}</View>
      ) : (
        <FlashList
          ref={listRef}
          data={attempts}
          keyExtractor={(attempt) => attempt.id}
          renderItem={({ item, index }) => (
            <AttemptRow
              attempt={item}
              now={now}
              isFirst={index === 0}
              isLast={index === attempts.length - 1}
              onOpen={setSelectedAttempt}
              onDelete={deleteAttempt}
            />
          )}
          ListHeaderComponent={header}
          CellRendererComponent={ListCell}
          ListEmptyComponent={placeholder}
          // Anchoring the visible rows would scroll a new first row, or the summary above it, out of view.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={[contentStyle, styles.listContent]}
        />
      )}
      {feedback && <Snackbar {...feedback} />}
      {clearError !== null && <Snackbar message={clearError} onDismiss={() => setClearError(null)} />}
      <AttemptSheet
        attempt={selectedAttempt}
        now={now}
        onClose={() => setSelectedAttempt(null)}
        onDelete={deleteAttempt}
        onStartTutorial={startTutorial}
      />
      <ConfirmDialog
        isOpen={isClearDialogOpen}
        title="Clear all progress?"
        message="This deletes every attempt and best score, and cannot be undone. Your presets are kept."
        confirmLabel="Clear all"
        isDestructive
        onConfirm={clearAttempts}
        onCancel={() => setIsClearDialogOpen(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The bottom padding lets the last row scroll clear of a Snackbar.
  listContent: { paddingBottom: 72 },
  title: { marginBottom: space.md },
  historyHeading: { marginTop: space.xs },
});
