export type SqlValue = string | number | null;

export interface SqlExecutor {
  /** Runs one statement and returns its rows. */
  executeSql<Row = never>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

/** The app's SQLite file. Statements must be valid in SQLite 3.9, the version on Android 7. */
export interface Database {
  /** Rejects, and leaves the file in place, when it cannot be opened. */
  openConnection(): Promise<SqlExecutor>;
}
