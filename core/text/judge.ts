// Whether a PDF's text layer says what is printed. Most Hindi and Marathi layers do not: they hold
// valid Devanagari with the wrong letters, which only OCR of the same page can show.
import type { Size } from "@/types/geometry";
import type { Line, PageText, Word } from "@/types/text";

import { fold } from "./fold";
import { coverOf, spell, wordsOf } from "./lines";
import { countSpelled, hasDevanagari, plausibility } from "./plausible";

/** English with codes and names stays above this; text in an old Hindi font is far below. */
const PLAUSIBLE = 0.85;

/**
 * A form in English may carry a few words in such a font. By itself, an English font scores 0.9 or
 * more, and an old Hindi one 0.6 at most. A line has fewer words to go by.
 */
const GARBLED = { letters: 8, font: 0.7, line: 0.5 };

/** The share of a page's height, at either end, in which scanners stamp their name or a number. */
const MARGIN = 0.05;

/** A picture this large may be a scan, whose hidden layer holds only what its scanner could read. */
const SCAN = 0.5;

/** A smaller picture, with fewer words than this, may be a scan under a typed heading. */
const CUTTING = { pictureShare: 0.25, words: 80 };

/** A letter's outline has about 30 segments. A logo counts for little beside a page of text. */
const OUTLINED = { segments: 30, letters: 20, shareOfLayer: 0.25 };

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

/** Numbers and a formula's single letters look the same in any font, and count neither way. */
const TELLING = /[\p{L}\p{Co}\p{Cc}\ufffd].*[\p{L}\p{Co}\p{Cc}\ufffd]/u;

function isGarbled(text: string, least: number): boolean {
  const { spelled, all } = countSpelled(text.split(" ").filter((word) => TELLING.test(word)));
  return all >= GARBLED.letters && spelled < least * all;
}

/** Whether the page may show words that are no text to the PDF. */
function mayShowMore({ pictureShare, outlines }: PageText, words: Word[]): boolean {
  const letters = Math.max(OUTLINED.letters, OUTLINED.shareOfLayer * spell(words).length);
  return (
    pictureShare >= (words.length < CUTTING.words ? CUTTING.pictureShare : SCAN) ||
    outlines >= OUTLINED.segments * letters
  );
}

/** Whether the layer can be trusted with no OCR to hold it against. */
export function isPlainlySound(page: PageText, { height }: Size): boolean {
  const words = wordsOf(page.lines);
  return (
    !mayShowMore(page, words) &&
    words.some(({ box }) => box.y + box.h > MARGIN * height && box.y < (1 - MARGIN) * height) &&
    !words.some(({ text }) => hasDevanagari(text)) &&
    plausibility(words) >= PLAUSIBLE &&
    !losesGlyphs(words) &&
    !page.byFont.some((text) => isGarbled(text, GARBLED.font)) &&
    !page.lines.some((line) => isGarbled(spell(line.words), GARBLED.line))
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
