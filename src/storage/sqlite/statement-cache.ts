import type { SqlConnection, SqlStatement } from './connection';

type ExecuteSql = (sql: string, params: string[]) => Promise<void>;

/**
 * Returns a function that prepares each distinct `sql` once. A repeated write is then one call to
 * SQLite instead of three. Calls must not overlap.
 */
export function createCachingExecutor(connection: SqlConnection): ExecuteSql {
  const statementsBySql = new Map<string, SqlStatement>();

  return async (sql, params) => {
    const statement = statementsBySql.get(sql) ?? (await connection.prepareAsync(sql));
    statementsBySql.set(sql, statement);
    try {
      await statement.executeAsync(params);
    } catch (error) {
      // A failed statement reports its error again when it is reset, so it is not reused.
      statementsBySql.delete(sql);
      await statement.finalizeAsync();
      throw error;
    }
  };
}
