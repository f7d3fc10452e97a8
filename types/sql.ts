// One connection to SQLite, as each platform provides it.

export type SqlValue = string | number | null;

export interface Sql {
  /** Runs a script of several statements. */
  exec(script: string): Promise<void>;
  /** Runs one statement and gives the number of rows that it changed. */
  run(statement: string, values?: SqlValue[]): Promise<number>;
  all<Row>(statement: string, values?: SqlValue[]): Promise<Row[]>;
}
