// Adds what marks and hidden text are drawn with to each page's resources (7.8.3).
import type { PDFDict, PDFObject, PDFRef } from "pdf-lib";

import type { Reader } from "../read/reader";
import type { Stored } from "../read/source";
import { dictOf } from "../read/values";
import { changed, type Entries } from "../write/objects";
import type { Writer } from "../write/writer";

/** Pages often share one list of fonts, which is then extended once and shared again. */
export function createExtender(pdf: Reader, writer: Writer, name: string) {
  const written: Record<string, Map<Stored | undefined, PDFRef>> = {};

  async function putOnce(purpose: string, old: Stored | undefined, changes: Entries) {
    const copies = (written[purpose] ??= new Map());
    const ref = copies.get(old) ?? (await writer.put(changed(dictOf(old), changes)));
    copies.set(old, ref);
    return ref;
  }

  /** `needs` holds one resource for each category, and always the same one. */
  return async (page: PDFDict, needs: Record<string, PDFObject>): Promise<PDFRef> => {
    const resources = await pdf.get(page, "Resources");
    const lists: Entries = {};
    for (const [category, resource] of Object.entries(needs)) {
      lists[category] = await putOnce(category, await pdf.get(resources, category), {
        [name]: resource,
      });
    }
    return putOnce(`Resources with ${Object.keys(needs)}`, resources, lists);
  };
}
