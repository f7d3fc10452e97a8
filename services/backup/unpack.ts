// Takes a backup apart into a scratch folder and checks all of it, before the library is touched.
// No name from the archive ever becomes a path: each file goes where we choose.
import * as v from "valibot";

import { createPacer, Refusal } from "@/core/jobs";
import type { Job } from "@/types/jobs";

import { extractEntry, listZip } from "../archive";
import type { Context } from "../context";
import { type PageContent, pageContentSchema } from "../pageContent";
import { requireSpace } from "../storage";
import {
  type DocumentRecord,
  FORMAT,
  type Manifest,
  MANIFEST,
  manifestSchema,
  MAX_RECORD_BYTES,
  placesOf,
  recordSchema,
  stampSchema,
} from "./format";

/** Records deflate about tenfold and the rest hardly at all, so more than this is a ZIP bomb. */
const MAX_GROWTH = 50;

function parse<Value>(
  bytes: Uint8Array,
  schema: v.GenericSchema<unknown, Value>,
  cause: "damaged" | "foreign" = "damaged",
): Value {
  try {
    return v.parse(schema, JSON.parse(new TextDecoder().decode(bytes)));
  } catch {
    throw new Refusal(`backup.errors.${cause}`);
  }
}

/** The nth document of a backup that has been unpacked into `folder`. */
export function unpacked({ files }: Context, folder: string, nth: number) {
  const places = placesOf(nth);
  return {
    pdf: `${folder}/${nth}.pdf`,
    readRecord: async () => parse(await files.read(`${folder}/${places.record}`), recordSchema),
    async eachContent(
      { pages }: DocumentRecord,
      take: (content: PageContent, index: number) => Promise<void>,
    ) {
      let offset = 0;
      for (const [index, { contentBytes: length }] of pages.entries()) {
        const line = await files.read(`${folder}/${places.contents}`, { offset, length });
        await take(parse(line, pageContentSchema), index);
        offset += length;
      }
    },
  };
}

export async function unpack(
  ctx: Context,
  archive: string,
  folder: string,
  job: Job,
): Promise<Manifest> {
  const { files } = ctx;
  const entries = await listZip(files, archive);
  // Packing the unpacked folder again on a computer puts everything under that folder's name.
  const root = [...entries.keys()]
    .find((name) => name.endsWith(MANIFEST))
    ?.slice(0, -MANIFEST.length);
  if (root === undefined) throw new Refusal("backup.errors.foreign");
  const total = [...entries.values()].reduce((sum, { size }) => sum + size, 0);
  if (total > MAX_GROWTH * ((await files.size(archive)) ?? 0))
    throw new Refusal("backup.errors.oversized");
  await requireSpace(ctx, total);

  const pace = createPacer(job.signal);
  let done = 0;
  const onSlice = (bytes: number) => {
    job.onProgress?.({ done: (done += bytes), total });
    return pace();
  };
  async function take(name: string, to = `${folder}/${name}`) {
    const entry = entries.get(root + name);
    // Each entry serves once, so that the listed sizes bound what is written.
    entries.delete(root + name);
    if (!entry) throw new Refusal("backup.errors.damaged");
    if (name.endsWith(".json") && entry.size > MAX_RECORD_BYTES)
      throw new Refusal("backup.errors.oversized");
    await extractEntry(ctx, { archive, entry, to, onSlice });
    return to;
  }

  const stamped = await files.read(await take(MANIFEST));
  if (parse(stamped, stampSchema, "foreign").format > FORMAT)
    throw new Refusal("backup.errors.newer");
  const manifest = parse(stamped, manifestSchema);

  for (let nth = 0; nth < manifest.documents; nth++) {
    const places = placesOf(nth);
    const document = unpacked(ctx, folder, nth);
    await take(places.record);
    await take(places.contents);
    const record = await document.readRecord();
    await document.eachContent(record, pace);
    await take(record.pdf, document.pdf);
    if (record.hasThumbnail) await take(places.thumbnail);
    for (const [index, page] of record.pages.entries()) {
      if (page.hasImage) await take(places.image(index));
    }
  }
  return manifest;
}
