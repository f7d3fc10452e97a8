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

const TOP_BITS = 0x80808080 | 0;

/** The larger of each of four pairs of bytes, with no branch for grain to make the processor miss. */
function largerBytes(a: number, b: number): number {
  const byLowBits = (a | TOP_BITS) - (b & ~TOP_BITS);
  const fromA = Math.imul((((a & ~b) | (~(a ^ b) & byLowBits)) & TOP_BITS) >>> 7, 255);
  return (a & fromA) | (b & ~fromA);
}

/** Each byte becomes the larger of itself and the one `ahead` of it. */
function takeLarger(bytes: DataView, ahead: number): void {
  for (let at = 0, last = bytes.byteLength - ahead - 4; at <= last; at += 4) {
    const larger = largerBytes(bytes.getInt32(at, true), bytes.getInt32(at + ahead, true));
    bytes.setInt32(at, larger, true);
  }
}

/** The largest value within `radius`. Each pass doubles the span, so a wide one costs little. */
export function dilate(plane: Plane, { width, height }: Size, radius: number): Plane {
  // In a frame of zeros, no edge needs a test.
  const [stride, span] = [width + 2 * radius, 2 * radius + 1];
  const framed = new Uint8Array(stride * (height + 2 * radius) + 4);
  for (let y = 0; y < height; y++) {
    framed.set(plane.subarray(y * width, (y + 1) * width), (y + radius) * stride + radius);
  }
  const bytes = new DataView(framed.buffer);
  for (let covered = 1; covered < span; covered *= 2) {
    const step = Math.min(covered, span - covered);
    takeLarger(bytes, step);
    takeLarger(bytes, step * stride);
  }
  for (let y = 1; y < height; y++) framed.copyWithin(y * width, y * stride, y * stride + width);
  return framed.slice(0, plane.length);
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
  const [across, down] = [new Uint16Array(to.width), new Uint16Array(to.height)];
  for (const column of columns) across[column]++;
  for (const row of rows) down[row]++;
  for (let y = 0, at = 0; y < from.height; y++) {
    for (let x = 0, row = rows[y] * to.width; x < from.width; x++, at++) {
      sums[row + columns[x]] += plane[at];
    }
  }
  for (let y = 0, at = 0; y < to.height; y++) {
    for (let x = 0; x < to.width; x++, at++) sums[at] /= across[x] * down[y];
  }
  return sums;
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
