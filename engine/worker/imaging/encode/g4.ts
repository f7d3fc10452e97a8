// CCITT Group 4 (ITU-T T.6): each row is coded by where its colour changes, against the row above.
// a0, a1, a2, b1 and b2 are the standard's names for those places.
import type { Size } from "@/types/geometry";

import { RUN_CODES } from "./runCodes";

// Like the run codes, each word lies under a leading 1.
const PASS = 0b1_0001;
const HORIZONTAL = 0b1_001;
const END_OF_LINE = 0b1_000000000001;

/** For a change from three pixels left of the one above to three right of it. */
const VERTICAL = [0b1_0000010, 0b1_000010, 0b1_010, 0b1_1, 0b1_011, 0b1_000011, 0b1_0000011];

function createWriter() {
  const bytes: number[] = [];
  let [waiting, count] = [0, 0];

  function put(word: number) {
    const length = 31 - Math.clz32(word);
    waiting = (waiting << length) | (word ^ (1 << length));
    for (count += length; count >= 8; count -= 8) bytes.push((waiting >> (count - 8)) & 255);
  }

  function putRun(length: number, colour: number) {
    const { ending, makeUp } = RUN_CODES[colour];
    for (let blocks = length >> 6; blocks > 0; blocks -= makeUp.length) {
      put(makeUp[Math.min(blocks, makeUp.length) - 1]);
    }
    put(ending[length & 63]);
  }

  function finish() {
    [END_OF_LINE, END_OF_LINE].forEach(put);
    if (count > 0) put(1 << (8 - count));
    return new Uint8Array(bytes);
  }

  return { put, putRun, finish };
}

/** Even entries turn black and odd ones white. The width ends the list, as often as is looked at. */
function changesOf(row: Uint8Array, black: number): number[] {
  const changes: number[] = [];
  for (let x = row.indexOf(black); x >= 0; x = row.indexOf(black, x)) {
    changes.push(x);
    while (x < row.length && row[x] === black) x++;
    changes.push(x);
  }
  changes.push(row.length, row.length, row.length);
  return changes;
}

/** Pixels that equal `black` are black, and all others white. */
export function encodeG4(pixels: Uint8Array, { width, height }: Size, black: number): Uint8Array {
  const { put, putRun, finish } = createWriter();
  let above = [width, width, width];
  for (let y = 0; y < height; y++) {
    const row = changesOf(pixels.subarray(y * width, (y + 1) * width), black);
    for (let a0 = -1, next = 0, passed = 0; a0 < width;) {
      const colour = next & 1;
      while (above[passed] <= a0) passed++;
      const opposite = passed + ((passed & 1) ^ colour);
      const [a1, a2, b1, b2] = [row[next], row[next + 1], above[opposite], above[opposite + 1]];
      if (b2 < a1) {
        put(PASS);
        a0 = b2;
      } else if (Math.abs(a1 - b1) <= 3) {
        put(VERTICAL[a1 - b1 + 3]);
        a0 = a1;
        next += 1;
      } else {
        put(HORIZONTAL);
        putRun(a1 - Math.max(a0, 0), colour);
        putRun(a2 - a1, 1 - colour);
        a0 = a2;
        next += 2;
      }
    }
    above = row;
  }
  return finish();
}
