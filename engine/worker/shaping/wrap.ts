// Breaks typed text into rows. Lengths are in ems.

interface Piece {
  text: string;
  x: number;
}

type Measure = (text: string) => number;

/** A letter with its signs, and with the letters that a virama or a joiner ties to it. */
const SYLLABLE = /[^](?:[\u094D\u200D]+[\p{L}\p{So}]|[\p{M}\u200C\u200D])*/gu;

/** Text in a box cut to its own width must not wrap anew because of rounding. */
const SLACK = 0.01;

/** Parts a word that is wider than a whole row. */
function breakWord(word: string, limit: number, measure: Measure): string[] {
  if (measure(word) <= limit) return [word];
  const parts: string[] = [];
  for (const syllable of word.match(SYLLABLE) ?? []) {
    const last = parts.length - 1;
    if (last >= 0 && measure(parts[last] + syllable) <= limit) parts[last] += syllable;
    else parts.push(syllable);
  }
  return parts;
}

/** Typed line ends and runs of spaces are kept, since people line up a form's fields with them. */
export function wrap(text: string, width: number, measure: Measure): Piece[][] {
  const limit = width + SLACK;
  const rows: Piece[][] = [];
  for (const paragraph of text.replace(/\t/g, "    ").split(/\r\n|[\n\r\u2028\u2029]/)) {
    rows.push([]);
    let x = 0;
    for (const [, spaces, word] of paragraph.matchAll(/(\s*)(\S+)/g)) {
      x += spaces.length * measure(" ");
      for (const part of breakWord(word, limit, measure)) {
        if (x + measure(part) > limit) {
          if (rows[rows.length - 1].length > 0) rows.push([]);
          x = 0;
        }
        rows[rows.length - 1].push({ text: part, x });
        x += measure(part);
      }
    }
  }
  return rows;
}
