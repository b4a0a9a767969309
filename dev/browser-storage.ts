import { openDatabaseAsync } from 'expo-sqlite';

import { DATABASE_NAME } from '../src/config';
import { openSqliteStorage } from '../src/storage/sqlite/sqlite-storage';
import { memoizeUntilRejected } from '../src/utils/memoize';
import { acquireTabLock } from './tab-lock';

const SAMPLE_DATABASE_NAME = 'hourmend-sample.db';

/** The sample company has a database of its own, selected by `?sample` in the address. */
export const isSampleRequested = new URLSearchParams(location.search).has('sample');

export const getBrowserStorage = memoizeUntilRejected(async () => {
  await acquireTabLock();
  const databaseName = isSampleRequested ? SAMPLE_DATABASE_NAME : DATABASE_NAME;
  return openSqliteStorage(await openDatabaseAsync(databaseName));
});
