// Copies a document whole: its files, its pages, and their text and annotations.
import { createPacer } from "@/core/jobs";
import type { Job } from "@/types/jobs";
import type { Document } from "@/types/library";

import type { Context } from "../context";
import { addDocument, getDocument, getPages } from "../library";
import { folderOf } from "../library/store";
import { queueReading } from "../ocr";
import { readPageContent, writePageContent } from "../pageContent";
import { fileSize, requireSpace } from "../storage";

export async function duplicateDocument(
  ctx: Context,
  originalId: string,
  { signal, onProgress }: Job = {},
): Promise<Document> {
  const { db, files, device } = ctx;
  const original = await getDocument(db, originalId);
  const pages = await getPages(db, originalId);
  await fileSize(files, original.filePath); // Refuses early if the PDF is gone.
  await requireSpace(ctx, original.sizeBytes);

  const id = device.system.newId();
  const { name, docDate, source, folderId, signed, ocrState, ocrLanguages } = original;
  return addDocument(ctx, { id, name, docDate, source, folderId, ocrState }, async (folder) => {
    const pace = createPacer(signal);
    const copyOf = (path: string) => folder + path.slice(folderOf(original).length);
    const paths = await files.list(folderOf(original));
    for (const [done, path] of paths.entries()) {
      onProgress?.({ done, total: paths.length });
      await files.copy(path, copyOf(path));
      await pace();
    }

    const copies = pages.map((page) => ({
      ...page,
      id: device.system.newId(),
      imagePath: page.imagePath && copyOf(page.imagePath),
    }));
    return {
      filePath: copyOf(original.filePath),
      thumbPath: copyOf(original.thumbPath),
      signed,
      pages: copies,
      async alongside(tx) {
        for (const [at, page] of pages.entries()) {
          await writePageContent(ctx, tx, copies[at].id, await readPageContent(tx, page.id));
          await pace();
        }
        await queueReading(tx, id, { ocr: ocrState === "running", languages: ocrLanguages });
      },
    };
  });
}
