// Engine calls that measure a photo. Coordinates are in its pixels, after the EXIF orientation.
import type { Quad, Rect, Size } from "../geometry";

export interface PageFinding {
  size: Size;
  /**
   * The page, adjusted so that its text lines come out level; null when unsure. Where the paper
   * runs off the photo, corners lie outside it.
   */
  corners: Quad | null;
  blurred: boolean;
}

export interface FinderCalls {
  findPage(input: { path: string }): PageFinding;
  /** The square of a flattened page that holds the most writing; null on a blank page. */
  findInk(input: { path: string }): Rect | null;
}
