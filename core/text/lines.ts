// Lines as shapes on a page, and as plain text.
import type { Rect, Rotation } from "@/types/geometry";
import type { Line, Word } from "@/types/text";

import { overlapShare, unionOf } from "../geometry/rects";
import { addTurn, turnRect } from "../geometry/turns";

/** Two boxes that share more than this are at one place. Neighbouring lines share less. */
const SAME_PLACE = 0.5;

/** In line heights. Lines of one paragraph lie closer than this, even at one-and-a-half spacing. */
const PARAGRAPH_GAP = 1.1;

export const wordsOf = <Item extends Line>(lines: Item[]): Item["words"][number][] =>
  lines.flatMap((line) => line.words);

export const boxOf = (words: Word[]): Rect => unionOf(words.map((word) => word.box));

export const spell = (words: Word[]): string => words.map((word) => word.text).join(" ");

export const atSamePlace = (a: Rect, b: Rect): boolean => overlapShare(a, b) > SAME_PLACE;

/** Gives a test of whether a word lies on any of these lines. */
export function coverOf(lines: Line[]): (word: Word) => boolean {
  const boxes = lines.map(({ words }) => boxOf(words));
  return (word) => boxes.some((box) => overlapShare(box, word.box) > 0);
}

/** Turns a box about the origin, which is enough to compare it with others turned alike. */
export const spin = (box: Rect, degrees: number): Rect =>
  degrees === 0 ? box : turnRect(box, { width: 0, height: 0 }, addTurn(0, degrees));

/** A line's box as a reader sees it, who turns the page until the line runs left to right. */
export const uprightBox = ({ words, turn = 0 }: Line): Rect => spin(boxOf(words), -turn);

export function onSameRow(a: Rect, b: Rect): boolean {
  return Math.min(a.y + a.h, b.y + b.h) - Math.max(a.y, b.y) > SAME_PLACE * Math.min(a.h, b.h);
}

/** Keeps the words that pass, and the lines that still have any. */
export function keepWords<Item extends Line>(lines: Item[], passes: (word: Word) => boolean) {
  return lines
    .map((line): Item => ({ ...line, words: line.words.filter(passes) }))
    .filter((line) => line.words.length > 0);
}

export function moveLines(lines: Line[], moveRect: (box: Rect) => Rect, turn: Rotation): Line[] {
  return lines.map((line) => {
    const words = line.words.map(({ text, box }) => ({ text, box: moveRect(box) }));
    const turned = addTurn(line.turn ?? 0, turn);
    return turned === 0 ? { words } : { words, turn: turned };
  });
}

/** Cuts a list wherever `apart` holds between two neighbours. */
export function splitWhere<Item>(items: Item[], apart: (last: Item, next: Item) => boolean) {
  const runs: Item[][] = [];
  items.forEach((item, at) => {
    if (at === 0 || apart(items[at - 1], item)) runs.push([item]);
    else runs[runs.length - 1].push(item);
  });
  return runs;
}

/** `lines` are in reading order. A paragraph ends at a gap, and where the next column begins. */
export function paragraphsOf<Item extends Line>(lines: Item[]): Item[][] {
  return splitWhere(lines, (last, next) => {
    const [above, below] = [uprightBox(last), uprightBox(next)];
    if (onSameRow(above, below)) return false;
    const gap = below.y - above.y - above.h;
    return below.y < above.y || gap > PARAGRAPH_GAP * Math.max(above.h, below.h);
  });
}

/** Tabs part a row's cells, so that a table can be pasted into a spreadsheet. */
export function plainText(lines: Line[]): string {
  const rowsOf = (paragraph: Line[]) =>
    splitWhere(paragraph, (last, next) => !onSameRow(uprightBox(last), uprightBox(next)));
  const spellRow = (cells: Line[]) => cells.map((cell) => spell(cell.words)).join("\t");
  return paragraphsOf(lines)
    .map((paragraph) => rowsOf(paragraph).map(spellRow).join("\n"))
    .join("\n\n")
    .normalize("NFC");
}
