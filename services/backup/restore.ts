// Adds a backup's documents to the library. One that is here already is left as it is.
import { createPacer } from "@/core/jobs";
import type { OutsideFile } from "@/types/files";
import type { Job } from "@/types/jobs";

import type { Context } from "../context";
import { addDocument, type Edition, type NewPage } from "../library";
import { queueReading } from "../ocr";
import { writePageContent } from "../pageContent";
import { requireSpace, withScratch } from "../storage";
import { type DocumentRecord, placesOf } from "./format";
import { restoreSurroundings } from "./surroundings";
import { unpack, unpacked } from "./unpack";

export interface RestoreOutcome {
  added: number;
  present: number;
}

/** The share of the progress bar that unpacking takes; storing has the rest. */
const UNPACKING = 0.7;

interface Source {
  scratch: string;
  nth: number;
  record: DocumentRecord;
  pace(): Promise<void>;
}

async function moveIn(
  ctx: Context,
  { scratch, nth, record, pace }: Source,
  folder: string,
): Promise<Edition> {
  const { files, device } = ctx;
  const places = placesOf(nth);
  const document = unpacked(ctx, scratch, nth);
  const [filePath, thumbPath] = [`${folder}/document.pdf`, `${folder}/thumbnail.jpg`];
  await files.move(document.pdf, filePath);
  if (record.hasThumbnail) await files.move(`${scratch}/${places.thumbnail}`, thumbPath);

  const pages: NewPage[] = [];
  for (const [index, page] of record.pages.entries()) {
    const id = device.system.newId();
    const imagePath = page.hasImage ? `${folder}/${id}.jpg` : null;
    if (imagePath) await files.move(`${scratch}/${places.image(index)}`, imagePath);
    pages.push({ ...page, id, imagePath });
  }

  const { id, signed, ocrState, ocrLanguages: languages } = record.facts;
  return {
    filePath,
    thumbPath,
    signed,
    pages,
    async alongside(tx) {
      await document.eachContent(record, (content, index) =>
        writePageContent(ctx, tx, pages[index].id, content).then(pace),
      );
      await queueReading(tx, id, { ocr: ocrState === "running", languages });
    },
  };
}

/** If it is stopped part of the way, whole documents stay, and running it again adds the rest. */
export function restore(
  ctx: Context,
  file: OutsideFile,
  { signal, onProgress }: Job = {},
): Promise<RestoreOutcome> {
  const reach = (share: number) => onProgress?.({ done: share, total: 1 });
  return withScratch(ctx, async (scratch) => {
    const archive = `${scratch}/backup.zip`;
    await requireSpace(ctx, file.size ?? 0);
    await ctx.files.bringIn(file, archive);
    const manifest = await unpack(ctx, archive, scratch, {
      signal,
      onProgress: ({ done, total }) => reach((UNPACKING * done) / total),
    });
    await ctx.files.remove(archive);

    const pace = createPacer(signal);
    const folderIds = await restoreSurroundings(ctx, manifest);
    let added = 0;
    for (let nth = 0; nth < manifest.documents; nth++) {
      reach(UNPACKING + ((1 - UNPACKING) * nth) / manifest.documents);
      await pace();
      const record = await unpacked(ctx, scratch, nth).readRecord();
      const { facts } = record;
      if ((await ctx.db.all("SELECT 1 FROM documents WHERE id = ?", [facts.id])).length > 0)
        continue;
      const filed = { ...facts, folderId: folderIds.get(facts.folderId) ?? null };
      await addDocument(ctx, filed, (folder) =>
        moveIn(ctx, { scratch, nth, record, pace }, folder),
      );
      added++;
    }
    return { added, present: manifest.documents - added };
  });
}
