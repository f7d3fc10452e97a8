// Enters a page's folded text in the two full-text tables. A trigger takes it out again.
import { devanagariWords, keyOfWord } from "@/core/text/sound";

import type { Queries } from "../database";

/** A word as soundIndex holds it. */
export const soundEntry = (word: string): string => keyOfWord(word) + word;

export async function addToIndex(tx: Queries, pageId: string, text: string): Promise<void> {
  const [{ entry }] = await tx.all<{ entry: number }>(
    `INSERT INTO indexedPages (pageId, documentId)
     SELECT id, documentId FROM pages WHERE id = ? RETURNING entry`,
    [pageId],
  );
  const row = [entry, pageId, text];
  await tx.run("INSERT INTO searchIndex (rowid, pageId, text) VALUES (?, ?, ?)", row);
  const words = devanagariWords(text).map(soundEntry).join(" ");
  if (words) await tx.run("INSERT INTO soundIndex (rowid, words) VALUES (?, ?)", [entry, words]);
}
