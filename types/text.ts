// Text with its place on a page or a picture.
import type { Rect, Rotation } from "./geometry";
import type { Document, Language } from "./library";

export interface Word {
  text: string;
  box: Rect;
}

/** Words in reading order. */
export interface Line {
  words: Word[];
  /** How the line lies, where it does not run left to right. */
  turn?: Rotation;
}

/** What a PDF's own text layer holds for one page, in points from the top left as shown. */
export interface PageText {
  index: number;
  lines: Line[];
  /** The same text, parted by the font that it is set in. */
  byFont: string[];
  /** How much of the page its pictures cover, from 0 to 1. */
  pictureShare: number;
  /** How many segments the page's intricate shapes have, which may be letters. */
  outlines: number;
}

/** A paragraph of recognised text, in points. */
export interface OcrBlock extends Rect {
  id: string;
  pageId: string;
  text: string;
  lang: Language;
  /** From 0 to 1. */
  confidence: number;
  lines: Line[];
}

export type Paragraph = Pick<OcrBlock, "lang" | "confidence" | "lines">;

/** A page's text as the user typed it, and its words laid on the page. */
interface Correction {
  text: string;
  lines: Line[];
}

/** Every reading of one page. */
export interface PageTextRecord {
  /** The PDF's own text; empty for a scan. */
  layer: Line[];
  /** Whether the layer is known to say what is printed. */
  sound: boolean;
  /** Null until OCR has read the page. */
  recognised: Paragraph[] | null;
  correction: Correction | null;
}

/** The words that a search found, between their neighbours. */
export interface Excerpt {
  before: string;
  match: string;
  after: string;
}

export interface Hit {
  /** From 0. */
  page: number;
  /** A box for each line that the match touches. */
  rects: Rect[];
  excerpt: Excerpt;
}

/** Where in a document a search of the library led, and the query that finds it again there. */
export interface Place {
  pageId: string;
  page: number;
  query: string;
}

export interface LibraryHit {
  document: Document;
  /** Null where the name alone matched. */
  place: Place | null;
}
