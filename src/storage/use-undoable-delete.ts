import { useState } from 'react';

import { removeItem, type Identified } from './list-updates';
import { describeDeleteError, describeWriteError } from './write-errors';

type UndoableDeleteOptions<Item> = {
  deleteItem: (id: string) => Promise<void>;
  restoreItem: (item: Item) => Promise<void>;
  describeDeletion: (deletedCount: number) => string;
};

/** The props of a Snackbar. */
type DeleteFeedback = {
  message: string;
  action?: { label: string; onPress: () => void };
  onDismiss: () => void;
};

type UndoableDelete<Item> = {
  deleteWithUndo: (item: Item) => void;
  feedback: DeleteFeedback | null;
};

type Failure<Item> = { message: string } & (
  { operation: 'delete'; item: Item } | { operation: 'restore'; items: Item[] }
);

/** Undo restores every item deleted since the feedback appeared, because a double tap can also hit the next row. */
export function useUndoableDelete<Item extends Identified>({
  deleteItem,
  restoreItem,
  describeDeletion,
}: UndoableDeleteOptions<Item>): UndoableDelete<Item> {
  const [deletedItems, setDeletedItems] = useState<Item[]>([]);
  const [failure, setFailure] = useState<Failure<Item> | null>(null);

  function dismissFeedback(): void {
    setDeletedItems([]);
    setFailure(null);
  }

  function deleteWithUndo(item: Item): void {
    setFailure(null);
    deleteItem(item.id).then(
      () => setDeletedItems((items) => [...removeItem(items, item.id), item]),
      (error: unknown) => setFailure({ message: describeDeleteError(error), operation: 'delete', item }),
    );
  }

  function restoreItems(items: Item[]): void {
    dismissFeedback();
    Promise.all(items.map((item) => restoreItem(item))).catch((error: unknown) =>
      setFailure({ message: describeWriteError(error), operation: 'restore', items }),
    );
  }

  function buildFeedback(): DeleteFeedback | null {
    if (failure) {
      const onPress = (): void =>
        failure.operation === 'delete' ? deleteWithUndo(failure.item) : restoreItems(failure.items);
      return { message: failure.message, action: { label: 'Retry', onPress }, onDismiss: dismissFeedback };
    }
    if (deletedItems.length === 0) return null;
    const action = { label: 'Undo', onPress: () => restoreItems(deletedItems) };
    return { message: describeDeletion(deletedItems.length), action, onDismiss: dismissFeedback };
  }

  return { deleteWithUndo, feedback: buildFeedback() };
}
