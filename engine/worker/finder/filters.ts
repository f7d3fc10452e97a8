// Square filters, built from sweeps that each look at only three pixels.
import type { Plane } from "./plane";

const LIGHTEST = 1;
const DARKEST = -1;
const MEAN = 0;

type Blend = typeof LIGHTEST | typeof DARKEST | typeof MEAN;

/** The mean, plus or minus half the gap, picks one of the two with no branch to mispredict. */
function mix(a: number, b: number, blend: Blend): number {
  return (a + b + blend * Math.abs(a - b)) * 0.5;
}

/** Blends each pixel with those `reach` to its left and right, and then above and below. */
function sweep({ data, width, height }: Plane, spare: Float32Array, blend: Blend, reach: number) {
  for (let start = 0; start < data.length; start += width) {
    const end = start + width - 1;
    for (let at = start; at <= end; at++) {
      const left = data[at - reach < start ? start : at - reach];
      const right = data[at + reach > end ? end : at + reach];
      spare[at] = mix(data[at], mix(left, right, blend), blend);
    }
  }
  for (let y = 0; y < height; y++) {
    const up = Math.min(reach, y) * width;
    const down = Math.min(reach, height - 1 - y) * width;
    for (let at = y * width, end = at + width; at < end; at++) {
      data[at] = mix(spare[at], mix(spare[at - up], spare[at + down], blend), blend);
    }
  }
}

function filter({ width, height, data }: Plane, blends: Blend[], reaches: number[]): Plane {
  const result = { width, height, data: data.slice() };
  const spare = new Float32Array(data.length);
  for (const blend of blends) for (const reach of reaches) sweep(result, spare, blend, reach);
  return result;
}

/** A blur as wide as the reaches together. */
export function soften(plane: Plane, reaches = [1]): Plane {
  return filter(plane, [MEAN], reaches);
}

/** A closing: paints over whatever is dark and under seven pixels wide, and moves no other edge. */
export function wipeStrokes(plane: Plane): Plane {
  return filter(plane, [LIGHTEST, DARKEST], [1, 2]);
}
