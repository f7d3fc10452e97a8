// Makes a finished page small enough for a PDF.
import { encodingAt, LAST_RESORT } from "@/constants/encodings";
import { KB } from "@/constants/limits";
import { Cancelled } from "@/core/jobs";
import type { EncodedPage } from "@/types/calls/imaging";
import type { Size } from "@/types/geometry";
import type { Job } from "@/types/jobs";

import type { Context } from "../context";

/** A page may cost 20 KB more than its photo. The rest of that is for its text and the PDF. */
const ALLOWANCE = 5 * KB;

interface Scan {
  path: string;
  size: Size;
  /** What the paths of the layers' files start with. */
  to: string;
  /** Keeps the page one JPEG. */
  plain: boolean;
  /** The size of the file that the page came from. */
  photoBytes?: number;
}

async function encodeWithoutEngine(ctx: Context, { path, size, to }: Scan, maxBytes = Infinity) {
  const file = `${to}.jpg`;
  for (let level = 0; ; level++) {
    const { plainSide, quality } = encodingAt(level);
    const drawn = await ctx.device.images.redraw(path, file, { maxSide: plainSide, quality });
    const bytes = (await ctx.files.size(file)) ?? 0;
    if (bytes <= maxBytes || level === LAST_RESORT) {
      return { size, ground: { ...drawn, path: file }, inks: [], bytes };
    }
  }
}

export async function encodeScan(ctx: Context, scan: Scan, job?: Job): Promise<EncodedPage> {
  const { path, to, plain, photoBytes } = scan;
  const maxBytes = photoBytes ? photoBytes + ALLOWANCE : undefined;
  try {
    return await ctx.engine.call("encodePage", { path, to, plain, maxBytes }, job);
  } catch (error) {
    if (error instanceof Cancelled) throw error;
    // Whatever stopped the engine, the page must still be saved.
    return encodeWithoutEngine(ctx, scan, maxBytes);
  }
}
