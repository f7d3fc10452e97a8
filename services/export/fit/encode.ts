// Encodes an order's pages on the rungs of a ladder, each at most once.
import { ENCODINGS } from "@/constants/encodings";
import { wholeOf } from "@/core/geometry/rects";
import { throwIfCancelled } from "@/core/jobs";
import type { EncodedPage } from "@/types/calls/imaging";
import type { Job } from "@/types/jobs";
import type { Page } from "@/types/library";

import type { Context } from "../../context";
import type { PicturePage } from "../../pdf";
import type { Order } from "../order";
import { drawPage, FINE_RUNGS, jpegOnRung, viewOf } from "../pictures";

export type Picture = PicturePage & { bytes: number };

/** For the progress bar: beside one for each page, the search takes about this many encodings. */
const FURTHER_TRIES = 4;

export function createEncoder(ctx: Context, order: Order, folder: string, job: Job) {
  const { document, pages, dropsFooter } = order;
  const { signal, onProgress } = job;
  const total = pages.length + FURTHER_TRIES;
  // A scan is stored below the fine rungs already.
  const fine = pages.every(({ imagePath }) => imagePath) ? 0 : FINE_RUNGS.length;
  const made = new Map<string, EncodedPage>();
  const nameOf = (at: number, rung: number) => `${folder}/page-${at}-rung-${rung}`;

  async function encodeFine(page: Page, rung: number, to: string): Promise<EncodedPage> {
    const { size, bytes } = await (page.imagePath
      ? jpegOnRung(ctx, page.imagePath, to, rung)
      : drawPage(ctx, { path: document.filePath, page, to, ...FINE_RUNGS[rung] }, signal));
    return { size, bytes, ground: { ...size, path: to }, inks: [] };
  }

  function encodeLayers(page: Page, level: number, to: string): Promise<EncodedPage> {
    const [how, view] = [{ to, level }, viewOf(document.filePath, page, ENCODINGS[level].maskSide)];
    return page.imagePath
      ? ctx.engine.call("encodePage", { ...how, path: page.imagePath, plain: false }, { signal })
      : ctx.engine.call("encodePdfPage", { ...how, ...view }, { signal });
  }

  /** Empty until it has been encoded. */
  function pictureOf(at: number, rung: number): Picture {
    const page = pages[at];
    const encoded = made.get(nameOf(at, rung)) ?? { size: page, ground: null, inks: [], bytes: 0 };
    const [picture, footer] = [page.picture ?? wholeOf(page), page.footer && !dropsFooter];
    return { encoded, bytes: encoded.bytes, sheet: page, picture, footer };
  }

  return {
    rungs: fine + ENCODINGS.length,
    /** The one that scans are saved on. */
    usualRung: fine,
    pictureOf,
    async encode(at: number, rung: number): Promise<Picture> {
      throwIfCancelled(signal);
      const to = nameOf(at, rung);
      if (!made.has(to)) {
        onProgress?.({ done: Math.min(made.size, total - 1), total });
        const encoding =
          rung < fine
            ? encodeFine(pages[at], rung, `${to}.jpg`)
            : encodeLayers(pages[at], rung - fine, to);
        made.set(to, await encoding);
      }
      return pictureOf(at, rung);
    },
  };
}
