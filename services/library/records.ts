// Reads a document's rows, and changes those of its facts that no file depends on.
import { Refusal } from "@/core/jobs";
import type { Document, Page } from "@/types/library";

import type { Queries } from "../database";
import { documents, pages } from "./tables";

/** Refuses when the document has been deleted. */
export async function getDocument(db: Queries, id: string): Promise<Document> {
  const [document] = await documents.select(db, "WHERE id = ?", [id]);
  if (!document) throw new Refusal("errors.missingDocument");
  return document;
}

/** In the order in which they were added. */
export async function documentIds(db: Queries): Promise<string[]> {
  const rows = await db.all<{ id: string }>("SELECT id FROM documents ORDER BY rowid");
  return rows.map(({ id }) => id);
}

export function getPages(db: Queries, documentId: string): Promise<Page[]> {
  return pages.select(db, 'WHERE documentId = ? ORDER BY "index"', [documentId]);
}

type Facts = Pick<Document, "ocrState" | "ocrLanguages" | "lastPage" | "favourite" | "updatedAt">;

/** Tells whether the document was still there. */
export function updateDocument(db: Queries, id: string, facts: Partial<Facts>): Promise<boolean> {
  return documents.update(db, id, facts);
}

export async function storageUsed(db: Queries): Promise<{ count: number; bytes: number }> {
  const [used] = await db.all<{ count: number; bytes: number }>(
    "SELECT count(*) AS count, total(sizeBytes) AS bytes FROM documents",
  );
  return used;
}
