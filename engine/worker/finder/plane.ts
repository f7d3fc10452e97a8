// One number for each pixel, row by row.
import type { Size } from "@/types/geometry";

export interface Plane extends Size {
  data: Float32Array;
}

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
  const rgba = new Int32Array(pixels.data.buffer);
  const light = plane.data;
  for (let at = 0; at < light.length; at++) {
    const pixel = rgba[at];
    light[at] = (77 * (pixel & 255) + 150 * ((pixel >> 8) & 255) + 29 * ((pixel >> 16) & 255)) >> 8;
  }
  return plane;
}

/** Blends each pixel with those `reach` above and below it, and then to its left and right. */
export function soften({ data, width, height }: Plane, reach = 1): Plane {
  const soft = new Float32Array(data.length);
  const row = new Float32Array(width + 2 * reach);
  for (let y = 0, start = 0; y < height; y++, start += width) {
    const above = start - Math.min(reach, y) * width;
    const below = start + Math.min(reach, height - 1 - y) * width;
    for (let x = 0; x < width; x++) {
      row[reach + x] = data[above + x] + 2 * data[start + x] + data[below + x];
    }
    row.fill(row[reach], 0, reach).fill(row[reach + width - 1], reach + width);
    for (let x = 0; x < width; x++) {
      soft[start + x] = (row[x] + 2 * row[x + reach] + row[x + 2 * reach]) / 16;
    }
  }
  return { width, height, data: soft };
}
