// Turns a photo and its recipe into the finished page: flat, upright, filtered and painted.
import type { Turn } from "@/core/jobs";
import type { Lighting } from "@/types/calls/imaging";
import type { Size } from "@/types/geometry";
import type { Recipe } from "@/types/recipe";

import type { Context } from "../context";
import { bitmapTurns, loadImage, sizeOf } from "./bitmaps";
import { drawPage } from "./draw";
import { drawInForeground } from "./foreground";
import { layOut } from "./layout";
import { EVEN_LIGHT, loadLight } from "./light";
import { measureLight, type Photo } from "./measuring";
import { writeDrawing } from "./offscreen";
import { closeScene } from "./scene";

interface PageOrder extends Photo {
  recipe: Recipe;
  to: string;
}

async function writePage(ctx: Context, { photoPath, recipe, to }: PageOrder, lighting: Lighting) {
  const photo = await loadImage(ctx, photoPath);
  const scene = { photo, photoSize: sizeOf(photo), light: loadLight(lighting) };
  const layout = layOut(scene.photoSize, recipe);
  await writeDrawing(ctx, { to, size: layout.size }, (canvas) =>
    drawPage(canvas, scene, recipe, layout),
  ).finally(() => closeScene(scene));
  return layout.size;
}

export async function renderPage(ctx: Context, order: PageOrder, turn?: Turn): Promise<Size> {
  const { filter, corners } = order.recipe;
  const lighting =
    filter === "original" ? EVEN_LIGHT : await measureLight(ctx, order, corners, turn);
  const write = () => writePage(ctx, order, lighting);
  return bitmapTurns(ctx)(() => drawInForeground(ctx.device.system, write), turn);
}
