import { createFakeStore } from '@test/fake-store';
import { createAttempt, createPreset } from '@test/record-factories';
import { createCachedStore } from './cached-store';
import { DEFAULT_PREFS } from './prefs';
import { StorageFull } from './write-errors';

const flushPromises = () => new Promise(setImmediate);

let fakeStore;
let cached;

beforeEach(() => {
  fakeStore = createFakeStore({
    presets: [createPreset({ id: 'existing' })],
    attempts: [createAttempt({ id: 'existing' })],
    prefs: { co2Unit: 'kPa' },
  });
  cached = createCachedStore(fakeStore);
});

async function loadLists() {
  cached.presetCache.loadItems();
  cached.attemptCache.loadItems();
  await flushPromises();
}

describe('lists', () => {
  it.each([
    ['savePreset', [createPreset({ id: 'new' })]],
    ['renamePreset', ['existing', 'Renamed', '2027-02-01T00:00:00.000Z']],
    ['deletePreset', ['existing']],
    ['saveAttempt', [createAttempt({ id: 'existing', totalScore: 50 })]],
    ['deleteAttempt', ['existing']],
    ['clearAttempts', []],
  ])('match the backing store after %s', async (methodName, parameters) => {
    await loadLists();

    await cached.store[methodName](...parameters);

    expect(cached.presetCache.state.getState().items).toEqual(await fakeStore.listPresets());
    expect(cached.attemptCache.state.getState().items).toEqual(await fakeStore.listAttempts());
  });

  it('are read once across repeated loads and writes', async () => {
    const listAttempts = jest.spyOn(fakeStore, 'listAttempts');

    await Promise.all([loadLists(), loadLists()]);
    await cached.store.saveAttempt(createAttempt());
    await loadLists();

    expect(listAttempts).toHaveBeenCalledTimes(1);
  });

  it('are unchanged by a failed write', async () => {
    await loadLists();
    fakeStore.failNext('writeFailed');

    await expect(cached.store.deletePreset('existing')).rejects.toThrow();
    expect(cached.presetCache.state.getState().items).toHaveLength(1);
  });

  it('recover from a failed read on the next load', async () => {
    fakeStore.failNext('readFailed');
    await loadLists();
    expect(cached.presetCache.state.getState()).toEqual({ items: [], status: 'failed' });

    await loadLists();

    expect(cached.presetCache.state.getState()).toEqual({ items: [createPreset({ id: 'existing' })], status: 'ready' });
  });

  it('recover from a failed read on the next write', async () => {
    fakeStore.failNext('readFailed');
    await loadLists();

    await cached.store.savePreset(createPreset({ id: 'new' }));
    await flushPromises();

    expect(cached.presetCache.state.getState().items).toMatchObject([{ id: 'new' }, { id: 'existing' }]);
  });

  it('discard a read that started before a write and finished after it', async () => {
    let resolveStaleRead;
    jest.spyOn(fakeStore, 'listPresets').mockReturnValueOnce(new Promise((resolve) => (resolveStaleRead = resolve)));
    cached.presetCache.loadItems();

    await cached.store.deletePreset('existing');
    await flushPromises();
    resolveStaleRead([createPreset({ id: 'existing' })]);
    await flushPromises();

    expect(cached.presetCache.state.getState()).toEqual({ items: [], status: 'ready' });
  });
});

describe('preferences', () => {
  it('keep their stored values through a failed read and a later write', async () => {
    fakeStore.failNext('readFailed');
    await cached.loadPrefs();
    expect(cached.prefsState.getState()).toEqual({ prefs: DEFAULT_PREFS, isLoaded: true });

    await cached.store.setPrefs({ sweepSpeed: 'fast' });

    expect(await fakeStore.getPrefs()).toMatchObject({ co2Unit: 'kPa', sweepSpeed: 'fast' });
  });

  it('stay changed in memory when the write fails', async () => {
    await cached.loadPrefs();
    fakeStore.failNext('storageFull');

    await expect(cached.store.setPrefs({ disclaimerAcceptedVersion: '1.0.0' })).rejects.toBeInstanceOf(StorageFull);
    expect(cached.prefsState.getState().prefs.disclaimerAcceptedVersion).toBe('1.0.0');
  });
});
