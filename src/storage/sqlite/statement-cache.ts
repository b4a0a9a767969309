import type { SqlConnection, SqlStatement } from './connection';

type ExecuteSql = (sql: string, parameter: string) => Promise<void>;

/** A statement keeps a copy of its last parameter, which after an import is a whole table. */
export const MAX_CACHED_PARAMETER_LENGTH = 100_000;

/**
 * Returns a function that reuses the prepared statement of each distinct `sql`. A repeated write is
 * then one call to SQLite instead of three. Calls must not overlap.
 */
export function createCachingExecutor(connection: SqlConnection): ExecuteSql {
  const statementsBySql = new Map<string, SqlStatement>();

  return async (sql, parameter) => {
    const statement = statementsBySql.get(sql) ?? (await connection.prepareAsync(sql));
    // It is cached again only on success, because a failed statement repeats its error on reset.
    statementsBySql.delete(sql);
    try {
      await statement.executeAsync([parameter]);
      if (parameter.length <= MAX_CACHED_PARAMETER_LENGTH) statementsBySql.set(sql, statement);
    } finally {
      if (!statementsBySql.has(sql)) await statement.finalizeAsync();
    }
  };
}
