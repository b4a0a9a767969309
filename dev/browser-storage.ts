import { openDatabaseAsync } from 'expo-sqlite';

import { DATABASE_NAME } from '../src/config';
import { readBackupFile, restoreBackup } from '../src/services/backup';
import { createServices } from '../src/services/startup';
import { openSqliteStorage } from '../src/storage/sqlite/sqlite-storage';
import type { Storage } from '../src/storage/storage';
import { browserDevice } from './browser-device';
import { acquireTabLock } from './tab-lock';

const SAMPLE_DATABASE_NAME = 'hourmend-sample.db';

async function importSampleIfEmpty(storage: Storage): Promise<void> {
  if ((await storage.listRows('companies')).length > 0) return;
  const { default: sample } = await import('./sample/wholesaler.json');
  const services = await createServices(storage, browserDevice);
  await restoreBackup(services, await readBackupFile(services, new Blob([JSON.stringify(sample)])));
}

/** With `?sample` in the address, opens the sample company in a database of its own. */
export async function openBrowserStorage(): Promise<Storage> {
  await acquireTabLock();
  const isSample = new URLSearchParams(location.search).has('sample');
  const database = await openDatabaseAsync(isSample ? SAMPLE_DATABASE_NAME : DATABASE_NAME);
  const storage = await openSqliteStorage(database);
  if (isSample) await importSampleIfEmpty(storage);
  return storage;
}
