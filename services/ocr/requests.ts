// The runs that the user asks for. They go before those that started by themselves.
import type { Document, Language } from "@/types/library";

import type { Context } from "../context";
import type { Queries } from "../database";
import { getDocument, updateDocument } from "../library";
import { getSettings } from "../settings";
import { deskOf, failureStore } from "./progress";
import { queuePages, queueReading, restartTickets } from "./queue";

/** The languages last chosen for a document, or else the user's usual ones. */
export function languagesOf(ctx: Context, { ocrLanguages }: Document): Language[] {
  return ocrLanguages.length > 0 ? ocrLanguages : getSettings(ctx).defaultLangs;
}

function request(ctx: Context, documentId: string, queue: (tx: Queries) => Promise<unknown>) {
  return ctx.db.transaction(async (tx) => {
    await queue(tx);
    deskOf(ctx).halted.delete(documentId);
    failureStore(ctx).setState({ [documentId]: undefined });
  });
}

/** Reads the pages that are left: all of them at first, or the rest of a run that stopped. */
export function continueReading(
  ctx: Context,
  documentId: string,
  chosen?: Language[],
): Promise<void> {
  return request(ctx, documentId, async (tx) => {
    const languages = chosen ?? languagesOf(ctx, await getDocument(tx, documentId));
    await restartTickets(tx, documentId);
    await queueReading(tx, documentId, { ocr: true, languages });
  });
}

/** Reads every page that lacks a sound text layer, and leaves corrected pages as they are. */
export function readDocument(ctx: Context, documentId: string, languages: Language[]) {
  return request(ctx, documentId, async (tx) => {
    const read = await tx.all<{ id: string }>(
      `SELECT id FROM pages JOIN pageTexts ON pageId = id
       WHERE documentId = ? AND NOT sound AND correctedText IS NULL ORDER BY "index"`,
      [documentId],
    );
    const pageIds = read.map(({ id }) => id);
    await queuePages(tx, pageIds, "again");
    await restartTickets(tx, documentId);
    await queueReading(tx, documentId, { ocr: true, languages });
  });
}

/** The new reading replaces the page's correction, so ask the user first. */
export function readPageAgain(
  ctx: Context,
  { id, documentId }: { id: string; documentId: string },
  languages: Language[],
): Promise<void> {
  return request(ctx, documentId, async (tx) => {
    await queuePages(tx, [id], "afresh");
    await updateDocument(tx, documentId, { ocrState: "running", ocrLanguages: languages });
  });
}
