import sample from '../../../dev/sample/wholesaler.json';
import { eraseAllData } from '../../../src/services/company';
import { openSqliteStorage } from '../../../src/storage/sqlite/sqlite-storage';
import { openSqlJsConnection } from '../../support/sqlite-connection';
import { createRestoredServices } from '../../support/test-services';

let connection;
let services;

beforeEach(async () => {
  connection = await openSqlJsConnection();
  services = await createRestoredServices(sample, await openSqliteStorage(connection));
});

describe('a database from a newer version', () => {
  beforeEach(() => connection.execAsync('PRAGMA user_version = 999'));

  test('is refused', async () => {
    await expect(openSqliteStorage(connection)).rejects.toThrow(
      'saved by a newer version of Hourmend',
    );
  });

  test('is not modified', async () => {
    const fileBefore = connection.exportFile();
    await Promise.allSettled([openSqliteStorage(connection)]);
    expect(connection.exportFile().equals(fileBefore)).toBe(true);
  });

  test('has its connection closed, so that a retry opens a new one', async () => {
    await Promise.allSettled([openSqliteStorage(connection)]);
    expect(connection.closeAsync).toHaveBeenCalledTimes(1);
  });
});

test('a corrupt database is refused again on retry, not reset', async () => {
  const corruptFile = connection.exportFile().fill(1, 0, 64);
  const corruptConnection = await openSqlJsConnection(corruptFile);
  await Promise.allSettled([openSqliteStorage(corruptConnection)]);
  await expect(openSqliteStorage(corruptConnection)).rejects.toThrow('not a database');
});

test.each(['Alder Lane', 'Invoice re-entry', 'closing checklist'])(
  '"%s" is not in the file after an erase',
  async (text) => {
    await eraseAllData(services);
    expect(connection.exportFile().includes(text)).toBe(false);
  },
);

test('an erase leaves no free pages', async () => {
  await eraseAllData(services);
  expect(await connection.getFirstAsync('PRAGMA freelist_count', [])).toEqual({
    freelist_count: 0,
  });
});
