// How a photo becomes a page. The photo itself never changes, so every step can be undone.
import type { Point, Quad, Rotation } from "./geometry";

export type Filter = "original" | "greyscale" | "blackWhite" | "enhance";

/** In the photo's pixels, so that it stays on what it covers when the crop or the turn changes. */
export interface BrushStroke {
  points: Point[];
  width: number;
  /** As #RRGGBB. The eraser paints white. */
  color: string;
}

export interface Recipe {
  /** In the photo's pixels; null keeps the whole photo. */
  corners: Quad | null;
  rotation: Rotation;
  filter: Filter;
  /** For Black & White, from 0 to 255. */
  threshold: number;
  strokes: BrushStroke[];
}
