// Text with its place on a page or a picture.
import type { Rect, Rotation } from "./geometry";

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
}
