// Writes a PDF anew, with a PDFium of its own, since a wasm heap never shrinks, and since drawing a
// page adds objects to an open document.
import { Refusal } from "@/core/jobs";
import type { CallInput } from "@/types/engine";

import type { Task } from "../task";
import { openPdf } from "./document";
import { startPdfium, upTo, withPlaced } from "./pdfium";

const REMOVE_SECURITY = 3;

export async function rewritePdf({ path, to }: CallInput<"rewritePdf">, task: Task) {
  const { lib, document, findPage } = openPdf(await startPdfium(task), await task.openRanges(path));
  const numbers = upTo(lib.FPDF_GetPageCount(document)).map(findPage);
  const writeBlock = lib.pdfium.addFunction((_: number, from: number, length: number) => {
    task.write(to, lib.pdfium.HEAPU8.subarray(from, from + length));
    return 1;
  }, "iiii");
  const saved = withPlaced(lib, [1, writeBlock], (fileWrite) =>
    lib.FPDF_SaveAsCopy(document, fileWrite, REMOVE_SECURITY),
  );
  if (!saved) throw new Refusal("import.damaged");
  return numbers;
}
