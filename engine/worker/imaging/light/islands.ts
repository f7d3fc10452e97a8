// Finds pale print that has no edge sharp enough to cut along, such as a halftone logo or a smudged
// stamp. It is a hollow in the paper's light, while a shadow reaches in from the rim.
import type { Size } from "@/types/geometry";

import { dilate, type Plane, quantile, where } from "../../planes";
import { regionsOf } from "../regions";

/** The least gap between a hollow's depths in two colours, outright and as a share. A dent is grey. */
const COLOURED = { gap: 0.05, share: 0.5 };

/** A grey hollow begins at the first depth. It is print, and no dent, if half of it passes the second. */
const GREY = { shore: 0.06, middle: 0.11 };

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
  const shallowest = (at: number) => Math.min(red[at], green[at], blue[at]);
  const isColoured = (at: number) =>
    deepest(at) - shallowest(at) > Math.max(COLOURED.gap, COLOURED.share * deepest(at));

  const islands = new Uint8Array(red.length);
  function keepHollows(isHollow: (at: number) => boolean, leastDepth: number) {
    for (const cells of regionsOf(where(grid, isHollow), grid)) {
      const share = cells.length / islands.length;
      if (share < ISLAND.smallest || share > ISLAND.largest) continue;
      const depth = quantile(cells.map(deepest), 0.5);
      if (depth > leastDepth && depth <= PALE) for (const at of cells) islands[at] = 1;
    }
  }
  keepHollows(isColoured, 0);
  keepHollows((at) => shallowest(at) > GREY.shore, GREY.middle);
  return dilate(islands, grid, SHORE);
}
