// The signature that the user drew once and keeps. Each one placed on a page is a copy of it.
import type { InkMark } from "@/types/annotations";

import { defineTable, type Queries } from "../database";

const table = defineTable<{ id: 1; mark: InkMark }>("signature", { id: "plain", mark: "json" });

export async function keptSignature(db: Queries): Promise<InkMark | null> {
  const [row] = await table.select(db);
  return row?.mark ?? null;
}

export function keepSignature(db: Queries, mark: InkMark): Promise<void> {
  return table.insert(db, [{ id: 1, mark }], "id");
}

export async function forgetSignature(db: Queries): Promise<void> {
  await db.run("DELETE FROM signature");
}
