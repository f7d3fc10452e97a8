// Makes one reading out of two models': at each place the surer one is kept. Places are words,
// not whole blocks, since a line may mix scripts that only one of the models can read.
import type { Rect } from "@/types/geometry";
import type { RecognisedLine, RecognisedWord } from "@/types/recogniser";

import { atSamePlace, boxOf, keepWords, spell, spin, splitWhere } from "./lines";
import { hasDevanagari, lineScore } from "./plausible";
import { overlapShare } from "../geometry/rects";

/** A line mostly keeps to one script, so its leading model's words get this much for nothing. */
const HEAD_START = 0.5;

/** Words that one model alone saw must beat this, or they are likelier to be specks. */
const UNOPPOSED = 0.4;

/** A model that gave this share of the other's letters has tried the whole line. */
const WHOLE_LINE = 0.8;

/** Neighbouring boxes may overlap by this share of a word's width and still be two places. */
const GRAZE = 0.3;

/** Words as a line, with their mean confidence by letter. */
function asLine(words: RecognisedWord[]) {
  let [sum, letters] = [0, 0];
  for (const { text, confidence } of words) {
    if (confidence === undefined) return { words, confidence: null };
    sum += confidence * text.length;
    letters += text.length;
  }
  return { words, confidence: letters > 0 ? sum / letters : UNOPPOSED };
}

/** By how much the second words are surer than the first. */
function advantage(first: RecognisedWord[], second: RecognisedWord[]): number {
  const [held, rival] = [asLine(first), asLine(second)];
  // Plausibility cannot settle this: a Latin model turns Devanagari into likely abbreviations.
  if (held.confidence === null && hasDevanagari(spell(first))) return -1;
  return lineScore(rival) - lineScore(held);
}

function mergeWords({ words: first, turn = 0 }: RecognisedLine, second: RecognisedWord[]) {
  const headStart = HEAD_START * advantage(first, second);
  // ML Kit's Latin model passes over most Devanagari, which says nothing against those words.
  const passedOver = spell(second).length < WHOLE_LINE * spell(first).length;
  const inRow = [...first, ...second]
    .map((word) => ({ ...spin(word.box, -turn), word }))
    .sort((a, b) => a.x - b.x);
  let reach = -Infinity;
  const places = splitWhere(inRow, (last, next) => {
    reach = Math.max(reach, last.x + last.w);
    return reach < next.x + GRAZE * next.w;
  });
  return places.flatMap((place) => {
    const isHere = (word: RecognisedWord) => place.some((placed) => placed.word === word);
    const [held, rival] = [first.filter(isHere), second.filter(isHere)];
    if (rival.length === 0 && passedOver) return held;
    // The models box a thin mark a little apart, and it would be kept twice.
    if (held.length === 0 && !/[\p{L}\p{N}]/u.test(spell(rival))) return [];
    return advantage(held, rival) + headStart > 0 ? rival : held;
  });
}

/** Where words have no confidence of their own, they take their line's. */
const rated = (line: RecognisedLine): RecognisedLine => ({
  ...line,
  words: line.words.map((word) => ({
    ...word,
    confidence: word.confidence ?? line.confidence ?? undefined,
  })),
});

/** The box of a sloping line covers its neighbours too, so the nearest word decides. */
function isOn({ words, turn = 0 }: RecognisedLine, word: RecognisedWord): boolean {
  const box = spin(word.box, -turn);
  const distance = ({ x, w }: Rect) => Math.abs(x + w / 2 - box.x - box.w / 2);
  const nearest = words
    .map((held) => spin(held.box, -turn))
    .reduce((best, other) => (distance(other) < distance(best) ? other : best));
  return atSamePlace(box, { ...nearest, x: box.x, w: box.w });
}

/** `first` is the Devanagari model's reading, and `second` the Latin one's. */
export function mergeReadings(first: RecognisedLine[], second: RecognisedLine[]): RecognisedLine[] {
  const rivals = second.map(rated).map((line) => ({ line, box: boxOf(line.words) }));
  const met = new Set<RecognisedWord>();
  const merged = first.map((line) => {
    const room = boxOf(line.words);
    const there = rivals
      .filter(({ box }) => overlapShare(box, room) > 0)
      .flatMap((rival) => rival.line.words)
      .filter((word) => !met.has(word) && atSamePlace(word.box, room) && isOn(line, word));
    if (there.length === 0) return line;
    there.forEach((word) => met.add(word));
    return { ...line, ...asLine(mergeWords(rated(line), there)) };
  });
  const lines = rivals.map(({ line }) => line);
  const alone = keepWords(lines, (word) => !met.has(word));
  return [...merged.filter(({ words }) => words.length > 0), ...alone];
}
