// Picture sizes in whole pixels, with their proportions kept.
import type { Size } from "@/types/geometry";

export function longerSide({ width, height }: Size): number {
  return Math.max(width, height);
}

/** The size whose longer side is `side`. */
export function scaleTo(size: Size, side: number): Size {
  const scaled = (length: number) => Math.max(1, Math.round((length * side) / longerSide(size)));
  return { width: scaled(size.width), height: scaled(size.height) };
}

/** Never enlarges. */
export function shrinkTo(size: Size, maxSide: number): Size {
  return scaleTo(size, Math.min(maxSide, longerSide(size)));
}
