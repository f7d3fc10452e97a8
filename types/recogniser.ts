// The device's text recogniser. Boxes are in the picture's pixels.
import type { Language } from "./library";
import type { Line, Word } from "./text";

export type Script = "latin" | "devanagari";

export interface RecognisedWord extends Word {
  /** From 0 to 1, where the platform gives one. */
  confidence?: number;
}

export interface RecognisedLine extends Line {
  words: RecognisedWord[];
  /** From 0 to 1; null where the platform gives none. */
  confidence: number | null;
  /** Degrees clockwise from left-to-right; null where the platform gives none. */
  angle: number | null;
}

export interface RecognisedBlock {
  lines: RecognisedLine[];
}

export interface Recogniser {
  /** Reads a stored JPEG with one script's model. `languages` are all that the user chose. */
  read(path: string, script: Script, languages: Language[]): Promise<RecognisedBlock[]>;
}
