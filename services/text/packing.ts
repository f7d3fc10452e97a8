// Lines as they are stored: arrays in place of objects, which halves a page's bytes.
import type { Rotation } from "@/types/geometry";
import type { Line } from "@/types/text";

type PackedWord = [text: string, x: number, y: number, w: number, h: number];
type PackedLine = [turn: Rotation, words: PackedWord[]];

/** A tenth of a point is less than a pixel at the Viewer's deepest zoom. */
const round = (points: number) => Math.round(points * 10) / 10;

export function packLines(lines: Line[]): string {
  const packed = lines.map(({ words, turn = 0 }): PackedLine => [
    turn,
    words.map(({ text, box }) => [text, round(box.x), round(box.y), round(box.w), round(box.h)]),
  ]);
  return JSON.stringify(packed);
}

export function unpackLines(stored: string): Line[] {
  return (JSON.parse(stored) as PackedLine[]).map(([turn, packed]) => {
    const words = packed.map(([text, x, y, w, h]) => ({ text, box: { x, y, w, h } }));
    return turn === 0 ? { words } : { words, turn };
  });
}
