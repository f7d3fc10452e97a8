/** The checksum runs on the JS thread, and takes about 10 ms for this much with no JIT. */
export const SLICE_BYTES = 256 * 1024;
