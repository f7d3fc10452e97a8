// Puts notes and signatures on a page, and keeps them on it as they are moved and resized.
import type { InkMark, Mark, TextMark } from "@/types/annotations";
import type { Point, Rect, Size } from "@/types/geometry";

import { moveMark } from "./move";
import { clamp, fitInto } from "../geometry/rects";
import { addTurn, turnRect, turnSize } from "../geometry/turns";

/** In points: a note wraps this far from the edge, where a printer can still print it. */
const MARGIN = 12;

/** In ems. A note begun near the right edge moves left, rather than wrap at every word. */
const LEAST_LINE = 10;

/** In points: keeps rounding from pushing a line's last word onto the next. */
const SLACK = 1;

/** In points: anything smaller is hard to find again. */
const LEAST_SIDE = 16;

/** As shares of the page's shorter side: on A4, the 5 × 2 cm that forms leave for it. */
const SIGNATURE = { w: 0.25, h: 0.1 };

export function fitsOn({ rects: [{ w, h }] }: Mark, page: Size): boolean {
  return w <= page.width && h <= page.height;
}

function keepOn(rect: Rect, { width, height }: Size): Rect {
  return { ...rect, x: clamp(rect.x, 0, width - rect.w), y: clamp(rect.y, 0, height - rect.h) };
}

export function shiftMark<Moved extends Mark>(mark: Moved, by: Point, page: Size): Moved {
  const [rect] = mark.rects;
  return { ...mark, rects: [keepOn({ ...rect, x: rect.x + by.x, y: rect.y + by.y }, page)] };
}

/** From its top left corner, as far as the page allows. */
export function resizeMark<Moved extends Mark>(mark: Moved, wanted: number, page: Size): Moved {
  const [{ w, h }] = mark.rects;
  const least = mark.kind === "text" ? 0.1 : Math.min(1, LEAST_SIDE / Math.max(w, h));
  const factor = clamp(
    wanted,
    least,
    Math.min((page.width - SLACK) / w, (page.height - SLACK) / h),
  );
  const resized = moveMark(mark, (rect) => ({ ...rect, w: w * factor, h: h * factor }));
  if (fitsOn(resized, page)) return shiftMark(resized, { x: 0, y: 0 }, page);
  // The size of the letters was rounded up past the edge, so the one below is the largest.
  return mark.kind === "text" && factor > 1
    ? resizeMark(mark, factor - 0.5 / mark.fontSize, page)
    : mark;
}

export function placeSignature(signature: InkMark, middle: Point, page: Size): InkMark {
  const side = Math.min(page.width, page.height);
  const [w, h] = [side * SIGNATURE.w, side * SIGNATURE.h];
  const frame = { x: middle.x - w / 2, y: middle.y - h / 2, w, h };
  return moveMark(signature, (drawn) =>
    keepOn(fitInto({ width: drawn.w, height: drawn.h }, frame), page),
  );
}

/** The width that a note's lines may take, and its box once they are shaped to a size. */
export function roomForNote({ rects: [rect], fontSize, turn = 0 }: TextMark, page: Size) {
  const back = addTurn(0, -turn);
  const [start, sheet] = [turnRect(rect, page, back), turnSize(page, back)];
  const toMargin = Math.max(sheet.width - start.x - MARGIN, start.w, LEAST_LINE * fontSize);
  const width = Math.min(toMargin, sheet.width - SLACK);
  return {
    width,
    boxFor(shaped: Size): Rect {
      const box = { ...start, w: Math.min(shaped.width + SLACK, width), h: shaped.height };
      return turnRect(keepOn(box, sheet), sheet, turn);
    },
  };
}
