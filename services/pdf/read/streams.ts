// A stream's data, as stored and decoded.
import { arrayAsString, decodePDFRawStream, type PDFDict, PDFRawStream } from "pdf-lib";

import { MB } from "@/constants/limits";

import { soundly, Unsound } from "./parser";
import type { Source, StoredStream } from "./source";
import { entry, itemsOf, numberOf } from "./values";

/** About 10 ms of work on a phone's JS thread. */
export const SLICE_BYTES = 16 * 1024;
/** A few kilobytes can inflate to gigabytes. A page of a detailed map stays under this. */
const MAX_DECODED_BYTES = 32 * MB;
/** Room for the spaces, the line end and the keyword that follow the data. */
const ENDING_BYTES = 24;
const PNG = { first: 10, none: 0, up: 2 };

/** The stream's dictionary must hold no references. */
export async function lengthOf(source: Source, { dict, start }: StoredStream): Promise<number> {
  const length = numberOf(entry(dict, "Length"));
  // 7.3.8.2: a wrong length would cut the data short, or take in its neighbours.
  const ending = arrayAsString(await source.read(start + length, ENDING_BYTES));
  if (!/^\s*endstream/.test(ending)) throw new Unsound();
  return length;
}

export async function rawData(source: Source, stream: StoredStream): Promise<Uint8Array> {
  return source.read(stream.start, await lengthOf(source, stream));
}

/** 7.4.4.4, which pdf-lib leaves out. Tables of offsets are only ever predicted from the row above. */
async function unpredict(source: Source, data: Uint8Array, dict: PDFDict): Promise<Uint8Array> {
  const given = entry(dict, "DecodeParms");
  const parameters = itemsOf(given).pop() ?? given;
  const predictor = numberOf(entry(parameters, "Predictor")) || 1;
  if (predictor === 1) return data;
  const columns = numberOf(entry(parameters, "Columns")) || 1;
  if (predictor < PNG.first || columns < 1 || !Number.isInteger(columns)) throw new Unsound();

  const plain = new Uint8Array(Math.floor(data.length / (columns + 1)) * columns);
  for (let from = 0, to = 0; to < plain.length;) {
    if (to % SLICE_BYTES < columns) await source.pace();
    const kind = data[from++];
    if (kind !== PNG.none && kind !== PNG.up) throw new Unsound();
    const adds = kind === PNG.up && to > 0;
    for (const end = to + columns; to < end; to++) {
      plain[to] = data[from++] + (adds ? plain[to - columns] : 0);
    }
  }
  return plain;
}

export async function decodedData(source: Source, stream: StoredStream): Promise<Uint8Array> {
  const raw = await rawData(source, stream);
  if (raw.length === 0) return raw;
  const decoder = soundly(() => decodePDFRawStream(PDFRawStream.of(stream.dict, raw)));
  const decodeMore = () => soundly(() => decoder.getBytes(SLICE_BYTES).length > 0);
  for (let length = 0; decodeMore(); length += SLICE_BYTES) {
    if (length > MAX_DECODED_BYTES) throw new Unsound();
    await source.pace();
  }
  return unpredict(source, decoder.decode(), stream.dict);
}
