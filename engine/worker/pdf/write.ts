// Writes new PDFs from old ones. Each job has a PDFium of its own, since a wasm heap never
// shrinks, and since drawing a page adds objects to an open document.
import { addTurn } from "@/core/geometry/turns";
import { Refusal } from "@/core/jobs";
import type { CallInput } from "@/types/engine";

import type { Task } from "../task";
import { openPdf, type Pdf, withPage } from "./document";
import { flattenFields, withForm } from "./fields";
import { startPdfium, withPlaced } from "./pdfium";

const REMOVE_SECURITY = 3;

function save({ lib, document }: Pdf, task: Task, to: string): void {
  const { pdfium } = lib;
  const writeBlock = pdfium.addFunction((_: number, from: number, length: number) => {
    task.write(to, pdfium.HEAPU8.subarray(from, from + length));
    return 1;
  }, "iiii");
  const saved = withPlaced(lib, [1, writeBlock], (fileWrite) =>
    lib.FPDF_SaveAsCopy(document, fileWrite, REMOVE_SECURITY),
  );
  if (!saved) throw new Refusal("import.damaged");
}

export async function rewritePdf({ path, to }: CallInput<"rewritePdf">, task: Task): Promise<void> {
  save(openPdf(await startPdfium(task), await task.openRanges(path)), task, to);
}

function appendPages(gathered: Pdf, source: Pdf, indexes: number[]): void {
  const { lib, document } = gathered;
  const withFields = lib.FPDF_GetFormType(source.document) ? indexes : [];
  for (const index of withFields) withPage(source, index, withForm);

  const end = lib.FPDF_GetPageCount(document);
  const copied = withPlaced(lib, indexes, (list) =>
    lib.FPDF_ImportPagesByIndex(document, source.document, list, indexes.length, end),
  );
  if (!copied) throw new Refusal("import.damaged");
  // Only now, as flattening overlooks the boxes that a page inherits, and a copy has its own.
  for (const at of withFields.keys()) withPage(gathered, end + at, flattenFields);
}

export async function gatherPages(
  { pages, to }: CallInput<"gatherPages">,
  task: Task,
): Promise<void> {
  const lib = await startPdfium(task);
  const gathered = { lib, document: lib.FPDF_CreateNewDocument() };

  // A file's pages are copied in one go, and put in order later, so that its fonts come only once.
  const copied: typeof pages = [];
  for (const path of new Set(pages.map((page) => page.path))) {
    const own = pages.filter((page) => page.path === path);
    const indexes = own.map((page) => page.index);
    const source = openPdf(lib, await task.openRanges(path));
    appendPages(gathered, source, indexes);
    source.close();
    copied.push(...own);
    task.progress(copied.length, pages.length);
  }
  const order = pages.map((page) => copied.indexOf(page));
  const moved = withPlaced(lib, order, (list) =>
    lib.FPDF_MovePages(gathered.document, list, order.length, 0),
  );
  if (!moved) throw new Refusal("import.damaged");

  pages.forEach(({ turn }, index) => {
    if (turn === 0) return;
    withPage(gathered, index, ({ page }) =>
      lib.FPDFPage_SetRotation(page, addTurn(turn, 90 * lib.FPDFPage_GetRotation(page)) / 90),
    );
  });
  save(gathered, task, to);
}
