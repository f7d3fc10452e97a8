// Takes plain values out of pdf-lib's objects. Nothing here follows a reference.
import {
  PDFArray,
  PDFDict,
  PDFHexString,
  PDFName,
  PDFNumber,
  type PDFObject,
  PDFString,
} from "pdf-lib";

import { type Stored, StoredStream } from "./source";

/** A dictionary itself, or a stream's. */
export function dictOf(value?: Stored): PDFDict | undefined {
  if (value instanceof StoredStream) return value.dict;
  return value instanceof PDFDict ? value : undefined;
}

export function entry(holder: Stored | undefined, key: string): PDFObject | undefined {
  return dictOf(holder)?.get(PDFName.of(key));
}

export function pick<Key extends string>(holder: Stored | undefined, keys: readonly Key[]) {
  const found = keys.map((key) => [key, entry(holder, key)]).filter(([, value]) => value);
  return Object.fromEntries(found) as Partial<Record<Key, PDFObject>>;
}

/** NaN for anything but a number. */
export function numberOf(value?: Stored): number {
  return value instanceof PDFNumber ? value.asNumber() : NaN;
}

export function itemsOf(value?: Stored): PDFObject[] {
  return value instanceof PDFArray ? value.asArray() : [];
}

export function isString(value?: Stored): value is PDFString | PDFHexString {
  return value instanceof PDFString || value instanceof PDFHexString;
}

/** Empty for anything but a string or a name. */
export function textOf(value?: Stored): string {
  return isString(value) || value instanceof PDFName ? value.decodeText() : "";
}
