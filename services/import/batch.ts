// Several files at once, from the picker or from another app.
import { Cancelled, explain } from "@/core/jobs";
import type { OutsideFile } from "@/types/files";
import type { Job } from "@/types/jobs";
import type { Document } from "@/types/library";
import type { Message } from "@/types/messages";

import type { Context } from "../context";
import { importPdf } from "./importPdf";

interface Outcome {
  imported: Document[];
  refused: { name: string; why: Message }[];
}

/** A bad file does not stop the rest, and cancelling keeps those that are in already. */
export async function importPdfs(
  ctx: Context,
  files: OutsideFile[],
  folderId: string | null,
  { signal, onProgress }: Job = {},
): Promise<Outcome> {
  const outcome: Outcome = { imported: [], refused: [] };
  for (const [at, file] of files.entries()) {
    const job: Job = {
      signal,
      onProgress: ({ done, total }) =>
        onProgress?.({ done: at + done / total, total: files.length }),
    };
    try {
      outcome.imported.push(await importPdf(ctx, file, { ocr: true, folderId }, job));
    } catch (error) {
      if (error instanceof Cancelled) break;
      outcome.refused.push({ name: file.name, why: explain(error) });
    }
  }
  return outcome;
}
