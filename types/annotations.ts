// Marks on a page. Boxes are in points from the top left of the page as shown.
import type { Point, Rect, Rotation } from "./geometry";

/** Pen lines in the unit square of their box, so that moving or resizing changes only the box. */
export interface Ink {
  strokes: Point[][];
  /** The pen's width in points. */
  width: number;
}

interface Placed {
  /** A box for each marked line; text and ink have exactly one. */
  rects: Rect[];
  /** As #RRGGBB. */
  color: string;
  /** How the mark lies in its boxes: on sideways text, or since its page was turned. */
  turn?: Rotation;
}

export type LineMark = Placed & { kind: "highlight" | "underline" };

export type TextMark = Placed & { kind: "text"; text: string; fontSize: number };

export type InkMark = Placed & { kind: "pen" | "signature"; ink: Ink };

export type Mark = LineMark | TextMark | InkMark;

export type Annotation = Mark & { id: string; pageId: string; createdAt: string };
