// The two steps of reading: taking out text layers, and OCR. Each does its slow part first and
// gives the writes that are left, so that the caller can drop them if the document has changed.
import { createPacer, type Turn } from "@/core/jobs";
import { isBorneOut, isPlainlySound } from "@/core/text/judge";
import { withLayerLanguages } from "@/core/text/languages";
import { byColumns } from "@/core/text/order";
import { NO_TEXT } from "@/core/text/readings";
import type { Document, Page } from "@/types/library";
import type { PageText } from "@/types/text";

import type { Context } from "../context";
import type { Queries } from "../database";
import { readPageText, writePageText } from "../text";
import type { Ticket } from "./queue";
import { readPage } from "./readPage";

export interface Errand {
  document: Document;
  pages: (Page & Pick<Ticket, "ticket" | "ocr">)[];
  turn: Turn;
}

type Step = (ctx: Context, errand: Errand) => Promise<(tx: Queries) => Promise<void>>;

const handIn = (tx: Queries, ticket: number) =>
  tx.run("DELETE FROM readingQueue WHERE ticket = ?", [ticket]);

function extractText(ctx: Context, path: string, pages: Page[], turn: Turn): Promise<PageText[]> {
  return ctx.engine.call("readTextLayer", { path, indexes: pages.map(({ index }) => index) }, turn);
}

export const indexLayers: Step = async (ctx, { document, pages, turn }) => {
  const texts = await extractText(ctx, document.filePath, pages, turn);
  return async (tx) => {
    const pace = createPacer();
    for (const [at, page] of pages.entries()) {
      const [layer, sound] = [byColumns(texts[at].lines), isPlainlySound(texts[at], page)];
      await writePageText(tx, page.id, { ...NO_TEXT, layer, sound });
      if (page.ocr === "never" || (page.ocr === "ifNeeded" && sound)) await handIn(tx, page.ticket);
      await pace();
    }
  };
};

export const recognisePage: Step = async (ctx, { document, pages: [page], turn }) => {
  const known = (await readPageText(ctx.db, page.id)) ?? NO_TEXT;
  const languages = withLayerLanguages(document.ocrLanguages, known.layer);
  const recognised = await readPage(ctx, { filePath: document.filePath, page, languages, turn });
  const lines = recognised.flatMap((paragraph) => paragraph.lines);
  return async (tx) => {
    // The page has been queued anew meanwhile, perhaps in other languages.
    if ((await handIn(tx, page.ticket)) === 0) return;
    const { layer, correction } = (await readPageText(tx, page.id)) ?? NO_TEXT;
    await writePageText(tx, page.id, {
      layer,
      sound: isBorneOut(layer, lines),
      recognised,
      correction: page.ocr === "afresh" ? null : correction,
    });
  };
};
