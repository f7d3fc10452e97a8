// Turns the track of a finger into a pen mark or a signature.
import type { InkMark } from "@/types/annotations";
import type { Point } from "@/types/geometry";

import { grow } from "../geometry/boxes";
import { distance } from "../geometry/quads";
import { boundsOf } from "../geometry/rects";

/** Four places keep a twentieth of a point across a whole page. */
const rounded = (share: number) => Number(share.toFixed(4));

/** Leaves out a point that is within `step` of the last, which would only record a tremor. */
export function extendStroke(stroke: Point[], { x, y }: Point, step: number): Point[] {
  return distance(stroke[stroke.length - 1], { x, y }) < step ? stroke : [...stroke, { x, y }];
}

/** The box takes in the pen's width, so that even a dot or a straight line has an area. */
export function inkFrom(strokes: Point[][], width: number): Pick<InkMark, "rects" | "ink"> {
  const box = grow(boundsOf(strokes.flat()), width / 2);
  const inBox = ({ x, y }: Point) => ({
    x: rounded((x - box.x) / box.w),
    y: rounded((y - box.y) / box.h),
  });
  return { rects: [box], ink: { strokes: strokes.map((stroke) => stroke.map(inBox)), width } };
}
