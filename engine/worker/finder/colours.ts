// A small copy of the photo in colour.
import type { Size } from "@/types/geometry";

import type { Planes } from "../planes";
import { emptyPlane, type Plane } from "./plane";

/** Added before the logarithm, so that the noise in a black table does not pass for a pattern. */
const BLACK = 24;
const LOGS = Float32Array.from({ length: 256 }, (_, level) => Math.log(BLACK + level));

/** Averages squares of `factor` pixels. */
export function shrinkColours(pixels: ImageData, factor: number): Planes {
  const rgba = new Int32Array(pixels.data.buffer);
  const [width, height] = [Math.floor(pixels.width / factor), Math.floor(pixels.height / factor)];
  const [reds, greens, blues] = [0, 1, 2].map(() => new Uint8Array(width * height));
  const share = 1 / factor ** 2;
  for (let y = 0, to = 0; y < height; y++) {
    for (let x = 0; x < width; x++, to++) {
      let redAndBlue = 0;
      let green = 0;
      for (let row = y * factor; row < (y + 1) * factor; row++) {
        const start = row * pixels.width + x * factor;
        for (let at = start; at < start + factor; at++) {
          redAndBlue += rgba[at] & 0xff00ff;
          green += (rgba[at] >> 8) & 0xff;
        }
      }
      reds[to] = (redAndBlue & 0xffff) * share;
      greens[to] = green * share;
      blues[to] = (redAndBlue >> 16) * share;
    }
  }
  return { width, height, channels: [reds, greens, blues] };
}

/** As logarithms, an edge is the same step in shadow as in full light. */
export function logsOf(levels: Uint8Array, size: Size): Plane {
  const logs = emptyPlane(size);
  for (let at = 0; at < levels.length; at++) logs.data[at] = LOGS[levels[at]];
  return logs;
}
