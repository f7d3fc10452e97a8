// Tells a flatbed scan or a screenshot from a photo. Such a picture is all page, and a frame, a
// table or a tinted box printed on it must not be taken for the paper's edge.
import type { Quad } from "@/types/geometry";

import { sidesOf } from "./line";
import { type Plane, valueAt } from "./plane";

/** Samples along each side, and how far in they lie: past a scanner's own dark border. */
const SAMPLES = 50;
const INSET = 0.02;
/** No lamp lights a table to within this many levels, and a camera never exposes one this white. */
const EVEN = 3;
const WHITE = 240;
/** The share of the rim that must be so. The rest may be a status bar or a band of colour. */
const MOST_OF_RIM = 0.6;
/** No hand holds a camera square to within one pixel in a thousand. */
const SQUARE = 0.001;

function rimOf(light: Plane): number[] {
  return Array.from({ length: SAMPLES }, (_, at) => (at + 0.5) / SAMPLES).flatMap((along) =>
    [INSET, 1 - INSET].flatMap((across) => [
      valueAt(light, along * light.width, across * light.height),
      valueAt(light, across * light.width, along * light.height),
    ]),
  );
}

export function isFlatCopy(light: Plane, found: Quad): boolean {
  if (sidesOf(found).every(({ dx, dy }) => Math.abs(dx * dy) < SQUARE)) return true;
  const rim = rimOf(light).sort((a, b) => a - b);
  const usual = rim[rim.length / 2];
  const even = rim.filter((level) => Math.abs(level - usual) <= EVEN);
  return usual >= WHITE && even.length >= MOST_OF_RIM * rim.length;
}
