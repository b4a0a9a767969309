import type { TableRows } from '../../lib/model';
import { createSerialQueue } from '../../utils/queue';
import type { Storage, TableName, Transaction } from '../storage';
import type { SqlConnection } from './connection';
import { migrateDatabase } from './migrations';
import { buildDeleteSql, buildGetSql, buildListSql, buildUpsertSql } from './statements';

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
    // secure_delete overwrites deleted content with zeros, so erased text does not stay in the file.
    await connection.execAsync('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;');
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
