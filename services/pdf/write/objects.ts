// pdf-lib's objects, made apart from any document so that each can be written and let go.
import { PDFContext, type PDFDict, PDFName, type PDFObject } from "pdf-lib";

/** Only a factory: nothing is ever registered in it. A string given to it becomes a name. */
export const make = PDFContext.create();

export type Entries = NonNullable<Parameters<typeof make.stream>[1]>;

export function bytesOf(object: Pick<PDFObject, "sizeInBytes" | "copyBytesInto">): Uint8Array {
  const bytes = new Uint8Array(object.sizeInBytes());
  object.copyBytesInto(bytes, 0);
  return bytes;
}

/** A shallow copy with these entries set, and without those that are given as undefined. */
export function changed(dict: PDFDict | undefined, changes: Entries): PDFDict {
  const copy = dict?.clone() ?? make.obj({});
  for (const key of Object.keys(changes)) copy.delete(PDFName.of(key));
  for (const [key, value] of make.obj(changes).entries()) copy.set(key, value);
  return copy;
}
