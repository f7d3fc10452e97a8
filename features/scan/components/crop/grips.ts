// The eight places where a crop can be held, and how far each may be moved.
import { mapQuad } from "@/core/geometry/quads";
import { clamp } from "@/core/geometry/rects";
import type { Point, Quad, Rect } from "@/types/geometry";

/** Clockwise. A grip is an index here: corner `i` is `2i`, and the side that follows it `2i + 1`. */
export const GRIPS = [
  "topLeft",
  "top",
  "topRight",
  "right",
  "bottomRight",
  "bottom",
  "bottomLeft",
  "left",
] as const;

/** In dp. Each corner stands this far out from its neighbours' diagonal, so sides never cross. */
const LEAST_BULGE = 16;

/** Halvings that find the furthest allowed move to a fraction of a dp. */
const HALVINGS = 12;

export function gripPoint(quad: Quad, grip: number): Point {
  "worklet";
  const [a, b] = [quad[Math.floor(grip / 2)], quad[Math.ceil(grip / 2) % 4]];
  return { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 };
}

/** How far a step leads out of a clockwise shape, across its side from `a` to `b`. */
function outward(a: Point, b: Point, step: Point): number {
  "worklet";
  return (step.x * (b.y - a.y) - step.y * (b.x - a.x)) / Math.hypot(b.x - a.x, b.y - a.y);
}

/** Negative for a crossed or hollow quad. */
function leastBulge(quad: Quad): number {
  "worklet";
  const bulges = quad.map(({ x, y }, at) => {
    const before = quad[(at + 3) % 4];
    return outward(before, quad[(at + 1) % 4], { x: x - before.x, y: y - before.y });
  });
  return Math.min(...bulges);
}

function moveFreely(quad: Quad, grip: number, by: Point, room: Rect): Quad {
  "worklet";
  const [first, last] = [Math.floor(grip / 2), Math.ceil(grip / 2) % 4];
  return mapQuad(quad, (corner, at) => {
    if (at !== first && at !== last) return corner;
    let step = by;
    if (first !== last) {
      // A side's corners slide along the two sides next to it, which so stay on the paper's edges.
      const anchor = quad[(at + (at === first ? 3 : 1)) % 4];
      const rail = { x: corner.x - anchor.x, y: corner.y - anchor.y };
      const share = outward(quad[first], quad[last], by) / outward(quad[first], quad[last], rail);
      step = { x: share * rail.x, y: share * rail.y };
    }
    return {
      x: clamp(corner.x + step.x, room.x, room.x + room.w),
      y: clamp(corner.y + step.y, room.y, room.y + room.h),
    };
  });
}

/** Moves a grip as much of the way as keeps the quad inside the room and the shape of a page. */
export function moveGrip(quad: Quad, grip: number, by: Point, room: Rect): Quad {
  "worklet";
  const least = Math.min(LEAST_BULGE, leastBulge(quad));
  let [allowed, share] = [quad, 0];
  for (let halving = 0; halving < HALVINGS && share < 1; halving++) {
    const tried = share + 0.5 ** halving;
    const moved = moveFreely(quad, grip, { x: tried * by.x, y: tried * by.y }, room);
    if (leastBulge(moved) >= least) [allowed, share] = [moved, tried];
  }
  return allowed;
}
