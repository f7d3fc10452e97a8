// Walks all that a page draws, inside its form XObjects too, without decoding any of it.
import { boundsOf } from "@/core/geometry/rects";
import type { Point } from "@/types/geometry";

import { type PdfPage, sizeOf } from "./document";
import { type Pdfium, readFloats, upTo } from "./pdfium";

const KINDS = { text: 1, path: 2, image: 3, form: 5 };

/** Rules and boxes, even with round corners, have no more segments than this. */
const PLAIN_SHAPE = 18;

type Placer = (point: Point) => Point;

/** Takes a point from the object's own space to that of the page or form that draws it. */
export function placerOf(lib: Pdfium, object: number): Placer {
  const [a, b, c, d, e, f] = readFloats(lib, 6, (to) => lib.FPDFPageObj_GetMatrix(object, to));
  return ({ x, y }) => ({ x: a * x + c * y + e, y: b * x + d * y + f });
}

/** Two opposite corners of the object's ink, in the space of the page or form that draws it. */
export function cornersOf(lib: Pdfium, object: number): Point[] {
  const [left, bottom, right, top] = readFloats(lib, 4, (to) =>
    lib.FPDFPageObj_GetBounds(object, to, to + 4, to + 8, to + 12),
  );
  return [
    { x: left, y: bottom },
    { x: right, y: top },
  ];
}

/** `onPage` takes a point from the form that draws the object to the page. */
export function forEachObject(
  { lib, page }: PdfPage,
  wanted: "text" | "path" | "image",
  meet: (object: number, onPage: Placer) => void,
): void {
  function visit(object: number, onPage: Placer) {
    const kind = lib.FPDFPageObj_GetType(object);
    if (kind === KINDS[wanted]) meet(object, onPage);
    if (kind !== KINDS.form) return;
    const inParent = placerOf(lib, object);
    for (const at of upTo(lib.FPDFFormObj_CountObjects(object))) {
      visit(lib.FPDFFormObj_GetObject(object, at), (point) => onPage(inParent(point)));
    }
  }
  for (const at of upTo(lib.FPDFPage_CountObjects(page))) {
    visit(lib.FPDFPage_GetObject(page, at), (point) => point);
  }
}

/** Areas are summed, since some scanners cut a page into strips. */
export function pictureShareOf(page: PdfPage): number {
  const { width, height } = sizeOf(page);
  let area = 0;
  forEachObject(page, "image", (image, onPage) => {
    const { w, h } = boundsOf(cornersOf(page.lib, image).map(onPage));
    area += w * h;
  });
  return Math.min(1, area / (width * height));
}

/** Print drivers and drawing programs turn the letters of some fonts into such shapes. */
export function countOutlines(page: PdfPage): number {
  let count = 0;
  forEachObject(page, "path", (path) => {
    const segments = page.lib.FPDFPath_CountSegments(path);
    if (segments > PLAIN_SHAPE) count += segments;
  });
  return count;
}
