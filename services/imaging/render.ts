// Turns a photo and its recipe into the finished page: flat, upright, filtered and painted.
import type { Turn } from "@/core/jobs";
import type { Size } from "@/types/geometry";
import type { Recipe } from "@/types/recipe";

import type { Context } from "../context";
import { bitmapTurns, loadImage, sizeOf } from "./bitmaps";
import { drawPage } from "./draw";
import { layOut } from "./layout";
import { EVEN_LIGHT, loadLight, measureLight } from "./light";
import { writeDrawing } from "./offscreen";
import { closeScene } from "./scene";

interface PageOrder {
  photoPath: string;
  recipe: Recipe;
  to: string;
}

export function renderPage(
  ctx: Context,
  { photoPath, recipe, to }: PageOrder,
  turn?: Turn,
): Promise<Size> {
  return bitmapTurns(ctx)(async () => {
    const lighting =
      recipe.filter === "original"
        ? EVEN_LIGHT
        : await measureLight(ctx, { path: photoPath, corners: recipe.corners }, turn);
    const photo = await loadImage(ctx, photoPath);
    const scene = { photo, photoSize: sizeOf(photo), light: loadLight(lighting) };
    const layout = layOut(scene.photoSize, recipe);
    await writeDrawing(ctx, { to, size: layout.size }, (canvas) =>
      drawPage(canvas, scene, recipe, layout),
    ).finally(() => closeScene(scene));
    return layout.size;
  }, turn);
}
