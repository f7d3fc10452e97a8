// Fills the gaps in a plane smoothly from what is known around them (pull-push interpolation).
import type { Size } from "@/types/geometry";

import { inCells, type Plane } from "../planes";

/** Changes `values` wherever `known` is 0. With nothing known, they all become `fallback`. */
export function fillGaps(
  values: Float32Array | Plane,
  known: Plane,
  size: Size,
  fallback: number,
): void {
  const { width, height } = size;
  if (values.length === 1) return void (values[0] = known[0] ? values[0] : fallback);

  const half = inCells(size, 2);
  const coarse = new Float32Array(half.width * half.height);
  const counts = new Uint8Array(coarse.length);
  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0, row = (y >> 1) * half.width; x < width; x++, at++) {
      if (!known[at]) continue;
      coarse[row + (x >> 1)] += values[at];
      counts[row + (x >> 1)]++;
    }
  }
  for (let at = 0; at < coarse.length; at++) coarse[at] /= counts[at];
  fillGaps(coarse, counts, half, fallback);

  // Each value lies a quarter of the way from its own coarse cell to the next one.
  const next = (at: number, count: number) =>
    at & 1 ? Math.min((at >> 1) + 1, count - 1) : Math.max((at >> 1) - 1, 0);
  for (let y = 0, at = 0; y < height; y++) {
    const [near, far] = [(y >> 1) * half.width, next(y, half.height) * half.width];
    for (let x = 0; x < width; x++, at++) {
      if (known[at]) continue;
      const own = x >> 1;
      const other = next(x, half.width);
      const beside = coarse[near + other] + coarse[far + own];
      values[at] = (9 * coarse[near + own] + 3 * beside + coarse[far + other]) / 16;
    }
  }
}
