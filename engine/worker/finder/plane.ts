// One number for each pixel, row by row.
import type { Size } from "@/types/geometry";

export interface Plane extends Size {
  data: Float32Array;
}

/** Added before the logarithm, so that the noise in a black table does not pass for a pattern. */
const BLACK = 24;

export function emptyPlane({ width, height }: Size): Plane {
  return { width, height, data: new Float32Array(width * height) };
}

/** For small planes: a call for each pixel costs several times as much as a plain loop. */
export function planeOf(size: Size, valueOf: (at: number, x: number, y: number) => number): Plane {
  const plane = emptyPlane(size);
  for (let y = 0, at = 0; y < size.height; y++) {
    for (let x = 0; x < size.width; x++, at++) plane.data[at] = valueOf(at, x, y);
  }
  return plane;
}

/** The pixel that holds the point, or the nearest one on the rim. */
export function valueAt({ data, width, height }: Plane, x: number, y: number): number {
  const column = x < 0 ? 0 : x >= width ? width - 1 : x | 0;
  const row = y < 0 ? 0 : y >= height ? height - 1 : y | 0;
  return data[row * width + column];
}

export function totalOf({ data }: Plane): number {
  return data.reduce((total, value) => total + value, 0);
}

/** From 0 to 255. */
export function lightOf(pixels: ImageData): Plane {
  const plane = emptyPlane(pixels);
  const [rgba, light] = [pixels.data, plane.data];
  for (let i = 0; i < light.length; i++) {
    light[i] = (77 * rgba[4 * i] + 150 * rgba[4 * i + 1] + 29 * rgba[4 * i + 2]) >> 8;
  }
  return plane;
}

/**
 * Red, green and blue, each averaged over squares of `factor` pixels. They are logarithms, so an
 * edge is the same step in a shadow as in full light.
 */
export function shrinkColours(pixels: ImageData, factor: number, negative: boolean): Plane[] {
  const { data, width, height } = pixels;
  const logOfSum = Float32Array.from({ length: 255 * factor ** 2 + 1 }, (_, sum) => {
    const level = sum / factor ** 2;
    return Math.log(BLACK + (negative ? 255 - level : level));
  });
  const size = { width: Math.floor(width / factor), height: Math.floor(height / factor) };
  const [red, green, blue] = [emptyPlane(size), emptyPlane(size), emptyPlane(size)];
  for (let y = 0, at = 0; y < size.height; y++) {
    for (let x = 0; x < size.width; x++, at++) {
      let r = 0;
      let g = 0;
      let b = 0;
      for (let row = y * factor; row < (y + 1) * factor; row++) {
        const start = 4 * (row * width + x * factor);
        for (let i = start; i < start + 4 * factor; i += 4) {
          r += data[i];
          g += data[i + 1];
          b += data[i + 2];
        }
      }
      red.data[at] = logOfSum[r];
      green.data[at] = logOfSum[g];
      blue.data[at] = logOfSum[b];
    }
  }
  return [red, green, blue];
}
