// Which part of each picture and form a page shows, once its box and its clips have cut them.
import type { PDFDict, PDFName, PDFObject } from "pdf-lib";

import { boundsOf } from "@/core/geometry/rects";
import type { Point, Rect } from "@/types/geometry";

import { clipped, readBox, readNumbers, shownBox, transformed } from "./boxes";
import { contentsOf, scan } from "./content";
import { nameOf } from "./parser";
import type { Reader } from "./reader";
import type { Stored } from "./source";
import { dictOf, entry } from "./values";

/** Both boxes are in the drawing's own space. */
export interface View {
  drawing: PDFObject;
  whole: Rect;
  shown: Rect;
}

/** A comment, the start of a string, or any name, number or operator (7.2.2). */
const TOKENS = /%[^\r\n]*|\(|\/?[^\0\t\n\f\r ()<>[\]{}/%]+/g;

/** 8.9.4: every image fills the unit square. */
const IMAGE = { x: 0, y: 0, w: 1, h: 1 };

/** Later placings of one form on a page are not looked into, which also ends a loop of forms. */
const MOST_PLACINGS = 4;

/** A box in the space that a matrix leads into. */
function within(box: Rect, [a = 1, b = 0, c = 0, d = 1, e = 0, f = 0]: number[]): Rect {
  const inverse = [d, -b, -c, a, c * f - d * e, b * e - a * f];
  return transformed(
    box,
    inverse.map((value) => value / (a * d - b * c || Infinity)),
  );
}

/** Each `Do`, with the bounds of the clip that it is drawn through. */
async function placingsIn(pdf: Reader, streams: Stored[], clip: Rect) {
  const placings: { name: PDFName; clip: Rect }[] = [];
  const saved: Rect[] = [];
  const operands: number[] = [];
  const path: Point[] = [];
  let name = "";

  await scan(pdf, streams, TOKENS, (token) => {
    if (token.startsWith("/")) return void (name = token.slice(1));
    if (!Number.isNaN(Number(token))) return void operands.push(Number(token));
    const given = operands.splice(0);
    const [x, y] = given.slice(-2);
    if (token === "q") saved.push(clip);
    else if (token === "Q") clip = saved.pop() ?? clip;
    else if (token === "cm") clip = within(clip, given);
    else if (token === "Do") placings.push({ name: nameOf(name), clip });
    else if (token === "re")
      path.push({ x: given[0], y: given[1] }, { x: given[0] + x, y: given[1] + y });
    else if ("mlcvy".includes(token)) path.push({ x, y });
    else if (token.startsWith("W")) clip = clipped(clip, boundsOf(path));
    else if (token !== "h") path.length = 0;
  });
  return placings;
}

export async function viewsOn(pdf: Reader, page: PDFDict): Promise<View[]> {
  const views: View[] = [];
  const placed = new Map<PDFObject, number>();

  async function visit(owner: Stored, streams: Stored[], window: Rect): Promise<void> {
    const drawings = dictOf(await pdf.get(owner, "Resources", "XObject"));
    for (const { name, clip } of drawings ? await placingsIn(pdf, streams, window) : []) {
      await pdf.pace();
      const drawing = drawings?.get(name);
      if (!drawing) continue;
      const box = await readBox(pdf, drawing, "BBox");
      const whole = box ?? IMAGE;
      const shown = clipped(within(clip, await readNumbers(pdf, drawing, "Matrix")), whole);
      views.push({ drawing, whole, shown });
      const count = (placed.get(drawing) ?? 0) + 1;
      placed.set(drawing, count);
      if (!box || count > MOST_PLACINGS) continue;
      const hasOwn = entry(await pdf.get(drawing, "Resources"), "XObject");
      await visit(hasOwn ? drawing : owner, [drawing], shown);
    }
  }

  await visit(page, await contentsOf(pdf, page), await shownBox(pdf, page));
  return views;
}
