// Tells a printed tint from paper in shadow. A tint is the logarithm of a surface's red, green and
// blue over the paper's, and `lit` holds the same for each cell, over the light guessed so far.
import type { Size } from "@/types/geometry";

import { ACROSS } from "./surfaces";
import { close, quantile } from "../../planes";

/** A shadow keeps a third of the light, and a deeper one may be further off in hue. */
const DEEPEST = -1.1;
const HUE = { shallow: 0.1, byDepth: 0.35 };

/** What is this much lighter than a surface shows that the surface is not white. */
const LIGHTER = 0.15;

/** It takes this share of the surface's size: a line of white lettering, but not a glint. */
const LIGHTER_SHARE = 0.02;

export function tintOf(cells: number[], lit: Float32Array[], share = 0.5): number[] {
  return lit.map((channel) =>
    quantile(
      cells.map((at) => channel[at]),
      share,
    ),
  );
}

export function isOnRim(at: number, { width, height }: Size): boolean {
  const [x, y] = [at % width, Math.floor(at / width)];
  return Math.min(x, y, width - 1 - x, height - 1 - y) < ACROSS;
}

function hasWhiteLettering(cells: number[], lit: Float32Array[], grid: Size): boolean {
  const own = new Uint8Array(lit[1].length);
  for (const at of cells) own[at] = 255;
  const white = tintOf(cells, lit, 0.9)[1] + LIGHTER;
  const holes = close(own, grid, 2 * ACROSS).filter((inside, at) => inside && lit[1][at] > white);
  return holes.length > LIGHTER_SHARE * cells.length;
}

export function isGrey(tint: number[]): boolean {
  const [darkest, lightest] = [Math.min(...tint), Math.max(...tint)];
  return lightest - darkest < HUE.shallow + HUE.byDepth * Math.abs(lightest);
}

export function couldBeShadow(
  cells: number[],
  tint: number[],
  lit: Float32Array[],
  grid: Size,
): boolean {
  return Math.min(...tint) > DEEPEST && isGrey(tint) && !hasWhiteLettering(cells, lit, grid);
}

/** The page's main surface is paper, unless white margins or lettering show it to be a tint. */
export function tintOfMain(
  main: number[],
  beside: number[],
  lit: Float32Array[],
  grid: Size,
): number[] | undefined {
  const whites = beside.filter(
    (at) =>
      lit.some((channel) => channel[at] > LIGHTER) &&
      lit.every((channel) => channel[at] > -LIGHTER / 3) &&
      !isOnRim(at, grid),
  );
  if (whites.length <= LIGHTER_SHARE * main.length) return undefined;
  // Thin letters never come out fully white, so the lighter of them count.
  const tint = tintOf(whites, lit, 0.75).map((excess) => -excess);
  return couldBeShadow(main, tint, lit, grid) ? undefined : tint;
}
