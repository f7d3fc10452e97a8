// The one connection, behind a queue, so that no query strays into another's transaction.
import { createTurns } from "@/core/jobs";
import type { Unsubscribe } from "@/types/device";
import type { Sql } from "@/types/sql";

/** Either the database or an open transaction. */
export type Queries = Pick<Sql, "run" | "all">;

export interface Database extends Queries {
  /** Inside `work`, use only `tx`: the database itself waits until the transaction ends. */
  transaction<Result>(work: (tx: Sql) => Promise<Result>): Promise<Result>;
  /** Hears the tables that each commit named in its writes. */
  onChange(listener: (tables: Set<string>) => void): Unsubscribe;
}

const WRITTEN_TABLE = /^\s*(?:INSERT(?: OR \w+)? INTO|UPDATE|DELETE FROM)\s+(\w+)/;

function noteWrites(sql: Sql, tables: Set<string>): Sql {
  const noted = (statement: string) => {
    const table = WRITTEN_TABLE.exec(statement)?.[1];
    if (table) tables.add(table);
    return statement;
  };
  return {
    exec: (script) => sql.exec(script),
    run: (statement, values) => sql.run(noted(statement), values),
    all: (statement, values) => sql.all(noted(statement), values),
  };
}

export function createDatabase(sql: Sql): Database {
  const takeTurn = createTurns();
  const listeners = new Set<(tables: Set<string>) => void>();

  function inTurn<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result> {
    return takeTurn(async () => {
      const tables = new Set<string>();
      const result = await work(noteWrites(sql, tables));
      if (tables.size > 0) listeners.forEach((listener) => listener(tables));
      return result;
    });
  }

  return {
    run: (statement, values) => inTurn((sql) => sql.run(statement, values)),
    all: (statement, values) => inTurn((sql) => sql.all(statement, values)),
    transaction: (work) =>
      inTurn(async (tx) => {
        await tx.exec("BEGIN IMMEDIATE");
        try {
          const result = await work(tx);
          await tx.exec("COMMIT");
          return result;
        } catch (error) {
          // On a full disk SQLite has rolled back already, and saying so would hide the cause.
          await tx.exec("ROLLBACK").catch(() => {});
          throw error;
        }
      }),
    onChange(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
