// A page's readings as one folded string for the index, and the way back from a match in that
// string to the words on the page.
import type { Rect } from "@/types/geometry";
import type { Hit, Line, Word } from "@/types/text";

import { fold } from "./fold";
import { atSamePlace, boxOf, spell, splitWhere, wordsOf } from "./lines";

/** An excerpt starts close before its match, so that a narrow row still shows it. */
const CONTEXT = { before: 3, after: 12 };

const BROKEN_WORD = /[\p{L}\p{M}][-‐\u00ad]$/u;

/** The numbers of the words that a hyphen breaks off at the end of a line. */
function brokenWords(readings: Line[][]): number[] {
  let count = 0;
  return readings.flatMap((lines) =>
    lines.flatMap(({ words }, row) => {
      count += words.length;
      const broken = row < lines.length - 1 && BROKEN_WORD.test(words[words.length - 1].text);
      return broken ? [count - 1] : [];
    }),
  );
}

/**
 * Each reading on a line of its own, then each broken word, made whole, on one more. One space or
 * line break follows every word, so counting them gives a word's number. No word may fold to "".
 */
export function indexText(readings: Line[][]): string {
  const words = wordsOf(readings.flat());
  const folded = (lines: Line[]) => wordsOf(lines).map(({ text }) => fold(text));
  const mended = (at: number) => fold(words[at].text.slice(0, -1) + words[at + 1].text);
  return [
    ...readings.map((lines) => folded(lines).join(" ")),
    ...brokenWords(readings).map(mended),
  ].join("\n");
}

/** The first and the last word of each match. */
function* matchedWords(text: string, pattern: RegExp): Generator<[number, number]> {
  const spaced = text.replace(/\n/g, " ");
  let [word, wordEnd] = [0, spaced.indexOf(" ")];
  const wordAt = (offset: number) => {
    for (; wordEnd !== -1 && wordEnd < offset; word++) wordEnd = spaced.indexOf(" ", wordEnd + 1);
    return word;
  };
  for (const { 0: match, index } of text.matchAll(pattern))
    yield [wordAt(index), wordAt(index + match.length - 1)];
}

function excerptOf(words: Word[], from: number, to: number) {
  const start = Math.max(0, from - CONTEXT.before);
  const before = spell(words.slice(start, from));
  const after = spell(words.slice(to, to + CONTEXT.after));
  return {
    before: (start > 0 ? "… " : "") + (before && `${before} `),
    match: spell(words.slice(from, to)),
    after: after && ` ${after}`,
  };
}

/** Finds a global pattern in the readings' `indexText`. One place on the page counts once. */
export function* findHits(
  readings: Line[][],
  text: string,
  pattern: RegExp,
): Generator<Omit<Hit, "page">> {
  let count = 0;
  const laid = readings.map((lines) => {
    const rows = lines.flatMap(({ words }, row) => words.map(() => row));
    count += rows.length;
    return { words: wordsOf(lines), rows, start: count - rows.length, marked: [] as Rect[] };
  });
  const broken = brokenWords(readings);
  const usedWords = new Set<number>();

  for (const match of matchedWords(text, pattern)) {
    const mended = broken[match[0] - count];
    const [first, last] = match[0] < count ? match : [mended, mended + 1];
    if (usedWords.has(first) || usedWords.has(last)) continue;
    usedWords.add(first).add(last);

    const [reading] = laid.filter(({ start, words }) => first < start + words.length);
    const { words, rows, start } = reading;
    const [from, to] = [first - start, last - start + 1];
    const matched = words.slice(from, to).map((word, at) => ({ ...word, row: rows[from + at] }));
    const rects = splitWhere(matched, (a, b) => a.row !== b.row).map(boxOf);
    const isHere = (box: Rect) => rects.some((rect) => atSamePlace(rect, box));
    if (laid.some((other) => other !== reading && other.marked.some(isHere))) continue;
    reading.marked.push(...rects);
    yield { rects, excerpt: excerptOf(words, from, to) };
  }
}
