// Cuts a page, with its writing wiped out, into surfaces: paper, tinted boxes, parts of pictures.
// Print changes colour in a step, and light changes it in a slope.
import type { Size } from "@/types/geometry";

import { erode, type Plane } from "../../planes";
import { regionsOf } from "../regions";
import { findIslands } from "./islands";

/** In cells: far enough to look across the cut between two surfaces. */
export const ACROSS = 6;

/** Changes over two cells, in logarithms: the faintest step that is print, and the steepest shadow. */
interface Limits {
  step: number;
  slope: number;
}
const BRIGHTNESS: Limits = { step: 0.035, slope: 0.3 };
const HUE: Limits = { step: 0.03, slope: 0.1 };

/** The middle of a shadow's edge is steeper than its sides by up to this share. */
const SHADOW_BEND = 0.35;

/** Added to every value, so that grain in the dark does not count as steps. */
const GRAIN = 12;

function cutSteps(smooth: Plane, values: Float32Array, { width, height }: Size, limits: Limits) {
  function isStep(at: number, stride: number, before: number, after: number) {
    const near =
      values[at + stride * Math.min(1, after)] - values[at - stride * Math.min(1, before)];
    const change = Math.abs(near);
    if (change < limits.step) return false;
    const far =
      values[at + stride * Math.min(3, after)] - values[at - stride * Math.min(3, before)];
    const beyondSlope = Math.abs(near - (far - near) / 2);
    return change > limits.slope || beyondSlope > limits.step + SHADOW_BEND * change;
  }
  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++, at++) {
      if (isStep(at, 1, x, width - 1 - x) || isStep(at, width, y, height - 1 - y)) smooth[at] = 0;
    }
  }
}

export function findSurfaces(channels: Float32Array[], grid: Size): number[][] {
  const [red, green, blue] = channels.map((channel) =>
    channel.map((value) => Math.log(value + GRAIN)),
  );
  const smooth = findIslands([red, green, blue], grid).map((island) => (island ? 0 : 255));
  cutSteps(smooth, green, grid, BRIGHTNESS);
  for (const other of [red, blue]) {
    cutSteps(
      smooth,
      other.map((value, at) => value - green[at]),
      grid,
      HUE,
    );
  }
  // Widening the cuts keeps the paper from leaking into a picture through a gap in its outline.
  return regionsOf(erode(smooth, grid, 1), grid);
}
