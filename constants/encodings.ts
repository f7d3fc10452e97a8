// The ladder of page encodings, from the one that pages are saved in to the smallest legible one.

/** Sides are in pixels, on the page's longer side. Qualities are JPEG's, from 0 to 1. */
export interface Encoding {
  maskSide: number;
  /** Under a mask, where only tints and photographs are left. */
  groundSide: number;
  /** For a JPEG that has writing to carry. */
  detailSide: number;
  quality: number;
}

export const ENCODINGS: Encoding[] = [
  { maskSide: 3000, groundSide: 1100, detailSide: 2200, quality: 0.6 },
  { maskSide: 2600, groundSide: 900, detailSide: 1900, quality: 0.5 },
  { maskSide: 2300, groundSide: 750, detailSide: 1650, quality: 0.42 },
  { maskSide: 2050, groundSide: 620, detailSide: 1450, quality: 0.36 },
  { maskSide: 1800, groundSide: 520, detailSide: 1300, quality: 0.3 },
  { maskSide: 1600, groundSide: 440, detailSide: 1150, quality: 0.25 },
  { maskSide: 1400, groundSide: 380, detailSide: 1000, quality: 0.2 },
];

export const SMALLEST_LEVEL = ENCODINGS.length - 1;
