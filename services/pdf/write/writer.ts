// Writes a PDF's objects to its file as they are made, so that memory stays flat.
// Clauses cited in this area are those of ISO 32000-1.
import {
  mergeIntoTypedArray,
  PDFCrossRefStream,
  type PDFDict,
  PDFHeader,
  PDFName,
  type PDFObject,
  PDFRef,
  PDFTrailer,
  PDFTrailerDict,
} from "pdf-lib";

import { createPacer } from "@/core/jobs";
import type { FileStore } from "@/types/files";

import { bytesOf, type Entries, make } from "./objects";

/** Small objects are gathered up to this size, since each write opens the file again. */
const BATCH_BYTES = 32 * 1024;

/** How a file ends that is to be added to. */
export interface Tail {
  length: number;
  /** One more than its highest object number. */
  size: number;
  xref: { offset: number; kind: "table" | "stream" };
}

export interface Writer {
  /** A number for an object that is pointed at before it is written. */
  reserve(): PDFRef;
  put(object: PDFObject, ref?: PDFRef): Promise<PDFRef>;
  /** For large data, which pdf-lib would copy byte by byte. */
  putStream(dict: PDFDict, data: Uint8Array, ref?: PDFRef): Promise<PDFRef>;
  finish(trailer: Entries): Promise<void>;
}

/** 7.5.4, a line at a time: pdf-lib would hold the thread for a whole table. */
function* tableOf(placed: [PDFRef, number][]) {
  const padded = (value: number, digits: number) => `${value}`.padStart(digits, "0");
  yield "xref\n";
  const rows = [[PDFRef.of(0, 65535), 0] as const, ...placed];
  for (let [start, end] = [0, 1]; start < rows.length; start = end++) {
    const first = rows[start][0].objectNumber;
    while (rows[end]?.[0].objectNumber === first + end - start) end++;
    yield `${first} ${end - start}\n`;
    for (const [ref, offset] of rows.slice(start, end)) {
      yield `${padded(offset, 10)} ${padded(ref.generationNumber, 5)} ${offset ? "n" : "f"} \n`;
    }
  }
}

/** Begins a new file or, given the tail of the one at `path`, an incremental update (7.5.6). */
export async function startWriter(files: FileStore, path: string, tail?: Tail): Promise<Writer> {
  const placed: [PDFRef, number][] = [];
  const batch: (string | Uint8Array)[] = [];
  let [position, size] = [tail?.length ?? 0, tail?.size ?? 1];
  let flushed = position;
  const pace = createPacer();

  async function flush() {
    await files[flushed === 0 ? "write" : "append"](path, mergeIntoTypedArray(...batch.splice(0)));
    flushed = position;
    await pace();
  }

  async function emit(...parts: (string | Uint8Array)[]) {
    for (const part of parts) {
      if (typeof part === "string" || part.length < BATCH_BYTES) {
        batch.push(part);
      } else {
        await flush();
        await files.append(path, part);
        flushed += part.length;
      }
      position += part.length;
    }
    if (position - flushed >= BATCH_BYTES) await flush();
  }

  const reserve = () => PDFRef.of(size++);

  async function place(ref: PDFRef, ...body: (string | Uint8Array)[]) {
    placed.push([ref, position]);
    await emit(`${ref.objectNumber} ${ref.generationNumber} obj\n`, ...body, "\nendobj\n");
    return ref;
  }

  const inOrder = () => placed.sort(([a], [b]) => a.objectNumber - b.objectNumber);

  async function endWithTable(trailer: Entries) {
    for (const line of tableOf(inOrder())) await emit(line);
    await emit(bytesOf(PDFTrailerDict.of(make.obj({ ...trailer, Size: size }))), "\n");
  }

  async function endWithStream(trailer: Entries) {
    const own = reserve();
    const stream = PDFCrossRefStream.create(make.obj({ ...trailer, Size: size }));
    for (const [ref, offset] of inOrder()) stream.addUncompressedEntry(ref, offset);
    stream.addUncompressedEntry(own, position);
    await place(own, bytesOf(stream));
  }

  // 7.2.3: %%EOF is a comment, and would swallow an object that began on its line.
  await emit(tail ? "" : bytesOf(PDFHeader.forVersion(1, 7)), "\n");

  return {
    reserve,
    put: (object, ref = reserve()) => place(ref, bytesOf(object)),
    putStream(dict, data, ref = reserve()) {
      dict.set(PDFName.Length, make.obj(data.length));
      return place(ref, bytesOf(dict), "\nstream\n", data, "\nendstream");
    },
    async finish(trailer) {
      // An update that adds nothing leaves the file byte for byte.
      if (placed.length === 0) return;
      const start = position;
      // 7.5.8.1: a file that keeps its cross-references in streams has no use of `xref`.
      const end = tail?.xref.kind === "stream" ? endWithStream : endWithTable;
      await end({ ...trailer, Prev: tail?.xref.offset });
      await emit(bytesOf(PDFTrailer.forLastCrossRefSectionOffset(start)), "\n");
      await flush();
    },
  };
}
