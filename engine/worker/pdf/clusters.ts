// Where the glyphs under one ActualText entry lie (ISO 32000-1, 14.9.4). Browsers and office suites
// write each Devanagari syllable so, and PDFium gives it only the ink of the first glyph drawn.
import { boundsOf, unionOf } from "@/core/geometry/rects";
import type { Point, Rect } from "@/types/geometry";

import type { PdfPage } from "./document";
import { type Pdfium, readFloats, upTo } from "./pdfium";

const [TEXT_OBJECT, FORM_OBJECT] = [1, 5];

/** A usual line's reach from its baseline, in ems, so that a low syllable is as tall as the rest. */
const REACH = [-0.25, 0.9];

/** Gives the mark's handle, which all the text objects of one cluster share. */
export function clusterOf(lib: Pdfium, object: number): number | undefined {
  return upTo(lib.FPDFPageObj_CountMarks(object))
    .map((at) => lib.FPDFPageObj_GetMark(object, at))
    .find((mark) => lib.FPDFPageObjMark_GetParamValueType(mark, "ActualText") !== 0);
}

function placerOf(lib: Pdfium, object: number): (point: Point) => Point {
  const [a, b, c, d, e, f] = readFloats(lib, 6, (to) => lib.FPDFPageObj_GetMatrix(object, to));
  return ({ x, y }) => ({ x: a * x + c * y + e, y: b * x + d * y + f });
}

function extremesOf(lib: Pdfium, text: number): Point[] {
  const [left, bottom, right, top, size] = readFloats(lib, 5, (to) => {
    lib.FPDFPageObj_GetBounds(text, to, to + 4, to + 8, to + 12);
    lib.FPDFTextObj_GetFontSize(text, to + 16);
  });
  const reach = REACH.map((ems) => ({ x: 0, y: ems * size })).map(placerOf(lib, text));
  return [{ x: left, y: bottom }, { x: right, y: top }, ...reach];
}

/** The box of each cluster, in PDF space. */
export function measureClusters({ lib, page }: PdfPage): Map<number, Rect> {
  const boxes = new Map<number, Rect>();

  function visit(object: number, onPage: (point: Point) => Point) {
    const kind = lib.FPDFPageObj_GetType(object);
    if (kind === FORM_OBJECT) {
      const inParent = placerOf(lib, object);
      for (const at of upTo(lib.FPDFFormObj_CountObjects(object))) {
        visit(lib.FPDFFormObj_GetObject(object, at), (point) => onPage(inParent(point)));
      }
    }
    const cluster = kind === TEXT_OBJECT && clusterOf(lib, object);
    if (!cluster) return;
    const part = boundsOf(extremesOf(lib, object).map(onPage));
    boxes.set(cluster, unionOf([boxes.get(cluster) ?? part, part]));
  }

  for (const at of upTo(lib.FPDFPage_CountObjects(page))) {
    visit(lib.FPDFPage_GetObject(page, at), (point) => point);
  }
  return boxes;
}
