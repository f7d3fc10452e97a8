// Several files at once, from the picker or from another app.
import { Cancelled, explain, stageOf } from "@/core/jobs";
import type { OutsideFile } from "@/types/files";
import type { Job } from "@/types/jobs";
import type { Message } from "@/types/messages";

import type { Context } from "../context";
import { type Imported, importPdf } from "./importPdf";

interface Outcome {
  imported: Imported[];
  refused: { name: string; why: Message }[];
}

/** A bad file does not stop the rest, and cancelling keeps those that are in already. */
export async function importPdfs(
  ctx: Context,
  files: OutsideFile[],
  folderId: string | null,
  job: Job = {},
): Promise<Outcome> {
  const outcome: Outcome = { imported: [], refused: [] };
  for (const [at, file] of files.entries()) {
    const stage = stageOf(job, at, files.length);
    try {
      outcome.imported.push(await importPdf(ctx, file, { ocr: true, folderId }, stage));
    } catch (error) {
      if (error instanceof Cancelled) break;
      outcome.refused.push({ name: file.name, why: explain(error) });
    }
  }
  return outcome;
}
