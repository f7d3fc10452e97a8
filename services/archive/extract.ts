// Streams one entry out of a ZIP, and refuses it unless its size and checksum are as listed.
import { Inflate } from "fflate";

import { Refusal } from "@/core/jobs";

import { dataOffset, type Entry } from "./directory";
import type { Context } from "../context";
import { checksumOf, SLICE_BYTES } from "./slices";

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
  ctx: Context,
  { archive, entry, to, onSlice }: Extraction,
): Promise<void> {
  const { files } = ctx;
  const start = await dataOffset(files, archive, entry);
  const step = entry.deflated ? DEFLATED_SLICE_BYTES : SLICE_BYTES;
  const unpack = entry.deflated ? createInflater() : (slice: Uint8Array) => [slice];

  let size = 0;
  await files.write(to, new Uint8Array());
  for (let at = 0; at < entry.packedSize; at += step) {
    const range = { offset: start + at, length: Math.min(step, entry.packedSize - at) };
    for (const bytes of unpack(await files.read(archive, range))) {
      size += bytes.length;
      if (size > entry.size) throw new Refusal("backup.errors.oversized");
      await files.append(to, bytes);
      await onSlice(bytes.length);
    }
  }
  const whole = size === entry.size && (await checksumOf(ctx, to, size)) === entry.crc;
  if (!whole) throw new Refusal("backup.errors.damaged");
}
