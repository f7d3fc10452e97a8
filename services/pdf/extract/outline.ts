// The bookmarks (12.3.3) that follow their pages into a copy.
import type { PDFObject, PDFRef } from "pdf-lib";

import type { Locate } from "../read/destinations";
import type { Reader } from "../read/reader";
import type { Stored } from "../read/source";
import { isString, numberOf } from "../read/values";
import { make } from "../write/objects";
import type { Writer } from "../write/writer";

export interface Bookmark {
  title: PDFObject;
  /** A page and the view of it. Empty for a mere heading. */
  place: PDFObject[];
  open: boolean;
  under: Bookmark[];
}

export async function readOutline(pdf: Reader, locate: Locate): Promise<Bookmark[]> {
  const seen = new Set<Stored>();

  async function readUnder(parent?: Stored): Promise<Bookmark[]> {
    const bookmarks = [];
    let item = await pdf.get(parent, "First");
    for (; item && !seen.has(item); item = await pdf.get(item, "Next")) {
      seen.add(item);
      const [title, place = []] = [await pdf.get(item, "Title"), await locate(item)];
      const open = numberOf(await pdf.get(item, "Count")) > 0;
      if (isString(title)) bookmarks.push({ title, place, open, under: await readUnder(item) });
    }
    return bookmarks;
  }

  return readUnder(await pdf.get(pdf.trailer, "Root", "Outlines"));
}

/** `moved` holds the pages' new numbers. What lay under a page that is left out takes its place. */
export function followPages(bookmarks: Bookmark[], moved: Map<PDFObject, PDFRef>): Bookmark[] {
  return bookmarks.flatMap((bookmark) => {
    const [old, ...view] = bookmark.place;
    const [page, under] = [moved.get(old), followPages(bookmark.under, moved)];
    if (page) return { ...bookmark, place: [page, ...view], under };
    return !old && under.length > 0 ? { ...bookmark, under } : under;
  });
}

function countShown(bookmarks: Bookmark[]): number {
  return bookmarks.reduce((sum, { open, under }) => sum + 1 + (open ? countShown(under) : 0), 0);
}

/** Gives the entries by which their parent points at them. */
async function putUnder(writer: Writer, Parent: PDFRef, bookmarks: Bookmark[], shown: boolean) {
  if (bookmarks.length === 0) return {};
  const refs = bookmarks.map(() => writer.reserve());
  for (const [at, { title, place, open, under }] of bookmarks.entries()) {
    const own = { Title: title, Dest: place.length > 0 ? place : undefined };
    const beside = { Parent, Prev: refs[at - 1], Next: refs[at + 1] };
    const below: object = await putUnder(writer, refs[at], under, open);
    await writer.put(make.obj({ ...own, ...beside, ...below }), refs[at]);
  }
  return { First: refs[0], Last: refs.at(-1), Count: (shown ? 1 : -1) * countShown(bookmarks) };
}

export async function putOutline(writer: Writer, bookmarks: Bookmark[]) {
  if (bookmarks.length === 0) return undefined;
  const ref = writer.reserve();
  return writer.put(make.obj(await putUnder(writer, ref, bookmarks, true)), ref);
}
