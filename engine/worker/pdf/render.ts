// Draws a page, or a part of it, with the annotations and form fields that it came with.
import { wholeOf } from "@/core/geometry/rects";
import type { PageView } from "@/types/calls/pdf";

import { type PdfPage, sizeOf } from "./document";

/** FPDF_ANNOT, and FPDF_REVERSE_BYTE_ORDER for a canvas's order of colours. */
const FLAGS = 0x01 | 0x10;
const WITH_ALPHA = 1;
const PAPER = 0xffffffff;

/** iOS makes no canvas of more than 4096² pixels, and no browser one with a longer side than this. */
const MAX_PIXELS = 4000 ** 2;
const MAX_SIDE = 16_000;

/** PDFium draws form fields and visible signatures apart from the rest of a page. */
function withForm({ lib, document, page }: PdfPage, work: (form: number) => void): void {
  if (lib.FPDFPage_GetAnnotCount(page) === 0) return;
  const info = lib.PDFiumExt_OpenFormFillInfo();
  const form = lib.PDFiumExt_InitFormFillEnvironment(document, info);
  lib.FORM_OnAfterLoadPage(page, form);
  work(form);
  lib.FORM_OnBeforeClosePage(page, form);
  lib.PDFiumExt_ExitFormFillEnvironment(form);
  lib.PDFiumExt_CloseFormFillInfo(info);
}

export function draw(pdfPage: PdfPage, view: PageView): ImageData {
  const { lib, page } = pdfPage;
  const size = sizeOf(pdfPage);
  const { x, y, w, h } = view.area ?? wholeOf(size);
  const scale = Math.min(view.scale, Math.sqrt(MAX_PIXELS / (w * h)), MAX_SIDE / Math.max(w, h));
  const [width, height] = [w, h].map((side) => Math.max(1, Math.round(side * scale)));
  const across = (points: number) => Math.round((points * width) / w);
  const down = (points: number) => Math.round((points * height) / h);
  const placing = [across(-x), down(-y), across(size.width), down(size.height), 0, FLAGS] as const;

  const bitmap = lib.FPDFBitmap_Create(width, height, WITH_ALPHA);
  if (!bitmap) throw new Error(`No bitmap of ${width}×${height}`);
  lib.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, PAPER);
  lib.FPDF_RenderPageBitmap(bitmap, page, ...placing);
  withForm(pdfPage, (form) => lib.FPDF_FFLDraw(form, bitmap, page, ...placing));
  const start = lib.FPDFBitmap_GetBuffer(bitmap);
  const { buffer } = lib.pdfium.HEAPU8.slice(start, start + 4 * width * height);
  lib.FPDFBitmap_Destroy(bitmap);
  return new ImageData(new Uint8ClampedArray(buffer), width, height);
}
