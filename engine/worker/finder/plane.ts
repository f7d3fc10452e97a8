// One number for each pixel, row by row.
import type { Size } from "@/types/geometry";

export interface Plane extends Size {
  data: Float32Array;
}

export function emptyPlane({ width, height }: Size): Plane {
  return { width, height, data: new Float32Array(width * height) };
}

/** Never larger than the picture itself. */
export function sizeWithin({ width, height }: Size, longSide: number): Size {
  const scale = Math.min(1, longSide / Math.max(width, height));
  return { width: Math.round(width * scale) || 1, height: Math.round(height * scale) || 1 };
}

/** From 0 to 255. */
export function lightOf(pixels: ImageData): Plane {
  const plane = emptyPlane(pixels);
  const [rgba, light] = [pixels.data, plane.data];
  for (let i = 0; i < light.length; i++) {
    light[i] = 0.299 * rgba[4 * i] + 0.587 * rgba[4 * i + 1] + 0.114 * rgba[4 * i + 2];
  }
  return plane;
}
