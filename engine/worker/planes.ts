// Pictures as one array for each channel, and the filters that the engine runs over them.
import type { Size } from "@/types/geometry";

export type Plane = Uint8Array;

/** Red, green and blue. */
export interface Planes extends Size {
  channels: Plane[];
}

export function planesOf({ data, width, height }: ImageData): Planes {
  const channels = [0, 1, 2].map((channel) => {
    const plane = new Uint8Array(width * height);
    for (let at = 0; at < plane.length; at++) plane[at] = data[4 * at + channel];
    return plane;
  });
  return { width, height, channels };
}

/** Red, green and blue, then alpha where there is a fourth plane. */
export function interleave(channels: ArrayLike<number>[]): Uint8ClampedArray<ArrayBuffer> {
  const data = new Uint8ClampedArray(4 * channels[0].length).fill(255);
  channels.forEach((plane, channel) => {
    for (let at = 0; at < plane.length; at++) data[4 * at + channel] = plane[at];
  });
  return data;
}

export const luma = (red: number, green: number, blue: number) =>
  (77 * red + 150 * green + 29 * blue) >> 8;

export function invert(plane: Plane): Plane {
  const inverse = new Uint8Array(plane.length);
  for (let at = 0; at < plane.length; at++) inverse[at] = 255 - plane[at];
  return inverse;
}

/** Without a branch, which grain would make the processor guess wrong half the time. */
const larger = (a: number, b: number) => a - ((a - b) & ((a - b) >> 31));

/** The largest value within `radius`. Each pass triples the reach, so a wide one costs little. */
export function dilate(plane: Plane, { width, height }: Size, radius: number): Plane {
  const [result, across] = [plane.slice(), new Uint8Array(plane.length)];
  for (let reach = 0; reach < radius;) {
    const step = Math.min(2 * reach + 1, radius - reach);
    for (let row = 0; row < plane.length; row += width) {
      const last = row + width - 1;
      for (let at = row; at <= last; at++) {
        const sides = larger(result[Math.max(at - step, row)], result[Math.min(at + step, last)]);
        across[at] = larger(result[at], sides);
      }
    }
    for (let y = 0; y < height; y++) {
      const [up, down] = [width * Math.min(step, y), width * Math.min(step, height - 1 - y)];
      for (let at = y * width, end = at + width; at < end; at++) {
        result[at] = larger(across[at], larger(across[at - up], across[at + down]));
      }
    }
    reach += step;
  }
  return result;
}

/** The smallest value within `radius`. */
export function erode(plane: Plane, size: Size, radius: number): Plane {
  return invert(dilate(invert(plane), size, radius));
}

/** Wipes out dark marks up to twice `radius` thick, and leaves slopes and larger shapes as they are. */
export function close(plane: Plane, size: Size, radius: number): Plane {
  return erode(dilate(plane, size, radius), size, radius);
}

/** The size in cells of `cell` pixels a side. */
export function inCells({ width, height }: Size, cell: number): Size {
  return { width: Math.ceil(width / cell), height: Math.ceil(height / cell) };
}

/** For each of `length` pixels along a side, which of `count` even shares of it holds the pixel. */
export function sharesOf(length: number, count: number): Int32Array {
  return Int32Array.from({ length }, (_, at) => ((at + 0.5) * count) / length);
}

/** Shrinks a plane by averaging. */
export function shrink(plane: Plane, from: Size, to: Size): Float32Array {
  const [columns, rows] = [sharesOf(from.width, to.width), sharesOf(from.height, to.height)];
  const sums = new Float32Array(to.width * to.height);
  const counts = new Uint16Array(sums.length);
  for (let y = 0, at = 0; y < from.height; y++) {
    for (let x = 0, row = rows[y] * to.width; x < from.width; x++, at++) {
      sums[row + columns[x]] += plane[at];
      counts[row + columns[x]]++;
    }
  }
  return sums.map((sum, at) => sum / counts[at]);
}

/** The value that this share of the values lies below. There must be some. */
export function quantile(values: ArrayLike<number>, share: number): number {
  return Float32Array.from(values).sort()[Math.floor(share * (values.length - 1))];
}

/** The mean of the values within `radius`. What lies outside the plane counts as 0. */
export function blur(
  plane: ArrayLike<number>,
  { width, height }: Size,
  radius: number,
): Float32Array {
  function along(
    from: ArrayLike<number>,
    lines: number,
    lineStep: number,
    length: number,
    step: number,
  ) {
    const to = new Float32Array(from.length);
    for (let line = 0, start = 0; line < lines; line++, start += lineStep) {
      for (let at = -radius, sum = 0; at < length; at++) {
        if (at + radius < length) sum += from[start + (at + radius) * step];
        if (at > radius) sum -= from[start + (at - radius - 1) * step];
        if (at >= 0) to[start + at * step] = sum / (2 * radius + 1);
      }
    }
    return to;
  }
  return along(along(plane, height, width, width, 1), width, 1, height, width);
}

/** 1 at each index that passes the test, and 0 elsewhere. */
export function where({ width, height }: Size, passes: (at: number) => unknown): Plane {
  const plane = new Uint8Array(width * height);
  for (let at = 0; at < plane.length; at++) if (passes(at)) plane[at] = 1;
  return plane;
}
