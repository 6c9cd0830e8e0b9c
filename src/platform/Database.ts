export type SqlValue = number | string | boolean | null | ArrayBuffer;

export interface SqlExecutor {
  /** Runs one statement and returns its rows. Booleans come back as 0 or 1. */
  execute<Row = never>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface Database extends SqlExecutor {
  /** Opens the database file in FileSystem.dataDirectory. Does nothing when it is already open. */
  open(): Promise<void>;
  /**
   * Commits when `work` resolves and rolls back when it rejects. `work` must use only its argument:
   * awaiting this Database inside it deadlocks. An error thrown by `work` loses its class.
   */
  transaction<Result>(work: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
}
