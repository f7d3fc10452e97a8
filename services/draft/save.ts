// Makes the new scan a document. Its pages leave the draft in the transaction that adds it, so a
// save that fails leaves them all in Review.
import { createPacer, Refusal } from "@/core/jobs";
import type { FinishedPage } from "@/types/draft";
import type { Job } from "@/types/jobs";
import type { Document, Language } from "@/types/library";

import { type Context, perApp } from "../context";
import { addDocument } from "../library";
import { passReadingOn, queueReading } from "../ocr";
import { writeScanPdf } from "../pdf";
import { changeSettings, getSettings } from "../settings";
import { withScratch } from "../storage";
import { THUMBNAIL_SIDE } from "../thumbnails";
import { groupBySheet, laySheet, type Sheet } from "./sheets";
import { draftStore, dropPages, mirrorDraft } from "./store";
import { finishedPages } from "./work";

export interface SaveChoices {
  /** Empty for the automatic name. */
  name: string;
  date: Date;
  languages: Language[];
  ocr: boolean;
  /** Makes each page a document of its own. */
  separate?: boolean;
}

function saveSheets(ctx: Context, groups: FinishedPage[][], choices: SaveChoices, job: Job) {
  const { name, date, languages, ocr } = choices;
  const id = ctx.device.system.newId();
  const footer = getSettings(ctx).footerLink;
  const facts = { id, name, docDate: date.toISOString(), ocrLanguages: languages };
  return addDocument(ctx, { ...facts, source: "scan" }, (folder) =>
    withScratch(ctx, async (scratch) => {
      const pace = createPacer(job.signal);
      const pages: Sheet[] = [];
      for (const sides of groups) {
        await pace();
        pages.push(await laySheet(ctx, sides, { id: sides[0].slot, footer }, { folder, scratch }));
      }
      const [filePath, thumbPath] = [`${folder}/document.pdf`, `${folder}/thumbnail.jpg`];
      await writeScanPdf(ctx, { to: filePath, date, pages }, job);
      const thumbnail = { maxSide: THUMBNAIL_SIDE, quality: 0.8 };
      await ctx.device.images.redraw(pages[0].imagePath, thumbPath, thumbnail);
      const saved = JSON.stringify(groups.flat().map((page) => page.id));
      return {
        filePath,
        thumbPath,
        pages,
        async alongside(tx, drop) {
          await dropPages("removed OR id IN (SELECT value FROM json_each(?))", [saved])(tx, drop);
          await queueReading(tx, id, { ocr, languages });
          groups.forEach(([{ drawing }], at) =>
            passReadingOn(ctx, drawing.path, pages[at].imagePath, id),
          );
        },
      };
    }),
  );
}

/** Puts the reminder off. */
export async function noteScan(ctx: Context): Promise<void> {
  // The pages are saved, and a reminder that comes early is no reason to say otherwise.
  await changeSettings(ctx, { lastScanAt: new Date().toISOString() }).catch(() => {});
}

async function save(ctx: Context, choices: SaveChoices, job: Job): Promise<Document[]> {
  draftStore(ctx).setState({ savingIn: choices.ocr ? choices.languages : [] });
  const sheets = groupBySheet(await finishedPages(ctx, null, job));
  if (sheets.length === 0) throw new Refusal("scan.noPages");
  const piles = choices.separate ? sheets.map((sheet) => [sheet]) : [sheets];
  const documents: Document[] = [];
  for (const [before, pile] of piles.entries()) {
    const onProgress: Job["onProgress"] = ({ done }) =>
      job.onProgress?.({ done: before + done, total: sheets.length });
    documents.push(await saveSheets(ctx, pile, choices, { ...job, onProgress }));
    await mirrorDraft(ctx);
    await noteScan(ctx);
  }
  return documents;
}

const saving = perApp((): { now?: Promise<Document[]> } => ({}));

/** Waits for unfinished pages first. A second call meanwhile, as from a double tap, joins it. */
export function saveDraft(ctx: Context, choices: SaveChoices, job: Job = {}): Promise<Document[]> {
  const state = saving(ctx);
  return (state.now ??= save(ctx, choices, job).finally(() => {
    state.now = undefined;
    draftStore(ctx).setState({ savingIn: undefined });
  }));
}
