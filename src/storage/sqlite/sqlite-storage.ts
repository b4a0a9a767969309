import type { Snapshot } from '../../lib/model';
import { createSerialQueue } from '../../utils/queue';
import { createQueuedReader, type Storage, TABLE_NAMES, type Transaction } from '../storage';
import type { SqlConnection } from './connection';
import { migrateDatabase } from './migrations';
import { createCachingExecutor } from './statement-cache';
import { buildDeleteSql, buildGetSql, buildListSql, buildUpsertSql } from './statements';

const CONNECTION_PRAGMAS = `
  PRAGMA foreign_keys = ON;
  -- Overwrites deleted content with zeros, so that erased text does not stay in the file.
  PRAGMA secure_delete = ON;
  -- 32 MiB, so that an import does not spill pages to disk before it commits.
  PRAGMA cache_size = -32768;
  PRAGMA temp_store = MEMORY;`;

function createTransaction(connection: SqlConnection): Transaction {
  const executeSql = createCachingExecutor(connection);

  /** The result has only the tables that `sql` selects. */
  async function selectTables(sql: string, params: string[]): Promise<Snapshot> {
    const row = await connection.getFirstAsync<Record<string, string>>(sql, params);
    if (row === null) throw new Error(`Query returned no row: ${sql}`);
    const tables = Object.entries(row).map(([table, json]) => [table, JSON.parse(json)]);
    return Object.fromEntries(tables);
  }

  return {
    async getRow(table, key) {
      const tables = await selectTables(buildGetSql(table), [key]);
      return tables[table][0] ?? null;
    },
    async listRows(table) {
      const tables = await selectTables(buildListSql([table]), []);
      return tables[table];
    },
    readSnapshot: () => selectTables(buildListSql(TABLE_NAMES), []),
    saveRows: (table, rows) => executeSql(buildUpsertSql(table), JSON.stringify(rows)),
    deleteRows: (table, keys) => executeSql(buildDeleteSql(table), JSON.stringify(keys)),
  };
}

/** Migrates the database and takes ownership of `connection`, which is closed if opening fails. */
export async function openSqliteStorage(connection: SqlConnection): Promise<Storage> {
  try {
    await migrateDatabase(connection);
    await connection.execAsync(CONNECTION_PRAGMAS);
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }

  const transaction = createTransaction(connection);
  // withTransactionAsync does not isolate overlapping calls on one connection, so all access queues.
  const enqueue = createSerialQueue();

  return {
    ...createQueuedReader(transaction, enqueue),
    runTransaction: <Result>(work: (transaction: Transaction) => Promise<Result>) =>
      enqueue(async () => {
        let result: Result | undefined;
        await connection.withTransactionAsync(async () => {
          result = await work(transaction);
        });
        return result as Result;
      }),
  };
}
