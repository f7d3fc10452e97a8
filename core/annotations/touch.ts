// Finds the marks under a finger.
import type { Mark } from "@/types/annotations";
import type { Point } from "@/types/geometry";

import { inkStrokes } from "./shapes";
import { distanceTo, toward } from "../geometry/boxes";
import { distance } from "../geometry/quads";

/** Points from one end to the other, at most `step` apart. */
function pointsAlong(from: Point, to: Point, step: number): Point[] {
  const steps = Math.max(1, Math.ceil(distance(from, to) / step));
  return Array.from({ length: steps + 1 }, (_, at) => toward(from, to, at / steps));
}

function touches(mark: Mark, finger: Point, reach: number): boolean {
  const inBox = mark.rects.some((rect) => distanceTo(rect, finger) <= reach);
  if (!inBox || mark.kind !== "pen") return inBox;
  // A ring drawn round a paragraph must not answer for everything inside it.
  const near = (point: Point) => distance(point, finger) <= reach + mark.ink.width / 2;
  return inkStrokes(mark).some((stroke) =>
    stroke.some((point, at) => pointsAlong(point, stroke[at + 1] ?? point, reach).some(near)),
  );
}

/** The marks that a finger passes over on a straight way, however fast it moves. */
export function marksAlong<Found extends Mark>(
  marks: Found[],
  from: Point,
  to: Point,
  reach: number,
): Found[] {
  const way = pointsAlong(from, to, reach);
  return marks.filter((mark) => way.some((finger) => touches(mark, finger, reach)));
}

/** The nearest mark within reach; of several under the finger, the one drawn on top. */
export function markAt<Found extends Mark>(
  marks: Found[],
  at: Point,
  reach: number,
): Found | undefined {
  const gap = ({ rects }: Mark) => Math.min(...rects.map((rect) => distanceTo(rect, at)));
  const near = marksAlong(marks, at, at, reach);
  const least = Math.min(...near.map(gap));
  return near.filter((mark) => gap(mark) === least).pop();
}
