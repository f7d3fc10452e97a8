// Readers draw annotations after a page's content, so a signature put on a form field with a
// background, or on a stamp, would vanish under it. Just those are painted in beneath the marks.
import { PDFDict, PDFName, PDFRef } from "pdf-lib";

import { boundsOf, overlapShare } from "@/core/geometry/rects";
import type { Rect } from "@/types/geometry";

import { numbers } from "../draw/operands";
import { readBox, readNumbers, shownToPdf } from "../read/pages";
import type { Reader } from "../read/reader";
import { dictOf, entry, itemsOf, numberOf } from "../read/values";
import { changed } from "../write/objects";
import type { Writer } from "../write/writer";

/** A mark that merely grazes a field leaves it alone. */
const LEAST_OVERLAP = 0.15;

/** Table 165. */
const FLAGS = { hidden: 2, noView: 32 };

/** The bounds of a box under a matrix; an empty one is the identity. */
function transformed({ x, y, w, h }: Rect, [a = 1, b = 0, c = 0, d = 1, e = 0, f = 0]: number[]) {
  const corners = [x, x + w].flatMap((u) => [y, y + h].map((v) => [u, v]));
  return boundsOf(corners.map(([u, v]) => ({ x: a * u + c * v + e, y: b * u + d * v + f })));
}

async function isOpaque(pdf: Reader, annotation: PDFDict): Promise<boolean> {
  const flags = numberOf(await pdf.get(annotation, "F"));
  if (flags & (FLAGS.hidden | FLAGS.noView) || entry(annotation, "OC")) return false;
  const isStamp = entry(annotation, "Subtype") === PDFName.of("Stamp");
  return isStamp || itemsOf(await pdf.get(annotation, "MK", "BG")).length > 0;
}

/** 12.5.5: the form that an annotation shows, and the matrix that fits it to its rectangle. */
async function appearanceOf(pdf: Reader, annotation: PDFDict, rect: Rect) {
  const normal = entry(await pdf.get(annotation, "AP"), "N");
  const [states, state] = [await pdf.resolve(normal), await pdf.get(annotation, "AS")];
  const form = states instanceof PDFDict && state instanceof PDFName ? states.get(state) : normal;
  const box = await readBox(pdf, form, "BBox");
  if (!box || !(await pdf.get(form, "Subtype"))) return null;
  const from = transformed(box, await readNumbers(pdf, form, "Matrix"));
  const [across, up] = [rect.w / from.w, rect.h / from.h];
  const matrix = [across, 0, 0, up, rect.x - from.x * across, rect.y - from.y * up];
  return matrix.every(Number.isFinite) ? { form, matrix } : null;
}

/** Gives the page with the resources that this takes, and the steps to draw before its marks. */
export async function sinkCovers(pdf: Reader, writer: Writer, page: PDFDict, marked: Rect[]) {
  const toPdf = await shownToPdf(pdf, page);
  const boxes = marked.map((rect) => transformed(rect, toPdf));
  const steps: string[] = [];
  let resources = dictOf(await pdf.get(page, "Resources"));

  for (const ref of new Set(boxes.length > 0 ? itemsOf(await pdf.get(page, "Annots")) : [])) {
    const annotation = await pdf.resolve(ref);
    if (!(ref instanceof PDFRef && annotation instanceof PDFDict)) continue;
    const rect = await readBox(pdf, annotation, "Rect");
    const isOver = rect && boxes.some((box) => overlapShare(box, rect) >= LEAST_OVERLAP);
    if (!isOver || !(await isOpaque(pdf, annotation))) continue;

    const shown = await appearanceOf(pdf, annotation, rect);
    // A field with no appearance gets one from each reader, and need only lose its background.
    const clear = { MK: changed(dictOf(await pdf.get(annotation, "MK")), { BG: undefined }) };
    await writer.put(changed(annotation, shown ? { F: FLAGS.hidden } : clear), ref);
    if (!shown) continue;
    const name = `TipanCover${ref.objectNumber}`;
    const XObject = changed(dictOf(await pdf.get(resources, "XObject")), { [name]: shown.form });
    resources = changed(resources, { XObject });
    steps.push(`q ${numbers(...shown.matrix)} cm /${name} Do Q`);
  }
  return { page: changed(page, { Resources: resources }), steps };
}
