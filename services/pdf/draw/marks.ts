// Draws each kind of annotation as vectors, in points from the top left of the page as shown.
import { HIGHLIGHT_OPACITY } from "@/constants/limits";
import { inkPath, textFrame, underlineBar } from "@/core/annotations";
import type { Mark } from "@/types/annotations";
import type { ShapedText } from "@/types/calls/shaping";
import type { Rect } from "@/types/geometry";

import { drawHiddenLine, type Kit } from "./hiddenText";
import { numbers, rgb } from "./operands";
import { pdfPath } from "./path";

type Note = Extract<Mark, { kind: "text" }>;

/** A note comes with its text already shaped. */
export type ReadyMark = Exclude<Mark, Note> | (Note & { shaped: ShapedText });

/** Blended as on the screen. Multiplied, it would vanish on a dark ground. */
export const HIGHLIGHT_STATE = { ca: HIGHLIGHT_OPACITY };

/** One path for all, so that boxes which overlap are no darker there. */
function fill(rects: Rect[]): string {
  return `${rects.map(({ x, y, w, h }) => `${numbers(x, y, w, h)} re`).join(" ")} f`;
}

function paint(mark: ReadyMark, kit: Kit): string {
  switch (mark.kind) {
    case "highlight":
      return `/${kit.name} gs ${fill(mark.rects)}`;
    case "underline":
      return fill(mark.rects.map((rect) => underlineBar(rect, mark.turn)));
    case "pen":
    case "signature":
      return `${rgb(mark.color)} RG ${numbers(mark.ink.width)} w 1 J 1 j ${pdfPath(inkPath(mark))}S`;
    case "text": {
      const { outline, lines } = mark.shaped;
      return [
        `${numbers(...textFrame(mark).matrix)} cm`,
        outline && `${pdfPath(outline)}f`,
        ...lines.map((line) => drawHiddenLine(line, kit)),
      ].join("\n");
    }
  }
}

export function drawMark(mark: ReadyMark, kit: Kit): string {
  return `q ${rgb(mark.color)} rg ${paint(mark, kit)} Q`;
}
