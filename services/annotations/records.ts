// Reads and writes annotations. They come back oldest first, the order in which they are drawn.
import type { Annotation } from "@/types/annotations";

import { defineTable, type Queries } from "../database";

type Row = Annotation & { text?: unknown; fontSize?: unknown; ink?: unknown };

const table = defineTable<Row>("annotations", {
  id: "plain",
  pageId: "plain",
  kind: "plain",
  rects: "json",
  color: "plain",
  turn: "plain",
  text: "plain",
  fontSize: "plain",
  ink: "json",
  createdAt: "plain",
});

async function select(db: Queries, filter: string, id: string): Promise<Annotation[]> {
  const rows = await table.select(db, `${filter} ORDER BY createdAt, annotations.rowid`, [id]);
  const filled = (row: Row) => Object.entries(row).filter(([, value]) => value !== null);
  return rows.map((row) => Object.fromEntries(filled(row)) as unknown as Annotation);
}

export function annotationsOfPage(db: Queries, pageId: string): Promise<Annotation[]> {
  return select(db, "WHERE pageId = ?", pageId);
}

export function annotationsOfDocument(db: Queries, documentId: string): Promise<Annotation[]> {
  return select(db, "JOIN pages ON pages.id = pageId WHERE documentId = ?", documentId);
}

/** An annotation replaces the one that has its id. */
export function putAnnotations(db: Queries, annotations: Annotation[]): Promise<void> {
  return table.insert(db, annotations, "id");
}

export async function removeAnnotations(db: Queries, ids: string[]): Promise<void> {
  await db.run("DELETE FROM annotations WHERE id IN (SELECT value FROM json_each(?))", [
    JSON.stringify(ids),
  ]);
}
