// The Viewer's column of pages, in dp before any zoom. Each page fills the width, whatever its size.
import type { Point, Rect, Size } from "@/types/geometry";

import { nearestIn } from "./boxes";
import { boundsOf } from "./rects";

/** Around and between pages. */
export const PAGE_GAP = 8;

/** A page's place in the column. */
export interface Slot extends Rect {
  /** Dp to the point. */
  scale: number;
}

export function stackPages(pages: Size[], width: number): Slot[] {
  const w = width - 2 * PAGE_GAP;
  let bottom = 0;
  return pages.map((page) => {
    const scale = w / page.width;
    const slot = { x: PAGE_GAP, y: bottom + PAGE_GAP, w, h: page.height * scale, scale };
    bottom = slot.y + slot.h;
    return slot;
  });
}

/** The index of the page nearest to a height in the column. */
export function pageAt(slots: Slot[], y: number): number {
  let [low, high] = [0, slots.length - 1];
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (slots[middle].y - PAGE_GAP / 2 <= y) low = middle;
    else high = middle - 1;
  }
  return low;
}

export function pagesIn(slots: Slot[], view: Rect): number[] {
  const [first, last] = [pageAt(slots, view.y), pageAt(slots, view.y + view.h)];
  return Array.from({ length: last - first + 1 }, (_, at) => first + at);
}

/**
 * The page that the user is on: the one that shows most fully. Where several show whole, it is the
 * one that they asked for, or else the first, or the last at the end of the column.
 */
export function leadingPage(slots: Slot[], view: Rect, asked: number): number {
  const shown = pagesIn(slots, view);
  const shares = shown.map((index) => {
    const { y, h } = slots[index];
    return (Math.min(y + h, view.y + view.h) - Math.max(y, view.y)) / Math.min(h, view.h);
  });
  const fullest = shown.filter((_, at) => shares[at] > Math.max(...shares) - 0.001);
  const ends = view.y > 0 ? [slots.length - 1] : [];
  return [asked, ...ends].find((index) => fullest.includes(index)) ?? fullest[0];
}

export function pointOnPage({ x, y, scale }: Slot, point: Point): Point {
  return { x: (point.x - x) / scale, y: (point.y - y) / scale };
}

export function rectInColumn({ x, y, scale }: Slot, rect: Rect): Rect {
  return { x: x + rect.x * scale, y: y + rect.y * scale, w: rect.w * scale, h: rect.h * scale };
}

/** The part of a page that is in view, in its own points. It is empty when none is. */
export function partInView(slot: Slot, view: Rect): Rect {
  const corners = [view, { x: view.x + view.w, y: view.y + view.h }];
  return boundsOf(corners.map((corner) => pointOnPage(slot, nearestIn(slot, corner))));
}
