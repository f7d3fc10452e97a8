// A page can have three readings: its text layer, OCR and the user's correction. These rules say
// which is shown, which are searched and what a shared copy gains.
import type { Rect, Rotation } from "@/types/geometry";
import type { Line, PageTextRecord } from "@/types/text";

import { atSamePlace, coverOf, keepWords, moveLines, wordsOf } from "./lines";
import { inReadingOrder } from "./order";
import { plausibility, readsAsWords } from "./plausible";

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

/** A sound layer, and whatever OCR found beside it, as in a picture; else OCR alone. */
export function bestReading(record: PageTextRecord): Line[] {
  const { layer, sound, recognised, correction } = record;
  if (correction) return correction.lines;
  if (!recognised) return layer;
  if (!sound) return recognisedLines(record);
  const isCovered = coverOf(layer);
  const beside = keepWords(recognisedLines(record), (word) => !isCovered(word));
  const pictured = beside.filter((line) => plausibility(line.words) > 0);
  return beside.some(readsAsWords) ? inReadingOrder([...layer, ...pictured]) : layer;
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
