// A page on screen while it is edited. It is drawn from a smaller copy of the photo, since pages
// that are being finished meanwhile need the one full bitmap.
import { AlphaType, ColorType, Skia } from "@shopify/react-native-skia";

import { hexOf } from "@/core/format/colour";
import type { Point, Quad, Size } from "@/types/geometry";
import type { Recipe } from "@/types/recipe";

import type { Context } from "../context";
import { withScratch } from "../storage";
import { bitmapTurns, loadImage } from "./bitmaps";
import { drawPage } from "./draw";
import { layOut } from "./layout";
import { loadLight } from "./light";
import { measureLight, type Photo } from "./measuring";
import type { Scene } from "./scene";

/** A third of a 12 MP photo's memory, in which small print can still be read. */
const COPY = { maxSide: 2400, quality: 0.9 };

const ONE_PIXEL = {
  width: 1,
  height: 1,
  colorType: ColorType.RGBA_8888,
  alphaType: AlphaType.Unpremul,
};

interface Shot extends Photo {
  photoSize: Size;
  corners: Quad | null;
}

/** The scene serves every recipe with these corners. The caller closes it. */
export function openPreview(ctx: Context, shot: Shot, signal?: AbortSignal): Promise<Scene> {
  return withScratch(ctx, async (folder) => {
    const [copy, turn] = [`${folder}/copy.jpg`, { priority: "screen", signal } as const];
    const [lighting, copying] = [
      measureLight(ctx, shot, shot.corners, turn),
      bitmapTurns(ctx)(() => ctx.device.images.redraw(shot.photoPath, copy, COPY), turn),
    ];
    // The folder must outlast the copying, even if measuring fails.
    await Promise.allSettled([lighting, copying]);
    const [measured] = await Promise.all([lighting, copying]);
    const photo = await loadImage(ctx, copy);
    return { photo, photoSize: shot.photoSize, light: loadLight(measured) };
  });
}

/** The colour at a point of the finished page, as #RRGGBB. */
export function colourAt(scene: Scene, recipe: Recipe, { x, y }: Point): string {
  const surface = Skia.Surface.Make(1, 1);
  if (!surface) throw new Error("No memory for a pixel");
  const canvas = surface.getCanvas();
  canvas.translate(-x, -y);
  drawPage(canvas, scene, recipe, layOut(scene.photoSize, recipe));
  const drawn = surface.makeImageSnapshot();
  const pixel = drawn.readPixels(0, 0, ONE_PIXEL);
  [drawn, surface].forEach((used) => used.dispose());
  if (!pixel) throw new Error("The page could not be read back");
  return hexOf([pixel[0], pixel[1], pixel[2]]);
}
