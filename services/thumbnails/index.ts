// The small picture of a document's first page.
import type { Size } from "@/types/geometry";

import type { Context } from "../context";

/** In pixels, on the longer side: sharp on a grid card, a third of a phone wide, at 3× density. */
export const THUMBNAIL_SIDE = 420;

const QUALITY = 0.7;

export async function writeThumbnail(
  { engine }: Context,
  pdfPath: string,
  { width, height }: Size,
  to: string,
): Promise<void> {
  const scale = THUMBNAIL_SIDE / Math.max(width, height);
  await engine.call("renderPage", { path: pdfPath, index: 0, scale, to, quality: QUALITY });
}
