// A page can have three readings: its text layer, OCR and the user's correction. These rules say
// which is shown, which are searched and what a shared copy gains.
import type { Rect, Rotation } from "@/types/geometry";
import type { Line, PageTextRecord } from "@/types/text";

import { fold } from "./fold";
import { atSamePlace, keepWords, moveLines, wordsOf } from "./lines";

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

export function bestReading(record: PageTextRecord): Line[] {
  return searchedReadings(record)[0] ?? [];
}

/** What the best reading has and the stored file lacks. */
export function missingFromFile(record: PageTextRecord): Line[] {
  const best = bestReading(record);
  if (best === record.layer) return [];
  if (!record.sound) return best;
  const held = wordsOf(record.layer);
  return keepWords(
    best,
    ({ text, box }) =>
      !held.some((word) => atSamePlace(word.box, box) && fold(word.text) === fold(text)),
  );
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
