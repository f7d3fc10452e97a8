// Picks the line that names a page.
import type { Line } from "@/types/text";

import { spell, uprightBox } from "./lines";
import { readsAsWords } from "./plausible";

/** A heading is among a page's first lines. */
const FIRST_LINES = 8;

/** Ascenders and vowel signs alone make lines of one size differ by about this much. */
const SAME_SIZE = 0.8;

/** The first of the largest lines near the top that read as words. */
export function findHeading(lines: Line[]): string | null {
  const first = lines.filter(readsAsWords).slice(0, FIRST_LINES);
  const tallest = Math.max(...first.map((line) => uprightBox(line).h));
  const heading = first.find((line) => uprightBox(line).h >= SAME_SIZE * tallest);
  return heading ? spell(heading.words) : null;
}
