// The draft's rows, mirrored in a store that screens watch. The rows always change first.
import { createStore } from "zustand/vanilla";

import { FOLDERS } from "@/constants/files";
import { Cancelled } from "@/core/jobs";
import type { DraftPage } from "@/types/draft";
import type { Language } from "@/types/library";
import type { Message } from "@/types/messages";
import type { SqlValue } from "@/types/sql";

import { type Context, perApp } from "../context";
import { defineTable, type Queries } from "../database";
import type { Commit } from "../storage";

/** A removed page keeps its row and its files for as long as the removal can be undone. */
export const draftPages = defineTable<DraftPage & { position: number; removed: boolean }>(
  "draftPages",
  {
    id: "plain",
    documentId: "plain",
    slot: "plain",
    position: "plain",
    removed: "flag",
    kind: "plain",
    cleaned: "flag",
    photoPath: "plain",
    photoSize: "json",
    halfPath: "plain",
    photoBytes: "plain",
    recipe: "json",
    chosen: "json",
    foundCorners: "json",
    blurred: "flag",
    steps: "json",
    drawing: "json",
    encoded: "json",
  },
);

export interface Draft {
  /** In order: the new scan's pages, and those being added to saved documents. */
  pages: DraftPage[];
  /** Why work on a page stopped, by its id, until it is tried again. */
  problems: Record<string, Message | undefined>;
  /** While Save waits: the languages that the user chose to have read, which are none without OCR. */
  savingIn?: Language[];
}

export const draftStore = perApp(() => createStore<Draft>(() => ({ pages: [], problems: {} })));

/** The pages of the new scan, or those being added to one saved document. */
export function pagesOf({ pages }: Draft, documentId: string | null = null): DraftPage[] {
  return pages.filter((page) => page.documentId === documentId);
}

export function folderOfPage(id: string): string {
  return `${FOLDERS.draft}/${id}`;
}

/** A page that has not changed stays the same object, so that its screen is not drawn again. */
export async function mirrorDraft(ctx: Context): Promise<void> {
  const rows = await draftPages.select(ctx.db, "WHERE NOT removed ORDER BY position");
  draftStore(ctx).setState(({ pages }) => {
    const known = new Map(pages.map((page) => [JSON.stringify(page), page]));
    return { pages: rows.map((row) => known.get(JSON.stringify(row)) ?? row) };
  });
}

/** Changes a page as it is now, whatever it was when the caller's work began. */
export async function revisePage(
  tx: Queries,
  id: string,
  revise: (page: DraftPage) => Partial<DraftPage>,
): Promise<void> {
  const [page] = await draftPages.select(tx, "WHERE id = ?", [id]);
  if (!page) throw new Cancelled();
  await draftPages.update(tx, id, revise(page));
}

/** Deletes the pages that meet a condition, with their files, and counts them. */
export function dropPages(condition: string, values: SqlValue[] = []): Commit<number> {
  return async (tx, drop) => {
    const gone = await tx.all<{ id: string }>(
      `DELETE FROM draftPages WHERE ${condition} RETURNING id`,
      values,
    );
    drop(...gone.map(({ id }) => folderOfPage(id)));
    return gone.length;
  };
}
