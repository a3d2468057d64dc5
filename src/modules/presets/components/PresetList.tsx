import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_PADDING, space } from '@/shared/theme';
import { EmptyState } from '@/shared/ui/EmptyState';
import { ListCell } from '@/shared/ui/ListCell';
import { ListPlaceholder } from '@/shared/ui/ListPlaceholder';
import { Snackbar } from '@/shared/ui/Snackbar';
import { useIsFirstFrame } from '@/shared/ui/use-is-first-frame';
import { usePresets, useStorage, useUndoableDelete } from '@/storage';

import { PresetRow, type PresetActions } from './PresetRow';

type PresetListProps = Omit<PresetActions, 'onDelete'> & {
  /** The preset to scroll to on mount. */
  initialPresetId: string | undefined;
};

export function PresetList({ initialPresetId, onLoad, onRename }: PresetListProps): ReactElement | null {
  const store = useStorage();
  const { items: presets, status, retry } = usePresets();
  const isFirstFrame = useIsFirstFrame();
  // Fixed at mount: FlashList would also scroll to an `initialScrollIndex` that arrives later.
  const [initialIndex] = useState(() => presets.findIndex((preset) => preset.id === initialPresetId));
  const { deleteWithUndo, feedback } = useUndoableDelete({
    deleteItem: store.deletePreset,
    restoreItem: store.savePreset,
    describeDeletion: (count) => (count === 1 ? 'Preset deleted' : `${count} presets deleted`),
  });

  if (isFirstFrame) return null;
  return (
    <>
      <FlashList
        data={presets}
        keyExtractor={(preset) => preset.id}
        renderItem={({ item }) => (
          <PresetRow preset={item} onLoad={onLoad} onRename={onRename} onDelete={deleteWithUndo} />
        )}
        initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
        CellRendererComponent={ListCell}
        ListEmptyComponent={
          <ListPlaceholder status={status} failureMessage="Could not load your presets." onRetry={retry}>
            <View style={styles.emptyState}>
              <EmptyState icon="bookmark-multiple-outline" message="No presets yet — save one from the simulator." />
            </View>
          </ListPlaceholder>
        }
        // Anchoring the visible rows would leave a restored first row above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
      {feedback && <Snackbar {...feedback} />}
    </>
  );
}

const styles = StyleSheet.create({
  // The bottom padding lets the last row scroll clear of the Snackbar.
  content: { paddingHorizontal: SCREEN_PADDING, paddingTop: space.lg, paddingBottom: 64 },
  emptyState: { paddingTop: space.xxl + space.xl },
});
