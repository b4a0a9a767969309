/** The subset of expo-sqlite's SQLiteStatement that the storage uses. */
export interface SqlStatement {
  executeAsync(params: string[]): Promise<unknown>;
  finalizeAsync(): Promise<void>;
}

/** The subset of expo-sqlite's SQLiteDatabase that the storage uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  prepareAsync(sql: string): Promise<SqlStatement>;
  getFirstAsync<Row>(sql: string, params: string[]): Promise<Row | null>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
  closeAsync(): Promise<void>;
}
