// The connected parts of a grid.
import type { Size } from "@/types/geometry";

import type { Plane } from "../planes";

/** Each region is the indexes of cells that are set and touch by a side. */
export function regionsOf(cells: Plane, { width }: Size): number[][] {
  const left = cells.slice();
  const regions: number[][] = [];
  for (let seed = 0; seed < left.length; seed++) {
    if (!left[seed]) continue;
    const region: number[] = [];
    const take = (at: number) => {
      if (!left[at]) return;
      left[at] = 0;
      region.push(at);
    };
    take(seed);
    for (const at of region) {
      if (at % width > 0) take(at - 1);
      if (at % width < width - 1) take(at + 1);
      if (at >= width) take(at - width);
      if (at + width < left.length) take(at + width);
    }
    regions.push(region);
  }
  return regions;
}
