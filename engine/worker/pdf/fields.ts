// Form fields and visible signatures, which PDFium draws apart from the rest of a page.
import type { PdfPage } from "./document";
import { upTo } from "./pdfium";

const WIDGET = 20;
const AS_DISPLAYED = 0;

/** Gives the page's fields an appearance where they lack one, then works with the form. */
export function withForm({ lib, document, page }: PdfPage, work?: (form: number) => void): void {
  if (lib.FPDFPage_GetAnnotCount(page) === 0) return;
  const info = lib.PDFiumExt_OpenFormFillInfo();
  const form = lib.PDFiumExt_InitFormFillEnvironment(document, info);
  lib.FORM_OnAfterLoadPage(page, form);
  work?.(form);
  lib.FORM_OnBeforeClosePage(page, form);
  lib.PDFiumExt_ExitFormFillEnvironment(form);
  lib.PDFiumExt_CloseFormFillInfo(info);
}

/** Prints fields into their page, since readers do not draw one that has left its form behind. */
export function flattenFields({ lib, page }: PdfPage): void {
  const hasField = upTo(lib.FPDFPage_GetAnnotCount(page)).some((at) => {
    const annotation = lib.FPDFPage_GetAnnot(page, at);
    const subtype = lib.FPDFAnnot_GetSubtype(annotation);
    lib.FPDFPage_CloseAnnot(annotation);
    return subtype === WIDGET;
  });
  if (hasField) lib.FPDFPage_Flatten(page, AS_DISPLAYED);
}
