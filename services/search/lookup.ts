// What both searches ask of the index. A query reaches SQLite only as a bound, quoted string.
import { MIN_QUERY_LENGTH } from "@/constants/limits";
import { createPacer } from "@/core/jobs";
import { termsOf } from "@/core/text/fold";
import type { Term } from "@/core/text/pattern";
import { isSpelling, keysOfSpelling, soundsLike } from "@/core/text/sound";
import type { SqlValue } from "@/types/sql";

import type { Queries } from "../database";
import { soundEntry } from "../text/indexing";

/** The index entries that matched, as a JSON array, by document. */
export type Entries = Map<string, string>;

const TRIGRAM = 3;

const quote = (text: string) => `"${text.replace(/"/g, '""')}"`;

export function canSearch(query: string): boolean {
  return [...termsOf(query).join(" ")].length >= MIN_QUERY_LENGTH;
}

async function entriesFrom(db: Queries, source: string, values: SqlValue[]): Promise<Entries> {
  const rows = await db.all<{ id: string; entries: string }>(
    `SELECT indexedPages.documentId AS id, json_group_array(entry) AS entries FROM ${source} GROUP BY 1`,
    values,
  );
  return new Map(rows.map(({ id, entries }) => [id, entries]));
}

/** The pages that hold this folded text. Less than a trigram takes a scan, of these documents. */
export function entriesHolding(db: Queries, text: string, among: { id: string }[]) {
  if ([...text].length >= TRIGRAM) {
    const source = "searchIndex(?) CROSS JOIN indexedPages ON entry = searchIndex.rowid";
    return entriesFrom(db, source, [quote(text)]);
  }
  return entriesFrom(
    db,
    `json_each(?) CROSS JOIN pages ON pages.documentId = value
     CROSS JOIN indexedPages ON indexedPages.pageId = pages.id
     CROSS JOIN searchIndex ON searchIndex.rowid = entry WHERE instr(text, ?)`,
    [JSON.stringify(among.map(({ id }) => id)), text],
  );
}

/** The pages that hold any of these Devanagari words, whole. */
export async function entriesSaying(db: Queries, words: string[]): Promise<Entries> {
  if (words.length === 0) return new Map();
  const source = "soundIndex(?) CROSS JOIN indexedPages ON entry = soundIndex.rowid";
  return entriesFrom(db, source, [words.map((word) => quote(soundEntry(word))).join(" OR ")]);
}

/** Adds to a term the library's words that it may be the Latin spelling of. */
export async function withAlike(db: Queries, text: string): Promise<Term> {
  if (!isSpelling(text)) return { text, alike: [] };
  const candidates = await db.all<{ word: string }>(
    `SELECT substr(term, length(value) + 1) AS word FROM json_each(?) CROSS JOIN soundWords
     WHERE term >= value || char(0x900) AND term <= value || char(0x980)`,
    [JSON.stringify(keysOfSpelling(text))],
  );
  const [pace, alike] = [createPacer(), [] as string[]];
  for (const { word } of candidates) {
    if (soundsLike(text, word)) alike.push(word);
    await pace();
  }
  return { text, alike };
}
