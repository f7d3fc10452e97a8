// Opens a PDF and its pages.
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
}

export interface OpenPdf extends Pdf {
  /** How much PDFium has read since it opened the file, all of which it keeps. */
  bytesHeld(): number;
  close(): void;
}

export interface PdfPage extends Pdf {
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
  return {
    lib,
    document,
    bytesHeld: () => bytesHeld,
    close() {
      lib.FPDF_CloseDocument(document);
      letGo();
    },
  };
}

export function withPage<Result>(
  { lib, document }: Pdf,
  index: number,
  work: (page: PdfPage) => Result,
): Result {
  const page = lib.FPDF_LoadPage(document, index);
  if (!page) throw new Refusal("import.damaged");
  try {
    return work({ lib, document, page });
  } finally {
    lib.FPDF_ClosePage(page);
  }
}

/** As shown. Like every box here it is in the page's own units, whatever its UserUnit says. */
export function sizeOf({ lib, page }: PdfPage): Size {
  return { width: lib.FPDF_GetPageWidthF(page), height: lib.FPDF_GetPageHeightF(page) };
}
