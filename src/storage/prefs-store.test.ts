import { createKeyValueStorage } from '@test/key-value-storage';
import { DEFAULT_PREFS } from './prefs';
import { createPrefsStore } from './prefs-store';
import { describeWriteError } from './write-errors';

it.each(['"torr"', '{', '', 'null'])('defaults only co2Unit when it is stored as %p', async (storedValue) => {
  const entries = { 'bellows.prefs.v1.co2Unit': storedValue, 'bellows.prefs.v1.sweepSpeed': '"fast"' };

  const prefs = await createPrefsStore(createKeyValueStorage(entries)).getPrefs();

  expect(prefs).toEqual({ ...DEFAULT_PREFS, sweepSpeed: 'fast' });
});

it('writes only the key of the changed preference', async () => {
  const entries = {};

  await createPrefsStore(createKeyValueStorage(entries)).setPrefs({ keepAwake: false });

  expect(entries).toEqual({ 'bellows.prefs.v1.keepAwake': 'false' });
});

it.each([
  ['database or disk is full (code 13 SQLITE_FULL)', 'Could not save — storage full'],
  ['Failed to write manifest file.Error Domain=NSCocoaErrorDomain Code=640 "…"', 'Could not save — storage full'],
  ['Failed to write value.Error Domain=NSPOSIXErrorDomain Code=28 "…"', 'Could not save — storage full'],
  ['Failed to write manifest file.Error Domain=NSCocoaErrorDomain Code=513 "…"', 'Could not save — please try again'],
  ['Database Error', 'Could not save — please try again'],
])('describes the native error %p as %p', async (nativeMessage, expectedMessage) => {
  const store = createPrefsStore({
    ...createKeyValueStorage(),
    multiSet: () => Promise.reject([new Error(nativeMessage)]),
  });

  expect(await store.setPrefs({ co2Unit: 'kPa' }).catch(describeWriteError)).toBe(expectedMessage);
});
