// What both searches ask of the index. A query reaches SQLite only as a bound, quoted string.
import { MIN_QUERY_LENGTH } from "@/constants/limits";
import { termsOf } from "@/core/text/fold";
import type { Term } from "@/core/text/pattern";
import { isSpelling, keysOfSpelling, soundsLike } from "@/core/text/sound";
import type { SqlValue } from "@/types/sql";

import type { Queries } from "../database";
import { soundEntry } from "../text/indexing";

/** A SELECT of index entries. */
export interface Entries {
  select: string;
  value: SqlValue;
}

const TRIGRAM = 3;

const quote = (text: string) => `"${text.replace(/"/g, '""')}"`;

export function canSearch(query: string): boolean {
  return [...termsOf(query).join(" ")].length >= MIN_QUERY_LENGTH;
}

/** The pages that hold this folded text. Less than a trigram takes a scan. */
export function entriesHolding(text: string): Entries {
  return [...text].length < TRIGRAM
    ? { select: "SELECT rowid FROM searchIndex WHERE instr(text, ?)", value: text }
    : { select: "SELECT rowid FROM searchIndex(?)", value: quote(text) };
}

/** The pages that hold any of these Devanagari words, whole. */
export function entriesSaying(words: string[]): Entries {
  const value = words.map((word) => quote(soundEntry(word))).join(" OR ");
  return { select: "SELECT rowid FROM soundIndex(?)", value };
}

/** Adds to a term the library's words that it may be the Latin spelling of. */
export async function withAlike(db: Queries, text: string): Promise<Term> {
  if (!isSpelling(text)) return { text, alike: [] };
  const candidates = await db.all<{ word: string }>(
    `SELECT substr(term, length(value) + 1) AS word FROM json_each(?) CROSS JOIN soundWords
     WHERE term >= value || char(0x900) AND term <= value || char(0x980)`,
    [JSON.stringify(keysOfSpelling(text))],
  );
  return { text, alike: candidates.map(({ word }) => word).filter((w) => soundsLike(text, w)) };
}
