// Writes parts into a new file, under new numbers.
import { PDFArray, PDFDict, PDFNull, type PDFObject, PDFRef } from "pdf-lib";

import type { Job } from "@/types/jobs";

import type { Part } from "./parts";
import type { Reader } from "../read/reader";
import { dictOf } from "../read/values";
import { make } from "../write/objects";
import type { Writer } from "../write/writer";

/** A copy whose references have gone through `swap`. */
function mapRefs(object: PDFObject, swap: (ref: PDFRef) => PDFObject): PDFObject {
  if (object instanceof PDFRef) return swap(object);
  if (object instanceof PDFArray)
    return make.obj(object.asArray().map((item) => mapRefs(item, swap)));
  if (!(object instanceof PDFDict)) return object;
  const copy = make.obj({});
  for (const [key, value] of object.entries()) copy.set(key, mapRefs(value, swap));
  return copy;
}

/** `pages` holds the pages' new numbers. Gives a function that points a dictionary at the copies. */
export async function copyParts(
  pdf: Reader,
  writer: Writer,
  parts: Part[],
  pages: Map<PDFRef, PDFRef>,
  { onProgress }: Job,
) {
  const numbers = new Map(pages);
  for (const { ref } of parts) numbers.set(ref, writer.reserve());
  const renumber = <Given extends PDFObject>(object: Given) =>
    mapRefs(object, (ref) => numbers.get(ref) ?? PDFNull) as Given;

  for (const [done, { ref, object, stream }] of parts.entries()) {
    await pdf.pace();
    if (stream) onProgress?.({ done, total: parts.length });
    const [copy, number] = [renumber(object), numbers.get(ref)];
    const dict = dictOf(copy);
    await (stream && dict
      ? writer.putStream(dict, await pdf.raw(stream), number)
      : writer.put(copy, number));
  }
  return renumber;
}
