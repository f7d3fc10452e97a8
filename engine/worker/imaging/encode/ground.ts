// What lies under the mask: the page with its ink lifted off, which costs a JPEG very little.
import { longerSide } from "@/core/geometry/sizes";

import { dilate, invert, type Planes, planesOf, sharesOf } from "../../planes";
import { fillGaps } from "../fill";
import { eachInkPixel, type Mask } from "./mask";

/** A stroke's blurred fringe is about this share of the page's side: a quarter of a millimetre. */
const FRINGE = 1 / 1100;

/** Lighter than this in every colour is the JPEG's own ripple on white paper. */
const RIPPLE = 238;

/** A page with nothing darker than this under its ink needs no ground at all. */
const FAINTEST = 215;

/** Unless this share of it is tinted, however palely. */
const PALE_SHARE = 0.003;

export function liftInk(pixels: ImageData, mask: Mask): Planes {
  const { channels, ...size } = planesOf(pixels);
  const [columns, rows] = [sharesOf(mask.width, size.width), sharesOf(mask.height, size.height)];
  const inked = new Uint8Array(size.width * size.height);
  eachInkPixel(mask, (_, x, y) => (inked[rows[y] * size.width + columns[x]] = 255));
  const clear = invert(dilate(inked, size, Math.ceil(FRINGE * longerSide(size))));
  for (const channel of channels) fillGaps(channel, clear, size, 255);
  const [red, green, blue] = channels;
  for (let at = 0; at < red.length; at++) {
    if (Math.min(red[at], green[at], blue[at]) > RIPPLE) red[at] = green[at] = blue[at] = 255;
  }
  return { ...size, channels };
}

export function isBlank({ channels }: Planes): boolean {
  let stained = 0;
  for (const channel of channels) {
    for (let at = 0; at < channel.length; at++) {
      if (channel[at] < FAINTEST) return false;
      if (channel[at] < 255) stained++;
    }
  }
  return stained < PALE_SHARE * channels[0].length;
}
