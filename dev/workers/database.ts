// SQLite with FTS5, stored in the browser's private file system.
import type { Sql } from "@/types/sql";
import initSqlite from "@sqlite.org/sqlite-wasm";
import { expose } from "comlink";

const opening = initSqlite()
  .then((sqlite) => sqlite.installOpfsSAHPoolVfs({}))
  .then((pool) => new pool.OpfsSAHPoolDb("/tipan.db"));

const bound = <Value>(values?: Value[]) => (values?.length ? values : undefined);

expose({
  exec: async (script) => void (await opening).exec(script),
  run: async (sql, values) => (await opening).exec({ sql, bind: bound(values) }).changes(),
  all: async (sql, values) => (await opening).selectObjects(sql, bound(values)) as never[],
} satisfies Sql);
