// Gathers a page's glyphs into words and lines, by where they lie.
import { unionOf } from "@/core/geometry/rects";
import { addTurn, turnRect } from "@/core/geometry/turns";
import type { Rect } from "@/types/geometry";
import type { Line } from "@/types/text";

import type { Glyph } from "./glyphs";

type Piece = Pick<Glyph, "text" | "box" | "turn">;

/** In line heights. A space is about 0.2 wide; the parts of a cluster touch or overlap. */
const LEAST_SPACE = 0.1;

/** In line heights. No kerning or letter spacing is as wide, so this parts two cells of a table. */
const SURE_SPACE = 1;

/** What a font with no Unicode map gives. It stays visible, so that the layer is seen to be bad. */
const UNMAPPED = /[\p{Cc}\p{Cs}\uFFFE\uFFFF]/gu;

const MARK = /\p{M}/u;
const FLOATING_MARK = /\p{Mn}/u;
const CLUSTERING = /[\p{M}\p{Script=Devanagari}]/u;

/** The piece's box, turned so that its text runs left to right. */
function levelled({ box, turn }: Piece): Rect {
  return turn === 0 ? box : turnRect(box, { width: 0, height: 0 }, addTurn(0, -turn));
}

function areLevel(a: Rect, b: Rect): boolean {
  return Math.abs(a.y + a.h / 2 - (b.y + b.h / 2)) <= Math.max(a.h, b.h) / 2;
}

function liesAfter(letter: Piece, mark: Piece): boolean {
  const [a, b] = [levelled(letter), levelled(mark)];
  return areLevel(a, b) && a.x > b.x + b.w / 2;
}

/** How far `next` starts after `last` ends, in line heights; null if it is not on that line. */
function gapBetween(last: Piece, next: Piece): number | null {
  if (last.turn !== next.turn) return null;
  const [a, b] = [levelled(last), levelled(next)];
  const height = Math.max(a.h, b.h);
  const onward = b.x + b.w > a.x - height;
  return areLevel(a, b) && onward ? (b.x - a.x - a.w) / height : null;
}

function continuesWord(word: Piece, last: Glyph, next: Glyph): boolean {
  const gap = next.space === "written" ? null : gapBetween(word, next);
  if (gap === null) return false;
  if (next.space === "none") return gap < SURE_SPACE;
  // PDFium measures from the last glyph drawn, which in a cluster is not the one that ends it.
  const inCluster = last.clustered || next.clustered || CLUSTERING.test(last.text + next.text);
  return inCluster && gap < LEAST_SPACE;
}

/** A sign above or below a letter may be listed after later letters. Each goes back to its own. */
function seatMarks(glyphs: Glyph[]): Glyph[] {
  const seated: Glyph[] = [];
  for (const glyph of glyphs) {
    let at = seated.length;
    if (FLOATING_MARK.test(glyph.text)) {
      while (at > 0 && liesAfter(seated[at - 1], glyph)) at--;
      while (at < seated.length && MARK.test(seated[at].text)) at++;
    }
    const astray = at > 0 && at < seated.length;
    if (astray) seated.splice(at, 0, { ...glyph, space: "none" });
    else seated.push(glyph);
  }
  return seated;
}

function gatherWords(glyphs: Glyph[]): Piece[] {
  const words: Piece[] = [];
  glyphs.forEach((glyph, at) => {
    const word = words[words.length - 1];
    if (word && continuesWord(word, glyphs[at - 1], glyph)) {
      word.text += glyph.text;
      word.box = unionOf([word.box, glyph.box]);
    } else {
      words.push({ ...glyph });
    }
  });
  return words;
}

/** To a hundredth of a point, which halves the length of a page's message. */
function rounded({ x, y, w, h }: Rect): Rect {
  const round = (value: number) => Math.round(100 * value) / 100;
  return { x: round(x), y: round(y), w: round(w), h: round(h) };
}

export function gatherLines(glyphs: Glyph[]): Line[] {
  const words = gatherWords(seatMarks(glyphs));
  const lines: Line[] = [];
  words.forEach((word, at) => {
    if (at === 0 || gapBetween(words[at - 1], word) === null) {
      lines.push(word.turn === 0 ? { words: [] } : { words: [], turn: word.turn });
    }
    const text = word.text.replace(UNMAPPED, "\uFFFD").normalize("NFC");
    lines[lines.length - 1].words.push({ text, box: rounded(word.box) });
  });
  return lines;
}
