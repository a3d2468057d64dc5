import { act, renderHook, waitFor } from '@testing-library/react-native';

import { createFakeStore } from '@test/fake-store';
import { createAttempt } from '@test/record-factories';
import { StoreProvider, useAttempts, usePrefs, useStorage, useUpdatePrefs } from '.';

async function renderStorageHook(useHook, store) {
  const { result } = renderHook(useHook, {
    wrapper: ({ children }) => <StoreProvider store={store}>{children}</StoreProvider>,
  });
  await waitFor(() => expect(result.current).not.toBeNull());
  return result;
}

it('never renders children with the defaults while the stored preferences load', async () => {
  const recordUnit = jest.fn();

  await renderStorageHook(
    () => recordUnit(usePrefs().co2Unit),
    createFakeStore({ prefs: { co2Unit: 'kPa' }, delayMs: 10 }),
  );

  expect(recordUnit.mock.calls).toEqual([['kPa']]);
});

it('applies a preference before its write has finished', async () => {
  const store = { ...createFakeStore(), setPrefs: () => new Promise(() => {}) };
  const result = await renderStorageHook(() => ({ prefs: usePrefs(), updatePrefs: useUpdatePrefs() }), store);

  act(() => void result.current.updatePrefs({ sweepSpeed: 'slow' }));

  expect(result.current.prefs.sweepSpeed).toBe('slow');
});

it('shows a write in every mounted list', async () => {
  const result = await renderStorageHook(
    () => ({ store: useStorage(), lists: [useAttempts(), useAttempts()] }),
    createFakeStore(),
  );

  await act(() => result.current.store.saveAttempt(createAttempt()));

  expect(result.current.lists.map((list) => list.items)).toEqual([[createAttempt()], [createAttempt()]]);
});
