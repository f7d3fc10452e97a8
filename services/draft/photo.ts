// Makes any photo one that the rest of the app can draw: an upright JPEG of bounded size.
import { MB } from "@/constants/limits";
import { explain, Refusal } from "@/core/jobs";
import type { Rotation, Size } from "@/types/geometry";

import type { Context } from "../context";
import { requireSpace } from "../storage";

/** An A4 sheet across three quarters of the frame keeps 220 dpi, in a bitmap under 40 MB. */
const PHOTO = { maxSide: 3500, quality: 0.92 };

/** More than a photo of that size and quality takes. */
const PHOTO_BYTES = 6 * MB;

export async function normalisePhoto(ctx: Context, from: string, to: string): Promise<Size> {
  try {
    return await ctx.device.images.redraw(from, to, PHOTO);
  } catch (error) {
    // A phone's image tools fail in the same words on a full disk as on a broken picture.
    await requireSpace(ctx, PHOTO_BYTES);
    throw explain(error).key === "errors.noSpace" ? error : new Refusal("errors.unreadablePicture");
  }
}

export function turnPicture(ctx: Context, from: string, to: string, turn: Rotation): Promise<Size> {
  return ctx.device.images.redraw(from, to, { ...PHOTO, turn });
}
