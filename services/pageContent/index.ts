// A page's text and annotations together, so that both follow it into a copy, a rebuild or a backup.
import * as v from "valibot";

import { moveMark } from "@/core/annotations";
import type { Annotation } from "@/types/annotations";
import type { Rect, Rotation } from "@/types/geometry";
import type { PageTextRecord } from "@/types/text";

import { annotationSchema, annotationsOfPage, putAnnotations } from "../annotations";
import type { Context } from "../context";
import type { Queries } from "../database";
import { movePageText, pageTextSchema, readPageText, writePageText } from "../text";

export interface PageContent {
  text: PageTextRecord | null;
  annotations: Annotation[];
}

export const pageContentSchema = v.object({
  text: pageTextSchema,
  annotations: v.array(annotationSchema),
});

export async function readPageContent(db: Queries, pageId: string): Promise<PageContent> {
  return { text: await readPageText(db, pageId), annotations: await annotationsOfPage(db, pageId) };
}

/** Replaces whatever the page held. The annotations get ids of their own. */
export async function writePageContent(
  { device }: Context,
  tx: Queries,
  pageId: string,
  { text, annotations }: PageContent,
): Promise<void> {
  await writePageText(tx, pageId, text);
  await tx.run("DELETE FROM annotations WHERE pageId = ?", [pageId]);
  await putAnnotations(
    tx,
    annotations.map((mark) => ({ ...mark, id: device.system.newId(), pageId })),
  );
}

export function movePageContent(
  { text, annotations }: PageContent,
  moveRect: (rect: Rect) => Rect,
  turn: Rotation,
): PageContent {
  return {
    text: movePageText(text, moveRect, turn),
    annotations: annotations.map((mark) => moveMark(mark, moveRect, turn)),
  };
}
