import { openDatabaseAsync } from 'expo-sqlite';

import { DATABASE_NAME } from '../src/config';
import { openSqliteStorage } from '../src/storage/sqlite/sqlite-storage';
import type { Storage } from '../src/storage/storage';
import { acquireTabLock } from './tab-lock';

const SAMPLE_DATABASE_NAME = 'hourmend-sample.db';

/** The sample company has a database of its own, selected by `?sample` in the address. */
export const isSampleRequested = new URLSearchParams(location.search).has('sample');

let pendingStorage: Promise<Storage> | null = null;

async function openStorage(): Promise<Storage> {
  await acquireTabLock();
  return openSqliteStorage(
    await openDatabaseAsync(isSampleRequested ? SAMPLE_DATABASE_NAME : DATABASE_NAME),
  );
}

/** Opens the database on the first call, and again on the first call after a failure. */
export function getBrowserStorage(): Promise<Storage> {
  if (pendingStorage === null) {
    pendingStorage = openStorage();
    pendingStorage.catch(() => (pendingStorage = null));
  }
  return pendingStorage;
}
