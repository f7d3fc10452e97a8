// Keeps the PDFs in use open between calls, in a bounded amount of memory.
import { FOLDERS } from "@/constants/files";
import { MB } from "@/constants/limits";

import type { Ranges, Task } from "../task";
import { type OpenPdf, openPdf, type Pdf } from "./document";
import { type Pdfium, startPdfium } from "./pdfium";

/** The one on screen, and the one being read in the background. */
const KEPT_OPEN = 2;

/** PDFium frees what it has read only on closing, so a file is reopened once it holds this much. */
const MAX_BYTES_HELD = 16 * MB;

let lib: Pdfium | undefined;

/** By path, the longest unused first. */
const shelf = new Map<string, { file: Ranges; pdf: OpenPdf }>();

async function takeDown(task: Task, path: string) {
  const kept = shelf.get(path);
  shelf.delete(path);
  if (kept && kept.pdf.bytesHeld() <= MAX_BYTES_HELD) return kept;
  kept?.pdf.close();
  const [started, file] = await Promise.all([
    lib ?? startPdfium(task),
    kept?.file ?? task.openRanges(path),
  ]);
  lib = started;
  return { file, pdf: openPdf(lib, file) };
}

function close(path: string): void {
  shelf.get(path)?.pdf.close();
  shelf.delete(path);
}

export async function withPdf<Result>(
  task: Task,
  path: string,
  work: (pdf: Pdf) => Result,
): Promise<Result> {
  const entry = await takeDown(task, path);
  shelf.set(path, entry);
  try {
    return work(entry.pdf);
  } catch (error) {
    close(path);
    throw error;
  } finally {
    // Only the library's files are sure never to be written again.
    if (!path.startsWith(`${FOLDERS.documents}/`)) close(path);
    [...shelf.keys()].slice(0, -KEPT_OPEN).forEach(close);
  }
}
