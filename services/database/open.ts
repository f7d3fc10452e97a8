// Brings a stored database up to this release, or refuses it and leaves it as it is.
import { Refusal } from "@/core/jobs";
import type { Sql } from "@/types/sql";

import { createDatabase, type Database } from "./database";
import { MIGRATIONS } from "./migrations";

export async function openDatabase(sql: Sql, migrations = MIGRATIONS): Promise<Database> {
  const [{ version }] = await sql.all<{ version: number }>(
    "SELECT user_version AS version FROM pragma_user_version",
  );
  if (version > migrations.length) throw new Refusal("errors.newerLibrary");
  // secure_delete overwrites removed rows, so that a deleted document's text is really gone.
  await sql.exec("PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON");

  const db = createDatabase(sql);
  if (version < migrations.length) {
    await db.transaction(async (tx) => {
      for (const script of migrations.slice(version)) await tx.exec(script);
      await tx.exec(`PRAGMA user_version = ${migrations.length}`);
    });
  }
  return db;
}
