// Weighs how well each document answers a query, and picks the page to show for it.
import { throwIfCancelled } from "@/core/jobs";

import type { Queries } from "../database";
import { type Entries, entriesHolding, entriesSaying, withAlike } from "./lookup";
import { type FoldedName, soundTest } from "./names";

/** The index entries that matched, as a JSON array, by document. */
type Pages = Map<string, string>;

interface Sought {
  text: string;
  exact: Pages;
  bySound: Pages;
  soundsIn(name: FoldedName): boolean;
}

export interface Evidence {
  terms: Sought[];
  /** The pages that have the terms in a row, where there are several. */
  phrase: Pages;
}

/** Each outweighs all below it: exact before by sound, names before text, then the phrase. */
const WEIGHT = { bySound: -1e9, inName: 1e6, phrase: 1e4, page: 1 };

async function pagesOf(db: Queries, { select, value }: Entries): Promise<Pages> {
  const rows = await db.all<{ documentId: string; entries: string }>(
    `SELECT documentId, json_group_array(entry) AS entries FROM indexedPages
     WHERE entry IN (${select}) GROUP BY documentId`,
    [value],
  );
  return new Map(rows.map(({ documentId, entries }) => [documentId, entries]));
}

export async function gatherEvidence(db: Queries, texts: string[], signal?: AbortSignal) {
  const evidence: Evidence = { terms: [], phrase: new Map() };
  for (const text of new Set(texts)) {
    throwIfCancelled(signal);
    const { alike } = await withAlike(db, text);
    evidence.terms.push({
      text,
      exact: await pagesOf(db, entriesHolding(text)),
      bySound: alike.length > 0 ? await pagesOf(db, entriesSaying(alike)) : new Map(),
      soundsIn: soundTest(text),
    });
  }
  if (texts.length > 1) evidence.phrase = await pagesOf(db, entriesHolding(texts.join(" ")));
  return evidence;
}

const entriesIn = (found: string | undefined): number[] => (found ? JSON.parse(found) : []);

/** Null unless every term is somewhere in the document's name or text. */
export function scoreOf({ terms, phrase }: Evidence, id: string, name: FoldedName): number | null {
  let score = phrase.has(id) ? WEIGHT.phrase : 0;
  for (const { text, exact, bySound, soundsIn } of terms) {
    if (name.text.includes(text)) score += WEIGHT.inName;
    else if (exact.has(id)) score += WEIGHT.page * entriesIn(exact.get(id)).length;
    else if (name.words.length > 0 && soundsIn(name)) score += WEIGHT.bySound + WEIGHT.inName;
    else if (bySound.has(id)) score += WEIGHT.bySound;
    else return null;
  }
  return score;
}

/** The entries of the pages that hold the most of the query, and a part of it that all hold. */
export function bestPages({ terms, phrase }: Evidence, id: string) {
  if (phrase.has(id)) return { entries: entriesIn(phrase.get(id)), term: null };
  const held = terms.map(({ text, exact, bySound }) => ({
    term: text,
    entries: entriesIn(exact.get(id) ?? bySound.get(id)),
  }));
  const counts = new Map<number, number>();
  for (const entry of held.flatMap(({ entries }) => entries))
    counts.set(entry, (counts.get(entry) ?? 0) + 1);
  const most = Math.max(...counts.values());
  // The longest term is the likeliest to tell one place from the others.
  return held
    .sort((a, b) => b.term.length - a.term.length)
    .map(({ term, entries }) => ({ term, entries: entries.filter((e) => counts.get(e) === most) }))
    .find(({ entries }) => entries.length > 0);
}
