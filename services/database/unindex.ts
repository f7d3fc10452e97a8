// Takes many pages out of the search index at once. The trigger that erases a deleted page's
// words in place costs about 20 ms a page, which would make deleting a long document a long wait.
import type { Queries } from "./database";

const TABLES = ["searchIndex", "soundIndex"];

/** Erasing one page in place takes as long as writing this many pages' index anew. */
const REWRITES_PER_ERASURE = 100;

/** So few pages are gone in a moment either way. */
const FEW_PAGES = 10;

const DOOMED = `FROM indexedPages WHERE pageId IN (
  SELECT id FROM pages WHERE documentId IN (SELECT value FROM json_each(?)))`;

/** Call it in the transaction that deletes the documents. Few pages it leaves to the trigger. */
export async function unindexDocuments(tx: Queries, documentIds: string[]): Promise<void> {
  const ids = [JSON.stringify(documentIds)];
  const [{ doomed, total }] = await tx.all<{ doomed: number; total: number }>(
    `SELECT count(*) AS doomed, (SELECT count(*) FROM indexedPages) AS total ${DOOMED}`,
    ids,
  );
  if (doomed <= Math.max(FEW_PAGES, total / REWRITES_PER_ERASURE)) return;

  async function command(name: string, value: string) {
    for (const table of TABLES)
      await tx.run(`INSERT INTO ${table} (${table}, rank) VALUES ('${name}', ${value})`);
  }
  await command("secure-delete", "0");
  await tx.run(`DELETE ${DOOMED}`, ids);
  // The rows are only marked as deleted so far. Merging the index leaves their words out.
  await command("optimize", "NULL");
  await command("secure-delete", "1");
}
