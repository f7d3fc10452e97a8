// Packs the library into one ZIP: the PDFs under their own names, and a record of all the rest.
import * as v from "valibot";

import { MIME } from "@/constants/files";
import { createPacer } from "@/core/jobs";
import { autoName, createFileNamer } from "@/core/names";
import type { Destination } from "@/types/files";
import type { Job } from "@/types/jobs";
import type { Document } from "@/types/library";

import { type NewEntry, writeZip } from "../archive";
import type { Context } from "../context";
import { documentIds, getDocument, getPages } from "../library";
import { readPageContent } from "../pageContent";
import { changeSettings } from "../settings";
import { withScratch } from "../storage";
import { FORMAT, type Manifest, MANIFEST, placesOf, recordSchema } from "./format";
import { readSurroundings } from "./surroundings";

export interface BackupOutcome {
  /** The file's name in the user's folder. */
  name: string;
  /** The names of the documents whose PDF is missing. */
  leftOut: string[];
}

const asLine = (value: unknown) => new TextEncoder().encode(`${JSON.stringify(value)}\n`);

/** Writes the document's records into `scratch`, and lists all of its files. */
async function gather(ctx: Context, scratch: string, document: Document, nth: number, pdf: string) {
  const { db, files } = ctx;
  const places = placesOf(nth);
  const entries: NewEntry[] = [];
  const add = async (name: string, path: string | null) =>
    path !== null && (await files.size(path)) !== null && entries.push({ name, path }) > 0;

  const pages = [];
  for (const page of await getPages(db, document.id)) {
    const line = asLine(await readPageContent(db, page.id));
    await files.append(`${scratch}/${places.contents}`, line);
    pages.push({
      ...page,
      hasImage: await add(places.image(page.index), page.imagePath),
      contentBytes: line.length,
    });
  }
  const hasThumbnail = await add(places.thumbnail, document.thumbPath);
  // Parsing drops the paths, and proves that a restore will accept the record.
  await files.write(
    `${scratch}/${places.record}`,
    asLine(v.parse(recordSchema, { pdf, hasThumbnail, facts: document, pages })),
  );

  await add(pdf, document.filePath);
  for (const name of [places.record, places.contents]) await add(name, `${scratch}/${name}`);
  return entries;
}

export function backUp(
  ctx: Context,
  destination: Destination,
  job: Job = {},
): Promise<BackupOutcome> {
  return withScratch(ctx, async (scratch) => {
    const now = new Date();
    const pace = createPacer(job.signal);
    const nameFile = createFileNamer();
    const entries = [{ name: MANIFEST, path: `${scratch}/${MANIFEST}` }];
    const leftOut = [];
    let documents = 0;

    for (const id of await documentIds(ctx.db)) {
      const document = await getDocument(ctx.db, id);
      if ((await ctx.files.size(document.filePath)) === null) {
        leftOut.push(document.name);
      } else {
        const pdf = `Documents/${nameFile(document.name, ".pdf")}`;
        entries.push(...(await gather(ctx, scratch, document, documents++, pdf)));
      }
      await pace();
    }
    const createdAt = now.toISOString();
    const manifest: Manifest = {
      app: "tipan",
      format: FORMAT,
      createdAt,
      documents,
      ...(await readSurroundings(ctx)),
    };
    await ctx.files.write(entries[0].path, asLine(manifest));

    const archive = `${scratch}/${autoName("Tipan backup yyyy-MM-dd HH.mm", now)}.zip`;
    await writeZip(ctx, archive, entries, job);
    const name = await destination.save(archive, MIME.zip);
    await changeSettings(ctx, { lastBackupAt: createdAt });
    return { name, leftOut };
  });
}
