// Answers PDFium's many small reads from a few blocks of the file.
import type { Ranges } from "../task";

/** PDFium's parser asks for 512 bytes at a time, and each read is a trip to another process. */
const BLOCK_BYTES = 32 * 1024;

/** A page's objects lie in a few places that the parser goes back and forth between. */
const KEPT_BLOCKS = 32;

export function createRangeReader(file: Ranges): Ranges["read"] {
  const blocks = new Map<number, Uint8Array>();

  return (offset, length) => {
    const within = offset % BLOCK_BYTES;
    if (within + length > BLOCK_BYTES) return file.read(offset, length);
    const start = offset - within;
    const block = blocks.get(start) ?? file.read(start, Math.min(BLOCK_BYTES, file.size - start));
    if (blocks.size > KEPT_BLOCKS) blocks.clear();
    blocks.set(start, block);
    return block.subarray(within, within + length);
  };
}
