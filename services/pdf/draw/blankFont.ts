// A TrueType font that draws nothing, with just the tables that a PDF reader needs (9.9).
import { sum } from "pdf-lib";

export const EM = 1000;
export const ADVANCE = 500;

/** Tables are spelled in 16-bit words. */
const long = (value: number) => [value >>> 16, value & 0xffff];
const zeros = (count: number) => new Array<number>(count).fill(0);

const VERSION = long(0x10000);
const BOX = [0, 0, ADVANCE, EM];

/** Two points across the box enclose nothing, yet give PDFium a size for each character. */
const GLYPH = [1, ...BOX, 1, 0, 0x0101, 0, ADVANCE, 0, EM];

/** In the order of their tags. Glyph 0 is empty, and glyph 1 stands for every character. */
const TABLES = {
  glyf: GLYPH,
  head: [
    ...VERSION,
    ...VERSION,
    0,
    0,
    ...long(0x5f0f3cf5),
    3,
    EM,
    ...zeros(8),
    ...BOX,
    0,
    1,
    2,
    0,
    0,
  ],
  hhea: [...VERSION, EM, 0, 0, ADVANCE, 0, 0, ADVANCE, 1, ...zeros(7), 2],
  hmtx: [ADVANCE, 0, ADVANCE, 0],
  loca: [0, 0, GLYPH.length],
  maxp: [...VERSION, 2, 2, 1, 0, 0, 1, ...zeros(8)],
};

/** The count of tables, and the figures for a binary search among six. */
const HEADER = [...VERSION, 6, 64, 2, 32];
const RECORD_WORDS = 8;

export function blankFont(): Uint8Array {
  const tables = Object.entries(TABLES);
  const directory = [...HEADER];
  const body: number[] = [];
  for (const [tag, words] of tables) {
    const code = [...tag].reduce((total, letter) => total * 256 + letter.charCodeAt(0), 0);
    const checksum = sum(words.map((word, at) => (at % 2 === 0 ? word * 0x10000 : word)));
    const start = HEADER.length + RECORD_WORDS * tables.length + body.length;
    directory.push(...[code, checksum, 2 * start, 2 * words.length].flatMap(long));
    body.push(...words, ...zeros(words.length % 2));
  }
  return Uint8Array.from([...directory, ...body].flatMap((word) => [word >> 8, word & 0xff]));
}
