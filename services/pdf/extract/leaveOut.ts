// Decides what a copy of some pages must not take along from the others, and from the footer.
import { PDFName, type PDFObject, PDFString } from "pdf-lib";

import type { Swaps } from "./parts";
import type { Locate } from "../read/destinations";
import type { Leaf } from "../read/pages";
import type { Reader } from "../read/reader";
import { dictOf, entry, itemsOf } from "../read/values";
import { FOOTER_NAME } from "../write/footer";
import { changed, make } from "../write/objects";

/** The pages' annotations, and the form fields above them (12.7.3.1), which hold typed values. */
async function annotationsOf(pdf: Reader, pages: Leaf[]): Promise<Set<PDFObject>> {
  const found = new Set<PDFObject>();
  for (const { dict } of pages) {
    for (const annotation of itemsOf(await pdf.get(dict, "Annots"))) found.add(annotation);
  }
  for (const annotation of found) {
    await pdf.pace();
    const parent = entry(await pdf.resolve(annotation), "Parent");
    if (parent) found.add(parent);
  }
  return found;
}

interface Pages {
  all: Leaf[];
  wanted: Leaf[];
  locate: Locate;
}

export async function leaveOut(pdf: Reader, { all, wanted, locate }: Pages, footer: boolean) {
  // No page is reached through a link to it: those that are wanted are written in their turn.
  const swaps: Swaps = new Map(all.map(({ ref }) => [ref, null]));
  const kept = await annotationsOf(pdf, wanted);
  for (const annotation of await annotationsOf(pdf, all)) {
    await pdf.pace();
    const name = await pdf.get(annotation, "NM");
    const isFooter = name instanceof PDFString && name.asString() === FOOTER_NAME;
    if (!kept.has(annotation) || (isFooter && !footer)) swaps.set(annotation, null);
  }
  // A link is given its very page, since names tell of pages left out, and clash in a merge.
  const reachable = new Set<PDFObject>(wanted.map(({ ref }) => ref));
  for (const annotation of kept) {
    const link = dictOf(await pdf.resolve(annotation));
    const place = entry(link, "Subtype") === PDFName.of("Link") && (await locate(annotation));
    if (!place) continue;
    const Dest = reachable.has(place[0]) ? place : undefined;
    swaps.set(annotation, changed(link, { Dest, A: undefined }));
    await pdf.pace();
  }
  for (const { dict } of footer ? [] : wanted) {
    const form = entry(await pdf.get(dict, "Resources", "XObject"), FOOTER_NAME);
    // The page's content still calls it, so an empty form takes its place.
    if (form) swaps.set(form, make.stream("", { Subtype: "Form", BBox: [0, 0, 1, 1] }));
  }
  return swaps;
}
