// The ladder of page encodings, from the one that pages are saved in to the smallest legible one.

/** Sides are in pixels, on the page's longer side. */
export interface Encoding {
  maskSide: number;
  /** For the JPEG under a mask, when only tints and rules are left for it. */
  groundSide: number;
  /** For that JPEG when a picture or faint writing is left. */
  detailSide: number;
  /** For a page that is one JPEG. */
  plainSide: number;
  /** JPEG's, from 0 to 1. */
  quality: number;
  /** With more faint writing than this share of its strong writing, a page is one JPEG. */
  faintShare: number;
}

export const ENCODINGS: Encoding[] = [
  [3000, 900, 1600, 2200, 0.6, 0.05],
  [2600, 800, 1300, 1900, 0.5, 0.05],
  [2300, 700, 1100, 1650, 0.42, 0.1],
  [2050, 600, 950, 1450, 0.36, 0.1],
  [1800, 520, 850, 1300, 0.3, 0.2],
  [1600, 440, 750, 1150, 0.25, 0.2],
  [1400, 380, 650, 1000, 0.2, 0.2],
].map(([maskSide, groundSide, detailSide, plainSide, quality, faintShare]) => ({
  maskSide,
  groundSide,
  detailSide,
  plainSide,
  quality,
  faintShare,
}));

export const SMALLEST_LEVEL = ENCODINGS.length - 1;
