// Streams one entry out of a ZIP, and refuses it unless its size and checksum are as listed.
import { Inflate, ZipPassThrough } from "fflate";

import { Refusal } from "@/core/jobs";
import type { FileStore } from "@/types/files";

import { dataOffset, type Entry } from "./directory";
import { SLICE_BYTES } from "./slices";

/** Deflate can grow a thousandfold, so it is fed in sips. */
const DEFLATED_SLICE_BYTES = 16 * 1024;

/** We never deflate, but an archive that was unpacked and packed again on a computer does. */
function createInflater(): (slice: Uint8Array) => Uint8Array[] {
  const output: Uint8Array[] = [];
  const inflate = new Inflate((bytes) => output.push(bytes));
  return (slice) => {
    try {
      inflate.push(slice);
    } catch {
      throw new Refusal("backup.errors.damaged");
    }
    return output.splice(0);
  };
}

interface Extraction {
  archive: string;
  entry: Entry;
  to: string;
  /** Awaited after each slice, with the number of bytes that it wrote. */
  onSlice(bytes: number): Promise<void>;
}

export async function extractEntry(
  files: FileStore,
  { archive, entry, to, onSlice }: Extraction,
): Promise<void> {
  const start = await dataOffset(files, archive, entry);
  const step = entry.deflated ? DEFLATED_SLICE_BYTES : SLICE_BYTES;
  const unpack = entry.deflated ? createInflater() : (slice: Uint8Array) => [slice];
  // fflate offers its CRC-32 only as part of an entry on its way in.
  const tally = new ZipPassThrough(entry.name);
  tally.ondata = () => {};

  await files.write(to, new Uint8Array());
  for (let at = 0; at < entry.packedSize; at += step) {
    const range = { offset: start + at, length: Math.min(step, entry.packedSize - at) };
    for (const bytes of unpack(await files.read(archive, range))) {
      tally.push(bytes);
      if (tally.size > entry.size) throw new Refusal("backup.errors.oversized");
      await files.append(to, bytes);
      await onSlice(bytes.length);
    }
  }
  tally.push(new Uint8Array(), true);
  if (tally.size !== entry.size || tally.crc >>> 0 !== entry.crc)
    throw new Refusal("backup.errors.damaged");
}
