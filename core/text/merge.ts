// Makes one reading out of the Devanagari and the Latin model's: at each place, the surer wins.
import type { RecognisedLine } from "@/types/recogniser";

import { atSamePlace, boxOf } from "./lines";
import { lineScore } from "./plausible";

export function mergeReadings(devanagari: RecognisedLine[], latin: RecognisedLine[]) {
  const rivalsIn = (others: RecognisedLine[], line: RecognisedLine) =>
    others.filter((other) => atSamePlace(boxOf(other.words), boxOf(line.words)));
  const won = latin.filter((line) =>
    rivalsIn(devanagari, line).every((rival) => lineScore(line) > lineScore(rival)),
  );
  return [...devanagari.filter((line) => rivalsIn(won, line).length === 0), ...won];
}
