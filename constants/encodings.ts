// The ladder of page encodings, from the one that pages are saved in to the smallest legible one.

/** Sides are in pixels, on the page's longer side. */
export interface Encoding {
  maskSide: number;
  /** For a JPEG with writing to carry. */
  plainSide: number;
  /** For the JPEG under a mask, when it holds a picture or a pattern. */
  detailSide: number;
  /** For that JPEG when only tints and rules are left. */
  groundSide: number;
  /** JPEG's, from 0 to 1. */
  quality: number;
}

export const ENCODINGS: Encoding[] = [
  { maskSide: 3000, plainSide: 2200, detailSide: 1600, groundSide: 900, quality: 0.6 },
  { maskSide: 2600, plainSide: 1900, detailSide: 1350, groundSide: 800, quality: 0.5 },
  { maskSide: 2300, plainSide: 1650, detailSide: 1150, groundSide: 700, quality: 0.42 },
  { maskSide: 2050, plainSide: 1450, detailSide: 1000, groundSide: 600, quality: 0.36 },
  { maskSide: 1800, plainSide: 1300, detailSide: 900, groundSide: 520, quality: 0.3 },
  { maskSide: 1600, plainSide: 1150, detailSide: 820, groundSide: 440, quality: 0.25 },
  { maskSide: 1400, plainSide: 1000, detailSide: 750, groundSide: 380, quality: 0.2 },
];

const SMALLEST_LEVEL = ENCODINGS.length - 1;

/** A thumbnail's size, which any limit allows. */
export const LAST_RESORT = SMALLEST_LEVEL + 12;

/** Levels past the ladder are only for a page that would outgrow a very coarse photo. */
export function encodingAt(level: number): Encoding {
  const rung = ENCODINGS[Math.min(level, SMALLEST_LEVEL)];
  const shrunk = (side: number) => side * 0.85 ** Math.max(0, level - SMALLEST_LEVEL);
  return {
    ...rung,
    maskSide: shrunk(rung.maskSide),
    plainSide: shrunk(rung.plainSide),
    detailSide: shrunk(rung.detailSide),
    groundSide: shrunk(rung.groundSide),
  };
}
