export type SqlValue = string | number | null;

/** The statements available to a repository. */
export interface SqlExecutor {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(source: string, parameters: SqlValue[]): Promise<Row[]>;
}

/** The subset of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqlConnection extends SqlExecutor {
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
}
