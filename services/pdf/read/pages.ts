// The page tree (7.7.3).
import { PDFDict, PDFRef } from "pdf-lib";

import { Unsound } from "./parser";
import type { Reader } from "./reader";
import { entry, itemsOf, pick } from "./values";
import { changed, type Entries } from "../write/objects";

export interface Leaf {
  ref: PDFRef;
  /** With all that it inherits. */
  dict: PDFDict;
}

/** 7.7.3.4. */
export const INHERITED = ["Resources", "MediaBox", "CropBox", "Rotate"];

/** `count` is PDFium's. If ours differs, a mark might land on another page than it was drawn on. */
export async function readPages(pdf: Reader, count: number): Promise<Leaf[]> {
  const leaves: Leaf[] = [];
  const seen = new Set<PDFRef>();

  async function visit(ref: unknown, above: Entries): Promise<void> {
    // A node that comes twice is a loop, or a page that would show its marks in both places.
    if (!(ref instanceof PDFRef) || seen.has(ref)) throw new Unsound();
    seen.add(ref);
    const node = await pdf.resolve(ref);
    if (!(node instanceof PDFDict)) throw new Unsound();
    const inherited = { ...above, ...pick(node, INHERITED) };
    const kids = await pdf.get(node, "Kids");
    if (!kids) return void leaves.push({ ref, dict: changed(node, inherited) });
    for (const kid of itemsOf(kids)) await visit(kid, inherited);
  }

  await visit(entry(await pdf.get(pdf.trailer, "Root"), "Pages"), {});
  if (leaves.length !== count) throw new Unsound();
  return leaves;
}
