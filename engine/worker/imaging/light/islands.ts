// Finds pale print that has no edge sharp enough to cut along, such as a halftone logo or a smudged
// stamp. It is a coloured hollow in the paper's light, while a shadow reaches in from the rim.
import type { Size } from "@/types/geometry";

import { dilate, type Plane, quantile, where } from "../../planes";
import { regionsOf } from "../regions";

/** The least gap between a hollow's depths in two colours, outright and as a share. A dent is grey. */
const COLOURED = { gap: 0.05, share: 0.5 };

/** Shares of the page. A smaller hollow is a speck, and a larger one may be a second lamp's light. */
const ISLAND = { smallest: 0.0003, largest: 0.03 };

/** Deeper print is found by its own edges, which leave more paper around it to show the light. */
const PALE = 0.35;

/** In cells: a soft edge fades out over a few millimetres. */
const SHORE = 3;

/** How deep each cell would lie if water filled the plane and drained off over its rim. */
function depthsOf(heights: Float32Array, { width, height }: Size): Float32Array {
  const water = heights.slice();
  const inner: number[] = [];
  for (let y = 1; y < height - 1; y++) {
    for (let at = y * width + 1; at < (y + 1) * width - 1; at++) inner.push(at);
  }
  for (const at of inner) water[at] = Infinity;
  // Twice down and back, which gets round a bend.
  for (let sweep = 0; sweep < 4; sweep++) {
    for (const at of inner.reverse()) {
      const lowest = Math.min(water[at - 1], water[at + 1], water[at - width], water[at + width]);
      if (lowest < water[at]) water[at] = Math.max(heights[at], lowest);
    }
  }
  return water.map((level, at) => level - heights[at]);
}

/** `colours` are the logarithms of red, green and blue. */
export function findIslands(colours: Float32Array[], grid: Size): Plane {
  const [red, green, blue] = colours.map((colour) => depthsOf(colour, grid));
  const deepest = (at: number) => Math.max(red[at], green[at], blue[at]);
  const islands = where(grid, (at) => {
    const gap = deepest(at) - Math.min(red[at], green[at], blue[at]);
    return gap > Math.max(COLOURED.gap, COLOURED.share * deepest(at));
  });
  for (const cells of regionsOf(islands, grid)) {
    const share = cells.length / islands.length;
    const fits = share >= ISLAND.smallest && share <= ISLAND.largest;
    if (!fits || quantile(cells.map(deepest), 0.5) > PALE) for (const at of cells) islands[at] = 0;
  }
  return dilate(islands, grid, SHORE);
}
