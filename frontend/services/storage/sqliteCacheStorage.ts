import { SQLiteStorage } from 'expo-sqlite/kv-store';

import type { KeyValueStorage } from './keyValueStorage';

export function createSqliteCacheStorage(): KeyValueStorage {
  return new SQLiteStorage('offline-cache.db');
}
