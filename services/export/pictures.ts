// A page as a JPEG, to encode anew or to send as it is.
import { ENCODINGS } from "@/constants/encodings";
import { longerSide } from "@/core/geometry/sizes";
import type { Page } from "@/types/library";

import type { Context } from "../context";
import { fileSize } from "../storage";

/** Finer than pages are saved, for when a limit leaves room for a picture that is true in every detail. */
export const FINE_RUNGS = [
  { detailSide: 3000, quality: 0.82 },
  { detailSide: 2700, quality: 0.76 },
  { detailSide: 2450, quality: 0.69 },
];

export const JPEG_RUNGS = [...FINE_RUNGS, ...ENCODINGS];

/** High enough to leave no trace in whatever is made of it. */
const QUALITY = 0.92;
/** Pixels to the point: 400 dpi, past which a card or a receipt shows nothing more. */
const MAX_SCALE = 400 / 72;

interface Drawing {
  path: string;
  page: Page;
  to: string;
}

export async function drawPage(
  { engine }: Context,
  { path, page, to }: Drawing,
  signal?: AbortSignal,
) {
  const scale = Math.min(MAX_SCALE, ENCODINGS[0].maskSide / longerSide(page));
  await engine.call(
    "renderPage",
    { path, index: page.index, scale, to, quality: QUALITY },
    { signal },
  );
  return to;
}

/** By the device's own encoder, and so also with a dead engine. */
export async function jpegOnRung(ctx: Context, from: string, path: string, rung: number) {
  const { detailSide: maxSide, quality } = JPEG_RUNGS[rung];
  const size = await ctx.device.images.redraw(from, path, { maxSide, quality });
  return { path, size, bytes: await fileSize(ctx.files, path) };
}
