// Weighs how well each document answers a query, and picks the page to show for it.
import { createPacer } from "@/core/jobs";

import type { Queries } from "../database";
import { type Entries, entriesHolding, entriesSaying, withAlike } from "./lookup";
import { type FoldedName, type Named, soundTest } from "./names";

interface Sought {
  text: string;
  exact: Entries;
  bySound: Entries;
  soundsIn(name: FoldedName): boolean;
}

export interface Ranking {
  /** The documents that have every term in their name or their text, the best first. */
  ids: string[];
  terms: Sought[];
  /** The pages that have the terms in a row, where there are several. */
  phrase: Entries;
}

/** Each outweighs all that follow: exact before by sound, names before text, then the phrase. */
const WEIGHT = { bySound: -1e9, inName: 1e6, phrase: 1e4, page: 1 };

const entriesIn = (found: string | undefined): number[] => (found ? JSON.parse(found) : []);

function weigh({ text, exact, bySound, soundsIn }: Sought, { id, name }: Named): number | null {
  if (name.text.includes(text)) return WEIGHT.inName;
  if (exact.has(id)) return WEIGHT.page * entriesIn(exact.get(id)).length;
  if (soundsIn(name)) return WEIGHT.bySound + WEIGHT.inName;
  return bySound.has(id) ? WEIGHT.bySound : null;
}

/** `all` are the library's documents, the newest first, which is also how ties are settled. */
export async function rank(
  db: Queries,
  all: Named[],
  texts: string[],
  signal?: AbortSignal,
): Promise<Ranking> {
  const [pace, scores] = [createPacer(signal), new Map<Named, number>()];
  const terms: Sought[] = [];
  let left = all;
  // The longest term leaves the fewest documents for the others.
  for (const text of [...new Set(texts)].sort((a, b) => b.length - a.length)) {
    if (left.length === 0) break;
    await pace();
    const term = {
      text,
      exact: await entriesHolding(db, text, left),
      bySound: await entriesSaying(db, (await withAlike(db, text)).alike),
      soundsIn: soundTest(text),
    };
    terms.push(term);
    left = left.filter((document) => {
      const weight = weigh(term, document);
      if (weight !== null) scores.set(document, (scores.get(document) ?? 0) + weight);
      return weight !== null;
    });
  }
  const phrase = texts.length > 1 ? await entriesHolding(db, texts.join(" "), left) : new Map();
  const scored = left.map((document, age) => {
    const bonus = phrase.has(document.id) ? WEIGHT.phrase : 0;
    return { id: document.id, score: (scores.get(document) ?? 0) + bonus, age };
  });
  scored.sort((a, b) => b.score - a.score || a.age - b.age);
  return { ids: scored.map(({ id }) => id), terms, phrase };
}

/** The entries of the pages that hold the most of the query, and a part of it that all hold. */
export function bestPages({ terms, phrase }: Ranking, id: string) {
  if (phrase.has(id)) return { entries: entriesIn(phrase.get(id)), term: null };
  const held = terms.map(({ text, exact, bySound }) => ({
    term: text,
    entries: entriesIn(exact.get(id) ?? bySound.get(id)),
  }));
  const counts = new Map<number, number>();
  for (const entry of held.flatMap(({ entries }) => entries))
    counts.set(entry, (counts.get(entry) ?? 0) + 1);
  const most = Math.max(...counts.values());
  // The longest term comes first, and is the likeliest to tell one place from the others.
  return held
    .map(({ term, entries }) => ({ term, entries: entries.filter((e) => counts.get(e) === most) }))
    .find(({ entries }) => entries.length > 0);
}
