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

export interface Placed {
  object: number;
  /** The form that draws it, unless the page does. */
  form?: Placed;
  /** Takes a point from that form to the page. */
  onPage: Placer;
}

export function forEachObject(
  { lib, page }: PdfPage,
  wanted: "text" | "path" | "image",
  meet: (placed: Placed) => void,
): void {
  function visit(placed: Placed) {
    const kind = lib.FPDFPageObj_GetType(placed.object);
    if (kind === KINDS[wanted]) meet(placed);
    if (kind !== KINDS.form) return;
    const inParent = placerOf(lib, placed.object);
    const onPage: Placer = (point) => placed.onPage(inParent(point));
    for (const at of upTo(lib.FPDFFormObj_CountObjects(placed.object))) {
      visit({ object: lib.FPDFFormObj_GetObject(placed.object, at), form: placed, onPage });
    }
  }
  for (const at of upTo(lib.FPDFPage_CountObjects(page))) {
    visit({ object: lib.FPDFPage_GetObject(page, at), onPage: (point) => point });
  }
}

/** Areas are summed, since some scanners cut a page into strips. */
export function pictureShareOf(page: PdfPage): number {
  const { width, height } = sizeOf(page);
  let area = 0;
  forEachObject(page, "image", ({ object, onPage }) => {
    const { w, h } = boundsOf(cornersOf(page.lib, object).map(onPage));
    area += w * h;
  });
  return Math.min(1, area / (width * height));
}

/** Print drivers and drawing programs turn the letters of some fonts into such shapes. */
export function countOutlines(page: PdfPage): number {
  let count = 0;
  forEachObject(page, "path", ({ object }) => {
    const segments = page.lib.FPDFPath_CountSegments(object);
    if (segments > PLAIN_SHAPE) count += segments;
  });
  return count;
}
