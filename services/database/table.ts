// Maps a table's rows to records. Column names come from the declaration, never from a value.
import type { SqlValue } from "@/types/sql";

import type { Queries } from "./database";

type Column = "plain" | "flag" | "json";

/** Well under SQLite's limit on the values in one statement, even for the widest table. */
const ROWS_PER_INSERT = 200;

function encode(column: Column, value: unknown): SqlValue {
  if (value === null || value === undefined) return null;
  if (column === "json") return JSON.stringify(value);
  return column === "flag" ? Number(value) : (value as SqlValue);
}

function decode(column: Column, value: SqlValue): unknown {
  if (value === null || column === "plain") return value;
  return column === "flag" ? value === 1 : JSON.parse(String(value));
}

export function defineTable<Item extends object>(
  table: string,
  columns: Record<keyof Item, Column>,
) {
  const names = Object.keys(columns) as (keyof Item & string)[];
  const list = names.map((name) => `"${name}"`).join();
  const blanks = `(${names.map(() => "?").join()})`;
  const overwrite = names.map((name) => `"${name}" = excluded."${name}"`).join();

  return {
    /** `rest` is what follows the table's name: joins, WHERE, ORDER BY, LIMIT. */
    async select(db: Queries, rest = "", values: SqlValue[] = []): Promise<Item[]> {
      const rows = await db.all<Record<string, SqlValue>>(
        `SELECT ${table}.* FROM ${table} ${rest}`,
        values,
      );
      return rows.map(
        (row) =>
          Object.fromEntries(names.map((name) => [name, decode(columns[name], row[name])])) as Item,
      );
    },

    /** With `key`, an item replaces the row of the same key, and rows that refer to it stay. */
    async insert(db: Queries, items: Item[], key?: keyof Item & string): Promise<void> {
      const conflict = key ? `ON CONFLICT ("${key}") DO UPDATE SET ${overwrite}` : "";
      for (let at = 0; at < items.length; at += ROWS_PER_INSERT) {
        const batch = items.slice(at, at + ROWS_PER_INSERT);
        await db.run(
          `INSERT INTO ${table} (${list}) VALUES ${batch.map(() => blanks).join()} ${conflict}`,
          batch.flatMap((item) => names.map((name) => encode(columns[name], item[name]))),
        );
      }
    },

    /** Tells whether the row was still there. */
    async update(db: Queries, id: string, changes: Partial<Item>): Promise<boolean> {
      const changed = names.filter((name) => changes[name] !== undefined);
      const rows = await db.run(
        `UPDATE ${table} SET ${changed.map((name) => `"${name}" = ?`).join()} WHERE id = ?`,
        [...changed.map((name) => encode(columns[name], changes[name])), id],
      );
      return rows > 0;
    },
  };
}
