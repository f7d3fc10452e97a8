// Reading order from the lines' places alone: prose column by column, tables row by row.
import type { Rect } from "@/types/geometry";
import type { Line } from "@/types/text";

import { onSameRow, spin, splitWhere, uprightBox } from "./lines";

interface Placed<Item> extends Rect {
  line: Item;
  /** The line's place in the order that it came in. */
  given: number;
}

/** In line heights. Justified text stretches its spaces, but not this far. */
const CELL_GAP = 2;

/** A column of prose has at least this many full lines, each of at least this many words. */
const PROSE = { lines: 3, words: 3 };
/** A full line spans this much of its column; a table's cells are more ragged. */
const FULL_LINE = 0.75;

const middle = ({ y, h }: Rect) => y + h / 2;

/** Recognisers and PDFs alike may run one line across a gutter. */
function cellsOf<Item extends Line>(line: Item): Item[] {
  const widest = CELL_GAP * uprightBox(line).h;
  const upright = (box: Rect) => spin(box, -(line.turn ?? 0));
  return splitWhere(line.words, (last, next) => {
    const { x, w } = upright(last.box);
    return upright(next.box).x - x - w > widest;
  }).map((words) => ({ ...line, words }));
}

/** How many full lines a side of a gutter has; 0 where it is no column of prose. */
function proseLines(side: Placed<Line>[]): number {
  const wordy = side.filter(({ line }) => line.words.length >= PROSE.words);
  const widths = wordy.map(({ w }) => w).sort((a, b) => b - a);
  // Not the widest: that may be a heading over further columns.
  const usual = widths[Math.floor(widths.length / 4)];
  const full = widths.filter((width) => width >= FULL_LINE * usual).length;
  return full >= PROSE.lines && full >= side.length / 2 ? full : 0;
}

/** The stretch of lines, and the gutter through it, with the most prose on both sides. */
function findGutter<Item extends Line>(lines: Placed<Item>[]) {
  const starts = lines.filter(({ line }) => line.words.length >= PROSE.words);
  let best: { prose: number; stretch: Placed<Item>[]; sides: Placed<Item>[][] } | undefined;
  for (const gutter of new Set(starts.map(({ x }) => Math.floor(x)))) {
    const crosses = ({ x, w }: Rect) => x < gutter && x + w > gutter;
    for (const stretch of splitWhere(lines, (last, next) => crosses(last) || crosses(next))) {
      if (stretch.length < 2 * PROSE.lines) continue;
      const left = stretch.filter(({ x }) => x < gutter);
      const right = stretch.filter(({ x }) => x >= gutter);
      const prose = Math.min(proseLines(left), proseLines(right));
      if (prose > (best?.prose ?? 0) && sideBySide(left, right))
        best = { prose, stretch, sides: [left, right] };
    }
  }
  return best;
}

/** A letter's date, high on the right, is read before the address below it on the left. */
function sideBySide(left: Rect[], right: Rect[]): boolean {
  return left[0].y < middle(right[right.length - 1]);
}

/** `lines` run from top to bottom, and so does each of the regions. */
function splitRegions<Item extends Line>(lines: Placed<Item>[]): Placed<Item>[][] {
  const gutter = findGutter(lines);
  if (!gutter) return [lines];
  const first = lines.indexOf(gutter.stretch[0]);
  const [above, below] = [lines.slice(0, first), lines.slice(first + gutter.stretch.length)];
  return [above, ...gutter.sides, below].flatMap(splitRegions);
}

/** Text that lies another way, such as a note up the margin, follows the page's main text. */
function regionsOf<Item extends Line>(lines: Item[]): Placed<Item>[][] {
  const placed = lines
    .flatMap(cellsOf)
    .map((line, given) => ({ ...uprightBox(line), line, given }));
  return [...new Set(lines.map(({ turn = 0 }) => turn))]
    .map((turn) => placed.filter(({ line }) => (line.turn ?? 0) === turn))
    .sort((a, b) => b.length - a.length)
    .flatMap((alike) => splitRegions(alike.sort((a, b) => middle(a) - middle(b))));
}

/** For recognised lines, whose own order means nothing. */
export function inReadingOrder<Item extends Line>(lines: Item[]): Item[] {
  return regionsOf(lines)
    .flatMap((region) => splitWhere(region, (last, next) => !onSameRow(last, next)))
    .flatMap((row) => row.sort((a, b) => a.x - b.x).map(({ line }) => line));
}

/** For a text layer: within a column, its own order keeps each wrapped cell of a table together. */
export function byColumns(lines: Line[]): Line[] {
  return regionsOf(lines).flatMap((region) =>
    region.sort((a, b) => a.given - b.given).map(({ line }) => line),
  );
}
