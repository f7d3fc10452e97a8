// Measures how a page is lit, on a small copy of it.
import { fromByteArray } from "base64-js";

import { trueSize } from "@/core/geometry/quads";
import { clamp } from "@/core/geometry/rects";
import { longerSide, shrinkTo } from "@/core/geometry/sizes";
import type { Lighting } from "@/types/calls/imaging";
import type { Quad } from "@/types/geometry";

import { estimateLight } from "./estimate";
import { flatten } from "./flatten";
import { close, inCells, interleave, type Plane, quantile, shrink } from "../../planes";

/** A4 at 65 dpi, where paper still shows between lines of small print. */
const COPY_PIXELS = 420_000;

/** About a millimetre, which follows the edge of a hand's shadow. */
const CELL = 3;

/** Marks up to 3.5 mm thick are writing. */
const WRITING_RADIUS = 4;

/** A cell this much darker than its ground has writing in it. */
const WRITTEN = 0.92;

/** Even dense print touches less than this share of a page's pixels. */
const ABOVE_WRITING = 0.6;

/** The grain of the roughest paper is this dark. */
const ROUGHEST = 0.88;

/** Brightening more than eight times would only show grain. */
const DIMMEST = 32;

/** Even black ink gives back some light, and making faded ink fully black would blot it. */
const INK = { darkest: 0.15, faintest: 0.5 };

/** The darkest cells of a page are about this full of ink. */
const INK_COVER = 0.5;

/** Wiping out the writing leaves the peaks of the paper's grain. This gives its middle, over them. */
function grainLevel(plane: Plane, wiped: Plane): number {
  const shares: number[] = [];
  for (let at = 0; at < plane.length; at += 17)
    if (wiped[at] > 0) shares.push(plane[at] / wiped[at]);
  return shares.length > 0 ? Math.max(ROUGHEST, quantile(shares, ABOVE_WRITING)) : 1;
}

export function measureLight(photo: ImageBitmap, corners: Quad): Lighting {
  const page = trueSize(corners, photo);
  const size = shrinkTo(page, longerSide(page) * Math.sqrt(COPY_PIXELS / page.width / page.height));
  const grid = inCells(size, CELL);
  const copy = flatten(photo, corners, size).channels;
  const channels = copy.map((plane) => {
    const wiped = close(plane, size, WRITING_RADIUS);
    const level = grainLevel(plane, wiped);
    return shrink(wiped, size, grid).map((value) => level * value);
  });
  const shades = shrink(copy[1], size, grid).map((green, at) => green / channels[1][at]);
  const written = new Uint8Array(shades.map((shade) => Number(shade < WRITTEN)));

  const { light, paper } = estimateLight({ ...grid, channels, written });
  const writing = shades.filter((_, at) => written[at] && paper[at]);
  const ink = writing.length > 0 ? 1 - (1 - quantile(writing, 0.05)) / INK_COVER : 0;
  const cells = interleave([
    ...light.map((plane) => plane.map((value) => Math.max(value, DIMMEST))),
    paper,
  ]);
  return {
    ...grid,
    cells: fromByteArray(new Uint8Array(cells.buffer)),
    ink: clamp(ink, INK.darkest, INK.faintest),
  };
}
