// Finds a notebook's spiral along a line: a dark band that ripples at an even pitch. A cable or a
// printed bar does not ripple, and a bold heading does so unevenly.
import { clamp } from "@/core/geometry/rects";

import { beside, isSeen } from "./cues";
import type { Line } from "./line";
import type { Scene } from "./scene";

/** Half of a binding's width in pixels, and how much darker than the paper it is. */
const BAND = { reach: 18, depth: 0.08 };
/** Pitches that are tried, in points of the track, and how often one must repeat. */
const LONGEST_PITCH = 12;
const LEAST_COILS = 10;
/** How unlike itself the band is one pitch further on, against any shorter shift. */
const MISMATCH = { even: 0.5, uneven: 0.75 };
/** Coils differ from their gaps by at least this share of the light. */
const LEAST_RIPPLE = 0.15;
/** The photo's rim cuts off the facing page, within this share of the photo's width. */
const FACING_PAGE = 0.35;
/** A band that is not beside the sheet is only clutter on the desk. */
const ON_SHEET = 0.4;

function bandAt({ haze, sheet }: Scene, here: Line): number {
  if (isSeen(haze, here, -FACING_PAGE * Math.min(haze.width, haze.height))) return 0;
  if (beside(sheet, here, BAND.reach) < ON_SHEET) return 0;
  return clamp((beside(haze, here, BAND.reach) - beside(haze, here, 0)) / BAND.depth, 0, 1);
}

/** From 0 to 1. */
function evenness(shades: number[]): number {
  let [ripple, mismatch] = [0, 1];
  for (let shift = 1; shift <= LONGEST_PITCH && LEAST_COILS * shift < shades.length; shift++) {
    let sum = 0;
    for (let at = shift; at < shades.length; at++) sum += (shades[at] - shades[at - shift]) ** 2;
    const unlike = sum / (shades.length - shift);
    if (ripple > LEAST_RIPPLE ** 2) mismatch = Math.min(mismatch, unlike / ripple);
    ripple = Math.max(ripple, unlike);
  }
  return clamp((MISMATCH.uneven - mismatch) / (MISMATCH.uneven - MISMATCH.even), 0, 1);
}

/** The cue for a binding on the line through these points. */
export function bindingCue(scene: Scene, points: Line[]): typeof bandAt {
  const isValley = (here: Line) =>
    beside(scene.haze, here, -BAND.reach) > beside(scene.haze, here, 0);
  const inBand = points.filter((here) => isValley(here) && bandAt(scene, here) > 0);
  const even = evenness(inBand.map((here) => beside(scene.light, here, 0)));
  return (_, here) => even && even * bandAt(scene, here);
}
