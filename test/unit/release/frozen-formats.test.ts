import { readFileSync } from 'node:fs';

import { openSqliteStorage } from '../../../src/storage/sqlite/sqlite-storage';
import { openSqlJsConnection } from '../../support/sqlite-connection';
import { createEmptyServices, importBackupText } from '../../support/test-services';

// Release 1.0.0 wrote both files from the same data. Never regenerate or edit them.
const BACKUP_TEXT = readFileSync('test/fixtures/backup-v1.json', 'utf8');
const DATABASE_FILE = readFileSync('test/fixtures/database-v1.sqlite');

const { app, schemaVersion, exportedAt, company, ...lists } = JSON.parse(BACKUP_TEXT);
const EXPECTED_ROWS = { companies: [company], ...lists };

test('a version 1 database opens whole', async () => {
  const database = await openSqliteStorage(await openSqlJsConnection(DATABASE_FILE));
  const { storage } = await createEmptyServices(database);
  expect(storage.getSnapshot()).toMatchObject(EXPECTED_ROWS);
});

test('a version 1 backup imports whole', async () => {
  const services = await createEmptyServices();
  // An import refreshes each pair's reasons, which are stored without the hours.
  const duplicatePairs = lists.duplicatePairs.map((pair) => ({
    ...pair,
    reasons: pair.reasons.map((reason) => reason.replace(/(?<=within 20%):.*/, '')),
  }));

  await importBackupText(services, BACKUP_TEXT);

  expect(services.storage.getSnapshot()).toMatchObject({ ...EXPECTED_ROWS, duplicatePairs });
});
