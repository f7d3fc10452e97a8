// The CRC-32 that a ZIP keeps for each file.
import { ZipPassThrough } from "fflate";

/** With no JIT, this much takes about 20 ms. */
const SLICE_BYTES = 256 * 1024;

type ReadRange = (offset: number, length: number) => Uint8Array | Promise<Uint8Array>;

export async function checksum(size: number, read: ReadRange): Promise<number> {
  // fflate offers it only as part of an entry on its way in.
  const tally = new ZipPassThrough("");
  tally.ondata = () => {};
  for (let offset = 0; offset < size; offset += SLICE_BYTES)
    tally.push(await read(offset, SLICE_BYTES));
  tally.push(new Uint8Array(), true);
  return tally.crc >>> 0;
}
