// Counts the strokes in one cell of a picture: pixels with the same paper on both sides.
import type { Plane } from "./plane";

export const DARK_INK = 1;
export const PALE_INK = -1;
export type Ink = typeof DARK_INK | typeof PALE_INK;

/** About one letter, in pixels. */
export const WRITING_CELL = 12;
/** In levels of light. Faint pencil in a shadow stands out by this much; noise does not. */
export const FAINTEST_INK = 12;

/** Paper is looked for this many pixels to each side: for body text, and for headings. */
const THIN = 3;
const THICK = 7;
/** A heading is never faint, while a crease of the same width is. */
const FAINTEST_HEADING = 50;
/** A cell with this many stroke pixels each way is full. */
const FULL_CELL = 3;

/** Counts in the direction that has the fewest, on every other pixel for speed. */
function fullness({ data, width }: Plane, first: number, ink: Ink, depth: number, half: number) {
  let fewest = FULL_CELL;
  for (const direction of [1, width, width + 1, width - 1]) {
    const reach = half * direction;
    let count = 0;
    for (let y = 0; y < WRITING_CELL && count < fewest; y++) {
      const start = first + y * width;
      if (start < reach || start + WRITING_CELL + reach > data.length) continue;
      for (let at = start + (y & 1); at < start + WRITING_CELL; at += 2) {
        if (ink * (data[at - reach] - data[at]) < depth) continue;
        if (ink * (data[at + reach] - data[at]) >= depth) count++;
      }
    }
    fewest = Math.min(fewest, count);
  }
  return fewest / FULL_CELL;
}

/** From 0 to 1, for the cell that starts at pixel `first` and spans `contrast` levels of light. */
export function strokeShare(light: Plane, first: number, ink: Ink, contrast: number): number {
  // The strokes must be the cell's main contrast, or specks beside the paper's edge would pass.
  const thin = fullness(light, first, ink, Math.max(FAINTEST_INK, contrast / 3), THIN);
  if (thin > 0 || contrast < FAINTEST_HEADING) return thin;
  // Pens and keys are as thick as headings, so these count for less.
  return fullness(light, first, ink, contrast / 2, THICK) / 2;
}
