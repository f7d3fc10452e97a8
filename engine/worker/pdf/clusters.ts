// Where the glyphs under one ActualText entry lie (ISO 32000-1, 14.9.4). Browsers and office suites
// write each Devanagari syllable so, and PDFium gives it only the ink of the first glyph drawn.
import { boundsOf, unionOf } from "@/core/geometry/rects";
import type { Rect } from "@/types/geometry";

import type { PdfPage } from "./document";
import { cornersOf, forEachObject, placerOf } from "./objects";
import { type Pdfium, readFloats, upTo } from "./pdfium";

/** A usual line's reach from its baseline, in ems, so that a low syllable is as tall as the rest. */
const REACH = [-0.25, 0.9];

/** Gives the mark's handle, which all the text objects of one cluster share. */
export function clusterOf(lib: Pdfium, object: number): number | undefined {
  return upTo(lib.FPDFPageObj_CountMarks(object))
    .map((at) => lib.FPDFPageObj_GetMark(object, at))
    .find((mark) => lib.FPDFPageObjMark_GetParamValueType(mark, "ActualText") !== 0);
}

/** The box of each cluster, in PDF space. */
export function measureClusters(page: PdfPage): Map<number, Rect> {
  const { lib } = page;
  const boxes = new Map<number, Rect>();
  forEachObject(page, "text", ({ object: text, onPage }) => {
    const cluster = clusterOf(lib, text);
    if (!cluster) return;
    const [size] = readFloats(lib, 1, (to) => lib.FPDFTextObj_GetFontSize(text, to));
    const reach = REACH.map((ems) => ({ x: 0, y: ems * size })).map(placerOf(lib, text));
    const part = boundsOf([...cornersOf(lib, text), ...reach].map(onPage));
    boxes.set(cluster, unionOf([boxes.get(cluster) ?? part, part]));
  });
  return boxes;
}
