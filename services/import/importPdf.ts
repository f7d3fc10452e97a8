// Brings a PDF into the library. The copy is kept byte for byte; its text is indexed afterwards.
import { Cancelled, explain, Refusal, throwIfCancelled } from "@/core/jobs";
import { mendName } from "@/core/names";
import type { OutsideFile } from "@/types/files";
import type { Job } from "@/types/jobs";
import type { Document } from "@/types/library";

import type { Context } from "../context";
import { addDocument, type NewDocument } from "../library";
import { queueReading } from "../ocr";
import { getSettings } from "../settings";
import { requireSpace } from "../storage";
import { writeThumbnail } from "../thumbnails";
import { checkSize, hasPdfHeader } from "./checks";

interface ImportOptions {
  /** Whether the pages that need OCR get it by themselves. */
  ocr: boolean;
  folderId?: string | null;
}

export interface Imported extends Document {
  /** How many of its pages are too damaged to be found, and so are blank. */
  lostPages: number;
}

/** Copy, check, thumbnail. */
const STEPS = 3;

async function copyIn(ctx: Context, file: OutsideFile, to: string): Promise<void> {
  await ctx.files.bringIn(file, to).catch((error: unknown) => {
    throw explain(error).key === "errors.unexpected" ? new Refusal("import.unreachable") : error;
  });
  checkSize((await ctx.files.size(to)) ?? 0);
  if (!(await hasPdfHeader(ctx.files, to))) throw new Refusal("import.notPdf");
}

export async function importPdf(
  ctx: Context,
  file: OutsideFile,
  { ocr, folderId = null }: ImportOptions,
  { signal, onProgress }: Job = {},
): Promise<Imported> {
  function reach(done: number) {
    throwIfCancelled(signal);
    onProgress?.({ done, total: STEPS });
  }

  reach(0);
  // Some senders say 0 for a size that they do not know, so only the copy can prove a file empty.
  if (file.size) {
    checkSize(file.size);
    await requireSpace(ctx, file.size);
  }
  const id = ctx.device.system.newId();
  const name = mendName(file.name.replace(/\.pdf\s*$/i, ""));
  const docDate = new Date().toISOString();
  const facts: NewDocument = { id, name, docDate, source: "import", folderId };

  let lostPages = 0;
  const document = await addDocument(ctx, facts, async (folder) => {
    const [filePath, thumbPath] = [`${folder}/document.pdf`, `${folder}/thumbnail.jpg`];
    await copyIn(ctx, file, filePath);
    reach(1);
    const found = await ctx.engine.call("inspectPdf", { path: filePath }, { signal });
    const { pages, signed } = found;
    ({ lostPages } = found);
    reach(2);
    await writeThumbnail(ctx, filePath, pages[0], thumbPath);
    reach(3);
    return {
      filePath,
      thumbPath,
      signed,
      pages: pages.map((page) => ({
        ...page,
        id: ctx.device.system.newId(),
        imagePath: null,
        edited: false,
        picture: null,
        footer: false,
      })),
      alongside: (tx) => queueReading(tx, id, { ocr, languages: getSettings(ctx).defaultLangs }),
    };
  }).catch((error: unknown) => {
    // The worker may still hold the copy open, but the user need not wait for its turn.
    if (error instanceof Cancelled) void ctx.engine.release();
    throw error;
  });
  return { ...document, lostPages };
}
