// A page can have three readings: its text layer, OCR and the user's correction. These rules say
// which is shown, which are searched and what a shared copy gains.
import type { Rect, Rotation } from "@/types/geometry";
import type { Line, PageTextRecord, Word } from "@/types/text";

import { atSamePlace, boxOf, coverOf, keepWords, moveLines, splitWhere, wordsOf } from "./lines";
import { inReadingOrder } from "./order";
import { hasDevanagari, plausibility, readsAsWords } from "./plausible";

export const NO_TEXT: PageTextRecord = {
  layer: [],
  sound: false,
  recognised: null,
  correction: null,
};

const recognisedLines = ({ recognised }: PageTextRecord) =>
  recognised?.flatMap((paragraph) => paragraph.lines) ?? [];

/** The best first. A correction stands alone, or what the user took out would still be found. */
export function searchedReadings(record: PageTextRecord): Line[][] {
  if (record.correction) return [record.correction.lines];
  const [layer, recognised] = [record.layer, recognisedLines(record)];
  const readings = record.sound ? [layer, recognised] : [recognised, layer];
  return readings.filter((lines) => lines.length > 0);
}

function devanagariStretches(lines: Line[]): Word[][] {
  return lines
    .flatMap(({ words }) =>
      splitWhere(words, (a, b) => hasDevanagari(a.text) !== hasDevanagari(b.text)),
    )
    .filter(([first]) => hasDevanagari(first.text));
}

/** Where OCR reads several Devanagari words and the layer holds none, as in an old Hindi font. */
function misspelledPlaces(layer: Line[], recognised: Line[]): Rect[] {
  const held = devanagariStretches(layer).map(boxOf);
  return devanagariStretches(recognised).flatMap((words) => {
    const place = boxOf(words);
    if (words.length < 2 || held.some((box) => atSamePlace(box, place))) return [];
    return readsAsWords({ words }) ? place : [];
  });
}

/** A sound layer, and whatever OCR found beside it, as in a picture; else OCR alone. */
export function bestReading(record: PageTextRecord): Line[] {
  const { layer, sound, recognised, correction } = record;
  if (correction) return correction.lines;
  if (!recognised) return layer;
  const read = recognisedLines(record);
  if (!sound) return read;
  const isCovered = coverOf(layer);
  const places = misspelledPlaces(layer, read);
  const isMisspelled = ({ box }: Word) => places.some((place) => atSamePlace(box, place));
  const beside = keepWords(read, (word) => !isCovered(word) || isMisspelled(word));
  if (!beside.some(readsAsWords)) return layer;
  return inReadingOrder([
    ...keepWords(layer, (word) => !isMisspelled(word)),
    ...beside.filter((line) => plausibility(line.words) > 0),
  ]);
}

/** What the best reading has and the stored file lacks. */
export function missingFromFile(record: PageTextRecord): Line[] {
  const best = bestReading(record);
  if (best === record.layer) return [];
  if (!record.sound) return best;
  const held = wordsOf(record.layer).map(({ text, box }) => ({ text: text.normalize(), box }));
  return keepWords(best, ({ text, box }) => {
    const composed = text.normalize();
    return !held.some((word) => word.text === composed && atSamePlace(word.box, box));
  });
}

/** Carries a page's text along when the page is turned or its picture is placed anew. */
export function movePageText(
  record: PageTextRecord | null,
  moveRect: (box: Rect) => Rect,
  turn: Rotation,
): PageTextRecord | null {
  if (!record) return null;
  const move = <Part extends { lines: Line[] }>(part: Part) => ({
    ...part,
    lines: moveLines(part.lines, moveRect, turn),
  });
  return {
    ...record,
    layer: moveLines(record.layer, moveRect, turn),
    recognised: record.recognised && record.recognised.map(move),
    correction: record.correction && move(record.correction),
  };
}
