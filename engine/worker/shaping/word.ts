// Turns one word into placed glyphs. Lengths are in ems, with y upward from the baseline.
import type { Glyph } from "fontkit";

import type { Point } from "@/types/geometry";

import { type Fonts, splitIntoRuns, UNSEEN } from "./fonts";

export interface ShapedWord {
  glyphs: (Point & { glyph: Glyph; unitsPerEm: number })[];
  width: number;
  missing: string[];
}

export function shapeWord(text: string, fonts: Fonts): ShapedWord {
  const word: ShapedWord = { glyphs: [], width: 0, missing: [] };
  for (const run of splitIntoRuns(text, fonts)) {
    const { unitsPerEm } = run.font ?? fonts.devanagari;
    const place = (glyph: Glyph, { xAdvance = glyph.advanceWidth, xOffset = 0, yOffset = 0 }) => {
      const [x, y] = [word.width + xOffset / unitsPerEm, yOffset / unitsPerEm];
      word.glyphs.push({ glyph, unitsPerEm, x, y });
      word.width += xAdvance / unitsPerEm;
    };
    if (run.font) {
      const { glyphs, positions } = run.font.layout(run.text);
      glyphs.forEach((glyph, index) => place(glyph, positions[index]));
      continue;
    }
    // Glyph 0, an empty box, holds the place of each character that cannot be drawn.
    for (const character of [...run.text].filter((one) => !UNSEEN.test(one))) {
      word.missing.push(character);
      place(fonts.devanagari.getGlyph(0), {});
    }
  }
  return word;
}

/** SVG path data, with y downward and the start of the word's baseline at `origin`. */
export function outlineOf({ glyphs }: ShapedWord, fontSize: number, origin: Point): string {
  return glyphs
    .map(({ glyph, unitsPerEm, x, y }) => {
      const scale = fontSize / unitsPerEm;
      const [left, baseline] = [origin.x + x * fontSize, origin.y - y * fontSize];
      return glyph.path.transform(scale, 0, 0, -scale, left, baseline).toSVG();
    })
    .join("");
}
