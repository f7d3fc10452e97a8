// Engine calls that read a PDF. Pages count from 0; boxes are in points, on the page as shown.
import type { Rect, Rotation, Size } from "../geometry";
import type { Line, PageText } from "../text";
import type { EncodedPage, EncodeInput } from "./imaging";

export interface PdfFacts {
  pages: (Size & { rotation: Rotation })[];
  /** How many of them cannot be found in the file. Each is a blank sheet of A4. */
  lostPages: number;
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
  /** The text that a page holds but does not show, since its box or a clip cuts it away. */
  readCutText(input: { path: string; index: number }): Line[];
  /** Gives a data URI, so that nothing on screen is left on disk. */
  showPage(input: PageView): string;
  /** Writes a JPEG. */
  renderPage(input: PageView & { to: string; quality: number }): Size;
  /** As `encodePage` does a scanned one. */
  encodePdfPage(input: PageView & Pick<EncodeInput, "to" | "level">): EncodedPage;
  /**
   * Writes a plain copy: decrypted, and with sound cross-references. Gives each page's object
   * number in it, or 0 for one that is lost.
   */
  rewritePdf(input: { path: string; to: string }): number[];
}
