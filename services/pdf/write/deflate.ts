// Compresses a content stream while it is being drawn, a slice at a time.
import { strToU8, Zlib } from "fflate";
import { mergeIntoTypedArray, type PDFDict } from "pdf-lib";

import { make } from "./objects";

/** About 15 ms of work on a phone's JS thread. */
const SLICE = 16 * 1024;

/** Gives the stream's dictionary and its data. */
export async function deflate(
  steps: Iterable<string>,
  pace: () => Promise<void>,
): Promise<[PDFDict, Uint8Array]> {
  const chunks: Uint8Array[] = [];
  // fflate's default table for streams takes megabytes, which a page of text has no use for.
  const zlib = new Zlib({ mem: 2 }, (chunk) => chunks.push(chunk));
  let waiting = "";
  for (const step of steps) {
    for (waiting += `${step}\n`; waiting.length > SLICE; waiting = waiting.slice(SLICE)) {
      zlib.push(strToU8(waiting.slice(0, SLICE), true));
      await pace();
    }
  }
  zlib.push(strToU8(waiting, true), true);
  return [make.obj({ Filter: "FlateDecode" }), mergeIntoTypedArray(...chunks)];
}
