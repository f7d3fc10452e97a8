// Sound keys: the consonants of a word, in classes so broad that a Devanagari word and its Latin
// spellings share one key. A key only gathers candidates; match.ts judges them.
import { writeOut } from "./initials";

/** य, व and ह are left out: Latin spellings blur them with vowels and with aspiration. */
const CLASSES = {
  k: "कख",
  g: "गघ",
  s: "चछजझशषस",
  t: "टठतथ",
  d: "डढदध",
  n: "ङञणनम\u0902",
  p: "पफ",
  b: "बभ",
  r: "रऋ\u0943",
  l: "लळ",
};

const CLASS_OF = new Map(
  Object.entries(CLASSES).flatMap(([name, letters]) => [...letters].map((l) => [l, name] as const)),
);

/** The classes that Latin letters can stand for, the likeliest first. */
const READINGS: Record<string, string[]> = {
  dny: ["sn", "dn"],
  ght: ["t", "gt"],
  tch: ["s", "ts"],
  tio: ["s", "t"],
  tia: ["t", "s"],
  tur: ["tr", "sr"],
  bh: ["b", ""],
  ch: ["s", "k"],
  dg: ["dg", "s"],
  dn: ["dn", "sn"],
  gn: ["gn", "sn", "n"],
  gy: ["g", "sn", "s"],
  b: ["b", ""],
  c: ["k", "s"],
  d: ["d", "l"],
  f: ["p"],
  g: ["g", "s", ""],
  j: ["s"],
  m: ["n"],
  n: ["n", ""],
  q: ["k"],
  r: ["r", "d"],
  v: ["", "b"],
  x: ["ks", "gs", "s"],
  z: ["s"],
};
const SPELLING = new RegExp(`${Object.keys(READINGS).join("|")}|[klpst]`, "g");

/** A word is seldom spelled in more than this many unlikely ways at once. */
const MAX_LEAPS = 2;

const undouble = (key: string) => key.replace(/(.)\1+/g, "$1");

const DEVANAGARI_WORDS = /[\u0900-\u0963\u0971-\u097f]+/g;

/** The distinct Devanagari words of folded text. */
export const devanagariWords = (text: string): string[] => [
  ...new Set(text.match(DEVANAGARI_WORDS)),
];

/** A last anusvara is left out, as people write both "nahi" and "nahin". */
export function keyOfWord(word: string): string {
  let key = "";
  for (const letter of word.replace(/\u0902$/, "")) key += CLASS_OF.get(letter) ?? "";
  return undouble(key);
}

/** Every key that a spelling in small Latin letters may stand for. */
export function keysOfSpelling(spelling: string): string[] {
  let starts = [{ key: "", leaps: 0 }];
  for (const letters of spelling.match(SPELLING) ?? []) {
    const readings = READINGS[letters] ?? [letters];
    starts = starts
      .flatMap(({ key, leaps }) =>
        readings.map((reading, at) => ({ key: key + reading, leaps: leaps + Math.sign(at) })),
      )
      .filter(({ leaps }) => leaps <= MAX_LEAPS);
  }
  return [...new Set([...starts.map(({ key }) => undouble(key)), keyOfWord(writeOut(spelling))])];
}

/** Whether a folded term could spell a word. The longest Marathi compounds take about 30 letters. */
export const isSpelling = (term: string): boolean => /^[a-z]{2,32}$/.test(term);
