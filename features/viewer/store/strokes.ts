// What a finger does on a page with each tool. Nothing is stored here: a stroke only says what
// would change if the finger lifted at a point.
import {
  draggedBox,
  extendStroke,
  inkFrom,
  markAt,
  marksAlong,
  resizeMark,
  shiftMark,
  type Snapped,
  snapToWords,
} from "@/core/annotations";
import { distanceTo, grow, nearestIn } from "@/core/geometry/boxes";
import { wholeOf } from "@/core/geometry/rects";
import { type Change, newAnnotation } from "@/services/annotations";
import { shownLines } from "@/services/text";
import type { LineMark, Mark } from "@/types/annotations";
import type { Point, Rect } from "@/types/geometry";
import type { Page } from "@/types/library";

import { chooseMark, isMovable, marksOn, type PagePoint, type Tool, type Visit } from "./visit";

/** Where a finger came down, in the page's points. */
export interface Touch extends PagePoint {
  /** The length of a dp in points, at the present zoom. */
  dp: number;
}

export type Stroke = (to: Point) => Change;

/** In dp: how far a finger may miss a word, a mark to erase, and something to drag. */
export const REACH = { word: 6, erase: 10, grab: 22 };

/** In dp, between a chosen mark and its drag box, whose bottom right corner is the handle. */
export const BOX_MARGIN = 6;

/** In points: a ball pen's line. */
const PEN_WIDTH = 1.5;

/** In points. OCR's boxes end at the ink, and a bar inside one would touch the letters. */
const UNDERLINE_GAP = 2;

const NOTHING: Change = { before: [], after: [] };

export function adding({ ctx }: Visit, page: Page, mark: Mark): Change {
  return { before: [], after: [newAnnotation(ctx, page.id, mark)] };
}

export function lineMark(
  { state }: Visit,
  kind: LineMark["kind"],
  { rects, turn }: Snapped,
): LineMark {
  const margin = kind === "underline" ? UNDERLINE_GAP : 0;
  return {
    kind,
    color: state.getState().colors[kind],
    turn,
    rects: rects.map((rect) => grow(rect, margin)),
  };
}

export function movableAt(visit: Visit, { page, at, dp }: Touch, reach: number) {
  const movable = marksOn(visit, page).filter(({ kind }) => isMovable(kind));
  return markAt(movable, at, reach * dp);
}

export function handleOf({ x, y, w, h }: Rect, dp: number): Rect {
  return grow(
    { x: x + w + BOX_MARGIN * dp, y: y + h + BOX_MARGIN * dp, w: 0, h: 0 },
    REACH.grab * dp,
  );
}

async function markWords(visit: Visit, { page, at, dp }: Touch, kind: LineMark["kind"]) {
  const lines = await shownLines(visit.ctx.db, page.id);
  const onPage = (point: Point) => nearestIn(wholeOf(page), point);
  return (to: Point) => {
    const words = snapToWords(lines, at, to, REACH.word * dp);
    if (!words && to === at) return NOTHING;
    return adding(visit, page, lineMark(visit, kind, words ?? draggedBox(onPage(at), onPage(to))));
  };
}

function draw(visit: Visit, { page, at, dp }: Touch): Stroke {
  const color = visit.state.getState().colors.pen;
  let points = [nearestIn(wholeOf(page), at)];
  return (to) => {
    points = extendStroke(points, nearestIn(wholeOf(page), to), dp);
    return adding(visit, page, { kind: "pen", color, ...inkFrom([points], PEN_WIDTH) });
  };
}

/** A tap takes one mark; rubbing takes all that it passes over. */
function erase(visit: Visit, { page, at, dp }: Touch): Stroke {
  const marks = marksOn(visit, page);
  const tapped = markAt(marks, at, REACH.erase * dp);
  const erased = new Set(tapped && [tapped]);
  let last = at;
  return (to) => {
    if (to !== at) marksAlong(marks, last, to, REACH.word * dp).forEach((mark) => erased.add(mark));
    last = to;
    return { before: [...erased], after: [] };
  };
}

function moveOrResize(visit: Visit, touch: Touch): Stroke {
  const { page, at, dp } = touch;
  const { chosenId } = visit.state.getState();
  const byHandle = marksOn(visit, page).find(
    ({ id, rects: [rect] }) =>
      id === chosenId && distanceTo(rect, at) > 0 && distanceTo(handleOf(rect, dp), at) === 0,
  );
  const mark = byHandle ?? movableAt(visit, touch, REACH.grab);
  if (!mark) return () => NOTHING;
  chooseMark(visit, mark);
  const [{ w, h }] = mark.rects;
  return (to) => {
    const by = { x: to.x - at.x, y: to.y - at.y };
    const alongDiagonal = 1 + (by.x * w + by.y * h) / (w * w + h * h);
    const moved = byHandle ? resizeMark(mark, alongDiagonal, page) : shiftMark(mark, by, page);
    return { before: [mark], after: [moved] };
  };
}

/** A tap is a stroke that is given its own starting point. */
export async function beginStroke(visit: Visit, tool: Tool, touch: Touch): Promise<Stroke> {
  if (isMovable(tool)) return moveOrResize(visit, touch);
  if (tool === "eraser") return erase(visit, touch);
  return tool === "pen" ? draw(visit, touch) : markWords(visit, touch, tool);
}
