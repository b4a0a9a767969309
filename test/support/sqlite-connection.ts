import initSqlJs from 'sql.js';

/** Opens a real SQLite database in memory, from the file contents in `bytes` if given. */
export async function openSqlJsConnection(bytes?: Uint8Array) {
  const { Database } = await initSqlJs();
  const database = new Database(bytes && Uint8Array.from(bytes));
  return {
    execAsync: async (sql) => void database.exec(sql),
    // sql.js frees its statements in export(), so each execution prepares a new one.
    prepareAsync: async (sql) => ({
      executeAsync: async (params) => database.run(sql, params),
      finalizeAsync: async () => undefined,
    }),
    async getFirstAsync(sql, params) {
      const statement = database.prepare(sql, params);
      const row = statement.step() ? statement.getAsObject() : null;
      statement.free();
      return row;
    },
    async withTransactionAsync(task) {
      try {
        database.exec('BEGIN');
        await task();
        database.exec('COMMIT');
      } catch (error) {
        database.exec('ROLLBACK');
        throw error;
      }
    },
    // The database stays open, so that a test can inspect the file afterwards.
    closeAsync: jest.fn(async () => undefined),
    exportFile: () => Buffer.from(database.export()),
  };
}
