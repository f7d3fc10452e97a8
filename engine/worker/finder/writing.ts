// Finds writing: thin strokes that run every way, on a ground that is plain somewhere nearby.
// Rules, cables and wood grain run one way only; cloth and stone have specks but no plain ground.
import { clamp } from "@/core/geometry/rects";

import { emptyPlane, type Plane, planeOf, totalOf, valueAt } from "./plane";
import { DARK_INK, FAINTEST_INK, type Ink, PALE_INK, strokeShare, WRITING_CELL } from "./strokes";

export interface Writing {
  /** How surely each cell is written on, from 0 to 1. */
  cells: Plane;
  /** The part of it that is the other way round from the rest, as a title on a band is. */
  reversed: Plane;
  /** Most of it is light letters on a dark ground. */
  negative: boolean;
}

/** The least and most light in each block. */
type Extremes = { lows: Plane; highs: Plane };

/** Small enough to fit between two lines of print. */
const BLOCK = WRITING_CELL / 2;
/** Plain ground is looked for this many blocks around a cell. */
const GROUND_REACH = 5;
/** Specks stand out about five times as much as the ground's own unevenness; ink, over twelve. */
const CLEARNESS = { texture: 6, ink: 12 };
/** Glints and keyboards look like light letters, so those must outnumber the dark ones well. */
const NEGATIVE = { times: 2, more: 10 };

/** Reads every other pixel, for speed. */
function findExtremes({ data, width, height }: Plane): Extremes {
  const blocks = { width: Math.floor(width / BLOCK), height: Math.floor(height / BLOCK) };
  const highs = emptyPlane(blocks);
  const lows = planeOf(blocks, (block, column, row) => {
    const first = BLOCK * (row * width + column);
    let low = 255;
    let high = 0;
    for (let y = 0; y < BLOCK; y++) {
      for (let x = y & 1; x < BLOCK; x += 2) {
        const level = data[first + y * width + x] | 0;
        low = Math.min(low, level);
        high = Math.max(high, level);
      }
    }
    highs.data[block] = high;
    return low;
  });
  return { lows, highs };
}

/** The unevenness of the plainest block near a cell that has about the light of its ground. */
function unevenness({ lows, highs }: Extremes, column: number, row: number, ground: number) {
  let least = Infinity;
  for (let y = 2 * row - GROUND_REACH; y <= 2 * row + 1 + GROUND_REACH; y++) {
    for (let x = 2 * column - GROUND_REACH + (y & 1); x <= 2 * column + 1 + GROUND_REACH; x += 2) {
      const low = valueAt(lows, x, y);
      const high = valueAt(highs, x, y);
      const uneven = high - low + Math.abs((low + high) / 2 - ground) / 4;
      if (uneven < least) least = uneven;
    }
  }
  // No camera sees a ground as plainer than this.
  return least + 2;
}

function findInk(light: Plane, extremes: Extremes, ink: Ink): Plane {
  const { lows, highs } = extremes;
  const below = lows.width;
  return planeOf({ width: lows.width >> 1, height: lows.height >> 1 }, (_, column, row) => {
    const at = 2 * (row * below + column);
    const [l, h] = [lows.data, highs.data];
    const low = Math.min(l[at], l[at + 1], l[at + below], l[at + below + 1]);
    const high = Math.max(h[at], h[at + 1], h[at + below], h[at + below + 1]);
    if (high - low < FAINTEST_INK) return 0;
    const strokes = strokeShare(
      light,
      WRITING_CELL * (row * light.width + column),
      ink,
      high - low,
    );
    if (strokes === 0) return 0;
    const clearness =
      (high - low) / unevenness(extremes, column, row, ink === DARK_INK ? high : low);
    return (
      strokes * clamp((clearness - CLEARNESS.texture) / (CLEARNESS.ink - CLEARNESS.texture), 0, 1)
    );
  });
}

/** The subject of a photo is near its middle, and what lies at the rim is there by chance. */
export function favourMiddle(cells: Plane): Plane {
  const swell = (at: number, length: number) => Math.sin((Math.PI * (at + 0.5)) / length) ** 2;
  return planeOf(
    cells,
    (at, x, y) => cells.data[at] && cells.data[at] * swell(x, cells.width) * swell(y, cells.height),
  );
}

export function findWriting(light: Plane): Writing {
  const extremes = findExtremes(light);
  const [dark, pale] = [findInk(light, extremes, DARK_INK), findInk(light, extremes, PALE_INK)];
  const [darkInk, paleInk] = [dark, pale].map((cells) => totalOf(favourMiddle(cells)));
  const negative = paleInk > NEGATIVE.times * darkInk + NEGATIVE.more;
  const [usual, other] = negative ? [pale.data, dark.data] : [dark.data, pale.data];
  return {
    cells: planeOf(dark, (at) => Math.max(usual[at], other[at])),
    reversed: planeOf(dark, (at) => Math.max(0, other[at] - usual[at])),
    negative,
  };
}
