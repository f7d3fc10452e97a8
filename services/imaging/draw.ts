// Draws a recipe. The preview and the saved page both come from here, so they cannot differ.
import {
  ClipOp,
  FilterMode,
  MipmapMode,
  PaintStyle,
  type SkCanvas,
  Skia,
  type SkImage,
  StrokeCap,
  StrokeJoin,
  TileMode,
} from "@shopify/react-native-skia";

import { THRESHOLD } from "@/constants/limits";
import type { Size } from "@/types/geometry";
import type { BrushStroke, Recipe } from "@/types/recipe";

import { effectOf } from "./filters";
import type { PageLayout } from "./layout";
import type { Light } from "./light";

export interface Scene {
  /** The photo, or a smaller copy of it. */
  photo: SkImage;
  /** The size of the photo itself, in whose pixels a recipe is written. */
  photoSize: Size;
  light: Light;
}

export const sizeOf = (image: SkImage): Size => ({ width: image.width(), height: image.height() });

function sample(image: SkImage, matrix: number[], beyond: TileMode, mipmaps = MipmapMode.None) {
  return image.makeShaderOptions(beyond, beyond, FilterMode.Linear, mipmaps, Skia.Matrix(matrix));
}

function drawPhoto(
  canvas: SkCanvas,
  scene: Scene,
  recipe: Recipe,
  layout: PageLayout,
  mipmaps: MipmapMode,
) {
  const { photo, photoSize, light } = scene;
  const columns = [photoSize.width / photo.width(), photoSize.height / photo.height(), 1];
  const fromCopy = layout.fromPhoto.map((value, at) => value * columns[at % 3]);
  const shaders = [sample(photo, fromCopy, TileMode.Decal, mipmaps)];
  if (recipe.filter !== "original") {
    shaders.push(sample(light.image, layout.fromCover(sizeOf(light.image)), TileMode.Clamp));
    const uniforms = [light.ink, recipe.threshold / THRESHOLD.max];
    shaders.push(effectOf(recipe.filter).makeShaderWithChildren(uniforms, [...shaders]));
  }
  const paint = Skia.Paint();
  paint.setShader(shaders[shaders.length - 1]);
  canvas.drawPaint(paint);
  [paint, ...shaders].forEach((used) => used.dispose());
}

function drawStroke(canvas: SkCanvas, { points, width, color }: BrushStroke) {
  const paint = Skia.Paint();
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  paint.setStrokeWidth(width);
  paint.setColor(Skia.Color(color));
  // The first point comes twice, so that a tap leaves a dot.
  const path = Skia.Path.Polygon([points[0], ...points], false);
  canvas.drawPath(path, paint);
  [paint, path].forEach((used) => used.dispose());
}

/** Draws in the page's pixels. A page shown much smaller than its photo needs `mipmaps`. */
export function drawPage(
  canvas: SkCanvas,
  scene: Scene,
  recipe: Recipe,
  layout: PageLayout,
  mipmaps = MipmapMode.None,
): void {
  canvas.save();
  canvas.clipRect(
    Skia.XYWHRect(0, 0, layout.size.width, layout.size.height),
    ClipOp.Intersect,
    false,
  );
  // A corner of the paper may lie outside the photo.
  canvas.drawColor(Skia.Color("white"));
  drawPhoto(canvas, scene, recipe, layout, mipmaps);
  canvas.concat(Skia.Matrix(layout.fromPhoto));
  for (const stroke of recipe.strokes) drawStroke(canvas, stroke);
  canvas.restore();
}
