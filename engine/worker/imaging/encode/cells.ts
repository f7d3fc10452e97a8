// A page's brightness, summed up in cells of under a millimetre.
import { longerSide } from "@/core/geometry/sizes";
import type { Size } from "@/types/geometry";

import { inCells, luma, type Plane } from "../../planes";

const CELLS_A_SIDE = 375;

/** About how many cells these fill, in small print. */
export const A_LETTER = 6;
export const A_WORD = 40;

/** A ground this light is bare paper. */
export const WHITE = 242;

/** The least contrast that is a mark and not grain. */
export const VISIBLE = 36;

export interface Cells extends Size {
  /** A cell's side, in pixels. */
  side: number;
  lightest: Plane;
  darkest: Plane;
  /** The lowest of red, green and blue. */
  deepest: Plane;
  mean: Plane;
}

export function cellAt({ side, width }: Cells, x: number, y: number): number {
  return Math.floor(y / side) * width + Math.floor(x / side);
}

/** Also fills `greys` with each pixel's brightness. */
export function measureCells({ data, width, height }: ImageData, greys: Plane): Cells {
  const side = Math.max(2, Math.round(longerSide({ width, height }) / CELLS_A_SIDE));
  const grid = inCells({ width, height }, side);
  const [lightest, darkest, deepest, mean] = [0, 0, 0, 0].map(
    () => new Uint8Array(grid.width * grid.height),
  );
  for (let top = 0, cell = 0; top < height; top += side) {
    for (let left = 0; left < width; left += side, cell++) {
      const [across, down] = [Math.min(side, width - left), Math.min(side, height - top)];
      let [high, low, lowAt, sum] = [0, 256, 0, 0];
      for (let y = top; y < top + down; y++) {
        for (let at = y * width + left, end = at + across; at < end; at++) {
          const grey = luma(data[4 * at], data[4 * at + 1], data[4 * at + 2]);
          greys[at] = grey;
          sum += grey;
          if (grey > high) high = grey;
          if (grey >= low) continue;
          low = grey;
          lowAt = 4 * at;
        }
      }
      lightest[cell] = high;
      darkest[cell] = low;
      deepest[cell] = Math.min(data[lowAt], data[lowAt + 1], data[lowAt + 2]);
      mean[cell] = sum / (across * down);
    }
  }
  return { ...grid, side, lightest, darkest, deepest, mean };
}
