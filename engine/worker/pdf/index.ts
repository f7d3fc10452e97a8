// The engine's PDF calls, on PDFium.
import { fromByteArray } from "base64-js";

import { MIME } from "@/constants/files";
import type { PageView, PdfCalls } from "@/types/calls/pdf";
import type { Line, PageText } from "@/types/text";

import { encodePage } from "../imaging";
import { canvasOf, encodeJpeg } from "../pixels";
import type { Handlers, Task } from "../task";
import { findCutText } from "./clips";
import { type Pdf, type PdfPage, withPage } from "./document";
import { readGlyphs, textByFont } from "./glyphs";
import { inspect } from "./inspect";
import { gatherLines } from "./lines";
import { countOutlines, pictureShareOf } from "./objects";
import { draw } from "./render";
import { withPdf } from "./shelf";
import { rewritePdf } from "./write";

/** The lowest at which small print shows no fringes at a phone's pixel density. */
const SCREEN_QUALITY = 0.85;

function drawView(task: Task, view: PageView): Promise<ImageData> {
  return withPdf(task, view.path, (pdf) => withPage(pdf, view.index, (page) => draw(page, view)));
}

function readPage(pdf: Pdf, index: number): PageText {
  return withPage(pdf, index, (page) => {
    const glyphs = readGlyphs(page).filter(({ cut }) => !cut);
    return {
      index,
      lines: gatherLines(glyphs),
      byFont: textByFont(glyphs),
      pictureShare: pictureShareOf(page),
      outlines: countOutlines(page),
    };
  });
}

function readCut(page: PdfPage): Line[] {
  const windows = findCutText(page);
  return windows.size > 0 ? gatherLines(readGlyphs(page, windows).filter(({ cut }) => cut)) : [];
}

export const pdfHandlers: Handlers<PdfCalls> = {
  inspectPdf: ({ path }, task) => withPdf(task, path, inspect),

  async readTextLayer({ path, indexes }, task) {
    const pages = [];
    for (const index of indexes) {
      pages.push(await withPdf(task, path, (pdf) => readPage(pdf, index)));
      task.progress(pages.length, indexes.length);
    }
    return pages;
  },

  readCutText: ({ path, index }, task) =>
    withPdf(task, path, (pdf) => withPage(pdf, index, readCut)),

  async showPage(view, task) {
    const jpeg = await encodeJpeg(await drawView(task, view), SCREEN_QUALITY);
    return `data:${MIME.jpeg};base64,${fromByteArray(jpeg)}`;
  },

  async renderPage({ to, quality, ...view }, task) {
    const pixels = await drawView(task, view);
    task.write(to, await encodeJpeg(pixels, quality));
    return { width: pixels.width, height: pixels.height };
  },

  encodePdfPage: async ({ to, level, ...view }, task) =>
    encodePage(canvasOf(await drawView(task, view)), { to, level, plain: false }, task),

  rewritePdf,
};
