// Reads a PDF by ranges, so that its size does not matter.
import { PDFDict, type PDFObject, PDFRef } from "pdf-lib";

import type { FileStore } from "@/types/files";

import { Parser, Unsound } from "./parser";
import { fileSize } from "../../storage";

/** Holds most objects, and often their neighbours too. */
const WINDOW_BYTES = 4096;
/**
 * A job that needs this many reads is going through the pages. In a small file they lie close
 * together, so from then on a window reaches this far to either side.
 */
const SWEEP = { reads: 16, fileBytes: 8 * 1024 * 1024, reach: 64 * 1024 };
/** Enough to go back and forth between the cross-references and the objects. */
const WINDOWS_KEPT = 8;
/** No sound dictionary or array is longer; a string that is never closed would be. */
const MAX_OBJECT_BYTES = 2 * 1024 * 1024;
/** A parser that ends nearer than this to its window's end may have seen only part of a token. */
const MARGIN = 32;

export interface Source {
  length: number;
  read(offset: number, length: number): Promise<Uint8Array>;
  parse<Result>(offset: number, take: (parser: Parser) => Result): Promise<Result>;
  /** To await between the steps of any long loop. */
  pace(): Promise<void>;
}

/** A stream whose data is still in the file. */
export class StoredStream {
  constructor(
    readonly dict: PDFDict,
    readonly start: number,
  ) {}
}

export type Stored = PDFObject | StoredStream;

export async function openSource(files: FileStore, path: string, pace: Source["pace"]) {
  const size = await fileSize(files, path);
  let reads = 0;
  const windows: { start: number; bytes: Uint8Array }[] = [];

  const source: Source = {
    length: size,
    pace,
    async read(offset, length) {
      const end = Math.min(offset + length, size);
      if (![offset, end].every(Number.isInteger) || offset < 0 || end < offset) throw new Unsound();
      await pace();
      const held = windows.find(
        ({ start, bytes }) => start <= offset && end <= start + bytes.length,
      );
      if (held) return held.bytes.subarray(offset - held.start, end - held.start);
      const reach = ++reads > SWEEP.reads && size <= SWEEP.fileBytes ? SWEEP.reach : 0;
      const start = Math.max(0, offset - reach);
      const usualEnd = offset + WINDOW_BYTES + reach;
      const range = { offset: start, length: Math.max(end, usualEnd) - start };
      const bytes = await files.read(path, range);
      if (end <= usualEnd) windows.unshift({ start, bytes });
      windows.splice(WINDOWS_KEPT);
      return bytes.subarray(offset - start, end - start);
    },
    async parse(offset, take) {
      for (let length = WINDOW_BYTES / 8; length <= MAX_OBJECT_BYTES; length *= 8) {
        const parser = new Parser(await source.read(offset, length));
        const sawAll = () => parser.offset() + MARGIN < length || offset + length >= size;
        try {
          const result = take(parser);
          if (sawAll()) return result;
        } catch {
          if (sawAll()) break;
        }
      }
      throw new Unsound();
    },
  };
  return source;
}

/** The indirect object (7.3.10) that begins at an offset. */
export function objectAt(source: Source, offset: number): Promise<{ ref: PDFRef; value: Stored }> {
  return source.parse(offset, (parser) => {
    const ref = PDFRef.of(parser.integer(), parser.integer());
    if (!parser.keyword("obj")) throw new Unsound();
    const value = parser.parseObject();
    if (!(value instanceof PDFDict && parser.keyword("stream"))) return { ref, value };
    // 7.3.8.1: one line end follows the keyword. Some scanners write a bare CR, or a space first.
    [" \r\n", " \n", "\r\n", "\n", "\r"].some((lineEnd) => parser.takes(lineEnd));
    return { ref, value: new StoredStream(value, offset + parser.offset()) };
  });
}
