// The engine measures a large photo on a copy of half its size. That is quicker to decode, and
// leaves the one full bitmap to the page that is being drawn meanwhile.
import { mapQuad } from "@/core/geometry/quads";
import { longerSide } from "@/core/geometry/sizes";
import { Cancelled, explain, type Turn } from "@/core/jobs";
import type { Quad, Size } from "@/types/geometry";

import type { Context } from "../context";
import { bitmapTurns } from "./bitmaps";
import { EVEN_LIGHT } from "./light";

/** The half of such a photo still has more pixels than the page finder looks at. */
const LARGE_PIXELS = 4_800_000;

export interface Photo {
  photoPath: string;
  halfPath?: string | null;
}

/** Gives `to`, or null for a photo that is too small to halve. */
export async function halvePhoto(ctx: Context, from: string, size: Size, to: string) {
  if (size.width * size.height < LARGE_PIXELS) return null;
  const half = { maxSide: longerSide(size) / 2, quality: 0.95 };
  await bitmapTurns(ctx)(() => ctx.device.images.redraw(from, to, half));
  return to;
}

/** `measure` is given a picture, and its size as a share of the photo's. */
function measurePhoto<Result>(
  ctx: Context,
  { photoPath, halfPath }: Photo,
  measure: (path: string, scale: number) => Promise<Result>,
  turn?: Turn,
): Promise<Result> {
  return halfPath ? measure(halfPath, 0.5) : bitmapTurns(ctx)(() => measure(photoPath, 1), turn);
}

const scaled = (corners: Quad | null, scale: number) =>
  corners && mapQuad(corners, ({ x, y }) => ({ x: x * scale, y: y * scale }));

/** Without the engine the photo stays whole, and can still be saved. */
export function findPage(ctx: Context, photo: Photo, turn?: Turn) {
  async function find(path: string, scale: number) {
    const { corners, blurred } = await ctx.engine.call("findPage", { path }, turn);
    return { corners: scaled(corners, 1 / scale), blurred };
  }
  return measurePhoto(ctx, photo, find, turn).catch(() => ({ corners: null, blurred: false }));
}

export function measureLight(ctx: Context, photo: Photo, corners: Quad | null, turn?: Turn) {
  const measure = (path: string, scale: number) =>
    ctx.engine.call("measureLight", { path, corners: scaled(corners, scale) }, turn);
  return measurePhoto(ctx, photo, measure, turn).catch((error) => {
    if (error instanceof Cancelled || explain(error).key === "errors.missingFile") throw error;
    return EVEN_LIGHT;
  });
}
