/** The subset of expo-sqlite's SQLiteDatabase that the storage uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: string[]): Promise<unknown>;
  getFirstAsync<Row>(sql: string, params: string[]): Promise<Row | null>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
  closeAsync(): Promise<void>;
}
