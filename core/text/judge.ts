// Whether a PDF's text layer says what is printed. Most Hindi and Marathi layers do not.
import type { Size } from "@/types/geometry";
import type { Line } from "@/types/text";

import { fold } from "./fold";
import { wordsOf } from "./lines";
import { hasDevanagari, plausibility } from "./plausible";

const READS_AS_WORDS = 0.85;

/** The share of a page's height, at either end, in which scanners stamp their name or a number. */
const MARGIN = 0.07;

/** Whether the layer can be trusted with no OCR to hold it against. */
export function isPlainlySound(layer: Line[], { height }: Size): boolean {
  const words = wordsOf(layer);
  return (
    words.some(({ box }) => box.y + box.h > MARGIN * height && box.y < (1 - MARGIN) * height) &&
    !words.some(({ text }) => hasDevanagari(text)) &&
    plausibility(words) >= READS_AS_WORDS
  );
}

/** Whether OCR bears the layer out. */
export function isBorneOut(layer: Line[], recognised: Line[]): boolean {
  const seen = new Set(wordsOf(recognised).map(({ text }) => fold(text)));
  const words = wordsOf(layer);
  return words.filter(({ text }) => seen.has(fold(text))).length > READS_AS_WORDS * words.length;
}
