// Opens a PDF and its pages.
import { A4 } from "@/constants/limits";
import { Refusal } from "@/core/jobs";
import type { Size } from "@/types/geometry";

import { type Pdfium, place } from "./pdfium";
import { createRangeReader } from "./ranges";
import type { Ranges } from "../task";

/** FPDF_ERR_PASSWORD, and FPDF_ERR_SECURITY for a file that is locked to a certificate. */
const LOCKED = [4, 5];

export interface Pdf {
  lib: Pdfium;
  document: number;
  /** The page's object number, or 0 if it is lost, in which case PDFium must not be asked for it. */
  findPage(index: number): number;
}

export interface OpenPdf extends Pdf {
  /** How much PDFium has read since it opened the file, all of which it keeps. */
  bytesHeld(): number;
  close(): void;
}

export interface PdfPage extends Pick<Pdf, "lib" | "document"> {
  page: number;
}

export function openPdf(lib: Pdfium, file: Ranges): OpenPdf {
  const { pdfium } = lib;
  const read = createRangeReader(file);
  let bytesHeld = 0;
  const getBlock = pdfium.addFunction((_: number, offset: number, to: number, length: number) => {
    pdfium.HEAPU8.set(read(offset, length), to);
    bytesHeld += length;
    return 1;
  }, "iiiii");
  const fileAccess = place(lib, [file.size, getBlock, 0]);
  const letGo = () => {
    pdfium.wasmExports.free(fileAccess);
    pdfium.removeFunction(getBlock);
  };

  // The empty password opens a file that has only an owner's password.
  const document = lib.FPDF_LoadCustomDocument(fileAccess, "");
  if (!document) {
    letGo();
    const locked = LOCKED.includes(lib.FPDF_GetLastError());
    throw new Refusal(locked ? "import.protected" : "import.damaged");
  }
  bytesHeld = 0;
  const found: number[] = [];
  return {
    lib,
    document,
    // Each once and in order: asked again for a lost page, PDFium miscounts those that follow.
    findPage(index) {
      while (found.length <= index) {
        found.push(lib.EPDFDoc_GetPageObjectNumberByIndex(document, found.length));
      }
      return found[index];
    },
    bytesHeld: () => bytesHeld,
    close() {
      lib.FPDF_CloseDocument(document);
      letGo();
    },
  };
}

/** A page that cannot be found is blank, as in other readers, so that the rest can still be read. */
export function withPage<Result>(
  { lib, document, findPage }: Pdf,
  index: number,
  work: (page: PdfPage) => Result,
): Result {
  const found = findPage(index) && lib.FPDF_LoadPage(document, index);
  const holder = found ? document : lib.FPDF_CreateNewDocument();
  const page = found || lib.FPDFPage_New(holder, 0, A4.width, A4.height);
  try {
    return work({ lib, document: holder, page });
  } finally {
    lib.FPDF_ClosePage(page);
    if (!found) lib.FPDF_CloseDocument(holder);
  }
}

/** As shown. Like every box here it is in the page's own units, whatever its UserUnit says. */
export function sizeOf({ lib, page }: PdfPage): Size {
  return { width: lib.FPDF_GetPageWidthF(page), height: lib.FPDF_GetPageHeightF(page) };
}
