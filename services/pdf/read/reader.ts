// A PDF whose objects are read as they are asked for.
import { type PDFDict, PDFNull, type PDFObject, PDFRef } from "pdf-lib";

import { createPacer } from "@/core/jobs";
import type { FileStore } from "@/types/files";

import { Parser, soundly, Unsound } from "./parser";
import { objectAt, openSource, type Stored, StoredStream } from "./source";
import { decodedData, lengthOf, rawData } from "./streams";
import { entry, numberOf } from "./values";
import { readXref } from "./xref";
import { type Entries, make } from "../write/objects";
import type { Tail } from "../write/writer";

export interface Reader {
  trailer: PDFDict;
  tail: Tail;
  /** Follows a reference. Null and missing objects are alike undefined (7.3.10). */
  resolve(value?: Stored): Promise<Stored | undefined>;
  /** Resolves each key in turn, beginning in `holder`. */
  get(holder: Stored | undefined, ...keys: string[]): Promise<Stored | undefined>;
  length(stream: StoredStream): Promise<number>;
  raw(stream: StoredStream): Promise<Uint8Array>;
  decoded(stream: StoredStream): Promise<Uint8Array>;
  pace(): Promise<void>;
}

/** 7.5.7: an object stream opens with pairs of an object's number and its offset. */
function unpack(data: Uint8Array, count: number, first: number): (number: number) => PDFObject {
  const header = new Parser(data);
  const offsets = new Map<number, number>();
  for (let at = 0; at < count; at++) offsets.set(header.integer(), first + header.integer());
  return (number) => new Parser(data.subarray(offsets.get(number) ?? data.length)).parseObject();
}

/** Its calls must not overlap. */
export async function openReader(files: FileStore, path: string, signal?: AbortSignal) {
  const source = await openSource(files, path, createPacer(signal));
  const { trailer, tail, find } = await readXref(source);
  const known = new Map<PDFRef, Stored | undefined>();
  const packs = new Map<number, ReturnType<typeof unpack>>();
  const begun = new Set<PDFRef>();

  async function openPack(number: number) {
    const stream = await pdf.resolve(PDFRef.of(number));
    if (!(stream instanceof StoredStream)) throw new Unsound();
    const data = await pdf.decoded(stream);
    const [count, first] = [await pdf.get(stream, "N"), await pdf.get(stream, "First")];
    return soundly(() => unpack(data, numberOf(count), numberOf(first)));
  }

  async function load(ref: PDFRef): Promise<Stored | undefined> {
    const place = await find(ref.objectNumber);
    if (place === "free") return undefined;
    if ("pack" in place) {
      const pack = packs.get(place.pack) ?? (await openPack(place.pack));
      packs.set(place.pack, pack);
      await source.pace();
      return soundly(() => pack(ref.objectNumber));
    }
    const found = await objectAt(source, place.offset);
    if (found.ref !== ref) throw new Unsound();
    return found.value;
  }

  async function direct(stream: StoredStream): Promise<StoredStream> {
    const entries: Entries = {};
    for (const key of ["Length", "Filter", "DecodeParms"]) {
      const value = await pdf.get(stream, key);
      if (!(value instanceof StoredStream)) entries[key] = value;
    }
    return new StoredStream(make.obj(entries), stream.start);
  }

  const pdf: Reader = {
    trailer,
    tail,
    async resolve(value) {
      if (!(value instanceof PDFRef)) return value === PDFNull ? undefined : value;
      if (!known.has(value)) {
        // An object that is needed in order to read itself.
        if (begun.has(value)) throw new Unsound();
        begun.add(value);
        known.set(value, await pdf.resolve(await load(value)));
      }
      return known.get(value);
    },
    async get(holder, ...keys) {
      let value = await pdf.resolve(holder);
      for (const key of keys) value = await pdf.resolve(entry(value, key));
      return value;
    },
    length: async (stream) => lengthOf(source, await direct(stream)),
    raw: async (stream) => rawData(source, await direct(stream)),
    decoded: async (stream) => decodedData(source, await direct(stream)),
    pace: source.pace,
  };
  return pdf;
}
