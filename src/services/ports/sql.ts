export type SqlValue = string | number | null;

/** One SQLite connection. Callers never overlap; `Database` queues them. */
export interface Sql {
  /** Runs any number of statements, without parameters. */
  exec(script: string): Promise<void>;
  /** Runs one statement and resolves to the number of rows that it changed. */
  run(statement: string, params?: SqlValue[]): Promise<number>;
  all<Row>(statement: string, params?: SqlValue[]): Promise<Row[]>;
}
