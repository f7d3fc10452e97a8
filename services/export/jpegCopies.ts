// Pages as JPEG files, each under the limit, for portals that take no PDF.
import { throwIfCancelled } from "@/core/jobs";
import type { Job } from "@/types/jobs";

import type { Context } from "../context";
import { climbDown, type Sized, TooLarge } from "./fit/ladder";
import { NO_LIMIT, type Order } from "./order";
import { pdfCopy } from "./pdfCopy";
import { drawPage, JPEG_RUNGS, jpegOnRung } from "./pictures";
import { fileSize } from "../storage";

/** Fine enough to leave no trace in whatever is made of it. */
const MASTER = { ...JPEG_RUNGS[0], quality: 0.92 };

async function fitJpeg(ctx: Context, from: string, to: string, limit: number, { signal }: Job) {
  async function tryRung(rung: number) {
    throwIfCancelled(signal);
    return jpegOnRung(ctx, from, `${to}-rung-${rung}.jpg`, rung);
  }
  return climbDown({
    rungs: JPEG_RUNGS.length,
    limit,
    topBytes: await fileSize(ctx.files, from),
    tryRung,
  });
}

export async function jpegCopies(ctx: Context, order: Order, folder: string, job: Job) {
  const { document, pages, annotations, limit } = order;
  let flattened: Sized | undefined;

  async function pictureOf(at: number, to: string): Promise<string> {
    const [page, { signal }] = [pages[at], job];
    const draw = async (path: string, index: number) =>
      (await drawPage(ctx, { ...MASTER, path, page: { ...page, index }, to }, signal)).path;
    if (annotations.some(({ pageId }) => pageId === page.id)) {
      flattened ??= await pdfCopy(ctx, { ...order, limit: NO_LIMIT }, folder, { signal });
      return draw(flattened.path, at);
    }
    // The scan itself is sharper than a drawing of its page, and has no margins or footer.
    return page.imagePath ?? draw(document.filePath, page.index);
  }

  const copies = [];
  for (const [done, page] of pages.entries()) {
    job.onProgress?.({ done, total: pages.length });
    const to = `${folder}/jpeg-${page.index}`;
    copies.push({
      page,
      ...(await fitJpeg(ctx, await pictureOf(done, `${to}.jpg`), to, limit, job)),
    });
    await ctx.files.remove(`${to}.jpg`);
  }
  const largest = Math.max(...copies.map(({ bytes }) => bytes));
  if (largest > limit) throw new TooLarge(document.name, largest);
  return copies;
}
