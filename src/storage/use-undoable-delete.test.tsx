import { act, renderHook } from '@testing-library/react-native';

import { createFakeStore } from '@test/fake-store';
import { createAttempt } from '@test/record-factories';

import { useUndoableDelete } from './use-undoable-delete';

const NEWER_ATTEMPT = createAttempt({ id: 'newer', startedAt: '2027-01-02T09:00:00.000Z' });
const OLDER_ATTEMPT = createAttempt({ id: 'older', startedAt: '2027-01-01T09:00:00.000Z' });

let store;
let result;

beforeEach(() => {
  store = createFakeStore({ attempts: [NEWER_ATTEMPT, OLDER_ATTEMPT] });
  ({ result } = renderHook(() =>
    useUndoableDelete({
      deleteItem: store.deleteAttempt,
      restoreItem: store.saveAttempt,
      describeDeletion: (count) => `${count} deleted`,
    }),
  ));
});

const deleteAttempts = (...attempts) => act(async () => attempts.forEach(result.current.deleteWithUndo));
const pressFeedbackAction = () => act(async () => result.current.feedback.action.onPress());

it('restores every item deleted since the feedback appeared, in the original order', async () => {
  await deleteAttempts(NEWER_ATTEMPT, OLDER_ATTEMPT);
  expect(result.current.feedback.message).toBe('2 deleted');

  await pressFeedbackAction();

  expect(await store.listAttempts()).toEqual([NEWER_ATTEMPT, OLDER_ATTEMPT]);
  expect(result.current.feedback).toBeNull();
});

it('counts a repeated delete of one item once', async () => {
  await deleteAttempts(NEWER_ATTEMPT, NEWER_ATTEMPT);

  expect(result.current.feedback.message).toBe('1 deleted');
});

it('does not restore an item whose feedback has been dismissed', async () => {
  await deleteAttempts(NEWER_ATTEMPT);
  act(result.current.feedback.onDismiss);
  await deleteAttempts(OLDER_ATTEMPT);

  await pressFeedbackAction();

  expect(await store.listAttempts()).toEqual([OLDER_ATTEMPT]);
});

it('offers to retry a failed delete', async () => {
  store.failNext('writeFailed');
  await deleteAttempts(NEWER_ATTEMPT);
  expect(result.current.feedback.message).toBe('Could not delete — please try again');

  await pressFeedbackAction();

  expect(await store.listAttempts()).toEqual([OLDER_ATTEMPT]);
});

it('offers to retry a failed undo', async () => {
  await deleteAttempts(NEWER_ATTEMPT);
  store.failNext('storageFull');
  await pressFeedbackAction();
  expect(result.current.feedback.message).toBe('Could not save — storage full');

  await pressFeedbackAction();

  expect(await store.listAttempts()).toEqual([NEWER_ATTEMPT, OLDER_ATTEMPT]);
});
