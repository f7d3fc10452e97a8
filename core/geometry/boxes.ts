// How points and boxes lie to one another.
import type { Point, Rect } from "@/types/geometry";

import { clamp } from "./rects";

export function middleOf({ x, y, w, h }: Rect): Point {
  return { x: x + w / 2, y: y + h / 2 };
}

export function grow({ x, y, w, h }: Rect, margin: number): Rect {
  return { x: x - margin, y: y - margin, w: w + 2 * margin, h: h + 2 * margin };
}

/** The point of the box that is nearest to the given one. */
export function nearestIn({ x, y, w, h }: Rect, point: Point): Point {
  "worklet";
  return { x: clamp(point.x, x, x + w), y: clamp(point.y, y, y + h) };
}

/** Zero inside the box. */
export function distanceTo(rect: Rect, point: Point): number {
  "worklet";
  const { x, y } = nearestIn(rect, point);
  return Math.hypot(point.x - x, point.y - y);
}

/** The point that lies a share of the way from one to the other. */
export function toward(from: Point, to: Point, share: number): Point {
  return { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share };
}
