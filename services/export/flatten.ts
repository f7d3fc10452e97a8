// Puts a document's annotations, and its text as an invisible layer, into a copy of its PDF.
import { textFrame } from "@/core/annotations";
import type { Annotation } from "@/types/annotations";
import type { Job } from "@/types/jobs";
import type { Page } from "@/types/library";
import type { Line } from "@/types/text";

import type { Context } from "../context";
import { appendAdditions, ifSound, type ReadyMark, writeMended } from "../pdf";
import { requireSpace } from "../storage";
import type { Order } from "./order";

/** `at` is the page's place in the copy. */
export type TextOf = (page: Page, at: number) => Promise<Line[]>;

async function ready({ engine }: Context, mark: Annotation, { signal }: Job): Promise<ReadyMark> {
  if (mark.kind !== "text") return mark;
  const input = { text: mark.text, fontSize: mark.fontSize, width: textFrame(mark).width };
  return { ...mark, shaped: await engine.call("shapeText", input, { signal }) };
}

/** The PDF at `path` must have exactly the order's pages. */
export async function flatten(
  ctx: Context,
  order: Order,
  path: string,
  textOf: TextOf | null,
  job: Job,
) {
  const { pages, annotations } = order;
  async function additionsOf(at: number) {
    const marks = [];
    for (const mark of annotations.filter(({ pageId }) => pageId === pages[at].id)) {
      marks.push(await ready(ctx, mark, job));
    }
    return { marks, hidden: (await textOf?.(pages[at], at)) ?? [] };
  }
  if (textOf || annotations.length > 0) {
    await appendAdditions(ctx, { path, pageCount: pages.length, additionsOf }, job);
  }
  return path;
}

/** Copies the stored PDF and appends to it. With nothing to add, the copy is byte for byte. */
export async function copyAndFlatten(
  ctx: Context,
  order: Order,
  to: string,
  textOf: TextOf | null,
  job: Job,
) {
  const path = order.document.filePath;
  const flattened = () => flatten(ctx, order, to, textOf, job);
  await requireSpace(ctx, order.storedBytes);
  await ctx.files.copy(path, to);
  if (await ifSound(flattened())) return;
  await writeMended(ctx, path, to, job);
  await flattened();
}
