export type SqlParameter = string | number | null;

/** The subset of expo-sqlite's SQLiteDatabase that the app and TinyBase's persister call. */
export type SqlConnection = {
  getAllAsync<Row>(sql: string, parameters: SqlParameter[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
};

/** Access to the app's one database file. */
export type SqliteService = {
  openConnection(): Promise<SqlConnection>;
  /** Opens the system share sheet for the file. No connection may be open. */
  shareDatabaseFile(): Promise<void>;
  /** Deletes the file and its journal, if they exist. No connection may be open. */
  deleteDatabaseFile(): Promise<void>;
};
