// Adds marks and hidden text to the end of a PDF, leaving every byte before them as it is.
import type { PDFObject, PDFRef } from "pdf-lib";

import type { Job } from "@/types/jobs";
import type { Line } from "@/types/text";

import { createExtender } from "./resources";
import type { Context } from "../../context";
import { putHiddenFont } from "../draw/hiddenFont";
import { drawHiddenLine, type Kit } from "../draw/hiddenText";
import { drawMark, HIGHLIGHT_STATE, type ReadyMark } from "../draw/marks";
import { numbers } from "../draw/operands";
import { contentsOf, skim } from "../read/content";
import { type Leaf, readPages, shownToPdf } from "../read/pages";
import { ifSound } from "../read/parser";
import { openReader, type Reader } from "../read/reader";
import { pick } from "../read/values";
import { deflate } from "../write/deflate";
import { changed, make } from "../write/objects";
import { startWriter, type Writer } from "../write/writer";

export interface Additions {
  marks: ReadyMark[];
  hidden: Line[];
}

interface Update {
  path: string;
  pageCount: number;
  /** Asked a page at a time, so that a long document's text is never all in memory. */
  additionsOf(index: number): Promise<Additions>;
}

/**
 * 8.4.2 wants q and Q balanced, but many writers leave some open, and with them a matrix or a
 * clip. Gives what to put around such content so that the marks start from a clean state.
 */
async function fenceFor(pdf: Reader, contents: PDFObject[]) {
  const { depth = 0, lowest = 0 } = (await ifSound(skim(pdf, contents))) ?? {};
  return { open: "q\n".repeat(1 - lowest), close: "\nQ".repeat(1 - lowest + depth) };
}

/** Hidden text goes first, where the state is still clean, so only marks need the page read. */
async function surround(pdf: Reader, writer: Writer, page: Leaf, added: Additions, kit: Kit) {
  const contents = await contentsOf(pdf, page.dict);
  const enter = `q ${numbers(...(await shownToPdf(pdf, page.dict)))} cm`;
  function* drawAll<Item>(
    items: Item[],
    draw: (item: Item, kit: Kit) => string,
    before = "",
    after = "",
  ) {
    yield `${before}\n${enter}`;
    for (const item of items) yield draw(item, kit);
    yield `Q\n${after}`;
  }
  const put = async (steps: Iterable<string>) =>
    writer.putStream(...(await deflate(steps, pdf.pace)));

  const fence = added.marks.length > 0 ? await fenceFor(pdf, contents) : undefined;
  const under = await put(drawAll(added.hidden, drawHiddenLine, "", fence?.open));
  const over = fence ? [await put(drawAll(added.marks, drawMark, fence.close))] : [];
  return [under, ...contents, ...over];
}

export async function appendAdditions(ctx: Context, update: Update, job: Job = {}): Promise<void> {
  const pdf = await openReader(ctx.files, update.path, job.signal);
  const pages = await readPages(pdf, update.pageCount);
  const writer = await startWriter(ctx.files, update.path, pdf.tail);
  // An export may come back as an import. It is longer by then, so the names never meet.
  const kit: Kit = { name: `Tipan${pdf.tail.length.toString(36)}`, codes: new Map() };
  const extend = createExtender(pdf, writer, kit.name);
  let font: PDFRef | undefined;

  for (const [index, page] of pages.entries()) {
    job.onProgress?.({ done: index, total: pages.length });
    await pdf.pace();
    const added = await update.additionsOf(index);
    if (added.marks.length + added.hidden.length === 0) continue;
    const has = (kind: ReadyMark["kind"]) => added.marks.some((mark) => mark.kind === kind);
    const Resources = await extend(page.dict, {
      ...(has("highlight") && { ExtGState: make.obj(HIGHLIGHT_STATE) }),
      ...((has("text") || added.hidden.length > 0) && { Font: (font ??= writer.reserve()) }),
    });
    const Contents = await surround(pdf, writer, page, added, kit);
    await writer.put(changed(page.dict, { Resources, Contents }), page.ref);
  }

  if (font) await putHiddenFont(writer, font, kit.codes);
  await writer.finish(pick(pdf.trailer, ["Root", "Info", "ID"]));
}
