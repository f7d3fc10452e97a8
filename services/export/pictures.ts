// A page as a JPEG, to encode anew or to send as it is.
import { ENCODINGS } from "@/constants/encodings";
import { longerSide } from "@/core/geometry/sizes";
import type { PageView } from "@/types/calls/pdf";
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

/** Pixels to the point: 400 dpi, past which a card or a receipt shows nothing more. */
const MAX_SCALE = 400 / 72;

interface Drawing {
  path: string;
  page: Page;
  to: string;
  detailSide: number;
  quality: number;
}

/** `side` is the picture's longer one, in pixels. */
export function viewOf(path: string, page: Page, side: number): PageView {
  return { path, index: page.index, scale: Math.min(MAX_SCALE, side / longerSide(page)) };
}

export async function drawPage(ctx: Context, drawing: Drawing, signal?: AbortSignal) {
  const { path, page, to, detailSide, quality } = drawing;
  const view = viewOf(path, page, detailSide);
  const size = await ctx.engine.call("renderPage", { ...view, to, quality }, { signal });
  return { path: to, size, bytes: await fileSize(ctx.files, to) };
}

/** By the device's own encoder, and so also with a dead engine. */
export async function jpegOnRung(ctx: Context, from: string, path: string, rung: number) {
  const { detailSide: maxSide, quality } = JPEG_RUNGS[rung];
  const size = await ctx.device.images.redraw(from, path, { maxSide, quality });
  return { path, size, bytes: await fileSize(ctx.files, path) };
}
