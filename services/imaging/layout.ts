// Where a photo's pixels fall on the finished page.
import { homography, mapQuad, trueSize, wholeQuad } from "@/core/geometry/quads";
import { longerSide, shrinkTo } from "@/core/geometry/sizes";
import { turnPoint, turnSize } from "@/core/geometry/turns";
import type { Size } from "@/types/geometry";
import type { Recipe } from "@/types/recipe";

/** A4 at 256 dpi: about what a 12 MP photo holds of a page, and inside every GPU's limit. */
export const PAGE_SIDE = 3000;

/** Half a millimetre off each side of A4: the paper's blurred edge would leave a dark line. */
const TRIM = 0.0017;

/** Matrices are 3×3, row by row. */
export interface PageLayout {
  size: Size;
  fromPhoto: number[];
  toPhoto: number[];
  /** From a picture of this size that covers the page before its turn. */
  fromCover(cover: Size): number[];
}

export function layOut(
  photo: Size,
  { corners, rotation }: Pick<Recipe, "corners" | "rotation">,
): PageLayout {
  const flat = shrinkTo(corners ? trueSize(corners, photo) : photo, PAGE_SIDE);
  const inPhoto = corners ?? wholeQuad(photo);
  const trim = corners ? TRIM * longerSide(flat) : 0;
  const beyond = (edge: number) => (edge > 0 ? edge + trim : -trim);
  const onPage = mapQuad(wholeQuad(flat), ({ x, y }) =>
    turnPoint({ x: beyond(x), y: beyond(y) }, flat, rotation),
  );
  return {
    size: turnSize(flat, rotation),
    fromPhoto: homography(inPhoto, onPage),
    toPhoto: homography(onPage, inPhoto),
    fromCover: (cover) => homography(wholeQuad(cover), onPage),
  };
}
