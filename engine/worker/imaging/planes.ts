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
