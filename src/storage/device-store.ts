import AsyncStorage from '@react-native-async-storage/async-storage';
import { openDatabaseAsync } from 'expo-sqlite';

import { createPrefsStore } from './prefs-store';
import { createRecordStore } from './record-store';
import type { Store } from './store';

export const DATABASE_NAME = 'bellows.db';

export function createDeviceStore(): Store {
  return { ...createRecordStore(() => openDatabaseAsync(DATABASE_NAME)), ...createPrefsStore(AsyncStorage) };
}
