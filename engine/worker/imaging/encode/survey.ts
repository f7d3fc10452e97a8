// Looks a page over in cells of under a millimetre: where a 1-bit mask can carry it, and what
// would be left for the JPEG.
import { longerSide } from "@/core/geometry/sizes";
import type { Size } from "@/types/geometry";

import { blur, close, dilate, erode, inCells, luma, type Plane, where } from "../planes";

const CELLS_A_SIDE = 375;

/** Lighter than this is bare paper, and darker than that is no ground to write on. */
const WHITE = 242;
const DARK = 110;

/** The ground of a tinted box varies less than this over five cells. That of a face varies more. */
const SHADING = 20;

/** Writing covers less of its ground than this. Around white letters, the dark covers more. */
const HEAVIEST = 0.62;

/** Ink for the mask takes this share of the light, in the colour that it takes most of. */
const STRONG = 0.45;

/** The least contrast within a cell that is a mark and not grain. */
const VISIBLE = 36;

interface Cells extends Size {
  /** A cell's side, in pixels. */
  side: number;
  lightest: Plane;
  darkest: Plane;
  /** The lowest of red, green and blue. */
  deepest: Plane;
  mean: Plane;
}

export interface Survey {
  /** Each pixel's brightness. All else is by cell. */
  greys: Plane;
  cells: Cells;
  /** The brightness of what is written on. */
  paper: Plane;
  maskable: Plane;
  /** Numbers of cells: with strong ink, with faint writing, and with any detail left unmasked. */
  counts: { strong: number; faint: number; detail: number };
}

function measureCells({ data, width, height }: ImageData, greys: Plane): Cells {
  const side = Math.max(2, Math.round(longerSide({ width, height }) / CELLS_A_SIDE));
  const grid = inCells({ width, height }, side);
  const [lightest, darkest, deepest, mean] = [0, 0, 0, 0].map(
    () => new Uint8Array(grid.width * grid.height),
  );
  for (let top = 0, cell = 0; top < height; top += side) {
    for (let left = 0; left < width; left += side, cell++) {
      const [across, down] = [Math.min(side, width - left), Math.min(side, height - top)];
      let [high, low, lowAt, sum] = [0, 256, 0, 0];
      for (let y = top; y < top + down; y++) {
        for (let at = y * width + left, end = at + across; at < end; at++) {
          const grey = luma(data[4 * at], data[4 * at + 1], data[4 * at + 2]);
          greys[at] = grey;
          sum += grey;
          if (grey > high) high = grey;
          if (grey >= low) continue;
          low = grey;
          lowAt = 4 * at;
        }
      }
      lightest[cell] = high;
      darkest[cell] = low;
      deepest[cell] = Math.min(data[lowAt], data[lowAt + 1], data[lowAt + 2]);
      mean[cell] = sum / (across * down);
    }
  }
  return { ...grid, side, lightest, darkest, deepest, mean };
}

/** Photographs, dark areas and white lettering: a mask would turn them into blots. */
function findPictures(cells: Cells, paper: Plane): Plane {
  const [high, low] = [dilate(paper, cells, 2), erode(paper, cells, 2)];
  const [lightest, darkest] = [dilate(cells.lightest, cells, 2), erode(cells.darkest, cells, 2)];
  const mean = blur(cells.mean, cells, 3);
  const heavy = where(
    cells,
    (at) =>
      lightest[at] - mean[at] > Math.max(2 * VISIBLE, HEAVIEST * (lightest[at] - darkest[at])),
  );
  const shaded = where(
    cells,
    (at) => heavy[at] || (high[at] < WHITE && (high[at] - low[at] > SHADING || high[at] < DARK)),
  );
  const crowding = blur(shaded, cells, 4);
  const around = erode(
    dilate(
      where(cells, (at) => crowding[at] > 0.35),
      cells,
      11,
    ),
    cells,
    8,
  );
  const nearHeavy = dilate(heavy, cells, 2);
  return where(cells, (at) => around[at] && (paper[at] < WHITE || nearHeavy[at]));
}

/** Counts the cells that lie in a crowd, as those of writing do and those of a ruled line do not. */
function countCrowded(marked: Plane, grid: Size): number {
  return blur(marked, grid, 2).filter((share, at) => marked[at] && share > 0.45).length;
}

export function surveyPage(pixels: ImageData): Survey {
  const greys = new Uint8Array(pixels.width * pixels.height);
  const cells = measureCells(pixels, greys);
  // The darker side of an edge counts as its ground, so that the rim of a box is not ink.
  const paper = erode(close(cells.lightest, cells, 2), cells, 1);
  const pictures = findPictures(cells, paper);
  const inked = where(cells, (at) => !pictures[at] && paper[at] - cells.darkest[at] > VISIBLE);
  const strong = where(
    cells,
    (at) =>
      inked[at] &&
      (paper[at] < WHITE ? cells.darkest : cells.deepest)[at] < (1 - STRONG) * paper[at],
  );
  const nearStrong = dilate(strong, cells, 1);
  const maskable = where(cells, (at) => nearStrong[at] && inked[at]);
  const faint = where(cells, (at) => inked[at] && !nearStrong[at]);
  const detail = where(
    cells,
    (at) => faint[at] || (pictures[at] && cells.lightest[at] - cells.darkest[at] > VISIBLE),
  );
  const count = (marked: Plane) => countCrowded(marked, cells);
  return {
    greys,
    cells,
    paper,
    maskable,
    counts: { strong: count(strong), faint: count(faint), detail: count(detail) },
  };
}
