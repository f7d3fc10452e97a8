// Whether a PDF's text layer says what is printed. Most Hindi and Marathi layers do not: they hold
// valid Devanagari with the wrong letters, which only OCR of the same page can show.
import type { Size } from "@/types/geometry";
import type { Line, PageText, Word } from "@/types/text";

import { fold } from "./fold";
import { coverOf, spell, wordsOf } from "./lines";
import { hasDevanagari, plausibility } from "./plausible";

/** English with codes and names stays above this; text in an old Hindi font is far below. */
const PLAUSIBLE = 0.85;

/** A form in English may carry a line or two in such a font. */
const GARBLED_LINE = { letters: 10, plausibility: 0.5 };

/** The share of a page's height, at either end, in which scanners stamp their name or a number. */
const MARGIN = 0.05;

/** A picture this large, with fewer words than this, may be a scan under a typed heading. */
const SCAN = { pictureShare: 0.25, words: 80 };

/** Typing slips leave up to this share of a sound layer's Devanagari ill-formed. */
const ILL_FORMED = 0.03;

/** The share of the recognised words that a sound layer has too, even where OCR does poorly. */
const AGREEMENT = 0.75;

/** A letter is lost if this many recognised words have it, and the layer lacks most of them. */
const LOST_LETTER = { words: 5, agreement: 0.4 };

/** A glyph in a word that the font maps to no letter, as is common with the "fi" ligature. */
const UNMAPPED = /[\p{L}\p{M}][\ufffd\p{Co}]|\ufffd\p{Ll}/u;

/** Once may be a footnote's mark. */
const losesGlyphs = (words: Word[]) => words.filter(({ text }) => UNMAPPED.test(text)).length > 1;

function isGarbled({ words }: Line): boolean {
  const letters = spell(words).match(/[\p{L}\p{Co}\ufffd]/gu)?.length ?? 0;
  return letters >= GARBLED_LINE.letters && plausibility(words) < GARBLED_LINE.plausibility;
}

/** Whether the layer can be trusted with no OCR to hold it against. */
export function isPlainlySound({ lines, pictureShare }: PageText, { height }: Size): boolean {
  const words = wordsOf(lines);
  if (pictureShare >= SCAN.pictureShare && words.length < SCAN.words) return false;
  return (
    words.some(({ box }) => box.y + box.h > MARGIN * height && box.y < (1 - MARGIN) * height) &&
    !words.some(({ text }) => hasDevanagari(text)) &&
    plausibility(words) >= PLAUSIBLE &&
    !losesGlyphs(words) &&
    !lines.some(isGarbled)
  );
}

/** Runs of letters, since OCR and a layer differ over punctuation and spaces around it. */
const vocabulary = (words: Word[]) =>
  new Set(words.flatMap(({ text }) => fold(text).match(/[\p{L}\p{M}]+/gu) ?? []));

/** OCR errs here and there. A broken layer gets the same letter wrong every time. */
function losesALetter(seen: string[], agreement: (words: string[]) => number): boolean {
  return [...new Set(seen.join(""))].some((letter) => {
    const words = seen.filter((word) => word.includes(letter));
    return words.length >= LOST_LETTER.words && agreement(words) < LOST_LETTER.agreement;
  });
}

/** Whether what OCR read at the layer's places bears it out. */
export function isBorneOut(layer: Line[], recognised: Line[]): boolean {
  const words = wordsOf(layer);
  if (losesGlyphs(words)) return false;
  const devanagari = words.filter(({ text }) => hasDevanagari(text));
  if (devanagari.length > 0 && plausibility(devanagari) < 1 - ILL_FORMED) return false;

  const seen = [...vocabulary(wordsOf(recognised).filter(coverOf(layer)))];
  if (seen.length === 0) return plausibility(words) >= PLAUSIBLE;
  const held = vocabulary(words);
  const agreement = (some: string[]) => some.filter((word) => held.has(word)).length / some.length;
  return agreement(seen) >= AGREEMENT && !losesALetter(seen, agreement);
}
