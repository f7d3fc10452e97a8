// Readers draw annotations after a page's content, so a signature put on a tinted form field or on
// a stamp would vanish under it. What would cover a mark is painted in beneath the marks instead.
import { PDFDict, PDFName, PDFRef } from "pdf-lib";

import { overlapShare } from "@/core/geometry/rects";
import type { Rect } from "@/types/geometry";

import { appearanceOf, blended } from "./appearance";
import { numbers } from "../draw/operands";
import { readBox, readNumbers, shownToPdf, transformed } from "../read/boxes";
import type { Reader } from "../read/reader";
import { dictOf, entry, itemsOf, numberOf } from "../read/values";
import { changed } from "../write/objects";
import type { Writer } from "../write/writer";

interface Cover {
  ref: PDFRef;
  annotation: PDFDict;
  rect: Rect;
}

/** A mark that merely grazes a field leaves it alone. */
const LEAST_OVERLAP = 0.15;

/** Table 165. */
const FLAGS = { hidden: 2, noView: 32 };

/** Table 169. Other kinds let the page show through, unless they are given an inner colour. */
const SOLID = ["Stamp", "FreeText"].map(PDFName.of);

/** Table 189: the operator for a colour of this many components. */
const FILL: Partial<Record<number, string>> = { 1: "g", 3: "rg", 4: "k" };

async function annotationsOver(pdf: Reader, page: PDFDict, marked: Rect[]): Promise<Cover[]> {
  const toPdf = await shownToPdf(pdf, page);
  const boxes = marked.map((rect) => transformed(rect, toPdf));
  const found = [];
  for (const ref of new Set(boxes.length > 0 ? itemsOf(await pdf.get(page, "Annots")) : [])) {
    const annotation = await pdf.resolve(ref);
    if (!(ref instanceof PDFRef && annotation instanceof PDFDict)) continue;
    const rect = await readBox(pdf, annotation, "Rect");
    const isOver = rect && boxes.some((box) => overlapShare(box, rect) >= LEAST_OVERLAP);
    const isHidden = numberOf(await pdf.get(annotation, "F")) & (FLAGS.hidden | FLAGS.noView);
    if (isOver && !isHidden && !entry(annotation, "OC")) found.push({ ref, annotation, rect });
  }
  return found;
}

/** A field that has been signed counts too: it may show a picture, and cannot be filled again. */
async function isSolid(pdf: Reader, annotation: PDFDict): Promise<boolean> {
  return (
    SOLID.some((kind) => kind === entry(annotation, "Subtype")) ||
    itemsOf(await pdf.get(annotation, "IC")).length > 0 ||
    (await pdf.get(annotation, "V", "ByteRange")) !== undefined
  );
}

/** Only the tint goes into the page, so the field can still be filled. Gives the step that paints it. */
async function sinkTint(pdf: Reader, writer: Writer, { ref, annotation, rect }: Cover) {
  const tint = await readNumbers(pdf, annotation, "MK", "BG");
  const fill = FILL[tint.length];
  if (!fill || !tint.every(Number.isFinite)) return "";
  // The field's own drawing has the tint too. Blended so, only its text and its frame show.
  const isPale = fill === "k" ? tint[3] < 0.5 : Math.max(...tint) > 0.5;
  const normal = entry(await pdf.get(annotation, "AP"), "N");
  const AP = normal && { N: await blended(pdf, writer, normal, isPale ? "Darken" : "Lighten") };
  const MK = changed(dictOf(await pdf.get(annotation, "MK")), { BG: undefined });
  await writer.put(changed(annotation, { AP, MK }), ref);
  return `q ${numbers(...tint)} ${fill} ${numbers(rect.x, rect.y, rect.w, rect.h)} re f Q`;
}

/** Gives the page with the resources that this takes, and the steps to draw before its marks. */
export async function sinkCovers(pdf: Reader, writer: Writer, page: PDFDict, marked: Rect[]) {
  const steps: string[] = [];
  let resources = dictOf(await pdf.get(page, "Resources"));

  for (const cover of await annotationsOver(pdf, page, marked)) {
    const { ref, annotation, rect } = cover;
    const shown = (await isSolid(pdf, annotation)) && (await appearanceOf(pdf, annotation, rect));
    if (!shown) {
      steps.push(await sinkTint(pdf, writer, cover));
      continue;
    }
    await writer.put(changed(annotation, { F: FLAGS.hidden }), ref);
    const name = `TipanCover${ref.objectNumber}`;
    const XObject = changed(dictOf(await pdf.get(resources, "XObject")), { [name]: shown.form });
    resources = changed(resources, { XObject });
    steps.push(`q ${numbers(...shown.matrix)} cm /${name} Do Q`);
  }
  return { page: changed(page, { Resources: resources }), steps };
}
