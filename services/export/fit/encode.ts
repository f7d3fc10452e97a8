// Encodes an order's pages on the rungs of a ladder, each at most once.
import { ENCODINGS } from "@/constants/encodings";
import { wholeOf } from "@/core/geometry/rects";
import { throwIfCancelled } from "@/core/jobs";
import type { EncodedPage } from "@/types/calls/imaging";
import type { Job } from "@/types/jobs";

import type { Context } from "../../context";
import type { PicturePage } from "../../pdf";
import type { Order } from "../order";
import { drawPage, FINE_RUNGS, jpegOnRung } from "../pictures";

export type Picture = PicturePage & { bytes: number };

/** An imported page takes a megabyte or two once drawn, so later ones are drawn for each rung. */
const DRAWINGS_KEPT = 20;

/** For the progress bar: a page is encoded about twice, and the search takes a few more. */
const EXPECTED = { aPage: 2, more: 3 };

export function createEncoder(ctx: Context, order: Order, folder: string, job: Job) {
  const { signal, onProgress } = job;
  const total = EXPECTED.aPage * order.pages.length + EXPECTED.more;
  let made = 0;
  const drawings = order.pages.map(({ imagePath }) => imagePath);
  // A scan is stored below the fine rungs already.
  const fine = drawings.includes(null) ? FINE_RUNGS.length : 0;
  const pictures: Record<string, Picture> = {};

  async function encodeOn(rung: number, path: string, to: string): Promise<EncodedPage> {
    const level = rung - fine;
    if (level >= 0)
      return ctx.engine.call("encodePage", { path, to, plain: false, level }, { signal });
    const { size, bytes } = await jpegOnRung(ctx, path, `${to}.jpg`, rung);
    return { size, bytes, ground: { ...size, path: `${to}.jpg` }, inks: [] };
  }

  async function makePicture(at: number, rung: number, to: string): Promise<Picture> {
    onProgress?.({ done: Math.min(made++, total - 1), total });
    const page = order.pages[at];
    const drawing = { path: order.document.filePath, page, to: `${to}-drawn.jpg` };
    const path = drawings[at] ?? (await drawPage(ctx, drawing, signal));
    const encoded = await encodeOn(rung, path, to);
    if (at < DRAWINGS_KEPT) drawings[at] = path;
    else await ctx.files.remove(drawing.to);
    const [picture, footer] = [page.picture ?? wholeOf(page), page.footer && !order.dropsFooter];
    return { encoded, bytes: encoded.bytes, sheet: page, picture, footer };
  }

  return {
    rungs: fine + ENCODINGS.length,
    /** The one that scans are saved on. */
    usualRung: fine,
    async encode(at: number, rung: number) {
      throwIfCancelled(signal);
      const to = `${folder}/page-${at}-rung-${rung}`;
      return (pictures[to] ??= await makePicture(at, rung, to));
    },
  };
}
