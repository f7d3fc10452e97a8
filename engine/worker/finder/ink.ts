// Finds writing: thin strokes with lighter paper on both sides.
import type { Rect } from "@/types/geometry";

import type { Plane } from "./plane";

/** Paper is looked for this many pixels to each side of a stroke. */
const STROKE_REACH = 2;
/** Faint pencil is a tenth darker than its paper; the camera's noise is less. */
const INK_SHADE = 0.9;
/** The patch moves in steps of one cell. It spans half of the page: about ten lines of print. */
const CELLS_ACROSS = 24;
const PATCH_CELLS = 12;
/** A short word has about this many strokes' worth of pixels. */
const LEAST_INK = 20;

/** Letters have strokes both ways, while a rule or a page's edge has them only one way. */
function inkIn({ data, width }: Plane, left: number, top: number, side: number): number {
  let [upright, level] = [0, 0];
  const reachDown = STROKE_REACH * width;
  for (let y = top + STROKE_REACH; y < top + side - STROKE_REACH; y++) {
    for (let x = left + STROKE_REACH; x < left + side - STROKE_REACH; x++) {
      const at = y * width + x;
      const paper = data[at] / INK_SHADE + 4;
      if (data[at - STROKE_REACH] > paper && data[at + STROKE_REACH] > paper) upright++;
      if (data[at - reachDown] > paper && data[at + reachDown] > paper) level++;
    }
  }
  return Math.min(upright, level);
}

export function inkiestPatch(page: Plane): Rect | null {
  const cell = Math.floor(Math.min(page.width, page.height) / CELLS_ACROSS) || 1;
  const [columns, rows] = [Math.floor(page.width / cell), Math.floor(page.height / cell)];
  const cells = Array.from({ length: rows }, (_, row) =>
    Array.from({ length: columns }, (_, column) => inkIn(page, column * cell, row * cell, cell)),
  );
  let best: Rect | null = null;
  let most = LEAST_INK;
  for (let row = 0; row + PATCH_CELLS <= rows; row++) {
    for (let column = 0; column + PATCH_CELLS <= columns; column++) {
      const ink = cells
        .slice(row, row + PATCH_CELLS)
        .flatMap((line) => line.slice(column, column + PATCH_CELLS))
        .reduce((sum, value) => sum + value);
      if (ink <= most) continue;
      most = ink;
      best = { x: column * cell, y: row * cell, w: PATCH_CELLS * cell, h: PATCH_CELLS * cell };
    }
  }
  return best;
}
