type SqlValue = string | number | null | Uint8Array;

/** One SQLite connection. Parameters bind to `?` placeholders in order. */
export interface Database {
  /** Executes one or more statements that take no parameters. */
  executeScript(sql: string): Promise<void>;
  runStatement(sql: string, parameters?: SqlValue[]): Promise<void>;
  queryRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}
