// Endless straight lines.
import type { Point, Quad } from "@/types/geometry";

/** Passes through (x, y) along the unit vector (dx, dy). A clockwise quad lies on its right. */
export interface Line extends Point {
  dx: number;
  dy: number;
}

export function lineThrough(from: Point, to: Point): Line {
  const length = Math.hypot(to.x - from.x, to.y - from.y);
  return { x: from.x, y: from.y, dx: (to.x - from.x) / length, dy: (to.y - from.y) / length };
}

export function distanceAlong(line: Line, { x, y }: Point): number {
  return (x - line.x) * line.dx + (y - line.y) * line.dy;
}

/** Positive on the line's right. */
export function distanceAcross(line: Line, { x, y }: Point): number {
  return (y - line.y) * line.dx - (x - line.x) * line.dy;
}

export function pointOn({ x, y, dx, dy }: Line, along: number, across = 0): Point {
  return { x: x + along * dx - across * dy, y: y + along * dy + across * dx };
}

/** The sine of the clockwise turn from one line to the next. */
export function turnBetween(a: Line, b: Line): number {
  return a.dx * b.dy - a.dy * b.dx;
}

export function crossing(a: Line, b: Line): Point {
  return pointOn(a, distanceAcross(b, a) / turnBetween(a, b));
}

/** Side `i` runs from corner `i` to the next. */
export function sidesOf(corners: Point[]): Line[] {
  return corners.map((corner, i) => lineThrough(corner, corners[(i + 1) % corners.length]));
}

export function cornersOf([a, b, c, d]: Line[]): Quad {
  return [crossing(d, a), crossing(a, b), crossing(b, c), crossing(c, d)];
}

/** The line nearest to the points by least squares, heading the same way as a guess near it. */
export function fitLine(points: Point[], guess: Line): Line {
  let [along, across, squares, products] = [0, 0, 0, 0];
  for (const point of points) {
    const t = distanceAlong(guess, point);
    const s = distanceAcross(guess, point);
    along += t / points.length;
    across += s / points.length;
    squares += (t * t) / points.length;
    products += (t * s) / points.length;
  }
  const spread = squares - along * along;
  if (spread < 1) return guess;
  const slope = (products - along * across) / spread;
  return lineThrough(pointOn(guess, along, across), pointOn(guess, along + 1, across + slope));
}

/** The columns of row `y` that lie inside clockwise sides, in a picture of this width. */
export function spanInside(sides: Line[], y: number, width: number): { from: number; to: number } {
  let from = 0;
  let to = width;
  for (const side of sides) {
    // A level side is met infinitely far off, which keeps either all of the row or none of it.
    const x = Math.round(side.x + ((y + 0.5 - side.y) * side.dx) / (side.dy || Number.MIN_VALUE));
    if (side.dy < 0) from = Math.max(from, x);
    else to = Math.min(to, x);
  }
  return from < to ? { from, to } : { from: 0, to: 0 };
}
