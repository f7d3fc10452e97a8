// Turns a drag into the boxes of a highlight or an underline: the words from one end to the other,
// or the dragged box itself where there are none.
import type { LineMark } from "@/types/annotations";
import type { Point, Rect, Rotation } from "@/types/geometry";
import type { Line } from "@/types/text";

import { grow, middleOf, nearestIn } from "../geometry/boxes";
import { boundsOf, overlapShare, unionOf } from "../geometry/rects";
import { boxOf, onSameRow, spin } from "../text/lines";

export type Snapped = Pick<LineMark, "rects" | "turn">;

interface PlacedWord {
  line: number;
  turn: Rotation;
  /** Turned back, so that its line runs left to right. */
  box: Rect;
}

/** In points: a straight drag over a picture marks a band as high as a line of print. */
const BAND = 12;

/** A line that is higher than this many of its tallest word runs at a slant. */
const SLANT = 1.4;

/** The row counts first: past the end of a short line, a finger still means that line. */
function nearest(words: PlacedWord[], point: Point): PlacedWord {
  const gaps = words.map((word) => {
    const finger = spin({ ...point, w: 0, h: 0 }, -word.turn);
    const { x, y } = nearestIn(word.box, finger);
    const offMiddle = Math.abs(middleOf(word.box).y - finger.y);
    return { word, across: Math.abs(y - finger.y), along: Math.abs(x - finger.x), offMiddle };
  });
  return gaps.sort(
    (a, b) => a.across - b.across || a.along - b.along || a.offMiddle - b.offMiddle,
  )[0].word;
}

/** Negative when `a` is on a higher row than `b`, and zero on the same row. */
function rowOrder(a: Rect, b: Rect): number {
  return onSameRow(a, b) ? 0 : middleOf(a).y - middleOf(b).y;
}

/** As high as the whole line, so that short letters get the same band as tall ones. */
function bandOver(words: Rect[], line: Rect[]): Rect {
  const { y, h } = unionOf(line);
  const level = line.some((word) => h <= word.h * SLANT);
  return { ...unionOf(words), ...(level && { y, h }) };
}

/**
 * Goes by rows, not by the order of the text, which in a table or a form may wander all over the
 * page. A line in another column is left out, unless it is read between the two ends.
 */
function bandsBetween(lines: Rect[][], ends: PlacedWord[]): Rect[] {
  const rowOf = (word: PlacedWord) => unionOf(lines[word.line]);
  const [first, last] = ends.sort((a, b) => rowOrder(rowOf(a), rowOf(b)) || a.box.x - b.box.x);
  const [top, bottom] = [rowOf(first), rowOf(last)];
  const span = unionOf([top, bottom]);

  return lines.flatMap((line, at) => {
    if (line.length === 0) return [];
    const row = unionOf(line);
    const [belowTop, belowBottom] = [rowOrder(row, top), rowOrder(row, bottom)];
    const inColumn = row.x < span.x + span.w && row.x + row.w > span.x;
    const readBetween = at >= first.line && at <= last.line;
    if (belowTop < 0 || belowBottom > 0 || !(inColumn || readBetween)) return [];
    const left = belowTop === 0 ? first.box.x : -Infinity;
    const right = belowBottom === 0 ? last.box.x : Infinity;
    const words = line.filter(({ x }) => x >= left && x <= right);
    return words.length > 0 ? [bandOver(words, line)] : [];
  });
}

/** Null when the drag comes within `reach` of no word. A tap is a drag of no length. */
export function snapToWords(lines: Line[], from: Point, to: Point, reach: number): Snapped | null {
  const swept = grow(boundsOf([from, to]), reach);
  const under = lines.flatMap(({ words, turn = 0 }, line) =>
    words
      .filter(({ box }) => overlapShare(box, swept) > 0)
      .map(({ box }) => ({ line, turn, box: spin(box, -turn) })),
  );
  if (under.length === 0) return null;

  const start = nearest(under, from);
  const { turn } = start;
  const alike = (other: { turn?: Rotation }) => (other.turn ?? 0) === turn;
  const bands = bandsBetween(
    lines.map((line) => (alike(line) ? line.words.map(({ box }) => spin(box, -turn)) : [])),
    [start, nearest(under.filter(alike), to)],
  );
  return { rects: bands.map((band) => spin(band, turn)), turn };
}

export function draggedBox(from: Point, to: Point): Snapped {
  const box = boundsOf([from, to]);
  return { rects: [unionOf([box, grow({ ...middleOf(box), w: 0, h: 0 }, BAND / 2)])] };
}

export function wholeLine({ words, turn = 0 }: Line): Snapped {
  return { rects: [boxOf(words)], turn };
}
