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
import type { BrushStroke, Recipe } from "@/types/recipe";

import { sizeOf } from "./bitmaps";
import { effectOf } from "./filters";
import type { PageLayout } from "./layout";
import type { Scene } from "./scene";

/** Four places within a pixel, no two in one row or column. */
const ROTATED_GRID = [
  { x: -0.125, y: -0.375 },
  { x: 0.375, y: -0.125 },
  { x: 0.125, y: 0.375 },
  { x: -0.375, y: 0.125 },
];

function sample(image: SkImage, matrix: number[], beyond: TileMode, mipmaps = MipmapMode.None) {
  return image.makeShaderOptions(beyond, beyond, FilterMode.Linear, mipmaps, Skia.Matrix(matrix));
}

function drawPhoto(
  canvas: SkCanvas,
  scene: Scene,
  recipe: Recipe,
  layout: PageLayout,
  shrunk: number,
) {
  const { photo, photoSize, light } = scene;
  // A threshold on a smoothed photo would drop thin strokes, so there the result is smoothed.
  const spread = shrunk > 1 && recipe.filter === "blackWhite";
  const mipmaps = shrunk > 1 && !spread ? MipmapMode.Nearest : MipmapMode.None;

  const columns = [photoSize.width / photo.width(), photoSize.height / photo.height(), 1];
  const fromCopy = layout.fromPhoto.map((value, at) => value * columns[at % 3]);
  const shaders = [sample(photo, fromCopy, TileMode.Decal, mipmaps)];
  if (recipe.filter !== "original") {
    shaders.push(sample(light.image, layout.fromCover(sizeOf(light.image)), TileMode.Clamp));
    // Half a level lower, so that rounding cannot blacken what is exactly at the threshold.
    const uniforms = [1 / (1 - light.ink), (recipe.threshold - 0.5) / THRESHOLD.max];
    shaders.push(effectOf(recipe.filter).makeShaderWithChildren(uniforms, [...shaders]));
  }

  const paint = Skia.Paint();
  paint.setShader(shaders[shaders.length - 1]);
  (spread ? ROTATED_GRID : [{ x: 0, y: 0 }]).forEach(({ x, y }, drawn) => {
    paint.setAlphaf(1 / (drawn + 1));
    canvas.save();
    canvas.translate(x * shrunk, y * shrunk);
    canvas.drawPaint(paint);
    canvas.restore();
  });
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

function withinPage(canvas: SkCanvas, { size }: PageLayout, draw: () => void) {
  canvas.save();
  canvas.clipRect(Skia.XYWHRect(0, 0, size.width, size.height), ClipOp.Intersect, false);
  draw();
  canvas.restore();
}

export function drawStrokes(canvas: SkCanvas, strokes: BrushStroke[], layout: PageLayout): void {
  withinPage(canvas, layout, () => {
    canvas.concat(Skia.Matrix(layout.fromPhoto));
    for (const stroke of strokes) drawStroke(canvas, stroke);
  });
}

/** Draws in the page's pixels, `shrunk` of which go across one of the screen's. */
export function drawPage(
  canvas: SkCanvas,
  scene: Scene,
  recipe: Recipe,
  layout: PageLayout,
  shrunk = 1,
): void {
  withinPage(canvas, layout, () => {
    // A corner of the paper may lie outside the photo.
    canvas.drawColor(Skia.Color("white"));
    drawPhoto(canvas, scene, recipe, layout, shrunk);
  });
  drawStrokes(canvas, recipe.strokes, layout);
}
