// Looks a page over: where a 1-bit mask can carry it, and what would be left for the JPEG.
import type { Size } from "@/types/geometry";

import { type Cells, measureCells, VISIBLE, WHITE } from "./cells";
import { findPictures } from "./pictures";
import { blur, close, dilate, erode, type Plane, where } from "../../planes";

/** Ink for the mask takes this share of the light, in the colour that it takes most of. */
const STRONG = 0.45;

export interface Survey {
  /** Each pixel's brightness. All else is by cell. */
  greys: Plane;
  cells: Cells;
  /** The brightness of what is written on. */
  paper: Plane;
  maskable: Plane;
  /** Numbers of cells: with strong ink, with faint writing on bare paper, and with any detail left. */
  counts: { strong: number; faint: number; detail: number };
}

/** Counts the cells that lie in a crowd, as those of writing do and those of a ruled line do not. */
function countCrowded(marked: Plane, grid: Size): number {
  const shares = blur(marked, grid, 2);
  let count = 0;
  for (let at = 0; at < shares.length; at++) if (marked[at] && shares[at] > 0.45) count++;
  return count;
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
    counts: {
      strong: count(strong),
      faint: count(where(cells, (at) => faint[at] && paper[at] >= WHITE)),
      detail: count(detail),
    },
  };
}
