// The documents' names, folded as their text is. They are few enough to keep in memory.
import { createPacer } from "@/core/jobs";
import { termsOf } from "@/core/text/fold";
import {
  devanagariWords,
  isSpelling,
  keyOfWord,
  keysOfSpelling,
  soundsLike,
} from "@/core/text/sound";

import { perApp } from "../context";

export interface FoldedName {
  text: string;
  words: { word: string; key: string }[];
}

export interface Named {
  id: string;
  name: FoldedName;
}

function foldName(name: string): FoldedName {
  const text = termsOf(name).join(" ");
  return { text, words: devanagariWords(text).map((word) => ({ word, key: keyOfWord(word) })) };
}

/** Gives a function that lists every document with its name, the newest first. */
export const namesOf = perApp(({ db }) => {
  let known = new Map<string, FoldedName>();
  let listed: Named[] | null = null;
  let changes = 0;
  db.onChange((tables) => {
    if (!tables.has("documents")) return;
    listed = null;
    changes++;
  });

  return async () => {
    if (listed) return listed;
    const [before, pace, folded] = [changes, createPacer(), new Map<string, FoldedName>()];
    const rows = await db.all<{ id: string; name: string }>(
      "SELECT id, name FROM documents ORDER BY docDate DESC, createdAt DESC",
    );
    const list = [];
    for (const { id, name } of rows) {
      if (!known.has(name)) await pace();
      const entry = { id, name: known.get(name) ?? foldName(name) };
      folded.set(name, entry.name);
      list.push(entry);
    }
    known = folded;
    if (changes === before) listed = list;
    return list;
  };
});

/** Gives a test of whether a name has a word that sounds like the term. */
export function soundTest(term: string): (name: FoldedName) => boolean {
  const keys = new Set(isSpelling(term) ? keysOfSpelling(term) : []);
  return ({ words }) => words.some(({ word, key }) => keys.has(key) && soundsLike(term, word));
}
