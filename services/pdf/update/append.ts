// Adds marks and hidden text to the end of a PDF, leaving every byte before them as it is.
import type { PDFRef } from "pdf-lib";

import type { Job } from "@/types/jobs";

import { sinkCovers } from "./covers";
import { createExtender } from "./resources";
import { type Additions, surround } from "./surround";
import type { Context } from "../../context";
import { putHiddenFont } from "../draw/hiddenFont";
import type { Kit } from "../draw/hiddenText";
import { HIGHLIGHT_STATE, type ReadyMark } from "../draw/marks";
import { readPages } from "../read/pages";
import { openReader } from "../read/reader";
import { pick } from "../read/values";
import { changed, make } from "../write/objects";
import { startWriter } from "../write/writer";

interface Update {
  path: string;
  pageCount: number;
  /** Asked a page at a time, so that a long document's text is never all in memory. */
  additionsOf(index: number): Promise<Additions>;
}

export async function appendAdditions(ctx: Context, update: Update, job: Job = {}): Promise<void> {
  const pdf = await openReader(ctx.files, update.path, job.signal);
  const pages = await readPages(pdf, update.pageCount);
  const writer = await startWriter(ctx.files, update.path, pdf.tail);
  // An export may come back as an import. It is longer by then, so the names never meet.
  const kit: Kit = { name: `Tipan${pdf.tail.length.toString(36)}`, codes: new Map() };
  const extend = createExtender(pdf, writer, kit.name);
  let font: PDFRef | undefined;

  for (const [index, { ref, dict }] of pages.entries()) {
    await pdf.pace();
    const added = await update.additionsOf(index);
    if (added.marks.length + added.hidden.length === 0) continue;
    job.onProgress?.({ done: index, total: pages.length });
    const has = (kind: ReadyMark["kind"]) => added.marks.some((mark) => mark.kind === kind);
    const marked = added.marks.flatMap(({ rects }) => rects);
    const { page, steps } = await sinkCovers(pdf, writer, dict, marked);
    const Resources = await extend(page, {
      ...(has("highlight") && { ExtGState: make.obj(HIGHLIGHT_STATE) }),
      ...((has("text") || added.hidden.length > 0) && { Font: (font ??= writer.reserve()) }),
    });
    const Contents = await surround(pdf, writer, page, { ...added, underMarks: steps }, kit);
    await writer.put(changed(page, { Resources, Contents }), ref);
  }

  if (font) await putHiddenFont(writer, font, kit.codes);
  await writer.finish(pick(pdf.trailer, ["Root", "Info", "ID"]));
}
