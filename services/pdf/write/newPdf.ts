// A new PDF, written a page at a time.
import { type PDFDict, PDFName, type PDFRef, PDFString } from "pdf-lib";

import { A4 } from "@/constants/limits";
import { fitInto } from "@/core/geometry/rects";
import { createPacer } from "@/core/jobs";
import type { EncodedPage } from "@/types/calls/imaging";
import type { Rect, Size } from "@/types/geometry";
import type { Job } from "@/types/jobs";

import { type Footer, FOOTER_HEIGHT, putFooter } from "./footer";
import { changed, make } from "./objects";
import { picturePage } from "./picturePage";
import { startWriter } from "./writer";
import type { Context } from "../../context";

export interface ScanPage {
  encoded: EncodedPage;
  /** Where the picture lies, in points from the top left. */
  picture: Rect;
  footer: boolean;
}

/** Fits a picture on A4, clear of the footer. */
export function placePicture(size: Size, footer: boolean): Rect {
  return fitInto(size, { x: 0, y: 0, w: A4.width, h: A4.height - (footer ? FOOTER_HEIGHT : 0) });
}

function infoFor(date: string | Date): PDFDict {
  const CreationDate = PDFString.fromDate(new Date(date));
  return make.obj({ Producer: PDFString.of("Tipan"), CreationDate });
}

export async function startPdf({ files, device }: Context, to: string, date: string | Date) {
  const writer = await startWriter(files, to);
  const Pages = writer.reserve();
  const Kids: PDFRef[] = [];
  let shared: Footer | undefined;

  async function addPage(page: PDFDict, ref?: PDFRef) {
    page.set(PDFName.Parent, Pages);
    Kids.push(await writer.put(page, ref));
  }

  return {
    writer,
    addPage,
    async addPicture(page: ScanPage, sheet: Size, ref?: PDFRef) {
      if (page.footer) shared ??= await putFooter(writer, device.system.appLink);
      const footer = page.footer ? shared : undefined;
      await addPage(await picturePage(writer, files, { ...page, sheet, footer }), ref);
    },
    async finish(catalog?: PDFDict) {
      await writer.put(make.obj({ Type: "Pages", Kids, Count: Kids.length }), Pages);
      await writer.finish({
        Root: await writer.put(changed(catalog, { Type: "Catalog", Pages })),
        Info: await writer.put(infoFor(date)),
      });
    },
  };
}

/** `date` becomes the PDF's creation date. */
export async function writeScanPdf(
  ctx: Context,
  { to, date, pages }: { to: string; date: string | Date; pages: ScanPage[] },
  job: Job = {},
): Promise<void> {
  const pace = createPacer(job.signal);
  const pdf = await startPdf(ctx, to, date);
  for (const [index, page] of pages.entries()) {
    await pace();
    await pdf.addPicture(page, A4);
    job.onProgress?.({ done: index + 1, total: pages.length });
  }
  await pdf.finish();
}
