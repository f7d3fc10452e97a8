// What the library records about a PDF, found without parsing any page's content.
import { A4, MAX_PDF_PAGES } from "@/constants/limits";
import { addTurn } from "@/core/geometry/turns";
import { Refusal } from "@/core/jobs";
import type { PdfFacts } from "@/types/calls/pdf";

import type { Pdf } from "./document";
import { readFloats, upTo, withPlaced } from "./pdfium";

function measurePage({ lib, document, findPage }: Pdf, index: number): PdfFacts["pages"][number] {
  if (!findPage(index)) return { ...A4, rotation: 0 };
  const [width, height] = readFloats(lib, 2, (size) =>
    lib.FPDF_GetPageSizeByIndexF(document, index, size),
  );
  if (!(width > 0 && height > 0)) throw new Refusal("import.damaged");
  const quarters = lib.EPDF_GetPageRotationByIndex(document, index);
  return { width, height, rotation: addTurn(0, 90 * quarters) };
}

/** A signature field that is still blank has no contents (ISO 32000-1, 12.7.4.5). */
function hasSignedField({ lib, document }: Pdf): boolean {
  return upTo(lib.FPDF_GetSignatureCount(document)).some(
    (at) => lib.FPDFSignatureObj_GetContents(lib.FPDF_GetSignatureObject(document, at), 0, 0) > 0,
  );
}

/** PDFium lists only the signatures at the top of a form; nested ones are found on their pages. */
function hasSignedWidget({ lib, document }: Pdf, index: number): boolean {
  return upTo(lib.EPDFPage_GetAnnotCountRaw(document, index)).some((at) => {
    const annotation = lib.EPDFPage_GetAnnotRaw(document, index, at);
    const fieldType = withPlaced(lib, [0, 0], (name) => {
      lib.FPDFAnnot_GetStringValue(annotation, "FT", name, 8);
      return lib.pdfium.UTF16ToString(name);
    });
    const signed = fieldType === "Sig" && lib.FPDFAnnot_HasKey(annotation, "V");
    lib.FPDFPage_CloseAnnot(annotation);
    return signed;
  });
}

export function inspect(pdf: Pdf): PdfFacts {
  const pages = pdf.lib.FPDF_GetPageCount(pdf.document);
  if (pages === 0) throw new Refusal("import.noPages");
  if (pages > MAX_PDF_PAGES) throw new Refusal("import.tooLong", { pages, limit: MAX_PDF_PAGES });
  const indexes = upTo(pages);
  const found = indexes.filter(pdf.findPage);
  if (found.length === 0) throw new Refusal("import.damaged");
  return {
    pages: indexes.map((index) => measurePage(pdf, index)),
    lostPages: pages - found.length,
    signed: hasSignedField(pdf) || found.some((index) => hasSignedWidget(pdf, index)),
  };
}
