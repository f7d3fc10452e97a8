// Decides, pixel by pixel, what is ink.
import type { Size } from "@/types/geometry";

import { cellAt } from "./cells";
import type { Survey } from "./survey";
import { erode, type Plane } from "../../planes";

/** Where a stroke's edge lies, from the ink nearby (0) to the paper (1). */
const EDGE = 0.52;

/** Sharpening keeps the hairlines and the small loops that the lens has blurred. */
const SHARPENING = 0.5;

/** A doubtful pixel follows the one above it: edges come out smoother, and G4 codes them shorter. */
const DOUBT = 0.06;

export interface Mask extends Size {
  /** 0 for ground. */
  pixels: Plane;
  /** The indexes of the others, which are a few in a hundred. */
  inked: number[];
}

export function cutMask({ greys, cells, paper, maskable }: Survey, { width, height }: Size): Mask {
  const ink = erode(cells.darkest, cells, 1);
  const pixels = new Uint8Array(greys.length);
  const inked: number[] = [];
  const reach = Math.max(1, Math.round(cells.side / 4));
  for (let y = 0; y < height; y++) {
    const [up, down] = [width * Math.min(reach, y), width * Math.min(reach, height - 1 - y)];
    const [first, last] = [y * width, (y + 1) * width - 1];
    let cell = cellAt(cells, 0, y);
    for (let start = first; start <= last; start += cells.side, cell++) {
      if (!maskable[cell]) continue;
      const contrast = paper[cell] - ink[cell];
      for (let at = start; at < start + cells.side && at <= last; at++) {
        const beside = greys[Math.max(at - reach, first)] + greys[Math.min(at + reach, last)];
        const peak = 4 * greys[at] - beside - greys[at - up] - greys[at + down];
        const edge = y > 0 && pixels[at - width] ? EDGE + DOUBT : EDGE - DOUBT;
        if (greys[at] + SHARPENING * peak >= ink[cell] + edge * contrast) continue;
        pixels[at] = 1;
        inked.push(at);
      }
    }
  }
  return { width, height, pixels, inked };
}

export function eachInkPixel(
  { inked, width }: Mask,
  visit: (at: number, x: number, y: number) => void,
): void {
  for (let next = 0, y = 0; next < inked.length; next++) {
    const at = inked[next];
    while (at >= (y + 1) * width) y++;
    visit(at, at - y * width, y);
  }
}
