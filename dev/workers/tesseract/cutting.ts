// Rows of a picture with their blank paper cut away. Half of Tesseract's time goes by the area.
import type { Grey, Rows } from "./grey";

/** Lighter than any writing that can be read. */
const BLANK = 215;

/** Pixels of paper that stay around print, so that Tesseract still sees where its blocks end. */
const MARGIN = 20;

export interface Cutting {
  /** A PGM file, which Tesseract takes with nothing to decode. */
  file: Blob;
  /** Where its first column and each of its rows lie in the picture. */
  left: number;
  rows: number[];
}

/** Null where there is only paper. */
export function cutOut({ pixels, width }: Grey, { from, to }: Rows): Cutting | null {
  const rows: number[] = [];
  let [left, right] = [width, 0];
  for (let row = from, next = from; row < to; row++) {
    let [first, last] = [0, width - 1];
    while (first < width && pixels[row * width + first] >= BLANK) first++;
    if (first === width) continue;
    while (pixels[row * width + last] >= BLANK) last--;
    left = Math.min(left, Math.max(0, first - MARGIN));
    right = Math.max(right, Math.min(width, last + MARGIN));
    next = Math.max(next, row - MARGIN);
    while (next < Math.min(to, row + MARGIN)) rows.push(next++);
  }
  if (rows.length === 0) return null;

  const across = right - left;
  const kept = new Uint8Array(across * rows.length);
  rows.forEach((row, at) =>
    kept.set(pixels.subarray(row * width + left, row * width + right), at * across),
  );
  return { file: new Blob([`P5 ${across} ${rows.length} 255\n`, kept]), left, rows };
}
