export type SqlValue = string | number | null;

export interface SqlResult {
  rows: Record<string, SqlValue>[];
  /** Meaningful only after INSERT, UPDATE or DELETE. */
  rowsAffected: number;
}

export interface SqlConnection {
  /** Runs exactly one statement. */
  execute(sql: string, parameters: readonly SqlValue[]): Promise<SqlResult>;
  close(): Promise<void>;
}

export interface SqlEngine {
  /** Opens the app's database file, creating it when it does not exist. */
  openConnection(): Promise<SqlConnection>;
}
