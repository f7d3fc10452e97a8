// What a copy of some pages keeps of the document's catalog (7.7.2).
import type { PDFObject } from "pdf-lib";

import type { Part } from "./parts";
import type { Reader } from "../read/reader";
import { itemsOf, pick } from "../read/values";
import { type Entries, make } from "../write/objects";

/** These name every page, so they go only where every page does. */
const SIGNPOSTS = ["Outlines", "Dests", "PageLabels"];

/** `parts` are those of the pages. `whole` says that none is left out. */
export async function keptCatalog(pdf: Reader, parts: Part[], whole: boolean) {
  const root = await pdf.get(pdf.trailer, "Root");
  // 8.11.4: without OCProperties, layers that were hidden would show.
  const kept: Entries = pick(root, ["Lang", "OCProperties", ...(whole ? SIGNPOSTS : [])]);
  const names = await pdf.get(root, "Names");
  if (whole && names) kept.Names = pick(names, ["Dests"]);

  const form = await pdf.get(root, "AcroForm");
  const copied = new Set<PDFObject>(parts.map(({ ref }) => ref));
  const Fields = itemsOf(await pdf.get(form, "Fields")).filter((field) => copied.has(field));
  if (Fields.length > 0) {
    // LibreOffice gives the pages' shared resources, pictures and all, as the form's.
    const DR = pick(await pdf.get(form, "DR"), ["Font"]);
    kept.AcroForm = { ...pick(form, ["DA", "Q", "NeedAppearances"]), Fields, DR };
  }
  return make.obj(kept);
}
