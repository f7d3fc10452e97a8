// Reads parts of a file at once, as PDFium demands, without ever holding all of it.

declare const FileReaderSync: new () => { readAsArrayBuffer(blob: Blob): ArrayBuffer };

/** PDFium's parser asks for 512 bytes at a time, and each read is a trip to another process. */
const BLOCK_BYTES = 32 * 1024;

/** A page's objects lie in a few places that the parser goes back and forth between. */
const KEPT_BLOCKS = 32;

export function createRangeReader(file: Blob): (offset: number, length: number) => Uint8Array {
  const reader = new FileReaderSync();
  const read = (from: number, to: number) =>
    new Uint8Array(reader.readAsArrayBuffer(file.slice(from, to)));
  const blocks = new Map<number, Uint8Array>();

  return (offset, length) => {
    const within = offset % BLOCK_BYTES;
    if (within + length > BLOCK_BYTES) return read(offset, offset + length);
    const start = offset - within;
    const block = blocks.get(start) ?? read(start, start + BLOCK_BYTES);
    if (blocks.size > KEPT_BLOCKS) blocks.clear();
    blocks.set(start, block);
    return block.subarray(within, within + length);
  };
}
