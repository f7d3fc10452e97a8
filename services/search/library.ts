// The search in Files: all the words in any order, in names and text, the best document first.
import { fold, termsOf } from "@/core/text/fold";
import { literal, phrasePattern } from "@/core/text/pattern";
import type { Excerpt, LibraryHit, Place } from "@/types/text";

import type { Context } from "../context";
import type { Queries } from "../database";
import { canSearch, withAlike } from "./lookup";
import { namesOf } from "./names";
import { hitsOnPage } from "./pageHits";
import { bestPages, rank, type Ranking } from "./rank";
import { documents } from "../library/tables";

interface Found {
  hits: LibraryHit[];
  /** How many documents match, of which `hits` are the best. */
  total: number;
  /** Whether some pages are unread, so that more may match later. */
  unread: boolean;
}

/** More than anyone scrolls through before typing another word. */
const USUAL_LIMIT = 100;

/** The first of each document's best pages. */
async function placesOf(db: Queries, ranking: Ranking, ids: string[], query: string) {
  const best = new Map(ids.map((id) => [id, bestPages(ranking, id)]));
  const rows = await db.all<{ documentId: string; pageId: string; page: number }>(
    `SELECT pages.documentId, pageId, min("index") AS page
     FROM indexedPages CROSS JOIN pages ON id = pageId
     WHERE entry IN (SELECT value FROM json_each(?)) GROUP BY pages.documentId`,
    [JSON.stringify([...best.values()].flatMap((pages) => pages?.entries ?? []))],
  );
  const typed = new Map<unknown, string>(query.split(/\s+/).map((word) => [fold(word), word]));
  return new Map(
    rows.map(({ documentId, ...page }): [string, Place] => [
      documentId,
      { ...page, query: typed.get(best.get(documentId)?.term) ?? query.trim() },
    ]),
  );
}

export async function searchLibrary(
  ctx: Context,
  query: string,
  { signal, limit = USUAL_LIMIT }: { signal?: AbortSignal; limit?: number } = {},
): Promise<Found> {
  const { db } = ctx;
  if (!canSearch(query)) return { hits: [], total: 0, unread: false };

  const ranking = await rank(db, await namesOf(ctx)(), termsOf(query), signal);
  const ids = ranking.ids.slice(0, limit);
  const places = await placesOf(db, ranking, ids, query);
  const best = await documents.select(
    db,
    "JOIN json_each(?) AS ranked ON ranked.value = documents.id ORDER BY ranked.key",
    [JSON.stringify(ids)],
  );
  const hits = best.map((document) => ({ document, place: places.get(document.id) ?? null }));
  // Pages that nobody asked to read take longer to look for, and matter only when nothing is found.
  const pending = hits.length > 0 ? "readingQueue WHERE NOT stopped" : "unreadPages";
  const unread = (await db.all(`SELECT 1 FROM ${pending} LIMIT 1`)).length > 0;
  return { hits, total: ranking.ids.length, unread };
}

/** The words around the first hit at a place. It is apart, so that only rows on screen pay. */
export async function excerptAt(
  { db }: Context,
  { pageId, query }: Place,
): Promise<Excerpt | null> {
  const [exact] = await hitsOnPage(db, pageId, phrasePattern(termsOf(query).map(literal)));
  if (exact) return exact.excerpt;
  const terms = await Promise.all(termsOf(query).map((text) => withAlike(db, text)));
  const [bySound] = await hitsOnPage(db, pageId, phrasePattern(terms));
  return bySound?.excerpt ?? null;
}
