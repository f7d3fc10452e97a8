// Lists a ZIP from its central directory (APPNOTE 4.3.12 and 4.3.16), by ranged reads.
// fflate's streaming reader guesses where an entry ends, and is misled by a PDF that holds a ZIP.
import { strFromU8 } from "fflate";

import { MB } from "@/constants/limits";
import { createPacer, Refusal } from "@/core/jobs";
import type { FileStore } from "@/types/files";

export interface Entry {
  name: string;
  size: number;
  packedSize: number;
  deflated: boolean;
  crc: number;
  headerAt: number;
}

const LOCAL = { signature: 0x04034b50, length: 30 };
const CENTRAL = { signature: 0x02014b50, length: 46 };
const END = { signature: 0x06054b50, length: 22 };
/** The ZIP64 end record together with its locator. */
const WIDE_END = { signature: 0x06064b50, length: 56 + 20 };

/** Enough for half a million files. */
const MAX_DIRECTORY_BYTES = 50 * MB;

async function viewOf(files: FileStore, path: string, offset: number, length: number) {
  const bytes = await files.read(path, { offset, length });
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function holds(view: DataView, at: number, record: typeof END): boolean {
  return at + record.length <= view.byteLength && view.getUint32(at, true) === record.signature;
}

const uint64 = (view: DataView, at: number) =>
  view.getUint32(at, true) + view.getUint32(at + 4, true) * 2 ** 32;

/** What the end record at `at` says, or the ZIP64 one before it (4.3.14), and where that starts. */
function readEnd(tail: DataView, at: number) {
  const wideAt = at - WIDE_END.length;
  return wideAt >= 0 && holds(tail, wideAt, WIDE_END)
    ? { length: uint64(tail, wideAt + 40), offset: uint64(tail, wideAt + 48), endAt: wideAt }
    : { length: tail.getUint32(at + 12, true), offset: tail.getUint32(at + 16, true), endAt: at };
}

async function findDirectory(files: FileStore, path: string) {
  // The end record may be followed by a comment of up to 65,535 bytes.
  const reach = WIDE_END.length + END.length + 0xffff;
  const tailAt = Math.max(0, ((await files.size(path)) ?? 0) - reach);
  const tail = await viewOf(files, path, tailAt, reach);
  for (let at = tail.byteLength - END.length; at >= 0; at--) {
    if (!holds(tail, at, END)) continue;
    const { offset, length, endAt } = readEnd(tail, at);
    if (offset + length === tailAt + endAt) return { offset, length };
  }
  const begins = holds(await viewOf(files, path, 0, LOCAL.length), 0, LOCAL);
  throw new Refusal(begins ? "backup.errors.cutOff" : "backup.errors.foreign");
}

/** Past 4 GB, a value is all ones and stands in the ZIP64 extra field instead (4.5.3). */
function widen(values: number[], view: DataView, from: number, to: number): number[] {
  let at = from;
  while (at + 4 <= to && view.getUint16(at, true) !== 1) at += 4 + view.getUint16(at + 2, true);
  at += 4;
  return values.map((value) =>
    value === 0xffffffff && (at += 8) <= to ? uint64(view, at - 8) : value,
  );
}

function entryAt(view: DataView, at: number): { entry: Entry; next: number } {
  if (!holds(view, at, CENTRAL)) throw new Refusal("backup.errors.damaged");
  const short = (offset: number) => view.getUint16(at + offset, true);
  const long = (offset: number) => view.getUint32(at + offset, true);
  const nameAt = at + CENTRAL.length;
  const extraAt = nameAt + short(28);
  const next = extraAt + short(30) + short(32);
  if (next > view.byteLength) throw new Refusal("backup.errors.damaged");
  const name = strFromU8(new Uint8Array(view.buffer, view.byteOffset + nameAt, short(28)));
  const [size, packedSize, headerAt] = widen(
    [24, 20, 42].map(long),
    view,
    extraAt,
    extraAt + short(30),
  );
  return {
    entry: { name, size, packedSize, headerAt, deflated: short(10) !== 0, crc: long(16) },
    next,
  };
}

const leavesArchive = (name: string) => /^([/\\]|\w:)|(^|[/\\])\.\.([/\\]|$)/.test(name);

export async function listZip(files: FileStore, path: string): Promise<Map<string, Entry>> {
  const { offset, length } = await findDirectory(files, path);
  if (length > MAX_DIRECTORY_BYTES) throw new Refusal("backup.errors.oversized");
  const view = await viewOf(files, path, offset, length);
  const entries = new Map<string, Entry>();
  const pace = createPacer();
  for (let at = 0; at < length; await pace()) {
    const { entry, next } = entryAt(view, at);
    if (leavesArchive(entry.name)) throw new Refusal("backup.errors.strayPath");
    if (entry.headerAt + entry.packedSize > offset) throw new Refusal("backup.errors.oversized");
    entries.set(entry.name.normalize("NFC"), entry);
    at = next;
  }
  return entries;
}

/** Where an entry's bytes begin: after its local header, whose length is its own (4.3.7). */
export async function dataOffset(
  files: FileStore,
  path: string,
  { headerAt }: Entry,
): Promise<number> {
  const header = await viewOf(files, path, headerAt, LOCAL.length);
  if (!holds(header, 0, LOCAL)) throw new Refusal("backup.errors.damaged");
  return headerAt + LOCAL.length + header.getUint16(26, true) + header.getUint16(28, true);
}
