// Engine calls that read a PDF. Pages count from 0; boxes are in points, on the page as shown.
import type { Rect, Rotation, Size } from "../geometry";
import type { PageText } from "../text";

export interface PdfFacts {
  pages: (Size & { rotation: Rotation })[];
  signed: boolean;
}

export interface PageView {
  path: string;
  index: number;
  /** Pixels to the point. A picture that would pass 16 megapixels comes out smaller. */
  scale: number;
  /** A part of the page; all of it by default. */
  area?: Rect;
}

export interface PdfCalls {
  inspectPdf(input: { path: string }): PdfFacts;
  readTextLayer(input: { path: string; indexes: number[] }): PageText[];
  /** Gives a data URI, so that nothing on screen is left on disk. */
  showPage(input: PageView): string;
  /** Writes a JPEG. */
  renderPage(input: PageView & { to: string; quality: number }): Size;
  /** Writes a plain copy: decrypted, and with sound cross-references. */
  rewritePdf(input: { path: string; to: string }): void;
  /** Writes a PDF of the given pages, each turned further by `turn`. */
  gatherPages(input: {
    pages: { path: string; index: number; turn: Rotation }[];
    to: string;
  }): void;
}
