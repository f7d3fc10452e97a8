// What each page of a document to be is made from: a saved page, a draft page, or both.
import { Refusal } from "@/core/jobs";
import type { DraftPage, FinishedPage } from "@/types/draft";
import type { Rotation } from "@/types/geometry";
import type { Job } from "@/types/jobs";
import type { Document, Page } from "@/types/library";

import type { Context } from "../context";
import { finishedPages, groupBySheet } from "../draft";
import { getPages } from "../library";

/** A page as the user arranged it. */
export interface Planned {
  /** A saved page's id, or a draft page's slot. */
  id: string;
  /** A further turn for a saved page. A draft page has its own, in its recipe. */
  turn: Rotation;
}

export interface Source {
  document: Document;
  /** Missing for a page that was added. */
  saved?: Page;
  /** The new picture, or a card's two. Empty where the saved picture stays. */
  sides: FinishedPage[];
  turn: Rotation;
}

/** False for a saved page that was opened again, and at most turned. */
export function isRedrawn({ kind, recipe }: DraftPage): boolean {
  const { corners, filter, strokes } = recipe;
  return kind !== "saved" || corners !== null || filter !== "original" || strokes.length > 0;
}

/** Words may have been erased, cropped off or shot anew, so that the old text cannot be trusted. */
export function needsRereading({ kind, recipe }: DraftPage): boolean {
  return kind !== "saved" || recipe.corners !== null || recipe.strokes.length > 0;
}

export async function sourcesOfDocument(ctx: Context, document: Document): Promise<Source[]> {
  const pages = await getPages(ctx.db, document.id);
  return pages.map((saved) => ({ document, saved, sides: [], turn: 0 }));
}

export async function sourcesOfPlan(
  ctx: Context,
  document: Document,
  plan: Planned[],
  job: Job,
): Promise<Source[]> {
  const drafts = await finishedPages(ctx, document.id, job);
  const pages = new Map((await getPages(ctx.db, document.id)).map((page) => [page.id, page]));
  const entries = plan.map(({ id, turn }) => {
    const [saved, draft] = [pages.get(id), drafts.find(({ slot }) => slot === id)];
    if (!saved && !draft) throw new Refusal("errors.missingFile");
    return { saved, draft, kind: draft?.kind, turn: draft?.recipe.rotation ?? turn };
  });
  return groupBySheet(entries).map((sheet) => ({
    document,
    saved: sheet[0].saved,
    sides: sheet.flatMap(({ draft }) => (draft && isRedrawn(draft) ? [draft] : [])),
    turn: sheet[0].turn,
  }));
}
