// Makes a copy that we can read of an encrypted or damaged PDF, with the very pages that are shown.
import { type PDFDict, PDFRef } from "pdf-lib";

import { A4 } from "@/constants/limits";
import type { Job } from "@/types/jobs";

import type { Context } from "../../context";
import { INHERITED, readPages } from "../read/pages";
import { ifSound, Unsound } from "../read/parser";
import { openReader, type Reader } from "../read/reader";
import { dictOf, pick } from "../read/values";
import { changed, make } from "../write/objects";
import { startWriter } from "../write/writer";

const BLANK = make.obj({ MediaBox: [0, 0, A4.width, A4.height], Resources: {} });

/** By the way up from the page, as PDFium goes. */
async function withInherited(pdf: Reader, ref: PDFRef): Promise<PDFDict> {
  const page = dictOf(await pdf.resolve(ref));
  if (!page) throw new Unsound();
  const line = new Set([page]);
  for (const node of line) line.add(dictOf(await pdf.get(node, "Parent")) ?? page);
  return [...line].reduceRight((dict, node) => changed(dict, pick(node, INHERITED)), page);
}

async function appendPageTree({ files }: Context, pdf: Reader, path: string, numbers: number[]) {
  const writer = await startWriter(files, path, pdf.tail);
  const [Pages, Kids] = [writer.reserve(), [] as PDFRef[]];
  for (const [at, number] of numbers.entries()) {
    const page = number ? await withInherited(pdf, PDFRef.of(number)) : BLANK;
    // Links and bookmarks know a page by its number, which stays with its first showing.
    const ref = number && numbers.indexOf(number) === at ? PDFRef.of(number) : undefined;
    Kids.push(await writer.put(changed(page, { Type: "Page", Parent: Pages }), ref));
  }
  await writer.put(make.obj({ Type: "Pages", Kids, Count: Kids.length }), Pages);
  const Root = await writer.put(changed(dictOf(await pdf.get(pdf.trailer, "Root")), { Pages }));
  await writer.finish({ ...pick(pdf.trailer, ["Info", "ID"]), Root });
}

export async function writeMended(ctx: Context, path: string, to: string, { signal }: Job) {
  const numbers = await ctx.engine.call("rewritePdf", { path, to }, { signal });
  const pdf = await openReader(ctx.files, to, signal);
  // PDFium writes a broken page tree back as it found it.
  if (!(await ifSound(readPages(pdf, numbers.length)))) await appendPageTree(ctx, pdf, to, numbers);
  return to;
}
