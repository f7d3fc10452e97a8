// Tools that split a sheet give each half the whole drawing, behind a window of its own. Copied as
// it is, one half would carry the other. A shared letterhead is harmless: each page shows it all.
import type { PDFObject } from "pdf-lib";

import type { Rect } from "@/types/geometry";

import { clipped, shownBox } from "../read/boxes";
import { contentsOf } from "../read/content";
import type { Leaf } from "../read/pages";
import type { Reader } from "../read/reader";
import type { Stored } from "../read/source";
import { dictOf, numberOf } from "../read/values";
import { type View, viewsOn } from "../read/views";

/** Windows that differ by less than this share differ only by rounding, or by a printer's bleed. */
const SLACK = 0.05;

const ENDLESS = { x: -1e6, y: -1e6, w: 2e6, h: 2e6 };

function reachesPast(box: Rect, window: Rect): boolean {
  const inside = clipped(box, window);
  return inside.w * inside.h < (1 - SLACK) * box.w * box.h;
}

/** Only the longest stream counts, since pages of any size may share a `q` or a stamp. */
async function contentView(pdf: Reader, { dict }: Leaf): Promise<View[]> {
  let [drawing, longest]: [PDFObject | null, number] = [null, 0];
  for (const stream of await contentsOf(pdf, dict)) {
    const length = numberOf(await pdf.get(stream, "Length"));
    if (length > longest) [drawing, longest] = [stream, length];
  }
  return drawing ? [{ drawing, whole: ENDLESS, shown: await shownBox(pdf, dict) }] : [];
}

/** All that these pages could draw, found without reading their content. */
async function drawingsInReach(pdf: Reader, pages: Leaf[]): Promise<Set<Stored>> {
  const found = new Set<Stored>(pages.map(({ dict }) => dict));
  const lists = new Set<Stored | undefined>();
  for (const owner of found) {
    const list = await pdf.get(owner, "Resources", "XObject");
    if (!lists.has(list)) for (const drawing of dictOf(list)?.values() ?? []) found.add(drawing);
    lists.add(list);
    await pdf.pace();
  }
  return found;
}

/** A page's content is read only if it could draw one of these. */
async function viewsOf(pdf: Reader, page: Leaf, drawings: Set<Stored>): Promise<View[]> {
  const mayDraw = [...(await drawingsInReach(pdf, [page]))].some((one) => drawings.has(one));
  return [...(await contentView(pdf, page)), ...(mayDraw ? await viewsOn(pdf, page.dict) : [])];
}

/** The wanted pages that hide a part of some drawing which a page that is left out shows. */
export async function findSplitPages(pdf: Reader, all: Leaf[], wanted: Leaf[]): Promise<Set<Leaf>> {
  const others = all.filter((page) => !wanted.includes(page));
  const theirs = await drawingsInReach(pdf, others);
  const cut = new Map<Stored, { page: Leaf; shown: Rect }[]>();
  for (const page of others.length > 0 ? wanted : []) {
    for (const { drawing, whole, shown } of await viewsOf(pdf, page, theirs)) {
      if (reachesPast(whole, shown))
        cut.set(drawing, [...(cut.get(drawing) ?? []), { page, shown }]);
    }
  }

  const split = new Set<Leaf>();
  const suspects = new Set(cut.keys());
  for (const other of others) {
    for (const view of await viewsOf(pdf, other, suspects)) {
      for (const { page, shown } of cut.get(view.drawing) ?? []) {
        if (!split.has(page) && reachesPast(view.shown, shown)) split.add(page);
      }
    }
  }
  return split;
}
