// The Viewer's search: a phrase, wherever it stands in one document.
import { createPacer } from "@/core/jobs";
import { termsOf } from "@/core/text/fold";
import { literal, phrasePattern, type Term } from "@/core/text/pattern";
import type { Hit } from "@/types/text";

import type { Context } from "../context";
import type { Queries } from "../database";
import { countUnread } from "../text";
import { canSearch, withAlike } from "./lookup";
import { hitsOnPage } from "./pageHits";

/** A document is small enough to scan, which costs the same however large the library is. */
function pagesHolding(db: Queries, documentId: string, terms: Term[]) {
  return db.all<{ id: string; index: number }>(
    `SELECT pages.id, "index" FROM pages JOIN indexedPages ON indexedPages.pageId = pages.id
     CROSS JOIN searchIndex ON searchIndex.rowid = entry
     WHERE pages.documentId = ? AND NOT EXISTS (
       SELECT 1 FROM json_each(?) AS term
       WHERE NOT EXISTS (SELECT 1 FROM json_each(term.value) WHERE instr(text, value)))
     ORDER BY "index"`,
    [documentId, JSON.stringify(terms.map(({ text, alike }) => [text, ...alike]))],
  );
}

async function findPhrase(db: Queries, documentId: string, terms: Term[], signal?: AbortSignal) {
  const [pattern, pace] = [phrasePattern(terms), createPacer(signal)];
  const hits: Hit[] = [];
  for (const { id, index } of await pagesHolding(db, documentId, terms)) {
    await pace();
    for (const hit of await hitsOnPage(db, id, pattern)) hits.push({ ...hit, page: index });
  }
  return hits;
}

async function findQuery(db: Queries, documentId: string, query: string, signal?: AbortSignal) {
  const exact = await findPhrase(db, documentId, termsOf(query).map(literal), signal);
  if (exact.length > 0) return exact;
  const terms = await Promise.all(termsOf(query).map((text) => withAlike(db, text)));
  return terms.some(({ alike }) => alike.length > 0)
    ? findPhrase(db, documentId, terms, signal)
    : [];
}

/** Hits by sound stand in only where there is no exact one. `unread` counts pages. */
export async function searchDocument(
  { db }: Context,
  documentId: string,
  query: string,
  signal?: AbortSignal,
): Promise<{ hits: Hit[]; unread: number }> {
  const unread = await countUnread(db, documentId);
  return { hits: canSearch(query) ? await findQuery(db, documentId, query, signal) : [], unread };
}
