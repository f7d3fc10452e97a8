// Form fields and visible signatures, which PDFium draws apart from the rest of a page.
import type { PdfPage } from "./document";
import { readFloats, upTo, withPlaced } from "./pdfium";

const LINK = 2;
const WIDGET = 20;
const AS_DISPLAYED = 0;
const FLATTENED = 1;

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

interface WebLink {
  rect: Float32Array;
  /** A C string, in the 32-bit members that `place` takes. */
  uri: number[];
}

function webLinkOf({ lib, document }: PdfPage, annotation: number): WebLink | null {
  const action = lib.FPDFLink_GetAction(lib.FPDFAnnot_GetLink(annotation));
  const length = lib.FPDFAction_GetURIPath(document, action, 0, 0);
  if (length === 0) return null;
  const members = upTo(Math.ceil(length / 4));
  const uri = withPlaced(lib, members, (to) => {
    lib.FPDFAction_GetURIPath(document, action, to, length);
    return members.map((at) => lib.pdfium.HEAPU32[to / 4 + at]);
  });
  return { uri, rect: readFloats(lib, 4, (to) => lib.FPDFAnnot_GetRect(annotation, to)) };
}

function addWebLink({ lib, page }: PdfPage, { rect, uri }: WebLink): void {
  const annotation = lib.FPDFPage_CreateAnnot(page, LINK);
  lib.pdfium.HEAPF32.set(rect, lib.answer / 4);
  lib.FPDFAnnot_SetRect(annotation, lib.answer);
  lib.FPDFAnnot_SetBorder(annotation, 0, 0, 0);
  withPlaced(lib, uri, (text) => lib.FPDFAnnot_SetURI(annotation, text));
  lib.FPDFPage_CloseAnnot(annotation);
}

/** Prints fields into their page, since readers do not draw one that has left its form behind. */
export function flattenFields(pdfPage: PdfPage): void {
  const { lib, page } = pdfPage;
  const annotations = upTo(lib.FPDFPage_GetAnnotCount(page)).map((at) => {
    const annotation = lib.FPDFPage_GetAnnot(page, at);
    const isField = lib.FPDFAnnot_GetSubtype(annotation) === WIDGET;
    const link = webLinkOf(pdfPage, annotation);
    lib.FPDFPage_CloseAnnot(annotation);
    return { isField, link };
  });
  if (!annotations.some(({ isField }) => isField)) return;
  if (lib.FPDFPage_Flatten(page, AS_DISPLAYED) !== FLATTENED) return;
  // Flattening drops every annotation, also those that show nothing.
  for (const { link } of annotations) if (link) addWebLink(pdfPage, link);
}
