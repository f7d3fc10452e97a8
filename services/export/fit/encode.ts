// Encodes an order's pages on the rungs of the ladder, each at most once.
import { wholeOf } from "@/core/geometry/rects";

import type { Context } from "../../context";
import type { PicturePage } from "../../pdf";
import type { Order } from "../order";
import { drawPage } from "../pictures";

export type Picture = PicturePage & { bytes: number };

/** An imported page takes a megabyte or two once drawn, so later ones are drawn for each rung. */
const DRAWINGS_KEPT = 20;

export function createEncoder(ctx: Context, order: Order, folder: string, signal?: AbortSignal) {
  const drawings = order.pages.map(({ imagePath }) => imagePath);
  const pictures: Record<string, Picture> = {};

  async function encode(at: number, level: number, to: string): Promise<Picture> {
    const page = order.pages[at];
    const drawing = { path: order.document.filePath, page, to: `${to}-drawn.jpg` };
    const path = drawings[at] ?? (await drawPage(ctx, drawing, signal));
    const encoded = await ctx.engine.call(
      "encodePage",
      { path, to, plain: false, level },
      { signal },
    );
    if (at < DRAWINGS_KEPT) drawings[at] = path;
    else await ctx.files.remove(drawing.to);
    const footer = page.footer && !order.dropsFooter;
    return {
      encoded,
      bytes: encoded.bytes,
      sheet: page,
      picture: page.picture ?? wholeOf(page),
      footer,
    };
  }

  return async (at: number, level: number) => {
    const to = `${folder}/page-${at}-rung-${level}`;
    return (pictures[to] ??= await encode(at, level, to));
  };
}
