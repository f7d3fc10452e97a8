// Lines as shapes on a page, and as plain text.
import type { Rect, Rotation } from "@/types/geometry";
import type { Line, Word } from "@/types/text";

import { overlapShare, unionOf } from "../geometry/rects";
import { addTurn, turnRect } from "../geometry/turns";

/** Two boxes that share more than this are at one place. Neighbouring lines share less. */
const SAME_PLACE = 0.5;

/** A paragraph ends at a gap of this many line heights, or a step this much longer than usual. */
const PARAGRAPH = { gap: 1.5, step: 1.4 };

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

/**
 * A line's box as a reader sees it, who turns the page until the line runs left to right. The
 * tallest quarter of its words do not count, since a stray mark can reach over several lines.
 */
export function uprightBox({ words, turn = 0 }: Line): Rect {
  const boxes = words.map(({ box }) => spin(box, -turn));
  const strays = Math.floor(boxes.length / 4);
  const top = boxes.map(({ y }) => y).sort((a, b) => a - b)[strays];
  const bottom = boxes.map(({ y, h }) => y + h).sort((a, b) => b - a)[strays];
  return { ...unionOf(boxes), y: top, h: bottom - top };
}

/** Level with each other and side by side. Sloping lines can be level and still stacked. */
export function onSameRow(a: Rect, b: Rect): boolean {
  const down = Math.min(a.y + a.h, b.y + b.h) - Math.max(a.y, b.y);
  const across = Math.min(a.x + a.w, b.x + b.w) - Math.max(a.x, b.x);
  return down > SAME_PLACE * Math.min(a.h, b.h) && across < SAME_PLACE * Math.min(a.w, b.w);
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
  const boxes = lines.map((line) => ({ ...uprightBox(line), line }));
  const stepDown = (above: Rect, below: Rect) => below.y + below.h / 2 - above.y - above.h / 2;
  const steps = boxes
    .flatMap((box, at) =>
      at === 0 || onSameRow(boxes[at - 1], box) ? [] : stepDown(boxes[at - 1], box),
    )
    .sort((a, b) => a - b);
  const usual = steps[Math.floor(steps.length / 2)];
  return splitWhere(boxes, (above, below) => {
    if (onSameRow(above, below)) return false;
    const [step, gap] = [stepDown(above, below), below.y - above.y - above.h];
    return (
      step < 0 || step > PARAGRAPH.step * usual || gap > PARAGRAPH.gap * Math.max(above.h, below.h)
    );
  }).map((paragraph) => paragraph.map(({ line }) => line));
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
