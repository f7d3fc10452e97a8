// A small, flat copy of the page in a photo. Where the page runs off the photo, it is black.
import { homography, mapQuad, trueSize, wholeQuad } from "@/core/geometry/quads";
import { longerSide, shrinkTo } from "@/core/geometry/sizes";
import type { Quad, Size } from "@/types/geometry";

import { readPixels } from "../../pixels";
import type { Planes } from "../../planes";

export function flatten(photo: ImageBitmap, corners: Quad, size: Size): Planes {
  const scale = longerSide(size) / longerSide(trueSize(corners, photo));
  const { data, width, height } = readPixels(photo, shrinkTo(photo, scale * longerSide(photo)));
  const inCopy = mapQuad(corners, ({ x, y }) => ({
    x: (x * width) / photo.width,
    y: (y * height) / photo.height,
  }));
  const [a, b, c, d, e, f, g, h, i] = homography(wholeQuad(size), inCopy);
  const channels = [0, 1, 2].map(() => new Uint8Array(size.width * size.height));
  const [red, green, blue] = channels;
  for (let y = 0.5, at = 0; y < size.height; y++) {
    for (let x = 0.5; x < size.width; x++, at++) {
      const depth = g * x + h * y + i;
      const column = Math.floor((a * x + b * y + c) / depth);
      const row = Math.floor((d * x + e * y + f) / depth);
      if (column < 0 || column >= width || row < 0 || row >= height) continue;
      const from = 4 * (row * width + column);
      red[at] = data[from];
      green[at] = data[from + 1];
      blue[at] = data[from + 2];
    }
  }
  return { ...size, channels };
}
