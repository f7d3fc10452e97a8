// Finds photographs, dark areas and white lettering, which a mask would turn into blots.
import { blur, dilate, erode, type Plane, quantile, where } from "../../planes";
import { regionsOf } from "../regions";
import { type Cells, VISIBLE, WHITE } from "./cells";

/** Darker than this is no ground to write on. */
const DARK = 110;

/** The ground of a tinted box varies less than this. That of a face varies more. */
const SHADING = 20;

/** Writing covers less of its ground than this. Around white letters, the dark covers more. */
const HEAVIEST = 0.62;

/** In a picture, more than this share of the cells around are shaded. Along an edge, fewer are. */
const CROWDED = 0.35;

/** Shares of the page. A smaller patch is a bullet, and a larger one may be unevenly lit paper. */
const PATCH = { smallest: 0.0005, largest: 0.15 };

/** At least this share of a tinted box has one shade, even with a drawing in it. */
const EVEN_SHARE = 0.6;

/** White lettering and solid ink. */
function findHeavy(cells: Cells): Plane {
  const [lightest, darkest] = [dilate(cells.lightest, cells, 2), erode(cells.darkest, cells, 2)];
  const mean = blur(cells.mean, cells, 3);
  return where(
    cells,
    (at) =>
      lightest[at] - mean[at] > Math.max(2 * VISIBLE, HEAVIEST * (lightest[at] - darkest[at])),
  );
}

function isUneven(patch: number[], paper: Plane): boolean {
  const share = patch.length / paper.length;
  if (share < PATCH.smallest || share > PATCH.largest) return false;
  const shade = quantile(
    patch.map((at) => paper[at]),
    0.5,
  );
  return (
    patch.filter((at) => Math.abs(paper[at] - shade) <= SHADING).length < EVEN_SHARE * patch.length
  );
}

/** Solid colour that runs out of a picture, as a lock of hair does, is part of it. */
function withSolidsJoined(pictures: Plane, cells: Cells, paper: Plane): Plane {
  const solid = dilate(
    where(cells, (at) => cells.lightest[at] < Math.max(DARK, paper[at] - VISIBLE)),
    cells,
    2,
  );
  for (const shape of regionsOf(solid, cells)) {
    if (shape.some((at) => pictures[at])) for (const at of shape) pictures[at] = 1;
  }
  return pictures;
}

/** `paper` is the brightness of each cell's ground. */
export function findPictures(cells: Cells, paper: Plane): Plane {
  const [high, low] = [dilate(paper, cells, 2), erode(paper, cells, 2)];
  const heavy = findHeavy(cells);
  const shaded = where(
    cells,
    (at) => heavy[at] || (high[at] < WHITE && (high[at] - low[at] > SHADING || high[at] < DARK)),
  );
  const crowding = blur(shaded, cells, 4);
  // Grown far and shrunk less, to take in a picture's smooth parts and its rim.
  const around = erode(
    dilate(
      where(cells, (at) => crowding[at] > CROWDED),
      cells,
      11,
    ),
    cells,
    8,
  );
  const nearHeavy = dilate(heavy, cells, 2);
  const tinted = where(cells, (at) => paper[at] < WHITE);
  const pictures = where(cells, (at) => around[at] && (tinted[at] || nearHeavy[at]));

  for (const patch of regionsOf(tinted, cells)) {
    if (isUneven(patch, paper)) for (const at of patch) pictures[at] = 1;
  }
  return withSolidsJoined(pictures, cells, paper);
}
