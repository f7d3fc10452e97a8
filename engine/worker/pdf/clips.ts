// Which text a page's box or a clip (ISO 32000-1, 8.5.4) cuts away. PDFium reads it all the same.
import { distanceTo, nearestIn } from "@/core/geometry/boxes";
import { boundsOf } from "@/core/geometry/rects";
import type { Point, Rect } from "@/types/geometry";

import type { PdfPage } from "./document";
import { cornersOf, forEachObject, type Placed } from "./objects";
import { type Pdfium, readFloats, upTo } from "./pdfium";

/** The part of PDF space that is shown. */
export function frameOf({ lib, page }: PdfPage): Rect {
  const [left, top, right, bottom] = readFloats(lib, 4, (to) =>
    lib.FPDF_GetPageBoundingBox(page, to),
  );
  return { x: left, y: bottom, w: right - left, h: top - bottom };
}

function clipPathsOf(lib: Pdfium, { object, onPage }: Placed): Point[][] {
  const clip = lib.FPDFPageObj_GetClipPath(object);
  return upTo(lib.FPDFClipPath_CountPaths(clip)).map((path) =>
    upTo(lib.FPDFClipPath_CountPathSegments(clip, path)).map((at) => {
      const segment = lib.FPDFClipPath_GetPathSegment(clip, path, at);
      const [x, y] = readFloats(lib, 2, (to) => lib.FPDFPathSegment_GetPoint(segment, to, to + 4));
      return onPage({ x, y });
    }),
  );
}

const narrow = (window: Rect, path: Point[]) =>
  boundsOf(path.map((point) => nearestIn(window, point)));

/** For each text object that does not show whole, the box in PDF space through which it shows. */
export function findCutText(page: PdfPage): Map<number, Rect> {
  const [frame, windows] = [frameOf(page), new Map<Placed, Rect>()];
  function windowOf(placed?: Placed): Rect {
    if (!placed) return frame;
    const window =
      windows.get(placed) ?? clipPathsOf(page.lib, placed).reduce(narrow, windowOf(placed.form));
    windows.set(placed, window);
    return window;
  }

  const cut = new Map<number, Rect>();
  forEachObject(page, "text", (text) => {
    const window = windowOf(text);
    const corners = cornersOf(page.lib, text.object).map(text.onPage);
    if (corners.some((corner) => distanceTo(window, corner) > 0)) cut.set(text.object, window);
  });
  return cut;
}
