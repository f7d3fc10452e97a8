// Whether text reads as words, judged by how each script is spelled and with no dictionary.
import type { RecognisedLine } from "@/types/recogniser";
import type { Line, Word } from "@/types/text";

const DEVANAGARI_LETTER = /[\u0900-\u0963\u0971-\u097f]/;

const CONSONANT = "[क-ह\u0958-\u095f]\u093c?";
const VOWEL = "(?:अ[\u0945\u0949]|[ऄ-औॠॲ])";
const SYLLABLE = `(?:${CONSONANT}\u094d|(?:${CONSONANT}[\u093e-\u094c]?|${VOWEL})[\u0901-\u0903]?)`;
const DEVANAGARI_WORD = new RegExp(`^(?:${SYLLABLE}|[ऽॐ])+$`);

/** Small letters, perhaps after a capital, or capitals alone. */
const LATIN_CASE = /^(?:(?:Ma?c)?[A-Z]?[a-z]+|[A-Z]+s?)$/;
/** No vowel, a pile of consonants, or a pair that neither English nor Indian names have. */
const UNSPEAKABLE = /^[^aeiouy]{2,}$|[^aeiouy]{6}|q[^uai]|[fvx][jkz]|[jk][fxz]|^[dfgjlmnrtv][jk]/;
const ABBREVIATION = /^(?:[A-Z]+s?|[A-Z][a-z]{1,2}|st|nd|rd|th|ll|[ckm][gm]|www)$/;

/** What may stand between and around words. */
const PUNCTUATION = /[-‐-―.,:;!?'‘’"“”()[\]/&%₹$@*+=_•…।॥॰]+|([0-9०-९]+)/;
const NUMBER = /^[0-9०-९]+$/;

export const hasDevanagari = (text: string): boolean => DEVANAGARI_LETTER.test(text);

function isSpelled(part: string): boolean {
  if (NUMBER.test(part) || ABBREVIATION.test(part)) return true;
  if (hasDevanagari(part)) return DEVANAGARI_WORD.test(part.replace(/[\u200c\u200d]/g, ""));
  const letters = part.normalize("NFKD").replace(/[\u0300-\u036f]/, "");
  return LATIN_CASE.test(letters) && !UNSPEAKABLE.test(letters.toLowerCase());
}

const ADDRESS = /^\W?(?:https?:|www\.)|\w@[a-z]+\.[a-z]{2}/;

/** Web and mail addresses keep to no spelling, and count neither way. */
const partsOf = (text: string) =>
  ADDRESS.test(text) ? [] : text.split(PUNCTUATION).filter(Boolean);

/** Counts the words' letters and digits, and those of them that stand in well-formed words. */
export function countSpelled(words: string[]): { spelled: number; all: number } {
  let [spelled, all] = [0, 0];
  for (const text of words) {
    const parts = partsOf(text);
    const { length } = parts.join("");
    all += length;
    if (parts.every(isSpelled)) spelled += length;
  }
  return { spelled, all };
}

/** The share of the letters and digits that stand in well-formed words, from 0 to 1. */
export function plausibility(words: Word[]): number {
  const { spelled, all } = countSpelled(words.map(({ text }) => text));
  return all === 0 ? 0 : spelled / all;
}

/** Logos, stamps and pictures are read as scraps that fall below this. */
const READABLE = 0.8;

/** Whether a line is worth showing by itself: plausible, and with a word of some length. */
export const readsAsWords = ({ words }: Line): boolean =>
  words.some(({ text }) => /[\p{L}\p{M}]{3}/u.test(text)) && plausibility(words) >= READABLE;

/** Specks and turned text are read as scraps of a letter or two; real words are longer. */
const USUAL_WORD_LENGTH = 3.5;

/** The recogniser's confidence in a line, or how plausible it is where there is none. */
export function lineScore({
  words,
  confidence,
}: Pick<RecognisedLine, "words" | "confidence">): number {
  if (confidence !== null) return confidence;
  const length = words.reduce((sum, word) => sum + word.text.length, 0) / (words.length || 1);
  return plausibility(words) * Math.min(1, length / USUAL_WORD_LENGTH);
}

/** A word is doubtful if its confidence and its line's average less than this. */
const DOUBTFUL = 0.4;

/** Leaves out what the recogniser made of rules and pictures: doubtful, and no word either. */
export function withoutScraps(lines: RecognisedLine[]): RecognisedLine[] {
  return lines.flatMap((line) => {
    const ofLine = line.confidence ?? 1;
    const words = line.words.filter(
      (word) =>
        (ofLine + (word.confidence ?? ofLine)) / 2 >= DOUBTFUL ||
        (word.text.length > USUAL_WORD_LENGTH && plausibility([word]) === 1),
    );
    return words.length > 0 ? [{ ...line, words }] : [];
  });
}
