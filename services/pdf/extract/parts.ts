// Follows references to find and weigh all that a page needs, and nothing else.
import { PDFDict, PDFName, type PDFObject, PDFRef } from "pdf-lib";

import { drawingsOf, type Prune } from "./resources";
import type { Reader } from "../read/reader";
import { StoredStream } from "../read/source";
import { entry, itemsOf } from "../read/values";
import { changed, type Entries } from "../write/objects";

/** An indirect object as it will be copied. */
export interface Part {
  ref: PDFRef;
  object: PDFObject;
  stream?: StoredStream;
  leadsTo: PDFRef[];
  /** A little under what it will take. */
  bytes: number;
}

/** Objects to put in the place of others; null leaves one out. */
export type Swaps = Map<PDFObject, PDFObject | null>;

/** Each of these leads on to the whole document. */
const ROOTED = ["Catalog", "Pages", "Page", "StructTreeRoot", "StructElem"].map(PDFName.of);

/** An editor's private data may hold every page again (14.5), and metadata their thumbnails. */
const UNSEEN = { PieceInfo: undefined, Metadata: undefined };

function refsIn(object: PDFObject): PDFRef[] {
  if (object instanceof PDFRef) return [object];
  return (object instanceof PDFDict ? object.values() : itemsOf(object)).flatMap(refsIn);
}

function staysBehind(dict: PDFDict): boolean {
  // Table 323: an element of the structure tree need not give its type.
  const isElement = entry(dict, "S") && entry(dict, "P") instanceof PDFRef && entry(dict, "K");
  // 12.8.1: a signature is of the old file's bytes, and would only be reported as broken.
  return (
    Boolean(isElement || entry(dict, "ByteRange")) ||
    ROOTED.some((type) => type === entry(dict, "Type"))
  );
}

/** Lists all the parts that an object leads to, but for those that are `passed`, and adds to those. */
export type Gather = (start: PDFObject, passed?: Set<PDFRef>) => Promise<Part[]>;

function partOf(ref: PDFRef, object: PDFObject, dataBytes = 0): Part {
  return { ref, object, leadsTo: refsIn(object), bytes: object.sizeInBytes() + dataBytes };
}

export function createGatherer(pdf: Reader, swaps: Swaps, prune: Prune): Gather {
  const known = new Map<PDFRef, Part | null>();

  async function prepare(ref: PDFRef): Promise<Part | null> {
    const value = swaps.has(ref) ? swaps.get(ref) : await pdf.resolve(ref);
    if (!value) return null;
    if (!(value instanceof PDFDict || value instanceof StoredStream)) return partOf(ref, value);
    const [dict, stream] = value instanceof StoredStream ? [value.dict, value] : [value];
    if (staysBehind(dict)) return null;

    const changes: Entries = { ...UNSEEN };
    if (entry(dict, "Resources")) {
      changes.Resources = await prune(dict, stream ? [stream] : await drawingsOf(pdf, dict));
    }
    const kids = await pdf.get(dict, "Kids");
    if (kids) changes.Kids = itemsOf(kids).filter((kid) => swaps.get(kid) !== null);
    const length = stream ? await pdf.length(stream) : 0;
    const object = changed(dict, stream ? { ...changes, Length: length } : changes);
    return { ...partOf(ref, object, length), stream };
  }

  return async (start, passed = new Set()) => {
    const parts = [];
    const refs = new Set(refsIn(start));
    for (const ref of refs) {
      if (passed.has(ref)) continue;
      passed.add(ref);
      await pdf.pace();
      if (!known.has(ref)) known.set(ref, await prepare(ref));
      const part = known.get(ref);
      if (!part) continue;
      parts.push(part);
      for (const further of part.leadsTo) refs.add(further);
    }
    return parts;
  };
}
