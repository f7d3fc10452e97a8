// Turns a photo and its recipe into the finished page: flat, upright, filtered and painted.
import { throwIfCancelled, type Turn } from "@/core/jobs";
import type { Size } from "@/types/geometry";
import type { Recipe } from "@/types/recipe";

import type { Context } from "../context";
import {
  bitmapTurns,
  drawOffscreen,
  loadImage,
  sizeOf,
  storeImage,
  untilForeground,
} from "./bitmaps";
import { drawPage } from "./draw";
import { layOut } from "./layout";
import { EVEN_LIGHT, loadLight, measureLight } from "./light";
import { closeScene } from "./scene";

interface PageOrder {
  photoPath: string;
  recipe: Recipe;
  to: string;
  /** For a smaller page than the one that is saved. */
  maxSide?: number;
}

export async function renderPage(
  ctx: Context,
  { photoPath, recipe, to, maxSide }: PageOrder,
  turn?: Turn,
): Promise<Size> {
  const lighting =
    recipe.filter === "original"
      ? EVEN_LIGHT
      : await measureLight(ctx, { path: photoPath, corners: recipe.corners }, turn);

  async function draw() {
    const photo = await loadImage(ctx, photoPath);
    const scene = { photo, photoSize: sizeOf(photo), light: loadLight(lighting) };
    try {
      await untilForeground(ctx);
      throwIfCancelled(turn?.signal);
      const layout = layOut(scene.photoSize, recipe, maxSide);
      return drawOffscreen(layout.size, (canvas) => drawPage(canvas, scene, recipe, layout));
    } finally {
      closeScene(scene);
    }
  }

  return bitmapTurns(ctx)(async () => {
    const page = await draw();
    const size = sizeOf(page);
    await storeImage(ctx, page, to);
    return size;
  }, turn);
}
