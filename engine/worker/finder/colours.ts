// A small copy of the photo in colour. Each pixel is one integer, with ten bits each for red, green
// and blue, so that a filter treats all three in the time of one.
import type { Size } from "@/types/geometry";

import { emptyPlane, type Plane } from "./plane";

interface Colours extends Size {
  data: Int32Array;
}

/** A level takes nine bits of its ten. The tenth catches the borrow when levels are compared. */
const FULL = 511;
const TENTH_BITS = (1 << 9) | (1 << 19) | (1 << 29);
const WHITE = FULL | (FULL << 10) | (FULL << 20);

/** Added before the logarithm, so that the noise in a black table does not pass for a pattern. */
const BLACK = 48;
const LOGS = Float32Array.from({ length: FULL + 1 }, (_, level) => Math.log(BLACK + level));

/** Averages squares of `factor` pixels. */
export function shrinkColours(pixels: ImageData, factor: number): Colours {
  const rgba = new Int32Array(pixels.data.buffer);
  const [width, height] = [Math.floor(pixels.width / factor), Math.floor(pixels.height / factor)];
  const data = new Int32Array(width * height);
  const toLevel = 2 / factor ** 2;
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      let redAndBlue = 0;
      let green = 0;
      for (let row = y * factor; row < (y + 1) * factor; row++) {
        const start = row * pixels.width + x * factor;
        for (let at = start; at < start + factor; at++) {
          redAndBlue += rgba[at] & 0xff00ff;
          green += (rgba[at] >> 8) & 0xff;
        }
      }
      const red = redAndBlue & 0xffff;
      const blue = redAndBlue >> 16;
      data[y * width + x] = (red * toLevel) | ((green * toLevel) << 10) | ((blue * toLevel) << 20);
    }
  }
  return { width, height, data };
}

export function negativeOf({ width, height, data }: Colours): Colours {
  const negative = new Int32Array(data.length);
  for (let at = 0; at < data.length; at++) negative[at] = WHITE - data[at];
  return { width, height, data: negative };
}

/** The higher red, the higher green and the higher blue. */
function lighter(a: number, b: number): number {
  const unborrowed = ((a | TENTH_BITS) - b) & TENTH_BITS;
  const fromA = unborrowed - (unborrowed >> 9);
  return (a & fromA) | (b & ~fromA);
}

/** The lightest of seven pixels in a row. Rows come out as columns, so twice covers a square. */
function lightenRows({ width, height, data }: Colours): Colours {
  const turned = new Int32Array(data.length);
  const row = new Int32Array(width + 6);
  for (let y = 0; y < height; y++) {
    row.fill(0).set(data.subarray(y * width, (y + 1) * width), 3);
    for (let x = 0; x < width + 5; x++) row[x] = lighter(row[x], row[x + 1]);
    for (let x = 0; x < width + 3; x++) row[x] = lighter(row[x], row[x + 2]);
    for (let x = 0; x < width; x++) turned[x * height + y] = lighter(row[x], row[x + 3]);
  }
  return { width: height, height: width, data: turned };
}

/** A closing: paints over whatever is dark and under seven pixels wide, and moves no other edge. */
export function wipeStrokes(colours: Colours): Colours {
  const lighten = (picture: Colours) => lightenRows(lightenRows(picture));
  return negativeOf(lighten(negativeOf(lighten(colours))));
}

/** Red, green or blue as logarithms, so that an edge is the same step in shadow as in full light. */
export function logsOf(colours: Colours, channel: number): Plane {
  const logs = emptyPlane(colours);
  const { data } = colours;
  for (let at = 0; at < data.length; at++)
    logs.data[at] = LOGS[(data[at] >> (10 * channel)) & FULL];
  return logs;
}
