import type { TableRows } from '../../lib/model';
import { createSerialQueue } from '../../utils/queue';
import type { Storage, TableName, Transaction } from '../storage';
import type { SqlConnection } from './connection';
import { migrateDatabase } from './migrations';
import { buildDeleteSql, buildGetSql, buildListSql, buildUpsertSql } from './statements';

const CONNECTION_PRAGMAS = `
  PRAGMA foreign_keys = ON;
  -- Overwrites deleted content with zeros, so that erased text does not stay in the file.
  PRAGMA secure_delete = ON;
  -- 32 MiB, so that an import does not spill pages to disk before it commits.
  PRAGMA cache_size = -32768;
  PRAGMA temp_store = MEMORY;`;

function createTransaction(connection: SqlConnection): Transaction {
  async function selectRows<Table extends TableName>(
    sql: string,
    params: string[],
  ): Promise<TableRows[Table][]> {
    const result = await connection.getFirstAsync<{ json: string }>(sql, params);
    if (result === null) throw new Error(`Aggregate query returned no row: ${sql}`);
    return JSON.parse(result.json);
  }

  return {
    async getRow(table, key) {
      const [row] = await selectRows<typeof table>(buildGetSql(table), [key]);
      return row ?? null;
    },
    listRows: (table) => selectRows<typeof table>(buildListSql(table), []),
    async saveRows(table, rows) {
      await connection.runAsync(buildUpsertSql(table), [JSON.stringify(rows)]);
    },
    async deleteRows(table, keys) {
      await connection.runAsync(buildDeleteSql(table), [JSON.stringify(keys)]);
    },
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
    getRow: (table, key) => enqueue(() => transaction.getRow(table, key)),
    listRows: (table) => enqueue(() => transaction.listRows(table)),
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
