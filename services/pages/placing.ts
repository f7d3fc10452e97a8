// Where a saved scan lies once it is turned or cropped, and where the boxes on it go.
import { homography, mapQuad, project, wholeQuad } from "@/core/geometry/quads";
import { boundsOf, carryRect, fitInto, wholeOf } from "@/core/geometry/rects";
import { turnRect } from "@/core/geometry/turns";
import type { FinishedPage } from "@/types/draft";
import type { Quad, Rect, Rotation, Size } from "@/types/geometry";
import type { Page } from "@/types/library";

import { placePicture } from "../pdf";

const UNIT = { width: 1, height: 1 };

/** In points: more than the arithmetic of fitting a picture can be off by. */
const ROUNDING = 1;

export interface Move {
  moveRect(rect: Rect): Rect;
  turn: Rotation;
}

/** Takes corners from a picture of the given size to the box in which that picture lies. */
function layQuad(corners: Quad, { width, height }: Size, box: Rect): Quad {
  return mapQuad(corners, ({ x, y }) => ({
    x: box.x + (x * box.w) / width,
    y: box.y + (y * box.h) / height,
  }));
}

const cornersOf = (rect: Rect) => layQuad(wholeQuad(UNIT), UNIT, rect);

/** Only an ID card lies on its sheet at true size, and not as large as it could be. */
export function isCardSheet({ picture, footer }: Pick<Page, "picture" | "footer">): boolean {
  if (!picture) return false;
  return picture.w < placePicture({ width: picture.w, height: picture.h }, footer).w - ROUNDING;
}

/** `size` is the new picture's. A page fills its sheet again, and an ID card keeps its scale. */
export function placeAgain(
  { picture: old, footer }: { picture: Rect; footer: boolean },
  size: Size,
  turn: Rotation,
  edit?: FinishedPage,
): Move & { picture: Rect } {
  const crop = edit?.recipe.corners;
  const kept = crop ? layQuad(crop, edit.photoSize, old) : cornersOf(old);
  const { x, y, w, h } = boundsOf(kept);
  const frame =
    turn % 180 === 0 ? { x, y, w, h } : { x: x + (w - h) / 2, y: y + (h - w) / 2, w: h, h: w };
  const picture = isCardSheet({ picture: old, footer })
    ? fitInto(size, frame)
    : placePicture(size, footer);

  const flatten = homography(kept, wholeQuad(UNIT));
  function moveRect(rect: Rect): Rect {
    const flat = boundsOf(cornersOf(rect).map((corner) => project(flatten, corner)));
    return carryRect(turnRect(flat, UNIT, turn), wholeOf(UNIT), picture);
  }
  return { picture, moveRect, turn };
}
