// Rearranges, extracts and merges saved pages. Only a scan is changed in place: all else, and
// so every change to an imported original, makes a new document.
import { mendName } from "@/core/names";
import type { Job } from "@/types/jobs";
import type { Document } from "@/types/library";

import type { Context } from "../context";
import { dropPages, mirrorDraft, noteScan } from "../draft";
import { i18n } from "../language";
import { addDocument, type Edition, getDocument, getPages, rebuildDocument } from "../library";
import { queueReading } from "../ocr";
import { getSettings } from "../settings";
import { withScratch } from "../storage";
import { assemble, refuseIfTooLarge } from "./assemble";
import { type Planned, type Source, sourcesOfDocument, sourcesOfPlan } from "./sources";

interface Order {
  /** Gives the date, the folder and the footer of added pages. */
  model: Document;
  sources: Source[];
  /** The new document's; without one, the model itself is rebuilt. */
  name?: string;
  /** Whether the pages that were waiting to join the model are used up. */
  endsDraft?: boolean;
}

/** A scan that was saved without OCR stays so, and a cancelled run never restarts by itself. */
function wantsOcr({ source, ocrState }: Document): boolean {
  return ocrState === "none" ? source === "import" : ocrState !== "failed";
}

/** The choice made at Save. An import has had none yet. */
async function footerOf(ctx: Context, { id }: Document): Promise<boolean> {
  const scanned = (await getPages(ctx.db, id)).find((page) => page.imagePath);
  return scanned?.footer ?? getSettings(ctx).footerLink;
}

async function produce(ctx: Context, order: Order, job: Job): Promise<Document> {
  const { model, sources, name, endsDraft } = order;
  const keepIds = name === undefined;
  const id = keepIds ? model.id : ctx.device.system.newId();
  const footer = await footerOf(ctx, model);
  const documents = sources.map(({ document }) => document);
  const languages = [...new Set(documents.flatMap((document) => document.ocrLanguages))];

  async function build(folder: string): Promise<Edition> {
    const edition = await withScratch(ctx, (scratch) =>
      assemble(ctx, sources, { folder, scratch, footer, keepIds }, job),
    );
    return {
      ...edition,
      async alongside(tx, drop) {
        await edition.alongside(tx, drop);
        if (endsDraft) await dropPages("documentId = ?", [model.id])(tx, drop);
        await queueReading(tx, id, { ocr: documents.some(wantsOcr), languages });
      },
    };
  }

  if (keepIds) return rebuildDocument(ctx, id, build);
  const { docDate, folderId } = model;
  const source = sources.some(({ saved }) => saved?.imagePath === null) ? "import" : "scan";
  return addDocument(ctx, { id, name, docDate, folderId, source }, build);
}

/** Gives the document itself if it is a scan, and a new one if it is an import. */
export async function rearrangeDocument(ctx: Context, id: string, plan: Planned[], job: Job = {}) {
  const model = await getDocument(ctx.db, id);
  const sources = await sourcesOfPlan(ctx, model, plan, job);
  const name = model.source === "import" ? model.name : undefined;
  const document = await produce(ctx, { model, sources, name, endsDraft: true }, job);
  await mirrorDraft(ctx);
  if (sources.some(({ saved }) => !saved)) await noteScan(ctx);
  return document;
}

export async function extractPages(ctx: Context, id: string, plan: Planned[], job: Job = {}) {
  const model = await getDocument(ctx.db, id);
  const sources = await sourcesOfPlan(ctx, model, plan, job);
  const name = mendName(i18n.t("pages.extractName", { name: model.name }));
  return produce(ctx, { model, sources, name }, job);
}

/** Joins documents in the given order into a new one, which takes its date from the first. */
export async function mergeDocuments(ctx: Context, ids: string[], job: Job = {}) {
  const documents = await Promise.all(ids.map((id) => getDocument(ctx.db, id)));
  await refuseIfTooLarge(
    ctx,
    documents.map(({ filePath }) => filePath),
  );
  const sources = await Promise.all(documents.map((document) => sourcesOfDocument(ctx, document)));
  const [model] = documents;
  const name = mendName(i18n.t("pages.mergedName", { name: model.name }));
  return produce(ctx, { model, sources: sources.flat(), name }, job);
}
