// Engine calls that lay out added text, for the screen and the export alike.
import type { Size } from "../geometry";
import type { Line } from "../text";

/** In points from the top left of the text's box. */
export interface ShapedText extends Size {
  /** Every glyph's outline, as SVG path data to fill. */
  outline: string;
  lines: Line[];
  /** The characters that no bundled font has. */
  missing: string[];
}

export interface ShapingCalls {
  /** Wraps at `width` points. */
  shapeText(input: { text: string; fontSize: number; width: number }): ShapedText;
}
