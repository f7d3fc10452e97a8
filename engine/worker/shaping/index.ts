// Lays out added text as outlines, so that the screen and the export draw the very same shapes.
import type { ShapedText, ShapingCalls } from "@/types/calls/shaping";

import type { Handlers } from "../task";
import { loadFonts } from "./fonts";
import { outlineOf, type ShapedWord, shapeWord } from "./word";
import { wrap } from "./wrap";

/** In ems. Devanagari's signs reach 0.9 above the baseline and 0.4 below it. */
const LINE_HEIGHT = 1.4;
const BASELINE = 1;

export const shapingHandlers: Handlers<ShapingCalls> = {
  async shapeText({ text, fontSize, width }, task) {
    const fonts = await loadFonts(task);
    const known = new Map<string, ShapedWord>();
    const shape = (word: string) => {
      const shaped = known.get(word) ?? shapeWord(word, fonts);
      known.set(word, shaped);
      return shaped;
    };

    const rows = wrap(text.normalize("NFC"), width / fontSize, (word) => shape(word).width);
    const h = LINE_HEIGHT * fontSize;
    const missing = [...new Set(rows.flat().flatMap((piece) => shape(piece.text).missing))];
    const laid: ShapedText = { width: 0, height: rows.length * h, outline: "", lines: [], missing };
    for (const [row, pieces] of rows.entries()) {
      const words = pieces.map((piece) => ({
        text: piece.text,
        box: { x: piece.x * fontSize, y: row * h, w: shape(piece.text).width * fontSize, h },
      }));
      for (const { text: word, box } of words) {
        const origin = { x: box.x, y: box.y + BASELINE * fontSize };
        laid.outline += outlineOf(shape(word), fontSize, origin);
        laid.width = Math.max(laid.width, box.x + box.w);
      }
      if (words.length > 0) laid.lines.push({ words });
    }
    return laid;
  },
};
