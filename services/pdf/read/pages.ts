// The page tree (7.7.3), and how each page's own space lies under the page as shown.
import { PDFDict, PDFRef } from "pdf-lib";

import { boundsOf } from "@/core/geometry/rects";
import { addTurn } from "@/core/geometry/turns";
import type { Rect } from "@/types/geometry";

import { Unsound } from "./parser";
import type { Reader } from "./reader";
import type { Stored } from "./source";
import { entry, itemsOf, numberOf, pick } from "./values";
import { changed, type Entries } from "../write/objects";

export interface Leaf {
  ref: PDFRef;
  /** With all that it inherits. */
  dict: PDFDict;
}

/** 7.7.3.4. */
export const INHERITED = ["Resources", "MediaBox", "CropBox", "Rotate"];

/** What readers assume where the media box is missing or empty. */
const LETTER = { x: 0, y: 0, w: 612, h: 792 };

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

export async function readNumbers(pdf: Reader, holder: Stored | undefined, key: string) {
  const numbers: number[] = [];
  for (const item of itemsOf(await pdf.get(holder, key)))
    numbers.push(numberOf(await pdf.resolve(item)));
  return numbers;
}

/** 7.9.5: a rectangle may be given by any two opposite corners. */
export async function readBox(
  pdf: Reader,
  holder: Stored | undefined,
  key: string,
): Promise<Rect | undefined> {
  const sides = await readNumbers(pdf, holder, key);
  const box = boundsOf([0, 2].map((at) => ({ x: sides[at], y: sides[at + 1] })));
  return sides.length === 4 && box.w > 0 && box.h > 0 ? box : undefined;
}

/** The matrix from points on the page as shown, counted from its top left, to PDF space. */
export async function shownToPdf(pdf: Reader, page: PDFDict): Promise<number[]> {
  const media = (await readBox(pdf, page, "MediaBox")) ?? LETTER;
  const crop = (await readBox(pdf, page, "CropBox")) ?? media;
  // 14.11.2: only the part of the crop box that lies on the media box is shown.
  const [left, bottom] = [Math.max(media.x, crop.x), Math.max(media.y, crop.y)];
  const right = Math.min(media.x + media.w, crop.x + crop.w);
  const top = Math.min(media.y + media.h, crop.y + crop.h);
  // Table 30 asks for a multiple of 90, which may be negative. PDFium rounds others toward 0.
  const quarters = Math.trunc(numberOf(await pdf.get(page, "Rotate")) / 90) || 0;
  return {
    0: [1, 0, 0, -1, left, top],
    90: [0, 1, 1, 0, left, bottom],
    180: [-1, 0, 0, 1, right, bottom],
    270: [0, -1, -1, 0, right, top],
  }[addTurn(0, 90 * quarters)];
}
