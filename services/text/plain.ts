// A page's one reading as plain text: to show, to correct, to copy and to export.
import { createPacer, Refusal } from "@/core/jobs";
import { fileNameFor } from "@/core/names";
import { layCorrection } from "@/core/text/correct";
import { plainText } from "@/core/text/lines";
import { bestReading, NO_TEXT } from "@/core/text/readings";
import type { Job } from "@/types/jobs";
import type { Message } from "@/types/messages";

import type { Context } from "../context";
import type { Queries } from "../database";
import { getPages } from "../library";
import { readPageText, writePageText } from "./records";
import { pages } from "../library/tables";

interface PlainPage {
  source: "layer" | "ocr" | "correction";
  text: string;
}

/** Characters. A newspaper's page in small print has about half as many. */
const MAX_PAGE_LENGTH = 50_000;

/** Null while the page is unread: its text layer may look right and be wrong. */
export async function plainPage(db: Queries, pageId: string): Promise<PlainPage | null> {
  const record = (await readPageText(db, pageId)) ?? NO_TEXT;
  if (record.correction) return { source: "correction", text: record.correction.text };
  if (!record.sound && !record.recognised) return null;
  return { source: record.sound ? "layer" : "ocr", text: plainText(bestReading(record)) };
}

/** The text of all the pages that have been read, with two empty lines between them. */
export async function plainDocument(db: Queries, documentId: string, job: Job = {}) {
  const pace = createPacer(job.signal);
  const all = await getPages(db, documentId);
  const texts = [];
  for (const { id, index } of all) {
    await pace();
    job.onProgress?.({ done: index, total: all.length });
    texts.push((await plainPage(db, id))?.text);
  }
  return texts.filter(Boolean).join("\n\n\n");
}

export async function writeTextFile(
  ctx: Context,
  folder: string,
  documentName: string,
  text: string,
) {
  const fileName = fileNameFor(documentName, ".txt");
  const path = `${folder}/${fileName}`;
  await ctx.files.write(path, new TextEncoder().encode(`${text}\n`));
  return { path, fileName, documentName, format: "text" } as const;
}

export function correctionProblem(typed: string): Message | null {
  if (typed.length <= MAX_PAGE_LENGTH) return null;
  return { key: "text.tooLong", values: { limit: MAX_PAGE_LENGTH } };
}

export async function correctPage({ db }: Context, pageId: string, typed: string): Promise<void> {
  const problem = correctionProblem(typed);
  if (problem) throw new Refusal(problem.key, problem.values);
  const text = typed.replace(/\r\n?/g, "\n").normalize("NFC").trim();
  await db.transaction(async (tx) => {
    const [page] = await pages.select(tx, "WHERE id = ?", [pageId]);
    if (!page) throw new Refusal("errors.missingDocument");
    const record = (await readPageText(tx, pageId)) ?? NO_TEXT;
    const lines = layCorrection(bestReading(record), text, page);
    await writePageText(tx, pageId, { ...record, correction: { text, lines } });
    // A reading that was asked for before this correction must not replace it.
    await tx.run("DELETE FROM readingQueue WHERE pageId = ?", [pageId]);
  });
}
