// Tells whether a page is too blurred to read well, by how abruptly the light bends at its marks.
import type { Quad } from "@/types/geometry";

import { type Line, pointOn, sidesOf, spanInside } from "./line";
import type { Plane } from "./plane";

/** A mark bends the light by this many levels over this many pixels. Noise and shadows do not. */
const MARK = { bend: 20, reach: 4 };
/** With fewer marked pixels than this the page is blank, and blur does it no harm. */
const LEAST_MARKS = 200;
/** Thin sharp strokes, however faint, have this share of their bend within one pixel. */
const CRISP = 0.15;
/** Bold strokes have less, but within one pixel they still bend this share of the light. */
const STRONG = 0.042;
/** Every fifth row says as much as all. */
const ROW_STEP = 5;
/** In pixels. The paper's own edge is no mark. */
const RIM = 12;

function isBlurredAlong({ data, width, height }: Plane, sides: Line[], step: number): boolean {
  const sums = { marks: 0, light: 0, narrow: 0, wide: 0 };
  for (let y = RIM; y < height - RIM; y += ROW_STEP) {
    const { from, to } = spanInside(sides, y, width);
    for (let at = y * width + from + MARK.reach; at < y * width + to - MARK.reach; at++) {
      const bend = data[at - MARK.reach * step] + data[at + MARK.reach * step] - 2 * data[at];
      if (Math.abs(bend) < MARK.bend) continue;
      sums.marks++;
      sums.light += data[at];
      sums.narrow += bend * (data[at - step] + data[at + step] - 2 * data[at]);
      sums.wide += bend * bend;
    }
  }
  const crispness = sums.narrow / sums.wide;
  const contrast = Math.sqrt(sums.wide * sums.marks) / sums.light;
  return sums.marks >= LEAST_MARKS && crispness < CRISP && crispness * contrast < STRONG;
}

/** A shaking hand blurs along one direction only. */
export function isBlurred(light: Plane, page: Quad): boolean {
  const sides = sidesOf(page).map((side) => ({ ...side, ...pointOn(side, 0, RIM) }));
  return [1, light.width].some((step) => isBlurredAlong(light, sides, step));
}
