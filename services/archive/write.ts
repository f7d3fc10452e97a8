// Streams stored files into one ordinary ZIP, in flat memory.
import { Zip, type ZipInputFile } from "fflate";

import { createPacer } from "@/core/jobs";
import type { Job } from "@/types/jobs";

import type { Context } from "../context";
import { fileSize, requireSpace } from "../storage";
import { checksumOf, SLICE_BYTES } from "./slices";

export interface NewEntry {
  /** Its path inside the archive. */
  name: string;
  path: string;
}

/** Nothing is deflated: PDFs and JPEGs would gain little, at a great cost on a phone. */
export async function writeZip(
  ctx: Context,
  to: string,
  entries: NewEntry[],
  job: Job = {},
): Promise<void> {
  const pace = createPacer(job.signal);
  const sized = [];
  for (const entry of entries) {
    sized.push({ ...entry, size: await fileSize(ctx.files, entry.path) });
    await pace();
  }
  const total = sized.reduce((sum, { size }) => sum + size, 0);
  await requireSpace(ctx, total);

  const output: Uint8Array[] = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    output.push(bytes);
  });
  const flush = async () => {
    for (const bytes of output.splice(0)) await ctx.files.append(to, bytes);
  };

  let done = 0;
  for (const { name, path, size } of sized) {
    const crc = await checksumOf(ctx, path, size, job.signal);
    const entry: ZipInputFile = { filename: name, size, crc, compression: 0 };
    zip.add(entry);
    for (let offset = 0; offset === 0 || offset < size; offset += SLICE_BYTES) {
      const slice = await ctx.files.read(path, { offset, length: SLICE_BYTES });
      entry.ondata?.(null, slice as Uint8Array<ArrayBuffer>, offset + SLICE_BYTES >= size);
      job.onProgress?.({ done: (done += slice.length), total });
      await flush();
      await pace();
    }
  }
  zip.end();
  await flush();
}
